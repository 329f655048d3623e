import {captureScreen, openSeededNight, test} from './capture';

test('recap', async ({openPhone, maya}) => {
  const app = await openPhone(maya);
  await openSeededNight(app, 'South Bank wander');
  await captureScreen(app, 'night-ended');
  await app.tap('See the recap');
  await captureScreen(app, 'recap');
  await app.getText('Your night').evaluate(heading => heading.scrollIntoView());
  await captureScreen(app, 'recap-scrolled');
  await app.tap('Share the recap');
  await captureScreen(app, 'recap-share');
});

test('stats', async ({openPhone, maya}) => {
  const app = await openPhone(maya);
  await app.openTab('Stats');
  await captureScreen(app, 'stats');
  await app.tap(/Nights out/);
  await captureScreen(app, 'stats-nights');
  await app.tap('Previous month');
  await captureScreen(app, 'stats-empty');
});

test('profile', async ({openPhone, maya}) => {
  const app = await openPhone(maya, {
    deviceSettings: {notifications: 'granted'},
  });
  await app.openTab('Profile');
  await captureScreen(app, 'profile');
  const rows = {
    'pay-links': /^Your pay links/,
    blocked: 'Blocked people',
    export: 'Export my data',
    'delete-account': 'Delete account',
    privacy: 'Privacy Policy',
  };
  for (const [name, label] of Object.entries(rows)) {
    await app.tap(label);
    await captureScreen(app, name);
    await app.tap(/^(Back|Close)$/);
  }
});
