import {CITIES, formatCode, isValidCode, normalizeCode} from '@nightjar/domain';
import express, {Router, type Request, type Response} from 'express';
import type {AppContext} from '../context';
import {getIpAddress, limitFailedLookups} from '../http/rateLimits';
import {codeVerificationSchema} from '../modules/auth/schemas';
import {getNightPreview, isExpired} from '../modules/invites/previews';
import {findInviteLink} from '../modules/invites/queries';
import {getNight} from '../modules/memberships/queries';
import {renderTemplate} from '../templates';
import {dayjs} from '../time';

export function createPagesRouter(context: AppContext): Router {
  const router = Router();
  router.use('/assets', express.static('assets', {maxAge: '1h'}));
  router.get('/sign-in', showSignInPage);
  router.get('/invite/:code', (request, response) =>
    showInvitePage(context, request, response),
  );
  return router;
}

/** Does not consume the code, because mail scanners open links. */
function showSignInPage(request: Request, response: Response): void {
  const link = codeVerificationSchema.safeParse(request.query).data;
  if (link === undefined || !isValidCode(link.code)) {
    response.status(400).send(
      renderTemplate('pages/notice', {
        title: 'This link is incomplete',
        message: 'Open Nightjar and type the code from the e-mail instead.',
      }),
    );
    return;
  }
  response.set('Cache-Control', 'no-store').send(
    renderTemplate('pages/signIn', {
      title: 'Almost in',
      appUrl: `nightjar://sign-in?${new URLSearchParams(link).toString()}`,
      code: formatCode(link.code),
    }),
  );
}

async function showInvitePage(
  {db, clock, config, rateLimiters}: AppContext,
  request: Request<{code: string}>,
  response: Response,
): Promise<void> {
  const link = await limitFailedLookups(
    rateLimiters.failedCodeLookups,
    getIpAddress(request),
    () => findInviteLink(db, normalizeCode(request.params.code)),
  );
  if (link === undefined) {
    response.status(404).send(
      renderTemplate('pages/notice', {
        title: 'We can’t find that invite',
        message: 'Check the link, or ask the crew to send it again.',
      }),
    );
    return;
  }
  const night = getNight(db, link.nightId);
  if (isExpired(link, night, clock.now())) {
    response.status(410).send(
      renderTemplate('pages/notice', {
        title: 'This invite has expired',
        message: 'Ask anyone in the crew for a new link.',
      }),
    );
    return;
  }
  const city = CITIES[night.city];
  const preview = getNightPreview(db, night);
  response.send(
    renderTemplate('pages/invite', {
      title: night.title || `Night out in ${city.name}`,
      hostName: preview.host.displayName,
      goingCount: preview.goingCount,
      cityName: city.name,
      startTime: dayjs(night.startsAt)
        .tz(city.timeZone)
        .format('ddd D MMM, HH:mm'),
      code: formatCode(link.linkCode),
      appUrl: `nightjar://invite/${link.linkCode}`,
      appStoreUrl: config.APP_STORE_URL,
      playStoreUrl: config.PLAY_STORE_URL,
    }),
  );
}
