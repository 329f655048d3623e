import {NIGHT_WINDOWS} from '@nightjar/domain';
import {z} from 'zod';
import {
  cityIdSchema,
  idSchema,
  instantInputSchema,
  tapSchema,
  titleSchema,
} from '../../http/schemas';

export const newNightSchema = z
  .object({
    id: idSchema,
    window: z.enum(NIGHT_WINDOWS),
    startsAt: instantInputSchema,
    city: cityIdSchema,
    title: titleSchema.default(''),
    eventId: idSchema.nullish(),
  })
  .meta({id: 'NewNight'});

export const nightChangesSchema = tapSchema
  .extend({
    title: titleSchema,
    window: z.enum(NIGHT_WINDOWS),
    startsAt: instantInputSchema,
  })
  .partial()
  .meta({id: 'NightChanges'});

export type NewNight = z.infer<typeof newNightSchema>;
export type NightChanges = z.infer<typeof nightChangesSchema>;
