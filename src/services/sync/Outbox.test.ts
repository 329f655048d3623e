import {ADA, buildBill, NOW} from '../../../test/fixtures';
import {MemoryStorage} from '../../../test/MemoryStorage';
import {ApiError} from '../api/ApiError';
import {StorageScope} from '../storage/StorageScope';
import {Outbox} from './Outbox';
import {loadOperations} from './outboxStorage';

const RSVP = {nightId: 'night', rsvp: 'maybe'};
const NEW_NIGHT = {nightId: 'night', host: ADA, fields: {}};
const NEW_BILL = {nightId: 'night', bill: buildBill()};
const CLAIM = {
  nightId: 'night',
  billId: 'bill',
  itemId: 'pie',
  userId: 'ada',
  isClaimed: true,
};

beforeEach(() => jest.useFakeTimers());

async function startOutbox(storage = new MemoryStorage()) {
  const scope = new StorageScope(storage, 'outbox:');
  const sendOperation = jest.fn(async () => ({revision: 1}));
  const outbox = new Outbox(
    {scope, sendOperation, clock: {now: () => NOW}},
    await loadOperations(scope),
  );
  outbox.resume();
  return {
    outbox,
    storage,
    sendOperation,
    getSentTypes: () =>
      sendOperation.mock.calls.map(([operation]) => operation.type),
    getStatuses: () =>
      outbox.operations.getValue().map(operation => operation.state.status),
  };
}

it('stores an operation before sending it', async () => {
  const {outbox, storage, sendOperation} = await startOutbox();
  let storedCountAtSend;
  sendOperation.mockImplementation(async () => {
    storedCountAtSend = storage.values.size;
  });

  outbox.enqueue('setRsvp', RSVP);
  await jest.runAllTimersAsync();

  expect(storedCountAtSend).toBe(1);
});

it('sends one operation of a night at a time', async () => {
  const {outbox, sendOperation, getSentTypes} = await startOutbox();
  sendOperation.mockReturnValue(new Promise(() => {}));

  outbox.enqueue('setRsvp', RSVP);
  outbox.enqueue('endNight', {nightId: 'night'});
  outbox.enqueue('startNight', {nightId: 'other night'});
  await jest.runAllTimersAsync();

  expect(getSentTypes()).toEqual(['setRsvp', 'startNight']);
});

it.each([null, 401, 429, 502, 503, 504])(
  'resends the same id after status %s',
  async status => {
    const {outbox, sendOperation} = await startOutbox();
    sendOperation.mockRejectedValueOnce(new ApiError('network_error', status));

    const operationId = outbox.enqueue('setRsvp', RSVP);
    await jest.runAllTimersAsync();

    expect(sendOperation.mock.calls.map(([operation]) => operation.id)).toEqual(
      [operationId, operationId],
    );
  },
);

it('gives up after five 500s in a row', async () => {
  const {outbox, sendOperation} = await startOutbox();
  sendOperation.mockRejectedValue(new ApiError('internal_error', 500));

  outbox.enqueue('setRsvp', RSVP);
  await jest.runAllTimersAsync();

  expect(sendOperation).toHaveBeenCalledTimes(5);
});

describe('after a refused create', () => {
  async function startWithRefusedBill() {
    const context = await startOutbox();
    context.sendOperation.mockRejectedValueOnce(
      new ApiError('limit_exceeded', 400),
    );
    const operationId = context.outbox.enqueue('createBill', NEW_BILL);
    context.outbox.enqueue('setClaim', CLAIM);
    context.outbox.enqueue('setRsvp', RSVP);
    await jest.runAllTimersAsync();
    return {...context, operationId};
  }

  it('holds its dependants and continues the queue', async () => {
    const {getStatuses} = await startWithRefusedBill();

    expect(getStatuses()).toEqual(['failed', 'pending', 'acknowledged']);
  });

  it('sends its dependants after a successful retry', async () => {
    const {outbox, operationId, getStatuses} = await startWithRefusedBill();

    outbox.retry(operationId);
    await jest.runAllTimersAsync();

    expect(getStatuses()).toEqual([
      'acknowledged',
      'acknowledged',
      'acknowledged',
    ]);
  });

  it('discards its dependants with it', async () => {
    const {outbox, operationId, getStatuses} = await startWithRefusedBill();

    outbox.discard(operationId);

    expect(getStatuses()).toEqual(['acknowledged']);
  });
});

it('sends a full queue once and in order after a restart', async () => {
  const {outbox, storage} = await startOutbox();
  outbox.pause();
  const expectedIds = Array.from({length: 200}, () =>
    outbox.enqueue('setRsvp', RSVP),
  );
  await jest.runAllTimersAsync();
  outbox.close();

  const {sendOperation} = await startOutbox(storage);
  await jest.runAllTimersAsync();

  expect(sendOperation.mock.calls.map(([operation]) => operation.id)).toEqual(
    expectedIds,
  );
});

it('queues a repeated create once', async () => {
  const {outbox} = await startOutbox();

  outbox.enqueue('createNight', NEW_NIGHT);
  outbox.enqueue('createNight', NEW_NIGHT);

  expect(outbox.operations.getValue()).toHaveLength(1);
});

it('fails an operation that cannot be stored', async () => {
  const {outbox, storage, getStatuses} = await startOutbox();
  storage.setItem = () => Promise.reject(new Error('disk full'));

  outbox.enqueue('setRsvp', RSVP);
  await jest.runAllTimersAsync();

  expect(getStatuses()).toEqual(['failed']);
});

it('sends an entry stored in format version 1', async () => {
  const storage = new MemoryStorage();
  await storage.setItem(
    'outbox:a',
    '{"formatVersion":1,"operation":{"id":"a","sequence":1,"type":"setRsvp","payload":{"nightId":"night","rsvp":"maybe"},"nightId":"night","tappedAt":"2027-01-28T18:00:00.000Z","state":{"status":"pending"}}}',
  );

  const {getSentTypes} = await startOutbox(storage);

  expect(getSentTypes()).toEqual(['setRsvp']);
});
