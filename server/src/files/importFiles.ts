import {LIMITS} from '@nightjar/domain';
import {ApiError} from '../errors';

/** Rejects a whole file. `message` is shown to the operator. */
export function createFileError(message: string): ApiError {
  return new ApiError('invalid_request', message, 'file');
}

export function requireImportFileSize(byteCount: number): void {
  if (byteCount > LIMITS.importFileBytes) {
    throw new ApiError(
      'payload_too_large',
      `An import file is limited to ${LIMITS.importFileBytes / 1024 ** 2} MB`,
      'file',
    );
  }
}

export function requireImportRecordCount(recordCount: number): void {
  if (recordCount > LIMITS.importRecords) {
    const limit = LIMITS.importRecords.toLocaleString('en');
    throw new ApiError(
      'limit_exceeded',
      `An import file is limited to ${limit} records`,
      'file',
    );
  }
}
