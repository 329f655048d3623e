import {expect} from './fixtures';
import {joinNight} from './nights';

/** Sets the clocks of the server and of each open app to `instant`. */
export async function setClocks(server, apps, instant) {
  await server.setTime(instant);
  await Promise.all(apps.map(app => app.page.clock.setSystemTime(instant)));
}

/** Resolves once the night that `app` created is on the server. `host` is the app's user, for API calls. */
export async function waitForCreatedNight(app, server) {
  const {token, userId} = await app.page.evaluate(() =>
    JSON.parse(sessionStorage.getItem('credentials')),
  );
  const host = {
    id: userId,
    request: (endpoint, body?) => server.request(endpoint, body, token),
  };
  const listNights = async () => (await host.request('GET /nights')).nights;
  await expect.poll(listNights).toHaveLength(1);
  const [{id}] = await listNights();
  return {id, host};
}

/** Creates one user per name, each Going to `night`. */
export async function addMembers(server, night, names) {
  const members = await Promise.all(names.map(name => server.createUser(name)));
  for (const member of members) {
    await joinNight(night.host, night.id, member);
  }
  return members;
}

/** Reads the code from the open invite sheet. */
export function readInviteCode(app) {
  return app.getText(/^\w{5}-\w{5}$/).innerText();
}

/** Starts on the invite inbox. */
export async function redeemInviteCode(app, code) {
  await app.fill('Invite code', code);
  await app.tap('Find my invite');
}

/** Goes from the night to the editor of a new stop at a listed venue. */
export async function openNewStop(app, venueName) {
  await app.tap('Add stop');
  await app.fill('A venue, or any place', venueName);
  await app.tap(new RegExp(`^${venueName}`));
}

/** Starts on the bill, as its payer or the host. */
export async function assignItem(app, itemName, names) {
  await app.tap(`Who had ${itemName}?`);
  for (const name of names) {
    await app.tap(name, 'checkbox');
  }
  await app.tap('Done');
}

export async function expectTexts(app, texts) {
  for (const text of texts) {
    await expect(app.getText(text)).toBeVisible();
  }
}
