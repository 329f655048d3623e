import {LIMITS} from '@nightjar/domain';
import type {RequestHandler, Response} from 'express';
import type {AppContext} from '../context';
import {getPhotoUrl} from '../modules/photos/storage';
import {formatCityTime, formatMoney} from '../pages/rendering';
import {COOKIE_OPTIONS, FLASH_COOKIE, readCookie} from './cookies';
import {getCsrfToken} from './csrf';
import {formatCount, LABELS} from './labels';
import {countReports} from './moderation';

/** The next page shows `message` once. */
export function redirectWithFlash(
  response: Response,
  path: string,
  message: string,
): void {
  response.cookie(FLASH_COOKIE, message, COOKIE_OPTIONS).redirect(303, path);
}

/** Provides what every console template reads. */
export function createLayoutLocals({db}: AppContext): RequestHandler {
  return (request, response, next) => {
    const flashMessage = readCookie(request, FLASH_COOKIE);
    if (flashMessage !== '') {
      response.clearCookie(FLASH_COOKIE, COOKIE_OPTIONS);
    }
    Object.assign(response.locals, {
      flashMessage,
      csrfToken: getCsrfToken(request),
      openReportCount: countReports(db, 'open'),
      labels: LABELS,
      limits: LIMITS,
      formatCityTime,
      formatCount,
      formatMoney,
      getPhotoUrl,
    });
    next();
  };
}
