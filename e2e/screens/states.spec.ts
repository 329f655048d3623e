import {captureScreen, openSeededNight, test} from './capture';

const ACCOUNT_PATH_PATTERN = /^\/(me|cities)$/;

/** Each entry makes every request fail in one way, apart from those for the account. */
const STATES = {
  loading: () => undefined,
  error: route =>
    route.fulfill({
      status: 500,
      headers: {'Access-Control-Allow-Origin': '*'},
      json: {error: {code: 'internal_error', message: 'simulated failure'}},
    }),
  offline: route => route.abort('internetdisconnected'),
};

for (const [state, handleRoute] of Object.entries(STATES)) {
  const interceptRequests = (page, server) =>
    page.route(
      url =>
        url.origin === server.url && !ACCOUNT_PATH_PATTERN.test(url.pathname),
      handleRoute,
    );

  async function captureState(app, screenName) {
    if (state === 'error') {
      await app.getControl('Retry').waitFor();
    }
    await captureScreen(app, `${screenName}-${state}`);
  }

  test(`tabs, ${state}`, async ({openPhone, maya, server}) => {
    const app = await openPhone(maya, {
      deviceSettings: {location: 'granted'},
      beforeLaunch: page => interceptRequests(page, server),
    });
    await app.getControl('Profile', 'tab').waitFor();
    await app.setOffline(state === 'offline');
    for (const tab of ['Discover', 'Map', 'Stats', 'Nights']) {
      await app.openTab(tab);
      await captureState(app, tab.toLowerCase());
    }
    await app.tap('Invites');
    await captureState(app, 'invites');
    await app.tap('Back');
    await app.openTab('Profile');
    await app.tap('Blocked people');
    await captureState(app, 'blocked');
    await app.tap('Back');
    await app.tap('Export my data');
    await captureState(app, 'export');
  });

  test(`night, ${state}`, async ({openPhone, maya, server}) => {
    const app = await openPhone(maya, {
      beforeLaunch: page =>
        page.route(`${server.url}/nights/*{/**,}`, handleRoute),
    });
    await app.openTab('Nights');
    await app.getText('Payday in Soho').waitFor();
    await app.setOffline(state === 'offline');
    await openSeededNight(app);
    await captureState(app, 'night');
  });

  test(`chat history, ${state}`, async ({openPhone, maya, server}) => {
    const app = await openPhone(maya, {
      beforeLaunch: page =>
        page.route(`${server.url}/nights/*/messages*`, handleRoute),
    });
    await openSeededNight(app);
    await app.getControl(/^Chat/).waitFor();
    await app.setOffline(state === 'offline');
    await app.tap(/^Chat/);
    await captureState(app, 'chat-history');
  });
}
