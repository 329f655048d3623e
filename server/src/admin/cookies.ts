import type {CookieOptions, Request} from 'express';

export const SESSION_COOKIE = 'console_session';
export const FLASH_COOKIE = 'console_flash';

export const COOKIE_OPTIONS: CookieOptions = {
  path: '/admin',
  httpOnly: true,
  sameSite: 'strict',
};

export function readCookie(request: Request, name: string): string {
  const value: unknown = request.cookies[name];
  return typeof value === 'string' ? value : '';
}
