// Channels that the server assigns; no client can name one.
export const getUserChannel = (userId: string): string => `user:${userId}`;
export const getSessionChannel = (sessionId: string): string => `session:${sessionId}`;
/** The part of a clinic or schedule room that a member with the doctor role receives. */
export const getDoctorChannel = (doctorId: string, room: string): string =>
  `doctor:${doctorId}:${room}`;
/** Shared by a clinic's tickets, so that a subscription follows a transfer. */
export const getTicketChannel = (clinicId: string): string => `tickets:${clinicId}`;
