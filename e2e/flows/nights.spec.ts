import {expect, test} from '../support/fixtures';
import {createCrew, createNight, getNightLink} from '../support/nights';

test('acceptance 2: Tonight saved at 18:00 creates a planning night at 20:00', async ({
  openApp,
  server,
}) => {
  const ada = await server.createUser('Ada');
  const app = await openApp(ada);
  await app.openTab('Nights');

  await app.tap(/^Tonight, /);
  await app.tap('Create night');

  await expect
    .poll(async () => (await ada.request('GET /nights')).nights)
    .toMatchObject([{state: 'planning', startsAt: '2027-01-28T20:00:00.000Z'}]);
});

test('acceptance 3: an invitee becomes a member with rsvp none only by accepting', async ({
  openApp,
  server,
}) => {
  const [ada, ben] = (await createCrew(server, ['Ada', 'Ben'])).users;
  const nightId = await createNight(ada, [], {title: 'Round two'});
  const hostApp = await openApp(ada, {link: getNightLink(nightId)});
  const guestApp = await openApp(ben);
  await guestApp.openTab('Nights');

  await hostApp.tap('Invite the crew');
  await hostApp.tap('Ben', 'checkbox');
  await hostApp.tap('Send invites');
  await hostApp.tap(/^Going 1/);
  await guestApp.getText('Invite from Ada').waitFor();
  await expect(hostApp.getText('Ben')).toBeHidden();
  await guestApp.tap('Accept');

  await expect(hostApp.getText('Ben')).toBeVisible();
  await expect(hostApp.getText('No answer yet')).toBeVisible();
});

test('acceptance 4: the host sees Maybe 1 within 3 seconds', async ({
  openApp,
  server,
}) => {
  const {users, link} = await createCrew(server, ['Ada', 'Ben']);
  const hostApp = await openApp(users[0], {link});
  const guestApp = await openApp(users[1], {link});
  await hostApp.getText('Maybe 0').waitFor();

  await guestApp.tap('Maybe', 'radio');

  await expect(hostApp.getText('Maybe 1')).toBeVisible({timeout: 3000});
});

test('a removed member loses the open night at once', async ({
  openApp,
  server,
}) => {
  const {users, link} = await createCrew(server, ['Ada', 'Ben']);
  const hostApp = await openApp(users[0], {link});
  const guestApp = await openApp(users[1], {link});
  await guestApp.getText('Going 2').waitFor();

  await hostApp.tap(/^Going 2/);
  await hostApp.tap('Ben');
  await hostApp.tap('Remove from night');
  await hostApp.tap('Remove from night');

  await expect(guestApp.getText('You’re not in this night')).toBeVisible();
});
