import {execFile} from 'node:child_process';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';
import {expect, it} from 'vitest';
import {writeEventFile} from '../support/eventFiles';

const CSV = 'title,start,price\nJazz,2027-03-19 20:00,12.50';
const FLAGS =
  '--city new-york --from 2027-01-01 --category concert --venue Hall --lat 40.75 --lng -73.98'.split(
    ' ',
  );

function runCommand(filePath, ...flags) {
  const {dir: directory, base: fileName} = path.parse(filePath);
  return promisify(execFile)(
    process.execPath,
    [
      '--import',
      'tsx',
      'src/commands/importEvents.ts',
      fileName,
      ...FLAGS,
      ...flags,
    ],
    {
      env: {INIT_CWD: directory, DATA_DIRECTORY: `${filePath}-data`},
    },
  );
}

it('prints only the API records in a dry run', async () => {
  const filePath = writeEventFile(CSV);
  const {stdout} = await runCommand(filePath, '--dry-run');
  expect(JSON.parse(stdout)).toMatchObject([
    {
      title: 'Jazz',
      category: 'concert',
      venueName: 'Hall',
      lng: -73.98,
      startsAt: '2027-03-20T00:00:00.000Z',
      priceFrom: 1250,
      currency: 'USD',
    },
  ]);
  expect(existsSync(`${filePath}-data`)).toBe(false);
});

it('creates nothing on a second run', async () => {
  const filePath = writeEventFile(CSV);
  await runCommand(filePath);
  expect((await runCommand(filePath)).stdout).toBe(
    '0 created, 0 updated, 1 unchanged\n',
  );
});

it('exits with code 1 and names the flag for an ambiguous date', async () => {
  await expect(
    runCommand(writeEventFile('title,start\nJazz,03/04/2027')),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('--date-order'),
  });
});
