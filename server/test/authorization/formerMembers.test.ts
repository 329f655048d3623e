import {HOUR_MS} from '@nightjar/domain';
import {expect, it} from 'vitest';
import {runIdempotentTransaction} from '../../src/db/transactions';
import {createBill, joinNight, startWithCrew} from '../support/nights';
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

it.each(['/me/former-nights', '/me/export'])(
  'keeps a later title out of %s',
  async path => {
    const {ada, ben, nightId, nightPath} = await startWithCrew();
    await createBill(ada, nightId);
    await ada.delete(`${nightPath}/members/${ben.id}`).expect(200);

    await ada.patch(nightPath, {title: 'Moved to the Crown'}).expect(200);

    const titles = JSON.stringify(await ben.getJson(path)).match(
      /Payday|Crown/g,
    );
    expect(new Set(titles)).toEqual(new Set(['Payday']));
  },
);

it('keeps later members out of the crew of someone who left', async () => {
  const {server, ada, ben, nightId, nightPath} = await startWithCrew();
  await ben.delete(`${nightPath}/members/${ben.id}`).expect(200);

  await joinNight(ada, nightId, await server.createUser('Dev'));

  const {people} = await ben.getJson('/me/crew');
  expect(people.map(person => person.displayName)).toEqual(['Ada', 'Cleo']);
});

it('hides the payment handles of a former member who is owed nothing', async () => {
  const {ada, ben, nightPath} = await startWithCrew();
  await ben.delete(`${nightPath}/members/${ben.id}`).expect(200);

  await ben.patch('/me', {paymentHandles: {paypal: 'bensmith'}}).expect(200);

  expect(
    (await ada.getJson(nightPath)).formerMembers[0].paymentHandles,
  ).toEqual({});
});
