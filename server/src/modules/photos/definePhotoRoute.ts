import {LIMITS} from '@nightjar/domain';
import type {Request, Response} from 'express';
import multer from 'multer';
import {promisify} from 'node:util';
import {z} from 'zod';
import type {UserContext, WriteContext} from '../../context';
import {runIdempotentTransaction} from '../../db/transactions';
import {ApiError} from '../../errors';
import {
  defineRoute,
  getOperationKey,
  type Route,
  type RouteDeclaration,
} from '../../http/defineRoute';
import {requireUnrevokedSession} from '../auth/sessions';
import {storePhoto, type StoredPhoto} from './storage';

interface PhotoHandlers<Params, Result> {
  /** Runs before the upload is read, and again in the transaction. */
  authorize?: (context: UserContext, params: z.output<Params>) => unknown;
  attachPhoto: (
    context: WriteContext,
    params: z.output<Params>,
    photo: StoredPhoto,
  ) => z.output<Result>;
}

const parseMultipart = promisify(
  multer({limits: {fileSize: LIMITS.photoBytes, files: 1, fields: 0}}).single(
    'photo',
  ),
);

/** A write route whose body is one image in the multipart field `photo`. */
export function definePhotoRoute<
  Params extends z.ZodObject,
  Result extends z.ZodType,
>(
  declaration: RouteDeclaration<Params, never, never, Result>,
  {authorize, attachPhoto}: PhotoHandlers<Params, Result>,
): Route {
  const route = defineRoute(
    declaration,
    async (context, {params, request, response}) => {
      authorize?.(context, params);
      const operationKey = getOperationKey(
        request,
        `${declaration.method} ${declaration.path}`,
      );
      return storePhoto(context, await readUpload(request, response), photo =>
        runIdempotentTransaction(context, operationKey, writeContext => {
          requireUnrevokedSession(context.db, context.sessionId);
          authorize?.(writeContext, params);
          return attachPhoto(writeContext, params, photo);
        }),
      );
    },
  );
  return {
    ...route,
    access: 'write',
    bodyType: 'multipart/form-data',
    body: z.object({photo: z.file()}),
  };
}

async function readUpload(
  request: Request,
  response: Response,
): Promise<Buffer> {
  try {
    await parseMultipart(request, response);
  } catch (error) {
    if (
      error instanceof multer.MulterError &&
      error.code === 'LIMIT_FILE_SIZE'
    ) {
      throw new ApiError(
        'photo_too_large',
        `photo exceeds ${LIMITS.photoBytes} bytes`,
        'photo',
      );
    }
    throw createMultipartError();
  }
  if (request.file === undefined) {
    throw createMultipartError();
  }
  return request.file.buffer;
}

function createMultipartError(): ApiError {
  return new ApiError(
    'invalid_request',
    'body must be multipart/form-data with one file named photo',
    'photo',
  );
}
