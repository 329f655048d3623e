import {MINUTE_MS} from '@nightjar/domain';
import {fork} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createFileError} from '../../files/importFiles';
import type {
  EventImport,
  ImportedEvent,
  ImportOptions,
  Rejection,
} from './schemas';

/** `events` and `rejections` hold only the first entries. */
export interface ImportPreview extends EventImport {
  eventCount: number;
  rejectionCount: number;
}

export interface ReadRequest {
  filePath: string;
  options: ImportOptions;
}

export type ReaderRequest = ReadRequest | 'events' | 'rejections';
export type ReadReply = {preview: ImportPreview} | {fileError: string};

export interface EventReader {
  preview: ImportPreview;
  eventBatches: AsyncIterable<ImportedEvent[]>;
  rejectionBatches: AsyncIterable<Rejection[]>;
}

const REPLY_TIMEOUT_MS = 5 * MINUTE_MS;

/** Without an extension, this resolves to the TypeScript source under tsx and to the bundle in dist/. */
const ENTRY_POINT = path.join(import.meta.dirname, 'readerMain');

/** Runs `readEventFile` in a child process, where a file can neither block the server nor exhaust its heap. */
export async function withReaderProcess<Result>(
  request: ReadRequest,
  useReader: (reader: EventReader) => Result | Promise<Result>,
): Promise<Result> {
  const child = fork(ENTRY_POINT);
  const exitController = new AbortController();
  child.once('exit', () => exitController.abort());

  async function sendRequest<Reply>(message: ReaderRequest): Promise<Reply> {
    const timer = setTimeout(() => child.kill('SIGKILL'), REPLY_TIMEOUT_MS);
    try {
      // A send to an exited child fails through the abort signal.
      child.send(message, () => undefined);
      const [reply] = (await once(child, 'message', {
        signal: exitController.signal,
      })) as [Reply];
      return reply;
    } catch {
      throw createFileError(
        'Reading the file stopped before it finished. Split it into smaller files',
      );
    } finally {
      clearTimeout(timer);
    }
  }

  async function* readBatches<Entry>(
    listName: 'events' | 'rejections',
  ): AsyncGenerator<Entry[]> {
    let batch = await sendRequest<Entry[]>(listName);
    while (batch.length > 0) {
      yield batch;
      batch = await sendRequest<Entry[]>(listName);
    }
  }

  try {
    const reply = await sendRequest<ReadReply>(request);
    if ('fileError' in reply) {
      throw createFileError(reply.fileError);
    }
    return await useReader({
      preview: reply.preview,
      eventBatches: readBatches('events'),
      rejectionBatches: readBatches('rejections'),
    });
  } finally {
    child.kill('SIGKILL');
  }
}
