import type {Request, RequestHandler} from 'express';
import {z} from 'zod';
import {ApiError} from '../errors';
import {hashSecret} from '../secrets';
import {readCookie, SESSION_COOKIE} from './cookies';

const tokenFormSchema = z.object({csrfToken: z.string()});

/** Derived from the session token, which no other origin can read. */
export function getCsrfToken(request: Request): string {
  return hashSecret(`csrf:${readCookie(request, SESSION_COOKIE)}`);
}

export const requireCsrfToken: RequestHandler = (request, _response, next) => {
  const token = tokenFormSchema.safeParse(request.body).data?.csrfToken ?? '';
  // Comparing hashes keeps the comparison's duration independent of the token.
  if (
    request.method === 'POST' &&
    hashSecret(token) !== hashSecret(getCsrfToken(request))
  ) {
    throw new ApiError('forbidden', 'csrfToken is missing or wrong');
  }
  next();
};

/** Also covers the sign-in forms, which have no session to derive a token from. */
export const rejectCrossOriginPosts: RequestHandler = (
  request,
  _response,
  next,
) => {
  const fetchSite = request.get('Sec-Fetch-Site') ?? '';
  if (
    request.method === 'POST' &&
    ['cross-site', 'same-site'].includes(fetchSite)
  ) {
    throw new ApiError('forbidden', `Sec-Fetch-Site is ${fetchSite}`);
  }
  next();
};
