import path from 'node:path';
import {test as baseTest} from '../support/fixtures';

const TRANSITION_MS = 450;

/** Late on a Thursday, when the seeded night has been live since 20:00. */
export const test = baseTest.extend({
  startTime: ['2027-01-28T22:34:00Z', {scope: 'worker'}],

  /** `openApp` with a phone's safe areas. */
  openPhone: async ({openApp, viewport}, provide) => {
    const insets =
      viewport.width > 320 ? {top: 48, bottom: 32} : {top: 20, bottom: 0};
    await provide((user, options = {}) =>
      openApp(user, {
        ...options,
        async beforeLaunch(page) {
          const devTools = await page.context().newCDPSession(page);
          await devTools.send('Emulation.setSafeAreaInsetsOverride', {insets});
          await options.beforeLaunch?.(page);
        },
      }),
    );
  },

  maya: async ({server}, provide) =>
    provide(await server.signInSeededUser('maya')),
});

export async function captureScreen(app, name) {
  const variant = test.info().project.name.replace('screens-', '');
  await app.page.waitForTimeout(TRANSITION_MS);
  await app.page.screenshot({
    path: path.join(__dirname, '../../screenshots', variant, `${name}.png`),
  });
}

export async function openSeededNight(app, title = 'Payday in Soho') {
  await app.openTab('Nights');
  await app.getText(title).click();
}
