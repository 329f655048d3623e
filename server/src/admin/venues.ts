import {LIMITS, VENUE_TYPES} from '@nightjar/domain';
import {Router} from 'express';
import {z} from 'zod';
import type {AppContext} from '../context';
import {parseInput} from '../errors';
import {cityIdSchema} from '../http/schemas';
import {FieldError} from '../modules/events/fieldError';
import {parseCoordinates} from '../modules/events/parseLocation';
import {searchEventVenues} from '../modules/events/queries';
import {
  venueFieldsSchema,
  type Venue,
  type VenueFields,
} from '../modules/venues/schemas';
import {
  deleteVenue,
  getVenue,
  searchCityVenues,
  updateVenue,
} from '../modules/venues/service';
import {sendPage} from '../pages/rendering';
import type {FormErrors} from './forms';
import {redirectWithFlash} from './layout';
import {getPagination, parseQuery} from './queryStrings';

const SUGGESTION_COUNT = 8;

const filterSchema = z.object({
  city: cityIdSchema.default('london'),
  type: z.enum(VENUE_TYPES).optional(),
  search: z.string().max(LIMITS.titleLength).default(''),
});
const venueFormSchema = z.object({
  name: z.string(),
  type: z.enum(VENUE_TYPES),
  address: z.string(),
  lat: z.string().trim(),
  lng: z.string().trim(),
});

export function createVenuesRouter(context: AppContext): Router {
  const {db} = context;
  const router = Router();

  router.get('/', (request, response) => {
    const filter = parseQuery(filterSchema, request);
    const {totalCount} = searchCityVenues(db, {...filter, limit: 0});
    const pagination = getPagination(request, totalCount);
    const {venues} = searchCityVenues(db, {...filter, ...pagination});
    sendPage(response, 'admin/venues/list', {filter, pagination, venues});
  });

  router.get('/suggestions', (request, response) => {
    const {city, search} = parseQuery(filterSchema, request);
    const eventVenues = searchEventVenues(db, city, search);
    const catalogueVenues = searchCityVenues(db, {
      city,
      search,
      limit: SUGGESTION_COUNT,
    }).venues.filter(
      venue =>
        !eventVenues.some(
          ({name, address}) => name === venue.name && address === venue.address,
        ),
    );
    response.json(
      [...eventVenues, ...catalogueVenues].slice(0, SUGGESTION_COUNT),
    );
  });

  router.get('/:venueId', (request, response) => {
    const venue = getVenue(db, request.params.venueId);
    sendPage(response, 'admin/venues/editor', {venue, form: venue});
  });

  router.post('/:venueId', async (request, response) => {
    const venue = getVenue(db, request.params.venueId);
    const form = parseInput(venueFormSchema, request.body);
    const result = validateForm(form, venue);
    if ('errors' in result) {
      sendPage(response.status(400), 'admin/venues/editor', {
        venue,
        form,
        errors: result.errors,
      });
      return;
    }
    const {city, name} = await updateVenue(context, venue.id, result);
    const query = new URLSearchParams({city, search: name});
    redirectWithFlash(
      response,
      `/admin/venues?${query.toString()}`,
      `Saved “${name}”.`,
    );
  });

  router.post('/:venueId/delete', async (request, response) => {
    const {city, name} = await deleteVenue(context, request.params.venueId);
    redirectWithFlash(
      response,
      `/admin/venues?city=${city}`,
      `Deleted “${name}”.`,
    );
  });
  return router;
}

function validateForm(
  form: z.infer<typeof venueFormSchema>,
  {city}: Venue,
): VenueFields | {errors: FormErrors} {
  try {
    return venueFieldsSchema.parse({
      ...form,
      ...parseCoordinates(form.lat, form.lng, city),
    });
  } catch (error) {
    if (error instanceof FieldError) {
      return {errors: {lat: error.message}};
    }
    if (error instanceof z.ZodError) {
      const hasIssue = (name: string): boolean =>
        error.issues.some(issue => issue.path[0] === name);
      return {
        errors: {
          name: hasIssue('name')
            ? `Enter a name of up to ${LIMITS.titleLength} characters.`
            : undefined,
          address: hasIssue('address')
            ? `An address is limited to ${LIMITS.addressLength} characters.`
            : undefined,
        },
      };
    }
    throw error;
  }
}
