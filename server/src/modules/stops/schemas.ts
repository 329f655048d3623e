import {LIMITS, VENUE_TYPES} from '@nightjar/domain';
import {z} from 'zod';
import {
  amountSchema,
  currencySchema,
  idListSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  titleSchema,
} from '../../http/schemas';

export const countSchema = z.int().min(0).max(LIMITS.quantity);

export const stopChangesSchema = z
  .object({
    order: z.int().min(0).meta({
      description:
        'The index among the night’s stops; a new stop is appended by default',
    }),
    placeName: titleSchema.min(1),
    placeRef: titleSchema.nullable(),
    venueType: z.enum(VENUE_TYPES).nullable(),
    eventTitle: titleSchema.nullable(),
    address: z.string().trim().max(LIMITS.addressLength),
    lat: z.number().min(-90).max(90).nullable(),
    lng: z.number().min(-180).max(180).nullable(),
    at: instantInputSchema,
    drinks: countSchema,
    foods: countSchema,
    attendeeIds: idListSchema.nullable(),
  })
  .partial()
  .meta({id: 'StopChanges'});

export const newStopSchema = stopChangesSchema
  .extend({id: idSchema, placeName: titleSchema.min(1), at: instantInputSchema})
  .meta({id: 'NewStop'});

export const stopSchema = z
  .object({
    id: z.string(),
    nightId: z.string(),
    authorId: z.string(),
    order: z.int(),
    placeName: z.string(),
    placeRef: z.string().nullable(),
    venueType: z.enum(VENUE_TYPES).nullable(),
    eventTitle: z.string().nullable(),
    address: z.string(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    at: instantSchema,
    drinks: z.int().meta({description: 'Per person, like foods'}),
    foods: z.int(),
    attendeeIds: z.array(z.string()).nullable().meta({
      description: 'Null means the Going members who were not yet home',
    }),
    ownDrinks: z
      .int()
      .nullable()
      .meta({description: "The caller's private count, where it differs"}),
  })
  .meta({id: 'Stop'});

const roundFieldsSchema = z.object({
  buyerId: idSchema,
  amount: amountSchema,
  currency: currencySchema,
  drinks: countSchema,
  isOnBill: z.boolean(),
  boughtAt: instantInputSchema,
});

export const newRoundSchema = roundFieldsSchema
  .extend({id: idSchema})
  .meta({id: 'NewRound'});
export const roundChangesSchema = roundFieldsSchema
  .partial()
  .meta({id: 'RoundChanges'});

export const roundSchema = z
  .object({
    id: z.string(),
    stopId: z.string(),
    authorId: z.string(),
    buyerId: z.string(),
    amount: z.int(),
    currency: currencySchema,
    drinks: z.int(),
    isOnBill: z.boolean(),
    boughtAt: instantSchema,
  })
  .meta({id: 'Round'});

export type StopChanges = z.infer<typeof stopChangesSchema>;
export type NewStop = z.infer<typeof newStopSchema>;
export type Stop = z.infer<typeof stopSchema>;
export type NewRound = z.infer<typeof newRoundSchema>;
export type RoundChanges = z.infer<typeof roundChangesSchema>;
export type Round = z.infer<typeof roundSchema>;
