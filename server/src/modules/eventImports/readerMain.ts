// Entry point of the child process that `withReaderProcess` starts.
import {splitIntoBatches} from '../../collections';
import {ApiError} from '../../errors';
import type {ReaderRequest, ReadReply, ReadRequest} from './readerProcess';
import {readEventFile} from './readEventFile';

const PREVIEW_EVENT_COUNT = 20;
const PREVIEW_REJECTION_COUNT = 100;

const pendingBatches: Record<'events' | 'rejections', unknown[][]> = {
  events: [],
  rejections: [],
};

async function readPreview({
  filePath,
  options,
}: ReadRequest): Promise<ReadReply> {
  try {
    const {events, rejections, ...summary} = await readEventFile(
      filePath,
      options,
    );
    pendingBatches.events = [...splitIntoBatches(events)];
    pendingBatches.rejections = [...splitIntoBatches(rejections)];
    return {
      preview: {
        ...summary,
        events: events.slice(0, PREVIEW_EVENT_COUNT),
        eventCount: events.length,
        rejections: rejections.slice(0, PREVIEW_REJECTION_COUNT),
        rejectionCount: rejections.length,
      },
    };
  } catch (error) {
    if (error instanceof ApiError) {
      return {fileError: error.message};
    }
    throw error;
  }
}

process.on('message', (request: ReaderRequest) => {
  if (typeof request === 'string') {
    process.send?.(pendingBatches[request].shift() ?? []);
  } else {
    void readPreview(request).then(reply => process.send?.(reply));
  }
});
