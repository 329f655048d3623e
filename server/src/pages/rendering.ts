import {CURRENCY_EXPONENTS, type CityId, type Money} from '@nightjar/domain';
import type {Response} from 'express';
import type {Config} from '../config';
import {convertToWallTime} from '../modules/events/wallTime';
import {renderTemplate} from '../templates';
import {dayjs} from '../time';

/** Every template reads these as `it.site`. */
export interface Site {
  url: string;
  supportEmail: string;
  appStoreUrl?: string;
  playStoreUrl?: string;
}

export function getSite(config: Config): Site {
  const senderAddress =
    config.MAIL_FROM.match(/<(.+)>/)?.[1] ?? config.MAIL_FROM;
  return {
    url: config.PUBLIC_URL,
    supportEmail: config.SUPPORT_EMAIL ?? senderAddress,
    appStoreUrl: config.APP_STORE_URL,
    playStoreUrl: config.PLAY_STORE_URL,
  };
}

/** Pages are not cached, because most of them hold a code or an operator's data. */
export function sendPage(
  response: Response,
  templateName: string,
  data: object = {},
): void {
  response.set('Cache-Control', 'no-store').send(
    renderTemplate(templateName, {
      ...response.app.locals,
      ...response.locals,
      ...data,
    }),
  );
}

export function formatMoney({amount, currency}: Money): string {
  const exponent = CURRENCY_EXPONENTS[currency];
  return (amount / 10 ** exponent).toLocaleString('en-GB', {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
    minimumFractionDigits: exponent,
  });
}

export function formatCityTime(
  time: number,
  city: CityId,
  format: string,
): string {
  return dayjs.utc(convertToWallTime(time, city)).format(format);
}
