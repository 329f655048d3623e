import {DAY_MS} from '@nightjar/domain';
import type {ErrorRequestHandler, Request, RequestHandler} from 'express';
import multer from 'multer';
import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, readdir, rm, stat, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {Config} from '../config';
import {ApiError, parseInput} from '../errors';
import {createFileError} from '../files/importFiles';
import {idSchema} from '../http/schemas';
import {sendPage} from '../pages/rendering';

const sizeErrorsByRequest = new WeakMap<Request, ApiError>();

/** Parses the multipart field `file`. `readUpload` reports an oversized file, so that the form keeps its other fields. */
export function createUploadParser(maxBytes: number): RequestHandler {
  const parseMultipart = multer({
    defParamCharset: 'utf8',
    limits: {fileSize: maxBytes, files: 1, fields: 50},
  }).single('file');
  return (request, response, next) =>
    parseMultipart(request, response, (error: unknown) => {
      if (
        error instanceof multer.MulterError &&
        error.code === 'LIMIT_FILE_SIZE'
      ) {
        sizeErrorsByRequest.set(
          request,
          createFileError(
            `The file is larger than the limit of ${maxBytes / 1024 ** 2} MB`,
          ),
        );
        next();
      } else {
        next(
          error &&
            new ApiError('invalid_request', 'multipart body is malformed'),
        );
      }
    });
}

export function readUpload(request: Request): Express.Multer.File | undefined {
  const sizeError = sizeErrorsByRequest.get(request);
  if (sizeError !== undefined) {
    throw sizeError;
  }
  return request.file;
}

export function isFileError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.field === 'file';
}

/** Keeps an import file between its preview and its import. */
export async function storeUpload(
  config: Config,
  request: Request,
): Promise<{uploadId: string; fileName: string}> {
  const file = readUpload(request);
  if (file === undefined) {
    throw createFileError('Choose a file');
  }
  const uploadId = randomUUID();
  const directory = getUploadDirectory(config);
  await mkdir(directory, {recursive: true});
  await deleteExpiredUploads(directory);
  await writeFile(path.join(directory, uploadId), file.buffer);
  return {uploadId, fileName: file.originalname};
}

export function requireUploadPath(config: Config, uploadId: string): string {
  const filePath = path.join(
    getUploadDirectory(config),
    parseInput(idSchema, uploadId),
  );
  if (!existsSync(filePath)) {
    throw createFileError('That upload has expired. Choose the file again');
  }
  return filePath;
}

function getUploadDirectory(config: Config): string {
  return path.join(config.DATA_DIRECTORY, 'uploads');
}

async function deleteExpiredUploads(directory: string): Promise<void> {
  for (const fileName of await readdir(directory)) {
    const filePath = path.join(directory, fileName);
    if ((await stat(filePath)).mtimeMs < Date.now() - DAY_MS) {
      await rm(filePath, {force: true});
    }
  }
}

/** Shows a rejected file's reason on the upload form. */
export function createFileErrorHandler(
  templateName: string,
): ErrorRequestHandler {
  return (error, request, response, next) => {
    if (isFileError(error) && !response.headersSent) {
      sendPage(response.status(error.status), templateName, {
        error: error.message,
        city: request.query.city,
      });
    } else {
      next(error);
    }
  };
}
