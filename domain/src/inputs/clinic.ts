import { z } from 'zod';
import { LANGUAGES, ROLES } from '../types/enums';
import { displayNameSchema, emailSchema } from './account';
import { createIdSchema, createNullableTextSchema, createTextSchema, flagSchema } from './fields';

/** Only region names and UTC: PostgreSQL and `Intl` disagree on offsets and abbreviations. */
function isTimezoneName(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return timeZone === 'UTC' || timeZone.includes('/');
  } catch {
    return false;
  }
}

export const INVALID_TIMEZONE_MESSAGE = 'Choose a timezone such as Asia/Colombo';

export const clinicSchema = z.object({
  name: createTextSchema('Name', 2, 80),
  area: createTextSchema('Area', 1, 120),
  timezone: createTextSchema('Timezone', 1, 64).refine(isTimezoneName, INVALID_TIMEZONE_MESSAGE),
  isPublic: z.boolean('Choose public or private'),
  language: z.enum(LANGUAGES, 'Choose a language').optional(),
});
export type ClinicInput = z.infer<typeof clinicSchema>;
export const clinicUpdateSchema = clinicSchema.partial();

export const doctorSchema = z.object({
  displayName: displayNameSchema,
  specialty: createTextSchema('Specialty', 1, 80),
  room: createNullableTextSchema('Room', 24).optional(),
  active: flagSchema.optional(),
});
export type DoctorInput = z.infer<typeof doctorSchema>;
export const doctorUpdateSchema = doctorSchema.partial();

export const doctorIdSchema = createIdSchema('Choose a doctor');

const roleFieldsSchema = z.object({
  role: z.enum(ROLES, 'Choose a role'),
  doctorId: doctorIdSchema.nullish(),
});

/** The server merges an update into the stored member, then applies `roleAssignmentSchema`. */
export const staffUpdateSchema = roleFieldsSchema.partial();
export type StaffUpdateInput = z.infer<typeof staffUpdateSchema>;

export const roleAssignmentSchema = roleFieldsSchema
  .refine(({ role, doctorId }) => role !== 'doctor' || doctorId, {
    path: ['doctorId'],
    error: 'Choose a doctor',
  })
  .refine(({ role, doctorId }) => role !== 'receptionist' || !doctorId, {
    path: ['doctorId'],
    error: 'A receptionist cannot be linked to a doctor',
  });
export type RoleAssignmentInput = z.infer<typeof roleAssignmentSchema>;

export const invitationSchema = roleAssignmentSchema.safeExtend({ email: emailSchema });
export type InvitationInput = z.infer<typeof invitationSchema>;
