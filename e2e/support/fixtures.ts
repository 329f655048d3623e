import {test as baseTest, expect} from '@playwright/test';
import {AppDriver} from './AppDriver';
import {TestServer} from './TestServer';

/** Chromium logs each failed request, which the offline and refusal flows cause on purpose. */
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection)/;

export const test = baseTest.extend({
  /** A Thursday at 18:00 in London. */
  startTime: ['2027-01-28T18:00:00Z', {scope: 'worker', option: true}],

  workerServer: [
    async ({startTime}, provide) => {
      const server = new TestServer();
      await server.start(startTime);
      await provide(server);
      await server.stop();
    },
    {scope: 'worker'},
  ],

  server: async ({workerServer, startTime}, provide) => {
    await workerServer.setTime(startTime);
    await provide(workerServer);
  },

  /** Opens the app on a device of its own, and fails the test on any console error. */
  openApp: async ({browser, server}, provide) => {
    const contexts = [];
    const consoleErrors = [];

    await provide(
      async (
        user,
        {link, beforeLaunch, deviceSettings = {}, ...contextOptions} = {},
      ) => {
        const context = await browser.newContext({
          reducedMotion: 'reduce',
          permissions: [
            'clipboard-read',
            'clipboard-write',
            'local-network-access',
          ],
          ...contextOptions,
        });
        contexts.push(context);
        await context.clock.setSystemTime(server.now);
        await context.addInitScript(installDevice, {
          apiUrl: server.url,
          credentials: user?.credentials,
          deviceSettings,
        });
        const page = await context.newPage();
        page.on('pageerror', error => consoleErrors.push(error.stack));
        page.on('console', message => {
          if (
            message.type() === 'error' &&
            !NETWORK_LOG_PATTERN.test(message.text())
          ) {
            consoleErrors.push(message.text());
          }
        });
        await beforeLaunch?.(page);
        const app = new AppDriver(page);
        await app.launch(link);
        return app;
      },
    );

    await Promise.all(contexts.map(context => context.close()));
    expect(consoleErrors).toEqual([]);
  },
});

/** Runs in the browser before each load, and acts on the first only. */
function installDevice({apiUrl, credentials, deviceSettings}) {
  if (
    window !== window.top ||
    location.protocol !== 'http:' ||
    localStorage.getItem('apiUrl') !== null
  ) {
    return;
  }
  localStorage.setItem('apiUrl', apiUrl);
  sessionStorage.setItem('credentials', JSON.stringify(credentials ?? null));
  sessionStorage.setItem('deviceSettings', JSON.stringify(deviceSettings));
}

export {expect};
