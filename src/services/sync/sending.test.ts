import {createFakeServices} from '../../../test/createFakeServices';
import {
  ADA,
  buildBill,
  buildMessage,
  buildNight,
  buildRound,
  buildStoredStop,
  NIGHT_ID,
} from '../../../test/fixtures';
import {MemoryPhotoStore} from '../../../test/MemoryPhotoStore';
import {advanceTimers, openTestSession} from '../../../test/openTestSession';
import {ApiError} from '../api/ApiError';
import {getCachedChat} from '../api/messages';
import {applyMessageOperations} from './applyMessageOperations';
import {applyOperations} from './applyOperations';

const PHOTO_ENDPOINT = 'PUT /nights/{nightId}/photos/{messageId}';
const MESSAGE = {nightId: NIGHT_ID, messageId: 'message', body: 'Hello'};
const HOME = {nightId: NIGHT_ID, messageId: 'home'};
const NEW_NIGHT = {nightId: NIGHT_ID, host: ADA, fields: {title: 'Basement'}};

let services;

beforeEach(() => {
  services = createFakeServices({night: buildNight()});
  services.photoStore = new MemoryPhotoStore();
});

function listEmittedNames() {
  return services.connection.emissions.map(({name}) => name);
}

function enqueuePhoto(outbox) {
  const photo = services.photoStore.addPhoto(new Blob([]));
  return outbox.enqueue('sendPhoto', {
    nightId: NIGHT_ID,
    messageId: 'photo',
    photo,
  });
}

function receiveOwnMessage(id) {
  services.connection.receiveEvent('message:new', {
    nightId: NIGHT_ID,
    revision: 6,
    message: buildMessage(6, {id, senderId: 'ada'}),
  });
}

describe('a lost acknowledgement', () => {
  async function loseAcknowledgement() {
    const session = await openTestSession(services);
    session.outbox.enqueue('sendMessage', MESSAGE);
    await advanceTimers();
    receiveOwnMessage('message');
    services.connection.emissions[0].reject(
      new ApiError('network_error', null),
    );
    await advanceTimers(1000);
    return session;
  }

  it('makes the outbox resend the same id', async () => {
    await loseAcknowledgement();

    expect(
      services.connection.emissions.map(({payload}) => payload.id),
    ).toEqual(['message', 'message']);
  });

  it('does not show the message twice', async () => {
    const session = await loseAcknowledgement();

    expect(
      applyMessageOperations(
        getCachedChat(session, NIGHT_ID),
        session.outbox.operations.getValue(),
        'ada',
      ),
    ).toHaveLength(1);
  });
});

describe('an acknowledged operation leaves the outbox', () => {
  function revokeAccess(formerNights) {
    services.api.setResponse('GET /nights', {nights: [], nextCursor: null});
    services.api.setResponse('GET /me/former-nights', {nights: formerNights});
    services.api.setFailure('GET /nights/{nightId}', 'not_a_member', 403);
    services.api.setFailure(
      'GET /nights/{nightId}/messages',
      'not_a_member',
      403,
    );
  }

  it('when its sender has become a former member', async () => {
    const {outbox} = await openTestSession(services);
    outbox.enqueue('sendMessage', MESSAGE);
    await advanceTimers();
    revokeAccess([buildNight({revision: 7, members: []})]);

    services.connection.emissions[0].acknowledge({revision: 6});
    await advanceTimers();

    expect(outbox.operations.getValue()).toEqual([]);
  });

  it('when the first refresh fails and the night is no longer listed', async () => {
    revokeAccess([]);
    services.api.setResponse('POST /nights', {revision: 1});
    services.api.setFailure('GET /nights/{nightId}', 'network_error');
    const {outbox} = await openTestSession(services);
    outbox.enqueue('createNight', NEW_NIGHT);
    await advanceTimers();

    revokeAccess([]);
    await advanceTimers(5000);

    expect(outbox.operations.getValue()).toEqual([]);
  });
});

describe('a night created offline with a stop, a round and a message', () => {
  async function createNightAndRestart() {
    services = createFakeServices();
    services.deviceStatus.isOnline.setValue(false);
    const {outbox} = await openTestSession(services);
    outbox.enqueue('createNight', NEW_NIGHT);
    outbox.enqueue('createStop', {nightId: NIGHT_ID, stop: buildStoredStop()});
    outbox.enqueue('createRound', {
      nightId: NIGHT_ID,
      stopId: 'stop',
      round: buildRound(),
    });
    outbox.enqueue('sendMessage', MESSAGE);
    return openTestSession(services);
  }

  it('is shown after a restart', async () => {
    const {outbox} = await createNightAndRestart();

    expect(
      applyOperations(undefined, outbox.operations.getValue(), 'ada'),
    ).toMatchObject({
      title: 'Basement',
      stops: [{id: 'stop'}],
      rounds: [{id: 'round'}],
    });
  });

  it('is sent once and in order when the network returns', async () => {
    const endpoints = [
      'POST /nights',
      'POST /nights/{nightId}/stops',
      'POST /stops/{stopId}/rounds',
    ];
    await createNightAndRestart();
    const sentNames = [];
    const recordWrite = async name => ({revision: sentNames.push(name)});
    endpoints.forEach(name =>
      services.api.setHandler(name, () => recordWrite(name)),
    );
    services.connection.emit = recordWrite;

    services.deviceStatus.isOnline.setValue(true);
    await advanceTimers(60_000);

    expect(sentNames).toEqual([...endpoints, 'message:send']);
  });
});

describe('a queued photo', () => {
  it('is uploaded after a restart', async () => {
    services.deviceStatus.isOnline.setValue(false);
    const operationId = enqueuePhoto((await openTestSession(services)).outbox);
    await openTestSession(services);

    services.deviceStatus.isOnline.setValue(true);
    await advanceTimers();

    expect(services.api.getCalls(PHOTO_ENDPOINT)).toMatchObject([
      {idempotencyKey: operationId},
    ]);
  });

  it('keeps its file until the chat contains it', async () => {
    services.api.setResponse(PHOTO_ENDPOINT, {id: 'photo', revision: 6});
    enqueuePhoto((await openTestSession(services)).outbox);
    await openTestSession(services);
    expect(services.photoStore.files.size).toBe(1);

    receiveOwnMessage('photo');

    expect(services.photoStore.files.size).toBe(0);
  });

  it('loses its file when it is discarded', async () => {
    services.api.setFailure(PHOTO_ENDPOINT, 'invalid_photo', 400);
    const {outbox} = await openTestSession(services);
    const operationId = enqueuePhoto(outbox);
    await advanceTimers();

    outbox.discard(operationId);

    expect(services.photoStore.files.size).toBe(0);
  });

  it('does not wait for an unacknowledged bill or its receipt', async () => {
    const {outbox} = await openTestSession(services);
    outbox.enqueue('createBill', {nightId: NIGHT_ID, bill: buildBill()});
    outbox.enqueue('attachReceipt', {
      nightId: NIGHT_ID,
      billId: 'bill',
      photo: services.photoStore.addPhoto(new Blob([])),
    });

    enqueuePhoto(outbox);
    await advanceTimers();

    expect(services.api.getCalls(PHOTO_ENDPOINT)).toHaveLength(1);
  });

  it('does not block a message, even behind its own deletion', async () => {
    services.api.delayResponse(PHOTO_ENDPOINT);
    const {outbox} = await openTestSession(services);
    enqueuePhoto(outbox);
    outbox.enqueue('deleteMessage', {nightId: NIGHT_ID, messageId: 'photo'});

    outbox.enqueue('sendMessage', MESSAGE);
    await advanceTimers();

    expect(listEmittedNames()).toEqual(['message:send']);
  });
});

describe('home', () => {
  it('is sent after five seconds', async () => {
    const {outbox} = await openTestSession(services);
    outbox.enqueue('markHome', HOME);
    await advanceTimers(4999);
    expect(listEmittedNames()).toEqual([]);

    await advanceTimers(1);

    expect(listEmittedNames()).toEqual(['home']);
  });

  it('is sent at once when the app goes to the background', async () => {
    const {outbox} = await openTestSession(services);
    outbox.enqueue('markHome', HOME);

    services.deviceStatus.isForeground.setValue(false);
    await advanceTimers();

    expect(listEmittedNames()).toEqual(['home']);
  });

  it('is sent with the time of the tap after a restart within the undo period', async () => {
    (await openTestSession(services)).outbox.enqueue('markHome', HOME);
    services.clock = {now: () => Date.parse('2027-01-29T09:00:00Z')};

    await openTestSession(services);

    expect(services.connection.emissions).toMatchObject([
      {name: 'home', payload: {tappedAt: '2027-01-28T18:00:00.000Z'}},
    ]);
  });

  it('is never sent once it is withdrawn', async () => {
    const {outbox} = await openTestSession(services);

    outbox.withdraw(outbox.enqueue('markHome', HOME));
    await advanceTimers(60_000);

    expect(listEmittedNames()).toEqual([]);
  });

  it.each([
    ['wait for', ['sendMessage', MESSAGE], ['markHome', HOME]],
    ['block', ['markHome', HOME], ['sendMessage', MESSAGE]],
  ])('does not %s a message', async (_name, first, second) => {
    const {outbox} = await openTestSession(services);

    outbox.enqueue(...first);
    outbox.enqueue(...second);
    await advanceTimers(5000);

    expect(listEmittedNames()).toEqual(['message:send', 'home']);
  });
});
