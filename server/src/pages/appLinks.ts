import {CITIES, formatCode, isValidCode, normalizeCode} from '@nightjar/domain';
import {Router, type Request, type Response} from 'express';
import type {Config} from '../config';
import type {AppContext} from '../context';
import {requireFound} from '../errors';
import {getIpAddress, limitFailedLookups} from '../http/rateLimits';
import {idSchema} from '../http/schemas';
import {codeVerificationSchema} from '../modules/auth/schemas';
import {getNightPreview, isExpired} from '../modules/invites/previews';
import {findInviteLink} from '../modules/invites/queries';
import {getNight} from '../modules/memberships/queries';
import {formatCityTime, sendPage} from './rendering';

const APP_LINK_PATHS = ['/sign-in', '/invite/*', '/night/*'];

/** The files that let a phone open these links in the app, and the pages that a browser shows instead. */
export function createAppLinksRouter(context: AppContext): Router {
  const router = Router();
  router.use('/.well-known', createAssociationRouter(context.config));
  router.get('/sign-in', showSignInPage);
  router.get('/invite/:code', (request, response) =>
    showInvitePage(context, request, response),
  );
  router.get('/night/:nightId', showNightPage);
  return router;
}

function createAssociationRouter(config: Config): Router {
  const router = Router();
  if (config.APPLE_TEAM_ID !== undefined) {
    const appIDs = [`${config.APPLE_TEAM_ID}.${config.IOS_BUNDLE_ID}`];
    const components = APP_LINK_PATHS.map(path => ({'/': path}));
    router.get('/apple-app-site-association', (_request, response) => {
      response.json({applinks: {details: [{appIDs, components}]}});
    });
  }
  if (config.ANDROID_CERT_FINGERPRINTS.length > 0) {
    const target = {
      namespace: 'android_app',
      package_name: config.ANDROID_PACKAGE_NAME,
      sha256_cert_fingerprints: config.ANDROID_CERT_FINGERPRINTS,
    };
    router.get('/assetlinks.json', (_request, response) => {
      response.json([
        {relation: ['delegate_permission/common.handle_all_urls'], target},
      ]);
    });
  }
  return router;
}

/** Does not consume the code, because mail scanners open links. */
function showSignInPage(request: Request, response: Response): void {
  const link = codeVerificationSchema.safeParse(request.query).data;
  if (link === undefined || !isValidCode(link.code)) {
    sendPage(response.status(400), 'pages/notice', {
      title: 'This link is incomplete',
      message: 'Open Nightjar and type the code from the e-mail instead.',
    });
    return;
  }
  sendPage(response, 'pages/signIn', {
    appUrl: `nightjar://sign-in?${new URLSearchParams(link).toString()}`,
    code: formatCode(link.code),
  });
}

async function showInvitePage(
  {db, clock, rateLimiters}: AppContext,
  request: Request<{code: string}>,
  response: Response,
): Promise<void> {
  const link = await limitFailedLookups(
    rateLimiters.failedCodeLookups,
    getIpAddress(request),
    () => findInviteLink(db, normalizeCode(request.params.code)),
  );
  if (link === undefined) {
    sendPage(response.status(404), 'pages/notice', {
      title: 'We can’t find that invite',
      message: 'Check the link, or ask the crew to send it again.',
    });
    return;
  }
  const night = getNight(db, link.nightId);
  if (isExpired(link, night, clock.now())) {
    sendPage(response.status(410), 'pages/notice', {
      title: 'This invite has expired',
      message: 'Ask anyone in the crew for a new link.',
    });
    return;
  }
  const cityName = CITIES[night.city].name;
  const preview = getNightPreview(db, night);
  sendPage(response, 'pages/invite', {
    title: night.title || `Night out in ${cityName}`,
    hostName: preview.host.displayName,
    goingCount: preview.goingCount,
    cityName,
    startTime: formatCityTime(night.startsAt, night.city, 'ddd D MMM, HH:mm'),
    code: formatCode(link.linkCode),
    appUrl: `nightjar://invite/${link.linkCode}`,
  });
}

/** Never reads the night, so the page is the same whether or not it exists. */
function showNightPage(
  {params}: Request<{nightId: string}>,
  response: Response,
): void {
  const nightId = requireFound(
    idSchema.safeParse(params.nightId).data,
    'nightId',
    params.nightId,
  );
  sendPage(response, 'pages/night', {appUrl: `nightjar://night/${nightId}`});
}
