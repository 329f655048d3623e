import de from '../../src/i18n/translations/de.json';
import {captureScreen, test} from './capture';
import {createLargeCrew, NIGHT_TITLE, PLACE_NAME} from './largeCrew';

const GERMAN_DEVICE = {locale: 'de-DE', timezoneId: 'Europe/Berlin'};

function matchPrefix(text) {
  return new RegExp(`^${text}`);
}

async function captureAfterTap(app, label, screenName) {
  await app.tap(matchPrefix(label));
  await captureScreen(app, `de-${screenName}`);
}

test('German sign-in', async ({openPhone}) => {
  await captureScreen(await openPhone(null, GERMAN_DEVICE), 'de-welcome');
});

test('German, with long names and 20 members', async ({openPhone, server}) => {
  test.slow();
  const app = await openPhone(await createLargeCrew(server), GERMAN_DEVICE);
  for (const tab of ['Discover', 'Map', 'Stats', 'Profile', 'Nights']) {
    await app.openTab(de.tabs[tab]);
    await captureScreen(app, `de-${tab.toLowerCase()}`);
  }
  await captureAfterTap(app, de.invites.title, 'invites');
  await app.tap(de.common.back);
  await captureAfterTap(app, de.createNight.title, 'create-night');
  await app.tap(de.common.close);
  await app.getText(NIGHT_TITLE).click();
  await captureScreen(app, 'de-night-detail');
  await app
    .getText(de.stops.title)
    .evaluate(heading => heading.scrollIntoView());
  await captureScreen(app, 'de-night-stops');
  await app.tap(new RegExp(PLACE_NAME));
  await captureScreen(app, 'de-stop-editor');
  await app.tap(de.common.close);
  await captureAfterTap(app, `${de.rsvp.going} 20`, 'crew');
  await app.tap(de.common.back);
  await captureAfterTap(app, de.chat.title, 'chat');
  await app.tap(de.common.back);
  await captureAfterTap(app, de.rides.shortcut, 'rides');
  await app.tap(de.common.back);
  await captureAfterTap(app, de.bills.shortcut, 'bills');
  await captureAfterTap(app, PLACE_NAME, 'bill');
  await captureAfterTap(app, de.settle.title, 'settle-up');
  for (let screenCount = 3; screenCount > 0; screenCount--) {
    await app.tap(de.common.back);
  }
  await app.tap(de.common.more);
  await captureAfterTap(app, de.nightMenu.end, 'end-night');
  await app.tap(de.nightMenu.end);
  await captureAfterTap(app, de.recap.open, 'recap');
});
