import { z } from 'zod';
import { PLATFORMS } from '../types/enums';
import { countCodePoints, createStringSchema, createTextSchema, flagSchema } from './fields';

export const MIN_PASSWORD_LENGTH = 10;
/** bcrypt ignores input beyond this length. */
const MAX_PASSWORD_BYTES = 72;

export const emailSchema = createTextSchema('E-mail', 1, 254)
  .toLowerCase()
  .pipe(z.email({ pattern: z.regexes.html5Email, error: 'Enter a valid e-mail address' }));

export const displayNameSchema = createTextSchema('Name', 1, 80);

const passwordSchema = createStringSchema('Password')
  .min(1, { error: 'Password required', abort: true })
  .refine(
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    `Password is too long: at most ${MAX_PASSWORD_BYTES} bytes`,
  );

const newPasswordSchema = passwordSchema.refine(
  (password) => countCodePoints(password) >= MIN_PASSWORD_LENGTH,
  `Password needs at least ${MIN_PASSWORD_LENGTH} characters`,
);

/** Crockford base32 decoding: case and separators are ignored, O reads as 0, I and L as 1. */
const accessCodeSchema = createTextSchema('Code', 1, 40).overwrite((code) =>
  code
    .toUpperCase()
    .replace(/[\s\p{Pd}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1'),
);

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });
export type SignInInput = z.infer<typeof signInSchema>;

export const resetRequestSchema = z.object({ email: emailSchema });
export type ResetRequestInput = z.infer<typeof resetRequestSchema>;

export const resetConfirmationSchema = z.object({
  email: emailSchema,
  code: accessCodeSchema,
  password: newPasswordSchema,
});
export type ResetConfirmationInput = z.infer<typeof resetConfirmationSchema>;

export const invitationAcceptanceSchema = resetConfirmationSchema.extend({
  displayName: createTextSchema('Name', 0, 80).nullish(),
});
export type InvitationAcceptanceInput = z.infer<typeof invitationAcceptanceSchema>;

export const ownerAccountSchema = z.object({
  email: emailSchema,
  name: displayNameSchema,
  password: newPasswordSchema,
});
export type OwnerAccountInput = z.infer<typeof ownerAccountSchema>;

export const profileSchema = z.object({ displayName: displayNameSchema });
export type ProfileInput = z.infer<typeof profileSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChangeInput = z.infer<typeof passwordChangeSchema>;

export const deviceSchema = z.object({
  pushToken: createTextSchema('Push token', 1, 512),
  platform: z.enum(PLATFORMS, 'Choose ios, android or web'),
  enabled: flagSchema,
});
export type DeviceInput = z.infer<typeof deviceSchema>;
