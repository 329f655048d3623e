import {LIMITS} from '@nightjar/domain';
import Sqlite from 'better-sqlite3';
import type {ErrorRequestHandler} from 'express';
import type {Logger} from 'pino';
import {z} from 'zod';
import {ApiError} from '../errors';

/** Express and its body parsers mark the caller's mistakes with a 4xx `status`. */
const clientErrorSchema = z.object({status: z.int().min(400).max(499)});

const STORAGE_ERROR_PATTERN = /^(SQLITE_(FULL|IOERR|BUSY)|ENOSPC|EFBIG)/;

/** Maps any thrown value to what the caller may see, and logs the unexpected ones. */
export function convertToApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const clientStatus = clientErrorSchema.safeParse(error).data?.status;
  if (clientStatus === 413) {
    return new ApiError(
      'payload_too_large',
      `body exceeds ${LIMITS.jsonBodyBytes} bytes`,
      'body',
    );
  }
  if (clientStatus !== undefined) {
    return new ApiError('invalid_request', 'body or path is malformed');
  }

  logger.error({err: error}, 'unexpected error');
  if (isStorageError(error)) {
    return new ApiError(
      'storage_unavailable',
      'storage is full or not writable; nothing was saved',
    );
  }
  return new ApiError('internal_error', 'unexpected server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const apiError = convertToApiError(error, logger);
    response.status(apiError.status).json(apiError.toBody());
  };
}

function isStorageError(error: unknown): boolean {
  const hasCode =
    error instanceof Sqlite.SqliteError ||
    (error instanceof Error && 'code' in error);
  return hasCode && STORAGE_ERROR_PATTERN.test(String(error.code));
}
