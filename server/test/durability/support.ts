import Sqlite from 'better-sqlite3';
import {randomUUID} from 'node:crypto';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {onTestFinished} from 'vitest';
import {DATABASE_FILE_NAME} from '../../src/db/connection';
import {createImage} from '../support/console';
import {buildNight, createNight} from '../support/nights';
import {TestClient} from '../support/TestClient';
import {ServerProcess} from './ServerProcess';

/** One start of the server can take 15 seconds on a loaded machine. */
export const PROCESS_TEST_TIMEOUT_MS = 180_000;

const MAX_WRITES_PER_WRITER = 100_000;

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'nightjar-durability-'));
  onTestFinished(() => rmSync(directory, {recursive: true}));
  return directory;
}

/** A server process in which Ada hosts a night. */
export async function startProcessWithNight() {
  const server = new ServerProcess();
  await server.start();
  onTestFinished(() => server.dispose());
  const ada = new TestClient(server.url, await server.signUp('Ada'));
  return {server, ada, nightId: await createNight(ada)};
}

/** Returns the first column of each row. */
export function queryValues(dataDirectory, query) {
  const client = new Sqlite(path.join(dataDirectory, DATABASE_FILE_NAME), {
    readonly: true,
  });
  const values = client.prepare(query).pluck().all();
  client.close();
  return values;
}

export function listCorruptions(dataDirectory) {
  return queryValues(
    dataDirectory,
    `SELECT * FROM pragma_integrity_check WHERE integrity_check != 'ok'
     UNION ALL SELECT "table" FROM pragma_foreign_key_check`,
  );
}

export async function uploadPhoto(user, nightId, image?) {
  return user
    .put(`/nights/${nightId}/photos/${randomUUID()}`)
    .attach('photo', image ?? (await createImage()), 'photo.png');
}

/** Ten concurrent writers of messages, nights and photos. Each stops at its first unanswered write. */
export async function startWriteLoad(user, nightId) {
  const socket = await user.connectSocket();
  const sendMessage = () =>
    socket.connected
      ? socket.emitWithAck('message:send', {
          id: randomUUID(),
          nightId,
          body: 'Hello',
        })
      : Promise.reject(new Error('socket is not connected'));
  const sendNight = async () => (await user.post('/nights', buildNight())).body;
  const sendPhoto = async () => (await uploadPhoto(user, nightId)).body;

  const responses = [];
  async function runWriter(sendWrite) {
    for (let index = 0; index < MAX_WRITES_PER_WRITER; index++) {
      responses.push(await sendWrite());
    }
  }
  const writers = [
    ...Array(5).fill(sendMessage),
    ...Array(3).fill(sendNight),
    ...Array(2).fill(sendPhoto),
  ];
  return {responses, completion: Promise.allSettled(writers.map(runWriter))};
}

/** An error response has no id, so it is listed too. */
export function listUnstoredResponses(dataDirectory, responses) {
  const storedIds = new Set(
    queryValues(
      dataDirectory,
      'SELECT id FROM messages UNION SELECT id FROM nights',
    ),
  );
  return responses.filter(response => !storedIds.has(response.id));
}

export function listPhotoFileNames(dataDirectory) {
  return queryValues(
    dataDirectory,
    "SELECT id || '.jpg' FROM photos ORDER BY id",
  );
}
