import {Router, type Request} from 'express';
import {pipeline} from 'node:stream/promises';
import type {AppContext} from '../context';
import {parseInput} from '../errors';
import {
  buildTemplateCsv,
  streamRejectionCsv,
} from '../modules/eventImports/csvExport';
import {
  withReaderProcess,
  type ReadRequest,
} from '../modules/eventImports/readerProcess';
import {
  COLUMN_FIELDS,
  importOptionsSchema,
} from '../modules/eventImports/schemas';
import {upsertEventBatches} from '../modules/eventImports/upsert';
import {formatLocalDate} from '../modules/events/wallTime';
import {sendPage} from '../pages/rendering';
import {formatCount} from './labels';
import {redirectWithFlash} from './layout';
import {getSearchParams} from './queryStrings';
import {
  createFileErrorHandler,
  requireUploadPath,
  storeUpload,
} from './uploads';

/** The options travel in the query string, so an import uses exactly those of its preview. */
export function createEventImportRouter(context: AppContext): Router {
  const {config, clock} = context;
  const router = Router();

  function parseReadRequest(request: Request<{uploadId: string}>): ReadRequest {
    const query = Object.fromEntries(getSearchParams(request));
    const columnEntries = COLUMN_FIELDS.map(
      field => [field, query[`column.${field}`]] as const,
    );
    const columns = Object.fromEntries(
      columnEntries.filter(([, index]) => index !== undefined),
    );
    return {
      filePath: requireUploadPath(config, request.params.uploadId),
      options: parseInput(importOptionsSchema, {...query, columns}),
    };
  }

  router.get('/', (request, response) =>
    sendPage(response, 'admin/import/upload', {city: request.query.city}),
  );

  router.get('/template.csv', (_request, response) => {
    response
      .attachment('nightjar-events-template.csv')
      .send(buildTemplateCsv(clock.now()));
  });

  router.post('/', async (request, response) => {
    const {uploadId, fileName} = await storeUpload(config, request);
    const {city} = parseInput(
      importOptionsSchema.pick({city: true}),
      request.body,
    );
    const query = new URLSearchParams({
      fileName,
      city,
      from: formatLocalDate(clock.now(), city),
    });
    response.redirect(303, `/admin/import/${uploadId}?${query.toString()}`);
  });

  router.get('/:uploadId', async (request, response) => {
    const readRequest = parseReadRequest(request);
    const query = getSearchParams(request);
    sendPage(response, 'admin/import/preview', {
      preview: await withReaderProcess(readRequest, reader => reader.preview),
      options: readRequest.options,
      fileName: query.get('fileName') ?? '',
      rejectionsUrl: `/admin/import/${request.params.uploadId}/rejections.csv?${query.toString()}`,
    });
  });

  router.get('/:uploadId/rejections.csv', (request, response) =>
    withReaderProcess(parseReadRequest(request), reader =>
      pipeline(
        streamRejectionCsv(reader.rejectionBatches),
        response.attachment('nightjar-rejected-rows.csv'),
      ),
    ),
  );

  router.post('/:uploadId', async (request, response) => {
    const readRequest = parseReadRequest(request);
    const {created, updated, unchanged} = await withReaderProcess(
      readRequest,
      reader => upsertEventBatches(context, reader.eventBatches),
    );
    redirectWithFlash(
      response,
      `/admin/events?city=${readRequest.options.city}`,
      `Imported ${formatCount(created + updated + unchanged, 'event')}: ${created} new, ${updated} updated, ${unchanged} unchanged.`,
    );
  });

  router.use(createFileErrorHandler('admin/import/upload'));
  return router;
}
