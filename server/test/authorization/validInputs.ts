import {randomUUID} from 'node:crypto';
import {buildBill, buildNight, issueLinkCode} from '../support/nights';
import {callOperation} from './operations';
import {
  PRIVATE_CONTENT,
  buildPayment,
  buildRound,
  buildStop,
  createImage,
  createItemisedBill,
  postRecord,
} from './scenario';

const birthDate = '1995-05-05';
const generateEmail = () => `${randomUUID()}@example.com`;

export const appleClient = {
  verifyIdentityToken: async () => ({
    subject: 'apple-subject',
    email: generateEmail(),
  }),
};

const buildUpload = async () => ({photo: await createImage()});

/** Operations that need more than the scenario's ids. One that consumes its record gets a new one per call. */
const INPUT_BUILDERS = {
  'POST /auth/magic': () => ({body: {email: generateEmail(), birthDate}}),
  'POST /auth/verify': async ({server}) => {
    const email = generateEmail();
    return {body: {email, code: await server.requestCode(email)}};
  },
  'POST /auth/apple': () => ({
    body: {identityToken: 'identity-token', nonce: 'nonce', birthDate},
  }),
  'PATCH /me': () => ({body: {displayName: 'Renamed'}}),
  'PUT /me/photo': buildUpload,
  'PUT /me/push-token': () => ({body: {token: randomUUID()}}),
  'GET /events': () => ({query: {city: 'london'}}),
  'GET /venues': () => ({
    query: {lat: PRIVATE_CONTENT.lat, lng: PRIVATE_CONTENT.lng},
  }),
  'GET /users/{userId}/stats': () => ({query: {month: '2027-01'}}),
  'GET /photos/{photoId}': (_scenario, caller) => ({
    query: {token: caller.photoToken},
  }),
  'POST /reports': ({ids}) => ({
    body: {userId: ids.userId, messageId: ids.messageId, reason: 'spam'},
  }),

  'POST /nights': () => ({body: buildNight()}),
  'PATCH /nights/{nightId}': () => ({body: {title: 'Renamed'}}),
  'POST /nights/{nightId}/end': async ({host, ids}) => {
    await host.post(`/nights/${ids.nightId}/start`);
    return {};
  },
  'PUT /nights/{nightId}/rsvp': () => ({body: {rsvp: 'maybe'}}),
  'POST /nights/{nightId}/home-reminders': ({ids}) => ({
    body: {userId: ids.userId},
  }),
  'DELETE /nights/{nightId}/members/{userId}': ({host, member}, caller) =>
    // The host removes the member, so that the author is still there to leave.
    caller === host ? {params: {userId: member.id}} : {},
  'POST /nights/{nightId}/invites': ({host, member}, caller) => ({
    body: {userIds: [caller === host ? member.id : host.id]},
  }),
  'POST /invites/redeem': async ({host, ids}) => ({
    body: {linkCode: await issueLinkCode(host, ids.nightId)},
  }),

  'POST /nights/{nightId}/stops': () => ({body: buildStop()}),
  'PATCH /stops/{stopId}': () => ({body: {drinks: 2}}),
  'DELETE /stops/{stopId}': async ({author, ids}) => ({
    params: {
      stopId: await postRecord(
        author,
        `/nights/${ids.nightId}/stops`,
        buildStop(),
      ),
    },
  }),
  'PUT /stops/{stopId}/own-drinks': () => ({body: {drinks: 1}}),
  'POST /stops/{stopId}/rounds': ({author}) => ({body: buildRound(author)}),
  'PATCH /rounds/{roundId}': () => ({body: {amount: 2400}}),
  'DELETE /rounds/{roundId}': async ({author, ids}) => ({
    params: {
      roundId: await postRecord(
        author,
        `/stops/${ids.stopId}/rounds`,
        buildRound(author),
      ),
    },
  }),

  'POST /nights/{nightId}/bills': ({author}) => ({body: buildBill(author)}),
  'PATCH /bills/{billId}': () => ({body: {title: 'Renamed'}}),
  'PUT /bills/{billId}/receipt': buildUpload,
  'POST /bills/{billId}/split-unclaimed': ({ids}) => ({
    body: {itemIds: [ids.itemId], participantIds: [ids.userId]},
  }),
  'POST /bill-items/{itemId}/split': async ({author, ids}) => ({
    params: await createItemisedBill(author, ids.nightId),
    body: {newItemIds: [randomUUID()]},
  }),
  'POST /nights/{nightId}/guests': () => ({
    body: {id: randomUUID(), displayName: 'Gwen'},
  }),
  'POST /nights/{nightId}/payments': ({member, author}) => ({
    body: buildPayment(member, author),
  }),
  'POST /nights/{nightId}/payment-reminders': ({member}) => ({
    body: {senderId: member.id, currency: 'GBP'},
  }),

  'PUT /nights/{nightId}/photos/{messageId}': async () => ({
    params: {messageId: randomUUID()},
    photo: await createImage(),
  }),
  'PUT /nights/{nightId}/read-marker': () => ({body: {sequence: 1}}),
  'EMIT message:send': ({ids}) => ({
    body: {
      id: randomUUID(),
      nightId: ids.nightId,
      body: PRIVATE_CONTENT.messageBody,
    },
  }),
  'EMIT reaction:toggle': ({ids}) => ({
    body: {messageId: ids.messageId, emoji: '🎉', isActive: true},
  }),
  'EMIT late': ({ids}) => ({
    body: {id: randomUUID(), nightId: ids.nightId, minutes: 15},
  }),
  'EMIT home': ({ids}) => ({body: {id: randomUUID(), nightId: ids.nightId}}),
};

/** An input with which `operation` succeeds if `caller` is authorized. */
export async function buildValidInput(operation, scenario, caller) {
  const input = await INPUT_BUILDERS[operation]?.(scenario, caller);
  return {...input, params: {...scenario.ids, ...input?.params}};
}

export async function callWithValidInput(scenario, caller, operation) {
  return callOperation(
    caller,
    operation,
    await buildValidInput(operation, scenario, caller),
  );
}
