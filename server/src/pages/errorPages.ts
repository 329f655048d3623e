import type {ErrorRequestHandler} from 'express';
import type {Logger} from 'pino';
import type {ErrorCode} from '../errors';
import {convertToApiError} from '../http/errorHandler';
import {sendPage} from './rendering';

interface ErrorText {
  title: string;
  message: string;
}

const ERROR_TEXTS: Partial<Record<ErrorCode, ErrorText>> = {
  not_found: {
    title: 'Nothing on here',
    message: 'This page doesn’t exist, or it has been removed.',
  },
  invalid_request: {
    title: 'That didn’t work',
    message: 'The link or form was incomplete. Go back and try again.',
  },
  forbidden: {
    title: 'This form has expired',
    message: 'Nothing was changed. Go back, reload the page and try again.',
  },
  payload_too_large: {
    title: 'That’s too much to send',
    message: 'Nothing was changed. Go back and shorten what you entered.',
  },
  rate_limited: {
    title: 'Too many tries',
    message: 'Wait a few minutes, then try again.',
  },
  mail_unavailable: {
    title: 'We couldn’t send the e-mail',
    message: 'Try again in a few minutes.',
  },
};
const UNEXPECTED_ERROR_TEXT: ErrorText = {
  title: 'Something went wrong',
  message: 'The fault is on our side. Try again in a moment.',
};

export function createErrorPageHandler(
  logger: Logger,
  homePath: string,
): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const {status, code} = convertToApiError(error, logger);
    sendPage(response.status(status), 'pages/notice', {
      ...(ERROR_TEXTS[code] ?? UNEXPECTED_ERROR_TEXT),
      homePath,
    });
  };
}
