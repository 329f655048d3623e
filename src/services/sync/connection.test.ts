/** @jest-environment node */
import {startEchoServer} from '../../../test/echoServer';
import {createSocketConnection} from './connection';

const MESSAGE = {id: 'message', nightId: 'night', body: 'Hello'};
const NETWORK_ERROR = {code: 'network_error', status: null};

let server;
let connection;
let getAuth;
let onUnauthorized;

beforeEach(async () => {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'setImmediate'],
  });
  server = await startEchoServer();
  getAuth = jest.fn(() => ({token: 'token'}));
  onUnauthorized = jest.fn();
  connection = createSocketConnection(server.url, {getAuth, onUnauthorized});
});

afterEach(async () => {
  connection.disconnect();
  await server.socketServer.close();
  jest.useRealTimers();
});

/** Resolves at the next change to `expectedStatus`. */
function waitForStatus(expectedStatus) {
  return new Promise(resolve =>
    connection.status.subscribe(
      () => connection.status.getValue() === expectedStatus && resolve(),
    ),
  );
}

function openConnection(expectedStatus = 'connected') {
  connection.connect();
  return waitForStatus(expectedStatus);
}

function sendMessage() {
  return connection.emit('message:send', MESSAGE);
}

it('resolves an emission with its acknowledgement', async () => {
  await openConnection();

  expect(await sendMessage()).toEqual({id: 'message', revision: 1});
});

it('passes server events to their listeners', async () => {
  const listener = jest.fn();
  connection.on('message:send', listener);
  await openConnection();

  await sendMessage();

  expect(listener.mock.calls).toEqual([[MESSAGE]]);
});

it('rejects a refused emission with its code and status', async () => {
  server.handleEvent = (_name, _payload, acknowledge) =>
    acknowledge({error: {code: 'not_a_member', message: ''}, status: 403});
  await openConnection();

  await expect(sendMessage()).rejects.toMatchObject({
    code: 'not_a_member',
    status: 403,
  });
});

it('rejects an emission while disconnected and does not buffer it', async () => {
  await expect(sendMessage()).rejects.toMatchObject(NETWORK_ERROR);

  await openConnection();

  expect(await sendMessage()).toMatchObject({revision: 1});
});

it('rejects an emission when the connection drops before its acknowledgement', async () => {
  server.handleEvent = server.dropConnections;
  await openConnection();

  await expect(sendMessage()).rejects.toMatchObject(NETWORK_ERROR);
});

it('replaces a connection that has not acknowledged for ten seconds', async () => {
  server.handleEvent = () => jest.advanceTimersByTime(10_000);
  await openConnection();
  const reconnection = waitForStatus('connected');

  await expect(sendMessage()).rejects.toMatchObject(NETWORK_ERROR);
  await reconnection;

  expect(server.handshakes).toHaveLength(2);
});

it('reconnects with the current auth after the connection drops', async () => {
  await openConnection();
  getAuth.mockReturnValue({token: 'token', notifiedAt: '2027-01-28T18:00:00Z'});

  server.dropConnections();
  await waitForStatus('connected');

  expect(server.handshakes).toEqual([
    {token: 'token'},
    {token: 'token', notifiedAt: '2027-01-28T18:00:00Z'},
  ]);
});

it('ignores connect() during a handshake', async () => {
  server.refuseHandshake = jest.fn().mockImplementationOnce(() => {
    connection.connect();
    return null;
  });

  await openConnection();

  expect(getAuth).toHaveBeenCalledTimes(1);
});

it('reports a revoked session after the server disconnects it', async () => {
  await openConnection();
  server.refuseHandshake = () => 'unauthorized';

  server.socketServer.disconnectSockets(true);
  await new Promise(resolve => onUnauthorized.mockImplementation(resolve));

  expect(connection.status.getValue()).toBe('unreachable');
});

it('retries a handshake that failed with a server error', async () => {
  server.refuseHandshake = jest.fn().mockReturnValueOnce('storage_unavailable');
  await openConnection('unreachable');

  jest.advanceTimersByTime(5000);
  await waitForStatus('connected');

  expect(server.handshakes).toHaveLength(2);
});

it('reports a server that does not listen as unreachable', async () => {
  await server.socketServer.close();

  await openConnection('unreachable');

  expect(onUnauthorized).not.toHaveBeenCalled();
});
