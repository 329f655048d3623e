import {HOUR_MS} from '@nightjar/domain';
import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {runTransaction} from '../src/db/transactions';
import {deleteBill} from '../src/modules/bills/service';
import {getNight} from '../src/modules/memberships/queries';
import {getCachedSettlement} from '../src/modules/payments/settlement';
import {
  buildItem,
  createBill,
  createNight,
  startWithCrew,
} from './support/nights';
import {startTestServer} from './support/testServer';

/** Ada has paid a bill of 60.00 and read the night, so its settlement is cached. */
async function startWithCachedBill(overrides = {}) {
  const crew = await startWithCrew();
  const billId = await createBill(crew.ada, crew.nightId, overrides);
  await crew.ada.getJson(crew.nightPath);
  return {...crew, billId};
}

describe('invalidation', () => {
  it('a settlement is computed once per revision', async () => {
    const {server, nightId} = await startWithCachedBill();
    const night = getNight(server.db, nightId);

    expect(getCachedSettlement(server.db, night)).toBe(
      getCachedSettlement(server.db, night),
    );
  });

  it('a read after an edit has the new shares', async () => {
    const {ada, billId, nightPath} = await startWithCachedBill();

    await ada.patch(`/bills/${billId}`, {total: 9000}).expect(200);

    const {bills} = await ada.getJson(nightPath);
    expect(bills[0].shares.map(share => share.amount)).toEqual([
      3000, 3000, 3000,
    ]);
  });

  it('a read after a claim has the claimant’s share', async () => {
    const item = buildItem(6000);
    const {ben, nightPath} = await startWithCachedBill({
      mode: 'itemised',
      items: [item],
    });

    await ben.put(`/bill-items/${item.id}/claims/${ben.id}`).expect(200);

    const {bills} = await ben.getJson(nightPath);
    expect(bills[0].shares).toEqual([
      {userId: ben.id, amount: 6000, settled: false},
    ]);
  });

  it('a payment clears the sender’s open transfers', async () => {
    const {ada, ben, nightPath} = await startWithCachedBill();

    await ben
      .post(`${nightPath}/payments`, {
        id: randomUUID(),
        senderId: ben.id,
        recipientId: ada.id,
        amount: 2000,
        currency: 'GBP',
        seenPaymentCount: 0,
      })
      .expect(200);

    expect(await ben.getJson('/me/transfers')).toEqual({transfers: []});
  });

  it('a member who deletes their account is no longer netted', async () => {
    const {ben, cleo, nightId, nightPath} = await startWithCachedBill();
    await createBill(ben, nightId, {total: 3000});
    await ben.getJson(nightPath);

    await cleo.delete('/me').expect(200);

    const {transfers} = await ben.getJson(nightPath);
    expect(transfers).toContainEqual({
      senderId: cleo.id,
      recipientId: ben.id,
      amount: 1000,
      currency: 'GBP',
    });
  });

  it('a settlement from a rolled-back transaction is not served', async () => {
    const {server, ada, billId, nightId, nightPath} =
      await startWithCachedBill();
    await expect(
      runTransaction({...server.context, userId: ada.id}, context => {
        deleteBill(context, billId);
        getCachedSettlement(server.db, getNight(server.db, nightId));
        throw new Error('rollback');
      }),
    ).rejects.toThrow('rollback');

    await ada.patch(nightPath, {title: 'Birthday'}).expect(200);

    expect((await ada.getJson(nightPath)).bills).toHaveLength(1);
  });

  it('a night that reuses a deleted night’s id does not show its bills', async () => {
    const server = await startTestServer();
    const ada = await server.createUser('Ada');
    const ben = await server.createUser('Ben');
    const id = await createNight(ada);
    await createBill(ada, id, {title: 'Dinner'});
    await ada.getJson(`/nights/${id}`);
    await ada.delete('/me').expect(200);

    await createNight(ben, {id});
    await createBill(ben, id, {title: 'Taxi'});

    expect((await ben.getJson(`/nights/${id}`)).bills).toMatchObject([
      {title: 'Taxi'},
    ]);
  });
});

describe('at one revision', () => {
  it('a draft is visible only to its author', async () => {
    const {ada, ben, nightPath} = await startWithCachedBill({state: 'draft'});

    expect((await ben.getJson(nightPath)).bills).toHaveLength(0);
    expect((await ada.getJson(nightPath)).bills).toHaveLength(1);
  });

  it('home status is hidden only between a blocked pair', async () => {
    const {ada, ben, cleo, nightId, nightPath} = await startWithCrew();
    const socket = await ada.connectSocket();
    await socket.emitWithAck('home', {id: randomUUID(), nightId});
    await ben.put(`/me/blocks/${ada.id}`).expect(200);

    expect((await cleo.getJson(nightPath)).members[0].homeAt).toBe(
      '2027-01-28T18:00:00.000Z',
    );
    expect((await ben.getJson(nightPath)).members[0].homeAt).toBeNull();
  });

  it('ownDrinks changes only for its owner', async () => {
    const {ada, ben, nightPath} = await startWithCrew();
    const id = randomUUID();
    await ada
      .post(`${nightPath}/stops`, {
        id,
        placeName: 'The Lamb',
        at: '2027-01-28T20:00:00Z',
      })
      .expect(200);
    await ada.getJson(nightPath);

    await ada.put(`/stops/${id}/own-drinks`, {drinks: 3}).expect(200);

    expect((await ada.getJson(nightPath)).stops[0].ownDrinks).toBe(3);
    expect((await ben.getJson(nightPath)).stops[0].ownDrinks).toBeNull();
  });

  it('unreadCount follows each viewer’s read marker', async () => {
    const {ada, ben, cleo, nightId, nightPath} = await startWithCrew();
    const socket = await ada.connectSocket();
    const {revision} = await socket.emitWithAck('message:send', {
      id: randomUUID(),
      nightId,
      body: 'On my way',
    });
    await ben.getJson(nightPath);

    await ben.put(`${nightPath}/read-marker`, {sequence: revision}).expect(200);

    expect((await ben.getJson(nightPath)).unreadCount).toBe(0);
    expect((await cleo.getJson(nightPath)).unreadCount).toBe(1);
  });

  it('the state follows the clock', async () => {
    const {server, ada, nightPath} = await startWithCachedBill();

    server.clock.time += 14 * HOUR_MS;

    expect(await ada.getJson(nightPath)).toMatchObject({
      state: 'ended',
      endedAt: '2027-01-29T08:00:00.000Z',
    });
  });
});
