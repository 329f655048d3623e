import {randomUUID} from 'node:crypto';
import {startTestServer} from './testServer';

/** Starts two hours after the test server's clock. */
export function buildNight(overrides = {}) {
  return {
    id: randomUUID(),
    title: 'Payday',
    window: 'tonight',
    startsAt: '2027-01-28T20:00:00Z',
    city: 'london',
    ...overrides,
  };
}

export async function createNight(host, overrides = {}) {
  return (await host.post('/nights', buildNight(overrides)).expect(200)).body
    .id;
}

export async function issueLinkCode(member, nightId) {
  return (await member.post(`/nights/${nightId}/invite-link`).expect(200)).body
    .linkCode;
}

export async function redeemInvite(host, nightId, invitee) {
  return (
    await invitee
      .post('/invites/redeem', {linkCode: await issueLinkCode(host, nightId)})
      .expect(200)
  ).body;
}

export async function joinNight(host, nightId, member, rsvp = 'going') {
  const invite = await redeemInvite(host, nightId, member);
  await member.post(`/invites/${invite.id}/accept`).expect(200);
  await member.put(`/nights/${nightId}/rsvp`, {rsvp}).expect(200);
}

/** A new server where Ada hosts a night that Ben and Cleo are Going to. */
export async function startWithCrew({night = {}, ...serverOptions} = {}) {
  const server = await startTestServer(serverOptions);
  const [ada, ben, cleo] = await Promise.all(
    ['Ada', 'Ben', 'Cleo'].map(name => server.createUser(name)),
  );
  const nightId = await createNight(ada, night);
  await joinNight(ada, nightId, ben);
  await joinNight(ada, nightId, cleo);
  return {server, ada, ben, cleo, nightId, nightPath: `/nights/${nightId}`};
}

export function buildBill(payer, overrides = {}) {
  return {
    id: randomUUID(),
    payerId: payer.id,
    currency: 'GBP',
    mode: 'equal',
    total: 6000,
    ...overrides,
  };
}

export function buildItem(price, qty = 1) {
  return {id: randomUUID(), name: 'Lager', price, qty};
}

export async function createBill(payer, nightId, overrides = {}) {
  return (
    await payer
      .post(`/nights/${nightId}/bills`, buildBill(payer, overrides))
      .expect(200)
  ).body.id;
}
