import fc from 'fast-check';
import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {
  FIELD_NAMES,
  OPERATIONS,
  callOperation,
} from './authorization/operations';
import {
  createImage,
  startScenario,
  uploadPhoto,
} from './authorization/scenario';
import {appleClient, buildValidInput} from './authorization/validInputs';
import {startWithCrew} from './support/nights';
import {waitForEvent} from './support/TestClient';

const RUN_OPTIONS = {seed: 2027, numRuns: 30};
const SERVER_OPTIONS = {
  appleClient,
  environment: {RATE_LIMIT_PER_MINUTE: '1000000'},
};

/** Values that pass a type check and are likely to break the code behind it. */
// prettier-ignore
const EDGE_VALUES = [
  undefined, null, true, 0, -1, 0.5, 999, 1e9, Number.MAX_SAFE_INTEGER, 1e308,
  '', ' ', '\0', '%', '"', '*', '__proto__', '+01:00', 'draft', 'treat', 'itemised',
  '0000-01', '0000-01-01', '9999-12-31', '2027-02-30', '1970-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59',
  '999999999999999_a', '00000000-0000-0000-0000-000000000000', [], [null], [{}], {},
];

function createValueArbitrary(ids) {
  const id = fc.constantFrom(...Object.values(ids));
  return fc.oneof(
    {arbitrary: fc.constantFrom(...EDGE_VALUES), weight: 4},
    {arbitrary: fc.oneof(id, fc.array(id)), weight: 1},
    {arbitrary: fc.jsonValue({maxDepth: 2, stringUnit: 'binary'}), weight: 1},
  );
}

/** Each function returns the input with one field, or the whole body, replaced by a value. */
function listMutations(operation) {
  const formatText = value =>
    typeof value === 'string' ? value : JSON.stringify(value);
  const fieldMutations = Object.entries(FIELD_NAMES[operation]).flatMap(
    ([inputPart, names]) =>
      names.map(name => (input, value) => ({
        ...input,
        [inputPart]: {
          ...input[inputPart],
          [name]: inputPart === 'body' ? value : formatText(value),
        },
      })),
  );
  return [
    (input, body) => ({...input, body, photo: undefined}),
    ...fieldMutations,
  ];
}

function assertNoServerError(arbitrary, sendValue) {
  return fc.assert(
    fc.asyncProperty(arbitrary, async value => {
      expect((await sendValue(value)).status).toBeLessThan(500);
    }),
    RUN_OPTIONS,
  );
}

it.each(OPERATIONS)(
  '%s survives a malformed field and leaves the data readable',
  async operation => {
    const scenario = await startScenario(SERVER_OPTIONS);
    const mutations = listMutations(operation);
    const calls = fc.record({
      role: fc.constantFrom('author', 'host'),
      mutationIndex: fc.nat(mutations.length - 1),
      value: createValueArbitrary(scenario.ids),
    });

    await assertNoServerError(calls, async ({role, mutationIndex, value}) => {
      const input = await buildValidInput(operation, scenario, scenario[role]);
      return callOperation(
        scenario[role],
        operation,
        mutations[mutationIndex](input, value),
      );
    });

    await scenario.member.get('/nights').expect(200);
    await scenario.member.get('/me/export').expect(200);
  },
);

describe('HTTP', () => {
  it.each([
    ['post', '/nights', {'Content-Type': 'application/json'}],
    ['post', '/nights', {'Content-Type': 'application/json; charset=utf-99'}],
    [
      'post',
      '/nights',
      {'Content-Type': 'application/json', 'Content-Encoding': 'gzip'},
    ],
    ['put', '/me/photo', {'Content-Type': 'multipart/form-data'}],
    ['put', '/me/photo', {'Content-Type': 'multipart/form-data; boundary=a'}],
  ])('%s %s survives arbitrary text with %o', async (method, path, headers) => {
    const {ada} = await startWithCrew();

    await assertNoServerError(fc.string({unit: 'binary'}), text =>
      ada.request(method, path, text).set(headers),
    );
  });

  it('survives a truncated photo', async () => {
    const {ada} = await startWithCrew();
    const image = await createImage();

    await assertNoServerError(fc.nat(image.length), byteCount =>
      uploadPhoto(ada, '/me/photo', image.subarray(0, byteCount)),
    );
  });

  it('refuses a multipart body that ends inside the file', async () => {
    const {ada} = await startWithCrew();
    const body =
      '--a\r\nContent-Disposition: form-data; name="photo"; filename="a.png"\r\n\r\nPNG';

    await ada
      .put('/me/photo', body)
      .type('multipart/form-data; boundary=a')
      .expect(400);
  });

  it.each(['Authorization', 'Idempotency-Key'])(
    'survives an arbitrary %s header',
    async name => {
      const {ada, nightPath} = await startWithCrew();

      await assertNoServerError(
        fc.string({maxLength: 200, size: 'max'}),
        value => ada.post(`${nightPath}/invite-link`).set(name, value),
      );
    },
  );

  it('refuses a path with a malformed percent escape', async () => {
    const {ada} = await startWithCrew();

    await ada.get('/nights/%E0%A4').expect(400);
  });
});

describe('a socket', () => {
  it('applies an event that has no acknowledgement callback', async () => {
    const {ada, nightId} = await startWithCrew();
    const socket = await ada.connectSocket();

    socket.emit('message:send', {id: randomUUID(), nightId, body: 'Here'});

    expect((await waitForEvent(socket, 'message:new')).message.body).toBe(
      'Here',
    );
  });

  it('stays usable after arbitrary events and arguments without a callback', async () => {
    const {ada, nightId} = await startWithCrew();
    const socket = await ada.connectSocket();
    const eventNames = OPERATIONS.filter(operation =>
      operation.startsWith('EMIT '),
    ).map(operation => operation.split(' ')[1]);
    const events = fc.tuple(
      fc.constantFrom(...eventNames, 'error', 'unknown', '__proto__', 7),
      fc.array(fc.oneof(createValueArbitrary({nightId}), fc.uint8Array()), {
        maxLength: 3,
      }),
    );

    for (const [name, eventArguments] of fc.sample(events, {
      ...RUN_OPTIONS,
      numRuns: 300,
    })) {
      socket.emit(name, ...eventArguments);
    }

    expect(
      await socket.emitWithAck('home', {id: randomUUID(), nightId}),
    ).toHaveProperty('revision');
  });

  it('acknowledges an event that has no payload with 400', async () => {
    const {ada} = await startWithCrew();
    const socket = await ada.connectSocket();

    expect((await socket.emitWithAck('message:send')).status).toBe(400);
  });

  it.each([
    '9',
    '2{',
    '2[]',
    '2[{"toString":1}]',
    '2["disconnect"]',
    '5x-["home"]',
  ])(
    'is closed after the packet %s, and the server keeps running',
    async packet => {
      const {ada} = await startWithCrew();
      const socket = await ada.connectSocket();

      socket.io.engine.write(packet);

      await waitForEvent(socket, 'disconnect');
      await ada.get('/health').expect(200);
    },
  );

  it.each([[null], [7], [{}], [['token']]])(
    'is refused with the token %o',
    async token => {
      const {ada} = await startWithCrew();

      await expect(ada.connectSocket({token})).rejects.toThrow('unauthorized');
    },
  );

  it('connects with a malformed notifiedAt', async () => {
    const {ada} = await startWithCrew();
    await ada.put('/me/push-token', {token: randomUUID()}).expect(200);

    const socket = await ada.connectSocket({notifiedAt: {}});

    expect(socket.connected).toBe(true);
  });
});
