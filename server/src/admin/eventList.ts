import {EVENT_CATEGORIES, LIMITS} from '@nightjar/domain';
import {Router} from 'express';
import {pipeline} from 'node:stream/promises';
import {z} from 'zod';
import type {AppContext} from '../context';
import {runTransaction} from '../db/transactions';
import {parseInput} from '../errors';
import {cityIdSchema} from '../http/schemas';
import {streamEventCsv} from '../modules/eventImports/csvExport';
import {deleteEvents} from '../modules/events/editing';
import {
  countEvents,
  EVENT_PERIODS,
  searchEvents,
} from '../modules/events/queries';
import {sendPage} from '../pages/rendering';
import {checkboxGroupSchema} from './forms';
import {formatCount} from './labels';
import {redirectWithFlash} from './layout';
import {getPagination, getSearchParams, parseQuery} from './queryStrings';

const filterSchema = z.object({
  period: z.enum(EVENT_PERIODS).default('upcoming'),
  city: cityIdSchema.optional(),
  category: z.enum(EVENT_CATEGORIES).optional(),
  search: z.string().max(LIMITS.titleLength).optional(),
});
const deletionSchema = z.object({eventIds: checkboxGroupSchema});

export function createEventListRouter(context: AppContext): Router {
  const {db, clock} = context;
  const router = Router();

  router.get('/', (request, response) => {
    const filter = parseQuery(filterSchema, request);
    const pagination = getPagination(
      request,
      countEvents(db, filter, clock.now()),
    );
    sendPage(response, 'admin/events/list', {
      filter,
      pagination,
      query: getSearchParams(request).toString(),
      events: searchEvents(db, filter, clock.now(), pagination),
    });
  });

  router.get('/export.csv', async (request, response) => {
    const filter = parseQuery(filterSchema, request);
    await pipeline(
      streamEventCsv(db, filter, clock.now()),
      response.attachment('nightjar-events.csv'),
    );
  });

  router.post('/delete', async (request, response) => {
    const {eventIds} = parseInput(deletionSchema, request.body);
    const deletedCount = await runTransaction(context, transaction =>
      deleteEvents(transaction, eventIds),
    );
    redirectWithFlash(
      response,
      `/admin/events?${getSearchParams(request).toString()}`,
      `Deleted ${formatCount(deletedCount, 'event')}.`,
    );
  });
  return router;
}
