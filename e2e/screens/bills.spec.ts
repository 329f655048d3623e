import {captureScreen, openSeededNight, test} from './capture';

test('bills', async ({openPhone, maya}) => {
  const app = await openPhone(maya);
  await openSeededNight(app);
  await app.tap('Bill');
  await captureScreen(app, 'bills');
  await app.tap(/^Pizza Pilgrims/);
  await captureScreen(app, 'bill');
  await app.tap('Who had Margherita?');
  await captureScreen(app, 'bill-item-sheet');
  await app.tap('Done');
  await app.tap('Settle up');
  await captureScreen(app, 'settle-up');
});

test('bill editor', async ({openPhone, server}) => {
  const app = await openPhone(await server.signInSeededUser('priya'));
  await openSeededNight(app);
  await app.tap('Bill');
  await app.tap(/^Pizza Pilgrims/);
  await captureScreen(app, 'bill-payer');
  await app.tap('Edit bill');
  await captureScreen(app, 'bill-editor');
  await app.tap('Close');
  await app.tap('Back');
  await app.tap(/^Split equally/);
  await app.fill('Bill amount', '1,2,3');
  await app.tap('Save bill');
  await captureScreen(app, 'bill-editor-invalid');
});
