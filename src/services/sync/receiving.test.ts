import {createFakeServices} from '../../../test/createFakeServices';
import {
  buildMessage,
  buildMessagePage,
  buildNight,
  NIGHT_ID,
} from '../../../test/fixtures';
import {advanceTimers, openTestSession} from '../../../test/openTestSession';
import {getCachedChat, getChatQuery, loadOlderMessages} from '../api/messages';
import {getCachedNight, getNightListQuery} from '../api/nights';

const NIGHT_ENDPOINT = 'GET /nights/{nightId}';
const MESSAGES_ENDPOINT = 'GET /nights/{nightId}/messages';
const READ_MARKER_ENDPOINT = 'PUT /nights/{nightId}/read-marker';

let services;
let api;
let session;

/** The cache starts at revision 5 with messages 4 and 5; older ones are not loaded. */
beforeEach(async () => {
  services = createFakeServices({night: buildNight()});
  api = services.api;
  api.setResponse(
    MESSAGES_ENDPOINT,
    buildMessagePage([buildMessage(4), buildMessage(5)], {olderCursor: 4}),
  );
  session = await openTestSession(services);
  api.calls = [];
});

function setServerNight(overrides) {
  const night = buildNight(overrides);
  api.setResponse(NIGHT_ENDPOINT, night);
  api.setResponse('GET /nights', {nights: [night], nextCursor: null});
}

/** `pagesByRevision` holds the response for each `afterRevision`. */
function setServerChanges(pagesByRevision) {
  api.setHandler(
    MESSAGES_ENDPOINT,
    ({query}) => pagesByRevision[query.afterRevision],
  );
}

function buildChanges(revision, sequences, overrides = {}) {
  return buildMessagePage(
    sequences.map(sequence => buildMessage(sequence)),
    {revision, ...overrides},
  );
}

function receiveEvent(name, revision, fields = {}) {
  services.connection.receiveEvent(name, {
    nightId: NIGHT_ID,
    revision,
    ...fields,
  });
  return advanceTimers();
}

function receiveMessage(revision) {
  return receiveEvent('message:new', revision, {
    message: buildMessage(revision),
  });
}

function reconnectSocket() {
  services.connection.disconnect();
  services.connection.connect();
  return advanceTimers();
}

const getNight = () => getCachedNight(session, NIGHT_ID);
const getChat = () => getCachedChat(session, NIGHT_ID);
const listSequences = () => getChat().messages.map(({sequence}) => sequence);

it('applies the next revision without a request', async () => {
  await receiveMessage(6);

  expect(listSequences()).toEqual([4, 5, 6]);
  expect(api.calls).toEqual([]);
});

it('restores the chat after a restart without a network', async () => {
  services.deviceStatus.isOnline.setValue(false);

  session = await openTestSession(services);

  expect(listSequences()).toEqual([4, 5]);
});

describe.each([
  ['a revision gap', () => receiveMessage(8)],
  ['a reconnection', reconnectSocket],
])('after %s', (_name, triggerCatchUp) => {
  function addServerChanges() {
    setServerNight({revision: 8, title: 'Renamed'});
    setServerChanges({
      5: buildChanges(6, [6], {hasMore: true}),
      6: buildChanges(8, [8]),
    });
  }

  beforeEach(addServerChanges);

  it('refetches the night', async () => {
    await triggerCatchUp();

    expect(getNight().title).toBe('Renamed');
  });

  it('loads every page of missed messages', async () => {
    await triggerCatchUp();

    expect(listSequences()).toEqual([4, 5, 6, 8]);
  });

  it('repeats a failed request after five seconds', async () => {
    api.setFailure(MESSAGES_ENDPOINT, 'network_error');
    await triggerCatchUp();

    addServerChanges();
    await advanceTimers(5000);

    expect(listSequences()).toEqual([4, 5, 6, 8]);
  });
});

it('does not catch up from a list that was requested before the socket connected', async () => {
  const earlyResponse = api.delayResponse('GET /nights');
  session.queryClient.prefetchInfiniteQuery({
    ...getNightListQuery(session),
    staleTime: 0,
  });
  await advanceTimers();
  setServerNight({revision: 6, title: 'Renamed'});
  await reconnectSocket();

  earlyResponse.resolve({nights: [buildNight()], nextCursor: null});
  await advanceTimers();

  expect(getNight().title).toBe('Renamed');
});

it('repeats a refetch that a write of own drinks cancelled', async () => {
  api.delayResponse(NIGHT_ENDPOINT);
  await receiveEvent('night:update', 6);
  setServerNight({revision: 6, title: 'Renamed'});
  api.setResponse('PUT /stops/{stopId}/own-drinks', {});

  session.outbox.enqueue('setOwnDrinks', {
    nightId: NIGHT_ID,
    stopId: 'stop',
    drinks: 1,
  });
  await advanceTimers();

  expect(getNight().title).toBe('Renamed');
});

it('keeps a message that arrives while the chat reloads for a new visibilityKey', async () => {
  const visibility = {visibilityKey: 'new key'};
  api.setHandler(MESSAGES_ENDPOINT, async ({query}) => {
    if (query.afterRevision === undefined) {
      setServerChanges({5: buildChanges(6, [6], visibility)});
      services.connection.receiveEvent('message:new', {
        nightId: NIGHT_ID,
        revision: 6,
        message: buildMessage(6),
      });
    }
    return buildChanges(5, [5], visibility);
  });

  session.queryClient.prefetchQuery({
    ...getChatQuery(session, NIGHT_ID),
    staleTime: 0,
  });
  await advanceTimers();

  expect(listSequences()).toEqual([5, 6]);
});

it('drops the chat of a night from which the user was removed', async () => {
  api.setResponse('GET /nights', {nights: [], nextCursor: null});
  api.setFailure(NIGHT_ENDPOINT, 'not_a_member', 403);
  api.setFailure(MESSAGES_ENDPOINT, 'not_a_member', 403);

  await reconnectSocket();

  expect(getChat()).toBeNull();
});

describe('unreadCount', () => {
  async function markAsRead() {
    api.setResponse(READ_MARKER_ENDPOINT, {unreadCount: 0});
    session.outbox.enqueue('markAsRead', {nightId: NIGHT_ID, sequence: 6});
    await advanceTimers();
  }

  beforeEach(() => receiveMessage(6));

  it('is cleared without a refetch', async () => {
    await markAsRead();

    expect(getNight().unreadCount).toBe(0);
    expect(api.getCalls(NIGHT_ENDPOINT)).toEqual([]);
  });

  it('is not restored by a response that predates the read marker', async () => {
    const earlyResponse = api.delayResponse(NIGHT_ENDPOINT);
    await receiveEvent('night:update', 7);
    setServerNight({revision: 7});
    await markAsRead();

    earlyResponse.resolve(buildNight({revision: 7, unreadCount: 1}));
    await advanceTimers();

    expect(getNight()).toMatchObject({revision: 7, unreadCount: 0});
  });

  it('follows a read on another device after a reconnection', async () => {
    setServerNight({revision: 6, unreadCount: 0});

    await reconnectSocket();

    expect(getNight().unreadCount).toBe(0);
  });
});

describe('an older page', () => {
  it('is placed before the loaded messages', async () => {
    api.setResponse(MESSAGES_ENDPOINT, buildChanges(5, [2, 3]));

    await loadOlderMessages(session, NIGHT_ID, 4);

    expect(listSequences()).toEqual([2, 3, 4, 5]);
    expect(getChat().olderCursor).toBeNull();
  });

  it('is not partly loaded by a change to one of its messages', async () => {
    await receiveEvent('message:update', 6, {
      message: buildMessage(2, {revision: 6, isDeleted: true}),
    });

    expect(listSequences()).toEqual([4, 5]);
  });

  it('receives a deletion that happened while it and a refetch were in transit', async () => {
    const deletedMessage = buildMessage(3, {revision: 6, isDeleted: true});
    const olderResponse = api.delayResponse(MESSAGES_ENDPOINT);
    const olderRequest = loadOlderMessages(session, NIGHT_ID, 4);
    await receiveEvent('message:update', 6, {message: deletedMessage});
    const refetchResponse = api.delayResponse(MESSAGES_ENDPOINT);
    await receiveEvent('night:update', 8);
    setServerChanges({5: buildMessagePage([deletedMessage], {revision: 8})});

    olderResponse.resolve(buildChanges(5, [3]));
    await olderRequest;
    refetchResponse.resolve(buildChanges(8, []));
    await advanceTimers();

    expect(getChat().messages[0]).toEqual(deletedMessage);
  });
});
