import {z} from 'zod';
import {codeSchema, displayNameSchema, emailSchema} from '../../http/schemas';
import {userSchema} from '../users/schemas';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', {timeZone});
    return true;
  } catch {
    return false;
  }
}

export const ageCheckSchema = z.object({
  birthDate: z.iso
    .date()
    .refine(date => date >= '1900', 'Expected a date from the year 1900'),
  timeZone: z
    .string()
    .refine(isTimeZone, 'Expected an IANA time zone')
    .default('UTC'),
});

export const magicLinkRequestSchema = ageCheckSchema.extend({
  email: emailSchema,
});
export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: codeSchema,
});

export const appleSignInRequestSchema = ageCheckSchema.extend({
  identityToken: z.string().min(1).max(8192),
  nonce: z
    .string()
    .min(1)
    .max(256)
    .meta({description: 'The raw value; the token holds its SHA-256'}),
  authorizationCode: z.string().max(1024).optional(),
  displayName: displayNameSchema.optional(),
});

export const signInSchema = z
  .object({
    token: z.string(),
    photoToken: z.string().meta({
      description: 'Grants photo reads only; sent as `?token=` on photo URLs',
    }),
    user: userSchema,
  })
  .meta({id: 'SignIn'});

export type AgeCheck = z.infer<typeof ageCheckSchema>;
export type MagicLinkRequest = z.infer<typeof magicLinkRequestSchema>;
export type CodeVerification = z.infer<typeof codeVerificationSchema>;
export type SignIn = z.infer<typeof signInSchema>;
export type AppleSignInRequest = z.infer<typeof appleSignInRequestSchema>;
