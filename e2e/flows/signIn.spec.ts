import {expect, test} from '../support/fixtures';
import {createCrew} from '../support/nights';
import {enterBirthDate, requestMagicLink, signUp} from '../support/steps';

test('acceptance 1: a 17-year-old is refused and nothing reaches the server', async ({
  openApp,
  server,
}) => {
  const requestUrls = [];
  const app = await openApp(null, {
    beforeLaunch: page =>
      page.on('request', request => requestUrls.push(request.url())),
  });

  await enterBirthDate(app, '29', '01', '2009');

  await expect(app.getText('Sorry, Nightjar is for over-18s')).toBeVisible();
  expect(requestUrls.filter(url => url.startsWith(server.url))).toEqual([]);
});

test('a new user signs up with the typed code', async ({openApp, server}) => {
  const app = await openApp(null);

  await signUp(app, server, 'Ada', 'Rome');

  await app.openTab('Profile');
  await expect(app.getControl('Home city Rome')).toBeVisible();
});

test('the mailed link signs in from a cold start', async ({
  openApp,
  server,
}) => {
  const app = await openApp(null);
  const {link} = await requestMagicLink(app, server);

  await app.launch(link);

  await expect(app.getText('Nice to meet you')).toBeVisible();
});

test('an invite link survives a restart and sign-up', async ({
  openApp,
  server,
}) => {
  const {users, nightId} = await createCrew(server, ['Ada']);
  const {url} = await users[0].request(`POST /nights/${nightId}/invite-link`);
  const app = await openApp(null, {link: url});
  await app.getText('Your invite is waiting').waitFor();

  await app.launch();
  await signUp(app, server, 'Ben');

  await expect(app.getText('Invite from Ada')).toBeVisible();
});

test('a revoked session signs the app out', async ({openApp, server}) => {
  const ada = await server.createUser('Ada');
  const app = await openApp(ada);
  await app.openTab('Nights');

  await ada.request('POST /auth/sign-out');

  await expect(app.getText('You’ve been signed out')).toBeVisible();
});
