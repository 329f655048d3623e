import type {z} from 'zod';

export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_code: 400,
  invalid_identity_token: 400,
  invalid_photo: 400,
  limit_exceeded: 400,
  unauthorized: 401,
  forbidden: 403,
  not_a_member: 403,
  not_in_crew: 403,
  under_age: 403,
  account_suspended: 403,
  not_found: 404,
  invite_not_found: 404,
  duplicate_id: 409,
  invalid_night_state: 409,
  already_recorded: 409,
  invite_expired: 410,
  payload_too_large: 413,
  photo_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  apple_unavailable: 503,
  mail_unavailable: 503,
  storage_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export interface ErrorBody {
  error: {code: ErrorCode; message: string; field?: string};
}

/** A failure that the caller is told about. `field` is the path of the rejected input. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly field?: string,
  ) {
    super(message);
    this.status = ERROR_STATUSES[code];
  }

  toBody(): ErrorBody {
    return {error: {code: this.code, message: this.message, field: this.field}};
  }
}

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const field = issue?.path.join('.') || 'body';
  throw new ApiError('invalid_request', `${field}: ${issue?.message}`, field);
}

/** Throws when one more row would take `rowCount` past `limit`. */
export function requireCapacity(
  name: string,
  rowCount: number,
  limit: number,
): void {
  if (rowCount >= limit) {
    throw new ApiError('limit_exceeded', `${name} is limited to ${limit}`);
  }
}

export function requireFound<Row>(
  row: Row | undefined,
  field: string,
  id: string,
): Row {
  if (row === undefined) {
    throw new ApiError('not_found', `${field} (${id}) does not exist`, field);
  }
  return row;
}

export function createDuplicateIdError(id: string): ApiError {
  return new ApiError(
    'duplicate_id',
    `id (${id}) belongs to another record`,
    'id',
  );
}
