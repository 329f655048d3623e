import {Router} from 'express';
import {z} from 'zod';
import type {AppContext} from '../context';
import type {Db} from '../db/connection';
import type {ReportRow} from '../db/schema/reports';
import {runTransaction} from '../db/transactions';
import {parseInput, requireFound} from '../errors';
import {getPhotoPath} from '../modules/photos/storage';
import {getUser, updateUser} from '../modules/users/queries';
import {sendPage} from '../pages/rendering';
import {dayjs} from '../time';
import {LABELS} from './labels';
import {redirectWithFlash} from './layout';
import {
  countReports,
  findOpenReport,
  findReportedPhotoId,
  listReports,
  listSuspendedUsers,
  resolveReport,
} from './moderation';
import {getPagination, parseQuery} from './queryStrings';

const filterSchema = z.object({
  state: z.enum(['open', 'closed']).default('open'),
});
const resolutionSchema = z.object({
  status: z.enum(['dismissed', 'removed', 'suspended']),
  removeContent: z.stringbool().default(false),
});

export function createReportsRouter(context: AppContext): Router {
  const {db} = context;
  const router = Router();

  router.get('/', (request, response) => {
    const {state} = parseQuery(filterSchema, request);
    const pagination = getPagination(request, countReports(db, state));
    const reports = listReports(db, state, pagination).map(report =>
      serializeReport(db, report),
    );
    sendPage(response, 'admin/reports/list', {state, pagination, reports});
  });

  router.get('/suspensions', (_request, response) =>
    sendPage(response, 'admin/reports/suspensions', {
      users: listSuspendedUsers(db),
      formatUtcTime,
    }),
  );

  router.post('/suspensions/:userId/lift', async (request, response) => {
    const {id} = getUser(db, request.params.userId);
    await runTransaction(context, () =>
      updateUser(db, id, {suspendedAt: null}),
    );
    redirectWithFlash(
      response,
      '/admin/reports/suspensions',
      'Suspension lifted. They can sign in again.',
    );
  });

  router.get('/:reportId/photo', ({params: {reportId}}, response) => {
    const report = findOpenReport(db, reportId);
    const photoId = requireFound(
      report && findReportedPhotoId(db, report),
      'reportId',
      reportId,
    );
    response.sendFile(getPhotoPath(context, photoId), {
      dotfiles: 'allow',
      headers: {'Cache-Control': 'no-store'},
    });
  });

  router.post('/:reportId', async (request, response) => {
    const {status, removeContent} = parseInput(resolutionSchema, request.body);
    const message = await runTransaction(context, transaction => {
      const report = findOpenReport(db, request.params.reportId);
      if (report === undefined) {
        return 'That report was already closed, so nothing changed.';
      }
      resolveReport(transaction, report, {
        status,
        shouldRemoveContent: removeContent || status === 'removed',
      });
      return `${LABELS.reportStatuses[status]}.`;
    });
    redirectWithFlash(response, '/admin/reports', message);
  });
  return router;
}

/** Leaves out the reporter and the night. */
function serializeReport(db: Db, report: ReportRow): object {
  const {id, content, reason, status} = report;
  const {displayName, suspendedAt} = getUser(db, report.reportedUserId);
  return {
    id,
    content,
    reason,
    status,
    displayName,
    isSuspended: suspendedAt !== null,
    isProfile: report.messageId === null,
    hasPhoto:
      status === 'open' && findReportedPhotoId(db, report) !== undefined,
    reportTime: formatUtcTime(report.createdAt),
  };
}

function formatUtcTime(time: number): string {
  return dayjs.utc(time).format('D MMM YYYY, HH:mm [UTC]');
}
