import {expect, it} from 'vitest';
import {checkQueryPlans, listFullScans} from '../bench/queryPlans';
import {runScenario} from '../bench/scenario';
import {startTestServer} from './support/testServer';

it('no route, socket event or interval job scans a whole table', async () => {
  expect(await runScenario(checkQueryPlans)).toEqual([]);
});

it('a filter on a column without an index is reported as a full scan', async () => {
  const {db} = await startTestServer();

  expect(listFullScans(db, 'select * from messages where body = ?')).toEqual([
    'SCAN messages',
  ]);
});
