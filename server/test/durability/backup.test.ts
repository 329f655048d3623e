import {execFile, execFileSync} from 'node:child_process';
import {readdirSync, rmSync, truncateSync, writeFileSync} from 'node:fs';
import {open} from 'node:fs/promises';
import path from 'node:path';
import {expect, it, vi} from 'vitest';
import {backUpData, restoreData} from '../../src/db/backup';
import {createBill, startWithCrew} from '../support/nights';
import {TestClient} from '../support/TestClient';
import {startTestServer} from '../support/testServer';
import {
  createTemporaryDirectory,
  listCorruptions,
  listPhotoFileNames,
  listUnstoredResponses,
  PROCESS_TEST_TIMEOUT_MS,
  queryValues,
  startProcessWithNight,
  startWriteLoad,
  uploadPhoto,
} from './support';

vi.setConfig({testTimeout: PROCESS_TEST_TIMEOUT_MS});

function runScript(scriptName, dataDirectory, ...scriptArguments) {
  return new Promise(resolve =>
    execFile(
      'npm',
      [
        'run',
        '--silent',
        '--no-update-notifier',
        scriptName,
        '--',
        ...scriptArguments,
      ],
      {env: {PATH: process.env.PATH, DATA_DIRECTORY: dataDirectory}},
      (error, _stdout, stderr) =>
        resolve({exitCode: error?.code ?? 0, stderr: stderr.trim()}),
    ),
  );
}

async function startWithPhoto() {
  const crew = await startWithCrew();
  await uploadPhoto(crew.ada, crew.nightId);
  return {
    ...crew,
    dataDirectory: crew.server.dataDirectory,
    backupDirectory: createTemporaryDirectory(),
  };
}

/** Resolves with a client that calls the restored server with the existing token of `user`. */
async function startRestoredServer(backupDirectory, user) {
  const dataDirectory = createTemporaryDirectory();
  await runScript('db:restore', dataDirectory, backupDirectory);
  const {url} = await startTestServer({
    environment: {DATA_DIRECTORY: dataDirectory},
  });
  return new TestClient(url, {user, token: user.token});
}

function listPhotoFiles(directory) {
  return readdirSync(path.join(directory, 'photos')).sort();
}

it('restores a night with its bills, chat and photos', async () => {
  const {ada, nightId, nightPath, dataDirectory, backupDirectory} =
    await startWithPhoto();
  await createBill(ada, nightId);
  async function readNight(client) {
    const {members, bills} = await client.getJson(nightPath);
    const {messages} = await client.getJson(`${nightPath}/messages`);
    const photo = await client
      .get(`${messages.at(-1).photoUrl}?token=${ada.photoToken}`)
      .expect(200);
    return {members, bills, messages, photo: photo.body};
  }

  await runScript('db:backup', dataDirectory, backupDirectory);
  const restoredClient = await startRestoredServer(backupDirectory, ada);

  expect(await readNight(restoredClient)).toEqual(await readNight(ada));
});

it('invalidates device caches that are newer than the restored backup', async () => {
  const {ada, nightId, nightPath, dataDirectory, backupDirectory} =
    await startWithPhoto();
  backUpData(dataDirectory, backupDirectory);
  await createBill(ada, nightId);
  const cachedPage = await ada.getJson(`${nightPath}/messages`);

  const restoredClient = await startRestoredServer(backupDirectory, ada);

  const page = await restoredClient.getJson(`${nightPath}/messages`);
  expect(page.revision).toBeGreaterThan(cachedPage.revision);
  expect(page.visibilityKey).not.toBe(cachedPage.visibilityKey);
});

it('makes a complete and consistent backup of a server under load', async () => {
  const {server, ada, nightId} = await startProcessWithNight();
  const backupDirectory = createTemporaryDirectory();
  const {responses} = await startWriteLoad(ada, nightId);
  await vi.waitUntil(() => responses.length >= 100, {
    timeout: PROCESS_TEST_TIMEOUT_MS,
  });
  const earlierResponses = [...responses];

  const result = await runScript(
    'db:backup',
    server.dataDirectory,
    backupDirectory,
  );

  expect(result).toEqual({exitCode: 0, stderr: ''});
  expect(listUnstoredResponses(backupDirectory, earlierResponses)).toEqual([]);
  expect(listPhotoFiles(backupDirectory)).toEqual(
    listPhotoFileNames(backupDirectory),
  );
  expect(listCorruptions(backupDirectory)).toEqual([]);
});

it('takes the snapshot again when photos are deleted during the backup', async () => {
  const {ada, nightId, dataDirectory, backupDirectory} = await startWithPhoto();
  await uploadPhoto(ada, nightId);
  // A FIFO in place of the first photo blocks the backup after its snapshot.
  const fifoPath = path.join(
    dataDirectory,
    'photos',
    listPhotoFileNames(dataDirectory)[0],
  );
  rmSync(fifoPath);
  execFileSync('mkfifo', [fifoPath]);
  const backup = runScript('db:backup', dataDirectory, backupDirectory);
  const fifo = await open(fifoPath, 'w');

  for (const messageId of queryValues(
    dataDirectory,
    'SELECT subject_id FROM photos',
  )) {
    await ada.delete(`/messages/${messageId}`);
  }
  await fifo.close();

  expect(await backup).toEqual({exitCode: 0, stderr: ''});
  expect(listPhotoFileNames(backupDirectory)).toEqual([]);
  expect(listPhotoFiles(backupDirectory)).toEqual([]);
});

it('completes the backup and names a photo file that the server has lost', async () => {
  const {dataDirectory, backupDirectory} = await startWithPhoto();
  const [fileName] = listPhotoFiles(dataDirectory);
  rmSync(path.join(dataDirectory, 'photos', fileName));

  expect(await runScript('db:backup', dataDirectory, backupDirectory)).toEqual({
    exitCode: 1,
    stderr: `Photo files missing from the source: ${fileName}`,
  });
  expect(readdirSync(backupDirectory)).toEqual(['nightjar.sqlite', 'photos']);
});

it('refuses to back up into a directory that has files', async () => {
  const {dataDirectory, backupDirectory} = await startWithPhoto();
  writeFileSync(path.join(backupDirectory, 'notes.txt'), '');

  expect(() => backUpData(dataDirectory, backupDirectory)).toThrow(
    'is not empty; nothing was overwritten',
  );
  expect(readdirSync(backupDirectory)).toEqual(['notes.txt']);
});

it('refuses to restore over existing data', async () => {
  const {ada, nightId, dataDirectory, backupDirectory} = await startWithPhoto();
  backUpData(dataDirectory, backupDirectory);
  await uploadPhoto(ada, nightId);

  expect(() => restoreData(dataDirectory, backupDirectory)).toThrow(
    'is not empty; nothing was overwritten',
  );
  expect(listPhotoFileNames(dataDirectory)).toHaveLength(2);
});

it('restores nothing from a truncated backup', async () => {
  const {dataDirectory, backupDirectory} = await startWithPhoto();
  backUpData(dataDirectory, backupDirectory);
  truncateSync(path.join(backupDirectory, 'nightjar.sqlite'), 65_536);
  const emptyDirectory = createTemporaryDirectory();

  expect(() => restoreData(emptyDirectory, backupDirectory)).toThrow(
    'malformed',
  );
  expect(readdirSync(emptyDirectory)).toEqual([]);
});

it('refuses to restore from a directory without a database', () => {
  expect(() =>
    restoreData(createTemporaryDirectory(), createTemporaryDirectory()),
  ).toThrow('contains no nightjar.sqlite');
});

it('prints the usage when DIRECTORY is missing', async () => {
  expect(await runScript('db:backup', createTemporaryDirectory())).toEqual({
    exitCode: 1,
    stderr: 'Usage: npm run db:backup -- DIRECTORY',
  });
});
