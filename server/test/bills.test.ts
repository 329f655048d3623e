import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {
  buildBill,
  buildItem,
  createBill,
  startWithCrew,
} from './support/nights';

async function readShares(member, nightPath) {
  const [bill] = (await member.getJson(nightPath)).bills;
  return Object.fromEntries(
    bill.shares.map(share => [share.userId, share.amount]),
  );
}

async function startWithItemisedBill() {
  const crew = await startWithCrew();
  const item = buildItem(1000, 2);
  const billId = await createBill(crew.ada, crew.nightId, {
    mode: 'itemised',
    total: 2000,
    items: [item],
  });
  const claimItem = (member, participantId = member.id) =>
    member.put(`/bill-items/${item.id}/claims/${participantId}`);
  return {...crew, item, billId, claimItem};
}

it('fixes the participants of an equal split when the bill opens', async () => {
  const {ada, ben, cleo, nightId, nightPath} = await startWithCrew();
  await createBill(ada, nightId, {total: 10000});

  await cleo.put(`${nightPath}/rsvp`, {rsvp: 'cant'});

  expect(await readShares(ada, nightPath)).toEqual({
    [ada.id]: 3334,
    [ben.id]: 3333,
    [cleo.id]: 3333,
  });
});

it('names the field and values when the discount exceeds the subtotal', async () => {
  const {ada, nightPath} = await startWithCrew();

  const {body} = await ada
    .post(
      `${nightPath}/bills`,
      buildBill(ada, {
        mode: 'itemised',
        total: 0,
        discount: 4100,
        items: [buildItem(4000)],
      }),
    )
    .expect(400);

  expect(body.error).toEqual({
    code: 'invalid_request',
    field: 'discount',
    message: 'discount (4100) exceeds item subtotal (4000)',
  });
});

it('returns 403 when treatingMemberId is someone else', async () => {
  const {ada, ben, nightPath} = await startWithCrew();

  await ada
    .post(
      `${nightPath}/bills`,
      buildBill(ada, {mode: 'treat', treatingMemberId: ben.id}),
    )
    .expect(403);
});

it('makes a treating member owe the payer the total', async () => {
  const {ada, ben, nightId, nightPath} = await startWithCrew();
  const billId = await createBill(ada, nightId);

  await ben.put(`/bills/${billId}/treat`);

  expect((await ada.getJson(nightPath)).transfers).toEqual([
    {senderId: ben.id, recipientId: ada.id, amount: 6000, currency: 'GBP'},
  ]);
});

it('returns to the equal split of an itemised bill when a treat is cancelled', async () => {
  const {ada, ben, billId, nightPath} = await startWithItemisedBill();
  await ada.patch(`/bills/${billId}`, {mode: 'equal'}).expect(200);
  await ben.put(`/bills/${billId}/treat`).expect(200);

  await ben.delete(`/bills/${billId}/treat`).expect(200);

  expect((await ada.getJson(nightPath)).bills[0].mode).toBe('equal');
});

it('lets the host record what a guest paid to a deleted user', async () => {
  const {ada, ben, nightId, nightPath} = await startWithCrew();
  const guest = {id: randomUUID(), displayName: 'Sam'};
  await ben.post(`${nightPath}/guests`, guest).expect(200);
  await createBill(ben, nightId, {participantIds: [ben.id, guest.id]});
  await ben.delete('/me').expect(200);
  const [transfer] = (await ada.getJson(nightPath)).transfers;

  await ada
    .post(`${nightPath}/payments`, {
      ...transfer,
      id: randomUUID(),
      seenPaymentCount: 0,
    })
    .expect(200);

  expect((await ada.getJson(nightPath)).bills[0].state).toBe('settled');
});

it('lets the host delete the bill of a removed member', async () => {
  const {ada, ben, nightId, nightPath} = await startWithCrew();
  const billId = await createBill(ben, nightId);
  await ada.delete(`${nightPath}/members/${ben.id}`).expect(200);

  await ada.delete(`/bills/${billId}`).expect(200);
});

it('hides a draft from other members', async () => {
  const {ada, ben, nightId, nightPath} = await startWithCrew();

  await createBill(ada, nightId, {state: 'draft'});

  expect(await ben.getJson(nightPath)).toMatchObject({
    bills: [],
    transfers: [],
  });
});

describe('claims', () => {
  it('keeps both of two simultaneous claims', async () => {
    const {ben, cleo, nightPath, claimItem} = await startWithItemisedBill();

    await Promise.all([claimItem(ben), claimItem(cleo)]);

    expect(await readShares(ben, nightPath)).toEqual({
      [ben.id]: 1000,
      [cleo.id]: 1000,
    });
  });

  it('returns 403 when a member claims for another', async () => {
    const {ben, cleo, claimItem} = await startWithItemisedBill();

    await claimItem(ben, cleo.id).expect(403);
  });

  it('keeps claims when the item’s price is edited', async () => {
    const {ada, ben, billId, item, nightPath, claimItem} =
      await startWithItemisedBill();
    await claimItem(ben);

    await ada.patch(`/bills/${billId}`, {
      total: 2400,
      items: [{...item, price: 1200}],
    });

    expect(await readShares(ben, nightPath)).toEqual({[ben.id]: 2400});
  });

  it('keeps a split that happened after the editor was opened', async () => {
    const {ada, ben, billId, item, nightPath} = await startWithItemisedBill();
    await ben
      .post(`/bill-items/${item.id}/split`, {newItemIds: [randomUUID()]})
      .expect(200);

    await ada
      .patch(`/bills/${billId}`, {total: 2500, items: [buildItem(500)]})
      .expect(200);

    const [bill] = (await ben.getJson(nightPath)).bills;
    expect(bill.items.map(({price, qty}) => price * qty)).toEqual([
      1000, 1000, 500,
    ]);
  });

  it('deletes the items in removedItemIds', async () => {
    const {ada, billId, item, nightPath} = await startWithItemisedBill();

    await ada
      .patch(`/bills/${billId}`, {
        total: 500,
        items: [buildItem(500)],
        removedItemIds: [item.id],
      })
      .expect(200);

    expect((await ada.getJson(nightPath)).bills[0].items).toMatchObject([
      {price: 500},
    ]);
  });

  it('copies claims to each unit of a split quantity', async () => {
    const {ben, item, nightPath, claimItem} = await startWithItemisedBill();
    await claimItem(ben);

    await ben.post(`/bill-items/${item.id}/split`, {
      newItemIds: [randomUUID()],
    });

    expect((await ben.getJson(nightPath)).bills[0].items).toMatchObject([
      {qty: 1, claimedBy: [ben.id]},
      {qty: 1, claimedBy: [ben.id]},
    ]);
  });

  it('gives a guest a share', async () => {
    const {ada, nightPath, claimItem} = await startWithItemisedBill();
    const {body: guest} = await ada.post(`${nightPath}/guests`, {
      id: randomUUID(),
      displayName: 'Gran',
    });

    await claimItem(ada, guest.id);

    expect(await readShares(ada, nightPath)).toEqual({[guest.id]: 2000});
  });
});

describe('payments', () => {
  async function startWithDebt() {
    const crew = await startWithCrew();
    await createBill(crew.ada, crew.nightId);
    const transfer = {
      senderId: crew.ben.id,
      recipientId: crew.ada.id,
      amount: 2000,
      currency: 'GBP',
    };
    const recordPayment = member =>
      member.post(`${crew.nightPath}/payments`, {
        ...transfer,
        id: randomUUID(),
        seenPaymentCount: 0,
      });
    return {...crew, transfer, recordPayment};
  }

  it('returns 409 when the other party already recorded the payment', async () => {
    const {ada, ben, recordPayment} = await startWithDebt();
    await recordPayment(ben);

    await recordPayment(ada).expect(409);
  });

  it('returns 403 for a third party', async () => {
    const {cleo, recordPayment} = await startWithDebt();

    await recordPayment(cleo).expect(403);
  });

  it('restores the transfer when the recipient undoes the payment', async () => {
    const {ada, ben, nightPath, transfer, recordPayment} =
      await startWithDebt();
    const {body: payment} = await recordPayment(ben);

    await ada.delete(`/payments/${payment.id}`);

    expect((await ada.getJson(nightPath)).transfers).toContainEqual(transfer);
  });

  it('shows a removed member their own transfer and nothing else', async () => {
    const {ada, ben, nightPath, transfer} = await startWithDebt();

    await ada.delete(`${nightPath}/members/${ben.id}`);

    expect((await ben.getJson('/me/former-nights')).nights).toMatchObject([
      {transfers: [transfer], members: [], bills: []},
    ]);
  });
});
