import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {
  buildItem,
  buildNight,
  createNight,
  joinNight,
  startWithCrew,
} from '../support/nights';
import {callOperation} from './operations';
import {populateNight, readStoredData, startScenario} from './scenario';
import {buildValidInput} from './validInputs';

/** The author is also a member of the stranger's night, whose ids are `foreignIds`. */
async function startWithTwoNights() {
  const scenario = await startScenario();
  const {stranger, author} = scenario;
  const nightId = await createNight(stranger);
  await joinNight(stranger, nightId, author);
  const foreignIds = await populateNight(stranger, nightId);
  return {...scenario, foreignIds: {...foreignIds, userId: stranger.id}};
}

/** Calls `operation` as the author, with `buildOverrides(foreignIds)` merged into the valid input's `inputPart`. */
async function callWithForeignIds(
  operation,
  buildOverrides,
  inputPart = 'body',
) {
  const scenario = await startWithTwoNights();
  const {server, author, foreignIds} = scenario;
  const input = await buildValidInput(operation, scenario, author);
  const initialData = await readStoredData(server);
  const {body} = await callOperation(author, operation, {
    ...input,
    [inputPart]: {...input[inputPart], ...buildOverrides(foreignIds)},
  });
  return {
    error: body.error,
    initialData,
    finalData: await readStoredData(server),
  };
}

const buildItems = id => [{...buildItem(1300), id}];

describe('an id from another night', () => {
  it.each([
    ['POST /nights/{nightId}/bills', ids => ({payerId: ids.userId})],
    ['POST /nights/{nightId}/bills', ids => ({participantIds: [ids.guestId]})],
    ['PATCH /bills/{billId}', ids => ({payerId: ids.userId})],
    ['PATCH /bills/{billId}', ids => ({participantIds: [ids.userId]})],
    [
      'POST /bills/{billId}/split-unclaimed',
      ids => ({participantIds: [ids.guestId]}),
    ],
    [
      'PUT /bill-items/{itemId}/claims/{userId}',
      ids => ({userId: ids.guestId}),
      'params',
    ],
    ['POST /nights/{nightId}/payments', ids => ({senderId: ids.userId})],
    ['POST /nights/{nightId}/stops', ids => ({attendeeIds: [ids.userId]})],
    ['PATCH /stops/{stopId}', ids => ({attendeeIds: [ids.userId]})],
    ['POST /stops/{stopId}/rounds', ids => ({buyerId: ids.userId})],
    ['PATCH /rounds/{roundId}', ids => ({buyerId: ids.userId})],
  ])('is refused as a participant by %s (case %#)', async (...testCase) => {
    const {error, initialData, finalData} = await callWithForeignIds(
      ...testCase,
    );

    expect(error.message).toContain('does not belong to this night');
    expect(finalData).toEqual(initialData);
  });

  it.each([
    ['POST /nights', ids => ({id: ids.nightId})],
    ['POST /nights/{nightId}/stops', ids => ({id: ids.stopId})],
    ['POST /stops/{stopId}/rounds', ids => ({id: ids.roundId})],
    ['POST /nights/{nightId}/bills', ids => ({id: ids.billId})],
    [
      'POST /nights/{nightId}/bills',
      ids => ({total: 1300, items: buildItems(ids.itemId)}),
    ],
    [
      'PATCH /bills/{billId}',
      ids => ({total: 2600, items: buildItems(ids.itemId)}),
    ],
    ['POST /bill-items/{itemId}/split', ids => ({newItemIds: [ids.itemId]})],
    ['POST /nights/{nightId}/guests', ids => ({id: ids.guestId})],
    ['POST /nights/{nightId}/guests', ids => ({id: ids.userId})],
    ['POST /nights/{nightId}/payments', ids => ({id: ids.paymentId})],
    [
      'PUT /nights/{nightId}/photos/{messageId}',
      ids => ({messageId: ids.messageId}),
      'params',
    ],
    ['EMIT message:send', ids => ({id: ids.messageId})],
    ['EMIT late', ids => ({id: ids.messageId})],
    ['EMIT home', ids => ({id: ids.messageId})],
  ])('is refused as a client uuid by %s (case %#)', async (...testCase) => {
    const {error, initialData, finalData} = await callWithForeignIds(
      ...testCase,
    );

    expect(error.code).toBe('duplicate_id');
    expect(finalData).toEqual(initialData);
  });

  it('gains no claim from a split of unclaimed items', async () => {
    const {finalData} = await callWithForeignIds(
      'POST /bills/{billId}/split-unclaimed',
      ids => ({itemIds: [ids.itemId]}),
    );

    expect(finalData.rows.claims).toEqual([]);
  });

  it.each([
    ['POST /nights/{nightId}/home-reminders', ids => ({userId: ids.userId})],
    [
      'POST /nights/{nightId}/payment-reminders',
      ids => ({senderId: ids.userId}),
    ],
  ])('receives no notification from %s', async (...testCase) => {
    const {initialData, finalData} = await callWithForeignIds(...testCase);

    expect(finalData).toEqual(initialData);
  });
});

describe('an idempotency key', () => {
  const headers = {'Idempotency-Key': randomUUID()};

  it('of another user does not suppress a write', async () => {
    const {ada, ben} = await startWithCrew();
    const night = buildNight();
    await ada.post('/nights', buildNight()).set(headers).expect(200);

    await ben.post('/nights', night).set(headers).expect(200);

    await ben.get(`/nights/${night.id}`).expect(200);
  });

  it('of another user does not replay their result', async () => {
    const {server, ada, nightPath} = await startWithCrew();
    const stranger = await server.createUser('Sam');
    await ada.post(`${nightPath}/invite-link`).set(headers).expect(200);

    await stranger.post(`${nightPath}/invite-link`).set(headers).expect(403);
  });

  it('of another route is refused', async () => {
    const {ada, nightPath} = await startWithCrew();
    await ada.post(`${nightPath}/invite-link`).set(headers).expect(200);

    await ada.post(`${nightPath}/cancel`).set(headers).expect(409);
  });
});
