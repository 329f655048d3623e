import {EVENT_CATEGORIES, LIMITS} from '@nightjar/domain';
import {z} from 'zod';
import {cursorSchema} from '../../http/cursors';
import {cityIdSchema, currencySchema, instantSchema} from '../../http/schemas';

export const eventQuerySchema = z.object({
  city: cityIdSchema,
  window: z.enum(['tonight', 'weekend']).default('tonight'),
  date: z.iso
    .date()
    .refine(
      date => date >= '1970' && date < '2100',
      'Expected a date between the years 1970 and 2100',
    )
    .optional()
    .meta({description: 'Replaces window with that day, from 05:00 to 05:00'}),
  category: z.enum(EVENT_CATEGORIES).optional(),
  search: z.string().max(LIMITS.titleLength).optional(),
  cursor: cursorSchema.optional(),
});

export const eventSchema = z
  .object({
    id: z.string(),
    city: cityIdSchema,
    title: z.string(),
    description: z.string(),
    category: z.enum(EVENT_CATEGORIES),
    venueName: z.string(),
    address: z.string(),
    lat: z.number(),
    lng: z.number(),
    startsAt: instantSchema,
    endsAt: instantSchema.nullable(),
    listedUntil: instantSchema,
    priceFrom: z.int().nullable(),
    currency: currencySchema,
    ticketUrl: z
      .string()
      .meta({description: 'Empty when there is nothing to book'}),
    imageUrl: z.string().nullable(),
  })
  .meta({id: 'CityEvent'});

export const eventPageSchema = z
  .object({events: z.array(eventSchema), nextCursor: z.string().nullable()})
  .meta({id: 'EventPage'});

export type EventQuery = z.infer<typeof eventQuerySchema>;
export type CityEvent = z.infer<typeof eventSchema>;
export type EventPage = z.infer<typeof eventPageSchema>;
