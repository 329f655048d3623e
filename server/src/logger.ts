import Sqlite from 'better-sqlite3';
import {
  pino,
  type DestinationStream,
  type LevelWithSilent,
  type Logger,
} from 'pino';

interface SerializedError {
  type: string;
  code?: unknown;
  message?: string;
  stack?: string;
  cause?: SerializedError;
}

export function createLogger(
  level: LevelWithSilent,
  destination?: DestinationStream,
): Logger {
  return pino({level, serializers: {err: serializeError}}, destination);
}

/**
 * Omits the message and custom properties, which can quote user data, as those of
 * `JSON.parse` and `DrizzleQueryError` do. SQLite's messages omit bound values.
 */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) {
    return {type: typeof error};
  }
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: error instanceof Sqlite.SqliteError ? error.message : undefined,
    // The message is removed first, because one of its lines can resemble a frame.
    stack: error.stack
      ?.replace(error.message, '')
      .match(/^ +at .+$/gm)
      ?.join('\n'),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}
