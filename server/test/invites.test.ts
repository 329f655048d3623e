import {DAY_MS} from '@nightjar/domain';
import {expect, it} from 'vitest';
import {
  createNight,
  issueLinkCode,
  joinNight,
  redeemInvite,
  startWithCrew,
} from './support/nights';

async function startWithNonMember(night = {}) {
  const crew = await startWithCrew({night});
  return {...crew, dan: await crew.server.createUser('Dan')};
}

it('shows an invitee only the title, host, time, city and Going count', async () => {
  const {ada, ben, dan, nightId} = await startWithNonMember();

  const invite = await redeemInvite(ben, nightId, dan);

  expect(invite.night).toEqual({
    id: nightId,
    title: 'Payday',
    host: {userId: ada.id, displayName: 'Ada', photoUrl: null},
    startsAt: '2027-01-28T20:00:00.000Z',
    city: 'london',
    goingCount: 3,
  });
});

it('creates no membership before the invite is accepted', async () => {
  const {ada, dan, nightId, nightPath} = await startWithNonMember();

  await redeemInvite(ada, nightId, dan);

  await dan.get(nightPath).expect(403);
});

it('adds the invitee with rsvp none on acceptance', async () => {
  const {ada, dan, nightId, nightPath} = await startWithNonMember();
  const invite = await redeemInvite(ada, nightId, dan);

  await dan.post(`/invites/${invite.id}/accept`);

  expect((await ada.getJson(nightPath)).members.at(-1)).toMatchObject({
    userId: dan.id,
    rsvp: 'none',
  });
});

it('returns 403 for a direct invite to someone outside past crews', async () => {
  const {ada, dan, nightPath} = await startWithNonMember();

  await ada.post(`${nightPath}/invites`, {userIds: [dan.id]}).expect(403);
});

it('lists a direct invite in the inbox', async () => {
  const {ada, ben} = await startWithCrew();
  const nightId = await createNight(ada);

  await ada.post(`/nights/${nightId}/invites`, {userIds: [ben.id]});

  expect((await ben.getJson('/invites')).invites).toMatchObject([
    {nightId, status: 'pending'},
  ]);
});

it('expires an invite after 7 days', async () => {
  const {server, ada, dan, nightId} = await startWithNonMember({
    startsAt: '2027-03-01T20:00:00Z',
  });
  const invite = await redeemInvite(ada, nightId, dan);

  server.clock.time += 7 * DAY_MS;

  await dan.post(`/invites/${invite.id}/accept`).expect(410);
});

it('expires an invite when the night ends', async () => {
  const {server, ada, dan, nightId} = await startWithNonMember();
  const invite = await redeemInvite(ada, nightId, dan);

  server.clock.time += DAY_MS;

  await dan.post(`/invites/${invite.id}/accept`).expect(410);
});

it('replaces the link when a member is removed', async () => {
  const {ada, ben, dan, nightId, nightPath} = await startWithNonMember();
  const linkCode = await issueLinkCode(ada, nightId);

  await ada.delete(`${nightPath}/members/${ben.id}`);

  await dan.post('/invites/redeem', {linkCode}).expect(410);
});

it('bars a removed member from the new link', async () => {
  const {ada, ben, nightId, nightPath} = await startWithCrew();
  await ada.delete(`${nightPath}/members/${ben.id}`);

  await ben
    .post('/invites/redeem', {linkCode: await issueLinkCode(ada, nightId)})
    .expect(410);
});

it('lets a member who left join again', async () => {
  const {ada, ben, nightId, nightPath} = await startWithCrew();
  await ben.delete(`${nightPath}/members/${ben.id}`);

  await joinNight(ada, nightId, ben);

  await ben.get(nightPath).expect(200);
});

it('returns 429 after 20 failed look-ups', async () => {
  const {ada, dan, nightId} = await startWithNonMember();
  for (let index = 0; index < 20; index++) {
    await dan.post('/invites/redeem', {linkCode: '0000000000'}).expect(404);
  }

  await dan
    .post('/invites/redeem', {linkCode: await issueLinkCode(ada, nightId)})
    .expect(429);
});

it('escapes the title on the link’s page', async () => {
  const {server, ada, nightId} = await startWithCrew({
    night: {title: '<b>Payday</b>'},
  });

  const {text} = await server.anonymous.get(
    `/invite/${await issueLinkCode(ada, nightId)}`,
  );

  expect(text).toContain('&lt;b&gt;Payday');
  expect(text).not.toContain('<b>Payday');
});
