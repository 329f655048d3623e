import type {ErrorCode} from './generated';

/** The server's codes, and those for failures on the device. */
export type FailureCode = ErrorCode | 'network_error' | 'device_error';

export class ApiError extends Error {
  /** `status` is null when no response arrived. */
  constructor(
    readonly code: FailureCode,
    readonly status: number | null,
    message: string = code,
  ) {
    super(message);
  }
}

export function getFailureCode(error: unknown): FailureCode {
  return error instanceof ApiError ? error.code : 'device_error';
}

/** For `catch`: resolves with `undefined` when the request failed with `code`. */
export function ignoreFailure(
  code: FailureCode,
): (error: unknown) => undefined {
  return error => {
    if (getFailureCode(error) !== code) {
      throw error;
    }
  };
}
