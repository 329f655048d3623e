import {Router, type Request} from 'express';
import {readFile} from 'node:fs/promises';
import {z} from 'zod';
import type {AppContext} from '../context';
import {parseInput} from '../errors';
import {importVenues} from '../modules/venues/import/importVenues';
import type {VenueFile} from '../modules/venues/import/readVenueFile';
import {sendPage} from '../pages/rendering';
import {formatCount} from './labels';
import {redirectWithFlash} from './layout';
import {parseQuery} from './queryStrings';
import {
  createFileErrorHandler,
  requireUploadPath,
  storeUpload,
} from './uploads';

const uploadFormSchema = z.object({attribution: z.string().trim().default('')});
const importQuerySchema = uploadFormSchema.extend({source: z.string()});

export function createVenueImportRouter(context: AppContext): Router {
  const router = Router();

  async function loadFile(
    request: Request<{uploadId: string}>,
  ): Promise<VenueFile> {
    return {
      ...parseQuery(importQuerySchema, request),
      bytes: await readFile(
        requireUploadPath(context.config, request.params.uploadId),
      ),
    };
  }

  router.get('/', (_request, response) =>
    sendPage(response, 'admin/venues/upload'),
  );

  router.post('/', async (request, response) => {
    const {uploadId, fileName} = await storeUpload(context.config, request);
    const query = new URLSearchParams({
      source: fileName,
      ...parseInput(uploadFormSchema, request.body),
    });
    response.redirect(
      303,
      `/admin/venues/import/${uploadId}?${query.toString()}`,
    );
  });

  router.get('/:uploadId', async (request, response) => {
    const file = await loadFile(request);
    const report = await importVenues(context, file, {isDryRun: true});
    sendPage(response, 'admin/venues/preview', {fileName: file.source, report});
  });

  router.post('/:uploadId', async (request, response) => {
    const {accepted, createdCount, updatedCount} = await importVenues(
      context,
      await loadFile(request),
    );
    redirectWithFlash(
      response,
      `/admin/venues?city=${accepted[0]?.city ?? ''}`,
      `Imported ${formatCount(accepted.length, 'venue')}: ${createdCount} new, ${updatedCount} updated.`,
    );
  });

  router.use(createFileErrorHandler('admin/venues/upload'));
  return router;
}
