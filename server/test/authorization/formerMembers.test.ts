import {HOUR_MS} from '@nightjar/domain';
import {expect, it} from 'vitest';
import {runIdempotentTransaction} from '../../src/db/transactions';
import {createStop} from '../support/stops';
import {buildPayment, startScenario} from './scenario';

it("refuses a former member's payment that settles no transfer", async () => {
  const {host, removed, ids} = await startScenario();

  await removed
    .post(`/nights/${ids.nightId}/payments`, buildPayment(removed, host))
    .expect(403);
});

it('counts no drinks of a stop after the member left', async () => {
  const {server, host, member, ids} = await startScenario();
  await createStop(host, ids.nightId, {drinks: 2, at: '2027-01-28T20:00:00Z'});
  server.clock.time += 3 * HOUR_MS;
  await member
    .delete(`/nights/${ids.nightId}/members/${member.id}`)
    .expect(200);

  await createStop(host, ids.nightId, {drinks: 7, at: '2027-01-28T23:00:00Z'});

  expect(
    (await member.getJson(`/users/${member.id}/stats?month=2027-01`)).drinks,
  ).toBe(2);
});

it('refuses a write that was authenticated before the account was deleted', async () => {
  const {server, member} = await startScenario();
  const context = {...server.context, userId: member.id};

  await member.delete('/me').expect(200);

  await expect(
    runIdempotentTransaction(context, {name: 'patch /me'}, () => ({})),
  ).rejects.toMatchObject({code: 'unauthorized'});
});
