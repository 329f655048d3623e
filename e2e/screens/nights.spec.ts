import {captureScreen, openSeededNight, test} from './capture';

test('planning', async ({openPhone, maya}) => {
  const app = await openPhone(maya);
  await app.openTab('Nights');
  await captureScreen(app, 'nights');
  await app.tap('Invites');
  await captureScreen(app, 'invites');
  await app.tap('Back');
  await app.tap('New night');
  await app.tap('Theo', 'checkbox');
  await app.tap('Priya', 'checkbox');
  await captureScreen(app, 'create-night');
  await app.tap('Pick a date');
  await captureScreen(app, 'create-night-date');
  await app.tap('Close');
  await captureScreen(app, 'discard-sheet');
  await app.tap('Discard');
  await openSeededNight(app, 'Ruin bar weekend');
  await captureScreen(app, 'night-planning');
  await app.tap('Invite people');
  await captureScreen(app, 'invite-sheet');
  await app.tap('Close');
  await app.tap('More');
  await captureScreen(app, 'night-menu');
  await app.tap('Edit night');
  await captureScreen(app, 'edit-night');
  await app.tap('Close');
  await app.tap('Bill');
  await captureScreen(app, 'bills-empty');
});

test('live night', async ({openPhone, maya}) => {
  const app = await openPhone(maya);
  await openSeededNight(app);
  await captureScreen(app, 'night-detail');
  await app.tap(/^Going 5/);
  await captureScreen(app, 'crew');
  await app.tap(/^Jonas/);
  await captureScreen(app, 'member-sheet');
});
