import type {RequestHandler} from 'express';
import {z} from 'zod';
import type {AppContext} from '../context';
import {parseInput} from '../errors';
import {consumeSignInLimit} from '../http/rateLimits';
import {emailSchema} from '../http/schemas';
import {sendPage} from './rendering';

export const INVALID_CODE_MESSAGE = 'That code is wrong, used or expired.';

const emailFormSchema = z.object({email: z.string()});

export function createIpRateLimit({rateLimiters}: AppContext): RequestHandler {
  return async (request, _response, next) => {
    await consumeSignInLimit(rateLimiters, request);
    next();
  };
}

/** Handles the form in `<templateDirectory>/email`, and answers with `<templateDirectory>/code`. */
export function createEmailFormHandler(
  templateDirectory: string,
  requestCode: (email: string) => void | Promise<void>,
): RequestHandler {
  return async (request, response) => {
    const form = parseInput(emailFormSchema, request.body);
    const email = emailSchema.safeParse(form.email).data;
    if (email === undefined) {
      sendPage(response.status(400), `${templateDirectory}/email`, {
        ...form,
        error: 'Enter an e-mail address, like you@example.com.',
      });
      return;
    }
    await requestCode(email);
    sendPage(response, `${templateDirectory}/code`, {email});
  };
}
