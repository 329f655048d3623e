import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {request as createRequest} from 'node:http';
import path from 'node:path';
import {expect, it, vi} from 'vitest';
import {buildNight} from '../support/nights';
import {waitForEvent} from '../support/TestClient';
import {
  listCorruptions,
  listPhotoFileNames,
  listUnstoredResponses,
  PROCESS_TEST_TIMEOUT_MS,
  startProcessWithNight,
  startWriteLoad,
} from './support';

vi.setConfig({testTimeout: PROCESS_TEST_TIMEOUT_MS});

const KILL_COUNT = Number(process.env.KILL_COUNT ?? 3);

async function stopUnderLoad({server, ada, nightId}, signal, responseCount) {
  const {responses, completion} = await startWriteLoad(ada, nightId);
  await vi.waitUntil(() => responses.length >= responseCount, {
    timeout: PROCESS_TEST_TIMEOUT_MS,
    interval: 1,
  });
  await server.stop(signal);
  await completion;
  return responses;
}

/** Resolves once the server has read the headers and waits for the body. */
async function startIncompleteRequest(user) {
  const request = createRequest(`${user.url}/nights`, {
    method: 'POST',
    agent: false,
    headers: {
      Authorization: `Bearer ${user.token}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(request, 'continue');
  return request;
}

it(
  `keeps every acknowledged write through ${KILL_COUNT} SIGKILLs under load`,
  {timeout: KILL_COUNT * PROCESS_TEST_TIMEOUT_MS},
  async ({annotate}) => {
    const context = await startProcessWithNight();
    const {dataDirectory} = context.server;
    const responses = [];

    for (let killIndex = 0; killIndex < KILL_COUNT; killIndex++) {
      responses.push(
        ...(await stopUnderLoad(context, 'SIGKILL', 100 + 7 * killIndex)),
      );
      await context.server.start();
    }

    expect(listUnstoredResponses(dataDirectory, responses)).toEqual([]);
    expect(
      listPhotoFileNames(dataDirectory).filter(
        name => !existsSync(path.join(dataDirectory, 'photos', name)),
      ),
    ).toEqual([]);
    expect(listCorruptions(dataDirectory)).toEqual([]);
    await annotate(`${responses.length} acknowledged writes`);
  },
);

it('stores every write that it answers while it stops on SIGTERM', async () => {
  const context = await startProcessWithNight();

  const responses = await stopUnderLoad(context, 'SIGTERM', 100);

  expect(
    listUnstoredResponses(context.server.dataDirectory, responses),
  ).toEqual([]);
});

it('completes a request in progress after SIGTERM, then exits with 0', async () => {
  const {server, ada} = await startProcessWithNight();
  const socket = await ada.connectSocket();
  const request = await startIncompleteRequest(ada);

  const exit = server.stop('SIGTERM');
  await waitForEvent(socket, 'disconnect');
  const [response] = await once(
    request.end(JSON.stringify(buildNight())),
    'response',
  );

  expect(response.resume().statusCode).toBe(200);
  expect(await exit).toBe(0);
});

it('exits after SIGTERM although a client never completes its request', async () => {
  const {server, ada} = await startProcessWithNight();
  const failure = once(await startIncompleteRequest(ada), 'error');

  expect(await server.stop('SIGTERM')).toBe(0);
  expect(await failure).toMatchObject([{code: 'ECONNRESET'}]);
});
