import {
  CITY_IDS,
  CURRENCIES,
  EMAIL_PATTERN,
  LIMITS,
  normalizeCode,
} from '@nightjar/domain';
import {z} from 'zod';

export const idSchema = z.guid().toLowerCase();
export const idListSchema = z
  .array(idSchema)
  .max(LIMITS.membersPerNight + LIMITS.guestsPerNight)
  .transform(ids => [...new Set(ids)]);
export const cityIdSchema = z.enum(CITY_IDS);
export const currencySchema = z.enum(CURRENCIES);
export const amountSchema = z.int().min(0).max(LIMITS.amount);
export const titleSchema = z.string().trim().max(LIMITS.titleLength);
export const displayNameSchema = z
  .string()
  .trim()
  .min(1)
  .max(LIMITS.displayNameLength);
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(LIMITS.emailLength, {abort: true})
  .regex(EMAIL_PATTERN, 'Invalid e-mail address');
export const codeSchema = z.string().max(100).transform(normalizeCode);

export const instantSchema = z.iso.datetime();

/** Parses ISO 8601 to epoch milliseconds. */
export const instantInputSchema = z.iso
  .datetime({offset: true})
  .or(z.iso.datetime({offset: true, precision: -1}))
  .transform(instant => Date.parse(instant))
  .refine(
    time => time >= 0 && time < Date.UTC(2100, 0),
    'Expected an instant between the years 1970 and 2100',
  );

export const tapSchema = z.object({
  tappedAt: instantInputSchema
    .optional()
    .meta({description: 'When the user acted, if the request was queued'}),
});

export const nightParamsSchema = z.object({nightId: idSchema});
export const emptySchema = z.object({});

export const revisionSchema = z
  .object({revision: z.int()})
  .meta({id: 'Revision'});
export const createdSchema = z
  .object({id: z.string(), revision: z.int()})
  .meta({id: 'Created'});

export type Revision = z.infer<typeof revisionSchema>;
export type Created = z.infer<typeof createdSchema>;
