import {z} from 'zod';
import {cityIdSchema, currencySchema, instantSchema} from '../../http/schemas';

const offsetTransitionSchema = z
  .object({at: instantSchema, offsetMinutes: z.int()})
  .meta({id: 'OffsetTransition'});

export const citySchema = z
  .object({
    id: cityIdSchema,
    name: z.string(),
    centre: z.object({lat: z.number(), lng: z.number()}),
    currency: currencySchema,
    timeZone: z.string(),
    transitions: z.array(offsetTransitionSchema).meta({
      description: 'In time order; each UTC offset applies until the next',
    }),
  })
  .meta({id: 'City'});

export type City = z.infer<typeof citySchema>;
export type OffsetTransition = z.infer<typeof offsetTransitionSchema>;
