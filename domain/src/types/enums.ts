export const ROLES = ['owner', 'receptionist', 'doctor'] as const;
export type Role = (typeof ROLES)[number];

export const STAFF_STATUSES = ['invited', 'active', 'removed'] as const;
export type StaffStatus = (typeof STAFF_STATUSES)[number];

export const SCHEDULE_STATUSES = [
  'scheduled',
  'running',
  'delayed',
  'completed',
  'cancelled',
] as const;
export type ScheduleStatus = (typeof SCHEDULE_STATUSES)[number];

export const APPOINTMENT_STATUSES = [
  'booked',
  'arrived',
  'in_consultation',
  'finished',
  'cancelled',
  'no_show',
] as const;
export type AppointmentStatus = (typeof APPOINTMENT_STATUSES)[number];

export const PRIORITIES = ['normal', 'high', 'urgent'] as const;
export type Priority = (typeof PRIORITIES)[number];

export const SEXES = ['female', 'male', 'other', 'unspecified'] as const;
export type Sex = (typeof SEXES)[number];

export const EVENT_ACTIONS = [
  'book',
  'status_change',
  'call_next',
  'skip',
  'priority_change',
  'schedule_cancel',
  'defer_call',
  'undo',
  'transfer',
  'day_close',
] as const;
export type EventAction = (typeof EVENT_ACTIONS)[number];

export const NOTIFICATION_KINDS = ['schedule_change', 'queue_call', 'assignment'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const PLATFORMS = ['ios', 'android', 'web'] as const;
export type DevicePlatform = (typeof PLATFORMS)[number];

/** Languages of patient-facing text. */
export const LANGUAGES = ['en', 'hi', 'ar', 'es', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export const ACTIVITY_ACTIONS = [
  'appointments_exported',
  'patient_erased',
  'staff_invited',
  'staff_invitation_resent',
  'staff_joined',
  'staff_role_changed',
  'staff_removed',
  'display_key_replaced',
] as const;
export type ActivityAction = (typeof ACTIVITY_ACTIONS)[number];
