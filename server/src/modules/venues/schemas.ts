import {LIMITS, VENUE_TYPES} from '@nightjar/domain';
import {z} from 'zod';
import {cityIdSchema} from '../../http/schemas';

export const venueQuerySchema = z.object({
  lat: z.coerce.number().min(-90).max(90),
  lng: z.coerce.number().min(-180).max(180),
  type: z.enum(VENUE_TYPES).optional(),
  search: z.string().max(LIMITS.titleLength).optional().meta({
    description: 'Word prefixes of the name, ignoring case and accents',
  }),
  limit: z.coerce.number().int().min(1).max(300).default(50),
});

const venueSchema = z
  .object({
    id: z.string(),
    city: cityIdSchema,
    name: z.string(),
    type: z.enum(VENUE_TYPES),
    address: z.string(),
    lat: z.number(),
    lng: z.number(),
    source: z.string(),
  })
  .meta({id: 'Venue'});

export const venueListSchema = z
  .object({
    venues: z.array(venueSchema),
    attributions: z
      .array(z.string())
      .meta({description: 'Credits to show with these venues'}),
  })
  .meta({id: 'VenueList'});

export const venueFieldsSchema = z.object({
  name: z.string().trim().min(1).max(LIMITS.titleLength),
  type: z.enum(VENUE_TYPES),
  address: z.string().trim().max(LIMITS.addressLength),
  lat: venueQuerySchema.shape.lat,
  lng: venueQuerySchema.shape.lng,
});

export type VenueFields = z.infer<typeof venueFieldsSchema>;
export type VenueQuery = z.infer<typeof venueQuerySchema>;
export type Venue = z.infer<typeof venueSchema>;
export type VenueList = z.infer<typeof venueListSchema>;
