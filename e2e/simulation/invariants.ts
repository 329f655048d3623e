import {expect} from '@playwright/test';
import {ignoreFailure} from '../../src/services/api/ApiError';
import {getCachedChat} from '../../src/services/api/messages';
import {getCachedNight} from '../../src/services/api/nights';
import {applyMessageOperations} from '../../src/services/sync/applyMessageOperations';
import {applyOperations} from '../../src/services/sync/applyOperations';
import {operationDefinitions} from '../../src/services/sync/operations';
import {buildMember} from '../../src/services/sync/operations/provisionalNight';
import {findMember} from '../../src/utils/nights';

/** Longer than the outbox's maximum backoff plus a request timeout. */
const POLL_OPTIONS = {timeout: 90_000, intervals: [200]};

/** The refusals that concurrent users can cause, as by deleting a stop or removing a member. */
const CONFLICT_CODES = [
  'not_a_member',
  'not_found',
  'forbidden',
  'invalid_night_state',
  'invite_expired',
  'already_recorded',
  'limit_exceeded',
];

/** Stops the faults, waits for the clients to settle by themselves, then compares them, the server and the write log. */
export async function checkInvariants(simulation) {
  const {clients, nightIds, writeLog} = simulation;
  simulation.stopFaults();
  await expect(() => {
    simulation.discardFailedOperations();
    expect(
      clients.flatMap(client => client.listOperations()),
      'outboxes',
    ).toEqual([]);
  }).toPass(POLL_OPTIONS);
  expect(
    clients.flatMap(client => [...client.photoStore.files.keys()]),
    'queued photo files',
  ).toEqual([]);

  const entries = writeLog.listEntries();
  checkAnswers(entries);
  for (const nightId of nightIds) {
    const appliedEntries = entries.filter(
      ({operation, revision}) =>
        operation.nightId === nightId && revision !== undefined,
    );
    checkOrder(appliedEntries);
    await checkNight(clients, nightId, appliedEntries);
  }
}

function checkAnswers(entries) {
  expect(
    entries.find(
      ({responses, refusalCodes, isDiscarded}) =>
        responses.length + refusalCodes.length === 0 && !isDiscarded,
    ),
    'operation that left the outbox unanswered',
  ).toBeUndefined();
  expect(
    entries.find(({responses, revision}) =>
      responses.some(response => response.revision !== revision),
    ),
    'operation that was applied more than once',
  ).toBeUndefined();
  expect(
    entries.find(({refusalCodes}) =>
      refusalCodes.some(code => !CONFLICT_CODES.includes(code)),
    ),
    'operation that was refused without a conflict',
  ).toBeUndefined();
}

/** An operation on a photo message waits for the upload, so later operations can overtake it. */
function checkOrder(entries) {
  const photoIds = listPhotoIds(entries);
  const revisionsByLane = new Map();
  const overtakingEntries = [];
  for (const entry of entries) {
    const {type, payload} = entry.operation;
    if (type === 'sendPhoto' || !photoIds.includes(payload.messageId)) {
      const lane = `${entry.userId}:${operationDefinitions[type].lane}`;
      if (entry.revision < revisionsByLane.get(lane)) {
        overtakingEntries.push(entry);
      }
      revisionsByLane.set(lane, entry.revision);
    }
  }
  expect(overtakingEntries, 'operations applied out of order').toEqual([]);
}

function listPhotoIds(entries) {
  return entries
    .filter(({operation}) => operation.type === 'sendPhoto')
    .map(({operation}) => operation.payload.messageId);
}

async function checkNight(clients, nightId, entries) {
  const snapshots = await Promise.all(
    clients.map(client =>
      client.directApi
        .request('GET /nights/{nightId}', {path: {nightId}})
        .catch(ignoreFailure('not_a_member')),
    ),
  );
  const memberIndex = snapshots.findIndex(Boolean);
  const messages =
    memberIndex === -1
      ? []
      : await fetchMessages(clients[memberIndex], nightId);

  await expect(() =>
    clients.forEach((client, index) =>
      checkCache(client, nightId, snapshots[index], messages),
    ),
  ).toPass(POLL_OPTIONS);

  if (memberIndex !== -1) {
    const night = snapshots[memberIndex];
    expect(
      selectWrittenFields({night, messages}),
      'server state against the acknowledged writes',
    ).toEqual(selectWrittenFields(replayEntries(entries)));
    expect(
      night.bills.map(({shares, unclaimedAmount}) =>
        shares.reduce((sum, share) => sum + share.amount, unclaimedAmount),
      ),
      'sums of shares',
    ).toEqual(night.bills.map(bill => bill.total));
  }
}

function checkCache({session, person}, nightId, snapshot, messages) {
  const night = getCachedNight(session, nightId);
  const chat = getCachedChat(session, nightId);
  if (snapshot === undefined) {
    expect(
      night?.members ?? [],
      `members seen by non-member ${person.displayName}`,
    ).toEqual([]);
    return;
  }
  expect(night, `night of ${person.displayName}`).toEqual(snapshot);
  expect(chat?.messages, `chat of ${person.displayName}`).toEqual(
    messages.filter(({sequence}) => sequence >= (chat?.olderCursor ?? 0)),
  );
}

async function fetchMessages(client, nightId, beforeSequence?) {
  const {messages, olderCursor} = await client.directApi.request(
    'GET /nights/{nightId}/messages',
    {path: {nightId}, query: {beforeSequence}},
  );
  return olderCursor === null
    ? messages
    : [...(await fetchMessages(client, nightId, olderCursor)), ...messages];
}

/** Applies each acknowledged write once, in revision order, with the app's own reducers. */
function replayEntries(entries) {
  let night;
  let messages = [];
  for (const {operation, userId} of entries.toSorted(
    (left, right) => left.revision - right.revision,
  )) {
    if (operation.type !== 'acceptInvite') {
      night = applyOperations(night, [operation], userId);
      messages = applyMessageOperations(
        {messages, revision: 0},
        [operation],
        userId,
      );
    } else if (!findMember(night, userId)) {
      night.members.push(
        buildMember(operation.payload.invitee, 'member', 'none'),
      );
    }
  }
  return {night, messages};
}

/** Leaves out what the server generates, such as timestamps and system messages. */
function selectWrittenFields({night, messages}) {
  const selectFields = (records, key, fields) =>
    Object.fromEntries(
      records.map(record => [record[key], fields.map(name => record[name])]),
    );
  return {
    title: night.title,
    members: selectFields(night.members, 'userId', ['rsvp', 'lateMinutes']),
    guests: selectFields(night.guests, 'id', ['displayName']),
    stops: selectFields(night.stops, 'id', ['order', 'drinks']),
    rounds: selectFields(night.rounds, 'id', ['stopId', 'amount']),
    bills: selectFields(night.bills, 'id', [
      'title',
      'mode',
      'items',
      'shares',
    ]),
    payments: selectFields(night.payments, 'id', ['senderId', 'amount']),
    messages: messages
      .filter(message => message.kind !== 'system')
      .map(({id, body, isDeleted, reactions}) =>
        isDeleted ? {id} : {id, body, reactions},
      ),
  };
}
