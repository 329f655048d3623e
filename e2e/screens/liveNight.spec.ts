import {pickPhoto} from '../support/steps';
import {captureScreen, openSeededNight, test} from './capture';

test('chat', async ({openPhone, server}) => {
  const app = await openPhone(await server.signInSeededUser('theo'));
  await openSeededNight(app);
  await app.tap(/^Chat/);
  await app.getText('French House next?').waitFor();
  await captureScreen(app, 'chat');
  await app.tap('French House next?');
  await captureScreen(app, 'message-sheet');
  await app.tap('Close');
  await app.tap('Photo');
  await captureScreen(app, 'photo-viewer');
  await app.tap('Close');
  await app.tap('Running late');
  await captureScreen(app, 'late-sheet');
  await app.tap('Close');
  await app.setOffline(true);
  await app.fill('Message', 'Next time! Finding a ride now');
  await app.tap('Send');
  await captureScreen(app, 'chat-offline');
  await app.tap('Back');
  await app.tap(/^Same again/);
  await app.getText('Stops').scrollIntoViewIfNeeded();
  await captureScreen(app, 'night-detail-offline');
});

test('stops and rides', async ({openPhone, maya}) => {
  const app = await openPhone(maya);
  await openSeededNight(app);
  await app.tap(/Pizza Pilgrims/);
  await captureScreen(app, 'stop-editor');
  await app.tap('Close');
  await app.tap('Add stop');
  await captureScreen(app, 'stop-search');
  await app.tap('On the map', 'radio');
  await captureScreen(app, 'stop-map');
  await app.tap('Close');
  await app.tap('Rides');
  await app.tap(/^Set where home is/);
  await app.fill('Street address or hotel', 'Wilton Way, Hackney E8');
  await app.tap('I’m there now');
  await captureScreen(app, 'home-address');
  await app.tap('Save');
  await captureScreen(app, 'rides');
});

test('scan', async ({openPhone, maya}) => {
  const app = await openPhone(maya);
  await openSeededNight(app);
  await app.tap('Bill');
  await app.tap(/^Scan a receipt/);
  await captureScreen(app, 'scan-source');
  await pickPhoto(app);
  await app.getText('Check the receipt').waitFor();
  await captureScreen(app, 'scan-review');
  await app.tap('Confirm items');
  await captureScreen(app, 'scan-difference');
});
