import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {onTestFinished} from 'vitest';
import {readEventFile} from '../../src/modules/eventImports/readEventFile';

export function writeEventFile(content) {
  const directory = mkdtempSync(path.join(tmpdir(), 'nightjar-events-'));
  onTestFinished(() => rmSync(directory, {recursive: true}));
  const filePath = path.join(directory, 'listings');
  writeFileSync(filePath, content);
  return filePath;
}

export function readEvents(content, options = {}) {
  return readEventFile(writeEventFile(content), {
    city: 'london',
    from: '2027-01-01',
    venue: 'The Hall',
    lat: '51.5',
    lng: '-0.1',
    ...options,
  });
}

/** Returns `start/end` in UTC, to the minute. */
export function formatInterval({startsAt, endsAt}) {
  return [startsAt, endsAt]
    .filter(time => time !== null)
    .map(time => new Date(time).toISOString().slice(0, 16))
    .join('/');
}
