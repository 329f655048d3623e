import {expect, test} from '../support/fixtures';
import {createCrew, LIVE_START} from '../support/nights';
import {pickPhoto} from '../support/steps';

async function openChats(openApp, server, options?) {
  const {users, link} = await createCrew(server, ['Ada', 'Ben'], {
    startsAt: LIVE_START,
  });
  const apps = [
    await openApp(users[0], {link, ...options}),
    await openApp(users[1], {link}),
  ];
  for (const app of apps) {
    await app.tap('Chat');
    await app.getText(/joined/).waitFor();
  }
  return {adaApp: apps[0], benApp: apps[1], link};
}

async function sendMessage(app, text) {
  await app.fill('Message', text);
  await app.tap('Send');
}

test('acceptance 5: running 15 minutes late shows in the chat and on the member’s card', async ({
  openApp,
  server,
}) => {
  const {adaApp, benApp} = await openChats(openApp, server);

  await benApp.tap('Running late');
  await benApp.tap('15 min');

  await expect(adaApp.getText(/^Ben is running 15 min late/)).toBeVisible();
  await adaApp.tap('Back');
  await adaApp.tap(/^Going 2/);
  await expect(adaApp.getControl('Ben 15 min late')).toBeVisible();
});

test('acceptance 11: a message sent offline shows the clock mark and is delivered after reconnecting', async ({
  openApp,
  server,
}) => {
  const {adaApp, benApp} = await openChats(openApp, server);
  await benApp.setOffline(true);

  await sendMessage(benApp, 'No signal down here');
  await expect(benApp.getText('Waiting to send')).toBeVisible();
  await benApp.setOffline(false);

  await expect(adaApp.getText('No signal down here')).toBeVisible();
  await expect(benApp.getText('Waiting to send')).toBeHidden();
});

test('the cached chat and a queued photo survive a restart without a network', async ({
  openApp,
  server,
}) => {
  const {adaApp, benApp, link} = await openChats(openApp, server);
  await sendMessage(adaApp, 'Send a picture');
  await benApp.getText('Send a picture').waitFor();
  await benApp.setOffline(true);
  await benApp.tap('Send a photo');
  await pickPhoto(benApp);
  await benApp.getText('Waiting to send').waitFor();

  await benApp.launch(`${link}?screen=Chat`);
  await expect(benApp.getText('Send a picture')).toBeVisible();
  await expect(benApp.getText('Waiting to send')).toBeVisible();
  await benApp.setOffline(false);

  await expect(
    adaApp.page.getByRole('button', {name: 'Photo', exact: true}),
  ).toHaveCount(1);
});

test('a disconnected device catches up on a reaction without reopening the chat', async ({
  openApp,
  server,
}) => {
  const {adaApp, benApp} = await openChats(openApp, server);
  await sendMessage(benApp, 'Pizza?');
  await adaApp.getText('Pizza?').waitFor();
  await benApp.setOffline(true);

  await adaApp.tap('Pizza?');
  await adaApp.tap('👍');
  await adaApp.getText('👍 1').waitFor();
  await benApp.setOffline(false);

  await expect(benApp.getText('👍 1')).toBeVisible();
});

test('a tapped notification opens its chat', async ({openApp, server}) => {
  const {adaApp, benApp} = await openChats(openApp, server, {
    deviceSettings: {notifications: 'granted'},
  });
  await adaApp.tap('Back');
  await adaApp.tap('Back');

  await sendMessage(benApp, 'Where are you?');
  await adaApp.tap(/Ben: Where are you\?/);

  await expect(adaApp.getField('Message')).toBeVisible();
});
