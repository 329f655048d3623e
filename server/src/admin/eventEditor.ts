import {Router, type Request, type Response} from 'express';
import {randomUUID} from 'node:crypto';
import {z} from 'zod';
import type {AppContext} from '../context';
import {parseInput, requireFound} from '../errors';
import {cityIdSchema, idSchema} from '../http/schemas';
import {formatEventFields} from '../modules/events/eventFields';
import {findEvent} from '../modules/events/queries';
import {formatLocalDate} from '../modules/events/wallTime';
import {sendPage} from '../pages/rendering';
import {eventFormSchema, submitEventForm} from './eventForm';
import {formatCount} from './labels';
import {redirectWithFlash} from './layout';
import {parseQuery} from './queryStrings';

const TEMPLATE_NAME = 'admin/events/editor';

const newEventQuerySchema = z.object({
  city: cityIdSchema.default('london'),
  duplicateOf: z.string().optional(),
});

export function createEventEditorRouter(context: AppContext): Router {
  const router = Router();

  function loadForm(eventId: string): object {
    const event = requireFound(
      findEvent(context.db, eventId),
      'eventId',
      eventId,
    );
    return {...formatEventFields(event), photoId: event.photoId};
  }

  async function handleSubmit(
    request: Request,
    response: Response,
    eventId?: string,
  ): Promise<void> {
    const form = parseInput(eventFormSchema, request.body);
    const result = await submitEventForm(
      context,
      request,
      eventId ?? randomUUID(),
      form,
    );
    if ('errors' in result) {
      // A browser cannot be handed its file back.
      const errors = {
        file: request.file && 'Choose the image again.',
        ...result.errors,
      };
      sendPage(response.status(400), TEMPLATE_NAME, {eventId, form, errors});
      return;
    }
    const {city, title} = result.values;
    const repeatText =
      result.savedCount > 1
        ? ` on ${formatCount(result.savedCount, 'date')}`
        : '';
    redirectWithFlash(
      response,
      `/admin/events?city=${city}`,
      `Saved “${title}”${repeatText}.`,
    );
  }

  router.get('/new', (request, response) => {
    const {city, duplicateOf} = parseQuery(newEventQuerySchema, request);
    const form =
      duplicateOf === undefined
        ? {
            city,
            startDate: formatLocalDate(context.clock.now(), city),
            startTime: '20:00',
          }
        : loadForm(duplicateOf);
    sendPage(response, TEMPLATE_NAME, {form});
  });
  router.post('/new', (request, response) => handleSubmit(request, response));

  router.get('/:eventId', ({params: {eventId}}, response) =>
    sendPage(response, TEMPLATE_NAME, {eventId, form: loadForm(eventId)}),
  );
  router.post('/:eventId', (request, response) =>
    handleSubmit(
      request,
      response,
      parseInput(idSchema, request.params.eventId),
    ),
  );
  return router;
}
