import * as yup from 'yup';
import { textSchema, uuidSchema } from '../entities/schemas';
import { USER_ROLES } from '../entities/user';
import { isEmailAddress } from '../mail/emailAddress';

export const PASSWORD_LENGTH = { min: 10, max: 200 } as const;
const MAIL_LANGUAGES = ['de', 'en'] as const;
export type MailLanguage = (typeof MAIL_LANGUAGES)[number];

// RFC 5321, section 4.5.3.1.3.
const MAXIMUM_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = '${path} must be a valid email';

/** Names an existing account. Version 1.0 created some that `isEmailAddress` would lock out. */
export const emailSchema = textSchema
  .trim()
  .lowercase()
  .required()
  .max(MAXIMUM_EMAIL_LENGTH)
  .matches(/^[^\s@]+@[^\s@]+$/, { name: 'email', message: INVALID_EMAIL_MESSAGE });

const passwordSchema = yup.string().required().max(PASSWORD_LENGTH.max);
export const newPasswordSchema = passwordSchema.min(PASSWORD_LENGTH.min);

/** Ignores letter case, spaces and dashes. */
export function normalizeAccountCode(code: string): string {
  return code.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

/** What a device says about itself when it signs in. `deviceId` is that of its last sign-in. */
export const deviceClaimSchema = yup.object({
  deviceId: uuidSchema.optional(),
  deviceName: textSchema.optional(),
});

export const loginSchema = yup.object({ email: emailSchema, password: passwordSchema });

export const codeRequestSchema = yup.object({
  email: emailSchema,
  language: yup.string().oneOf(MAIL_LANGUAGES).default('de'),
});

export const codeRedemptionSchema = yup.object({
  email: emailSchema,
  code: textSchema.trim().required(),
  password: newPasswordSchema,
});

export const passwordChangeSchema = yup.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});

export const newUserSchema = yup.object({
  email: emailSchema.test('email', INVALID_EMAIL_MESSAGE, isEmailAddress),
  name: textSchema.trim().required(),
  role: yup.string().oneOf(USER_ROLES).required(),
});

export type DeviceClaim = yup.InferType<typeof deviceClaimSchema>;
export type Login = yup.InferType<typeof loginSchema>;
export type CodeRequest = yup.InferType<typeof codeRequestSchema>;
export type CodeRedemption = yup.InferType<typeof codeRedemptionSchema>;
export type PasswordChange = yup.InferType<typeof passwordChangeSchema>;
export type NewUser = yup.InferType<typeof newUserSchema>;
