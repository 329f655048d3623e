import {expect, test} from '../support/fixtures';
import {createCrew, createEqualBill, LIVE_START} from '../support/nights';

test('acceptance 9: the member who marked home last is Last One Home', async ({
  openApp,
  server,
}) => {
  const {users, link} = await createCrew(server, ['Ada', 'Ben'], {
    startsAt: LIVE_START,
  });
  const adaApp = await openApp(users[0], {link});
  await adaApp.tap('Made it home');
  await adaApp.getControl('You’re home').waitFor();
  await server.setTime('2027-01-28T23:00:00Z');
  const benApp = await openApp(users[1], {link});
  await benApp.tap('Made it home');

  await adaApp.tap('More');
  await adaApp.tap('End night');
  await adaApp.tap('End night');
  await adaApp.tap('See the recap');

  await expect(adaApp.getControl('Last One Home: Ben', 'group')).toBeVisible();
});

test('acceptance 10: stats show only the owner’s spending, and another reader gets 403', async ({
  openApp,
  server,
}) => {
  const {users, nightId} = await createCrew(server, ['Ada', 'Ben'], {
    startsAt: LIVE_START,
  });
  const [ada, ben] = users;
  await createEqualBill(ada, nightId, 1200, {participantIds: [ada.id]});
  await createEqualBill(ben, nightId, 7700, {participantIds: [ben.id]});
  const app = await openApp(ada);

  await app.openTab('Stats');

  await expect(app.getControl('Spent. Thu 28: £12.00', 'img')).toBeVisible();
  await expect(app.page.getByText(/£77|£89/)).toHaveCount(0);
  await expect(
    ben.request(`GET /users/${ada.id}/stats?month=2027-01`),
  ).rejects.toThrow('403');
});

test('"Get the crew back" sends an invite, not a membership', async ({
  openApp,
  server,
}) => {
  const {users, nightId, link} = await createCrew(server, ['Ada', 'Ben'], {
    startsAt: LIVE_START,
  });
  await users[0].request(`POST /nights/${nightId}/end`);
  const app = await openApp(users[0], {link: `${link}?screen=Recap`});

  await app.tap('Get the crew back');
  await app.tap('Create night and invite 1');

  await expect
    .poll(async () => (await users[1].request('GET /invites')).invites)
    .toHaveLength(1);
  expect((await users[1].request('GET /nights')).nights).toHaveLength(1);
});

test('a deleted account’s message turns into "deleted" for the crew', async ({
  openApp,
  server,
}) => {
  const {users, link} = await createCrew(server, ['Ada', 'Ben']);
  const chatLink = `${link}?screen=Chat`;
  const [adaApp, benApp] = [
    await openApp(users[0], {link: chatLink}),
    await openApp(users[1], {link: chatLink}),
  ];
  await benApp.fill('Message', 'Goodbye');
  await benApp.tap('Send');
  await adaApp.getText('Goodbye').waitFor();

  await benApp.launch();
  await benApp.openTab('Profile');
  await benApp.tap('Delete account');
  await benApp.tap('Delete my account');
  await benApp.tap('Delete for good');

  await expect(adaApp.getText('Goodbye')).toBeHidden();
  await expect(adaApp.getText('Message deleted')).toBeVisible();
});
