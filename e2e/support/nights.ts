import {randomUUID} from 'node:crypto';

export const LIVE_START = '2027-01-28T17:00:00Z';

export function getNightLink(nightId) {
  return `nightjar://night/${nightId}`;
}

export async function joinNight(host, nightId, member, rsvp = 'going') {
  const {linkCode} = await host.request(`POST /nights/${nightId}/invite-link`);
  const invite = await member.request('POST /invites/redeem', {linkCode});
  await member.request(`POST /invites/${invite.id}/accept`);
  await member.request(`PUT /nights/${nightId}/rsvp`, {rsvp});
}

export async function createNight(host, members = [], fields = {}) {
  const {id} = await host.request('POST /nights', {
    id: randomUUID(),
    title: 'Payday',
    window: 'custom',
    startsAt: '2027-01-28T20:00:00Z',
    city: 'london',
    ...fields,
  });
  for (const member of members) {
    await joinNight(host, id, member);
  }
  return id;
}

/** New users, the first as host, all Going to one night. */
export async function createCrew(server, names, fields = {}) {
  const users = await Promise.all(names.map(name => server.createUser(name)));
  const nightId = await createNight(users[0], users.slice(1), fields);
  return {users, nightId, link: getNightLink(nightId)};
}

export async function createEqualBill(payer, nightId, total, fields = {}) {
  await payer.request(`POST /nights/${nightId}/bills`, {
    id: randomUUID(),
    title: 'Dinner',
    payerId: payer.id,
    currency: 'GBP',
    mode: 'equal',
    total,
    ...fields,
  });
}
