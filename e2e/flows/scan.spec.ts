import {expect, test} from '../support/fixtures';
import {createCrew} from '../support/nights';
import {pickPhoto, readShares} from '../support/steps';

async function openBills(openApp, user, link, deviceSettings?) {
  const app = await openApp(user, {link, deviceSettings});
  await app.tap('Bill');
  return app;
}

async function scanReceipt(app) {
  await app.tap(/^Scan a receipt/);
  await pickPhoto(app);
}

test('a scanned receipt is ticked by three people and settled', async ({
  openApp,
  server,
}) => {
  const {users, nightId, link} = await createCrew(server, [
    'Ada',
    'Ben',
    'Cleo',
  ]);
  const adaApp = await openBills(openApp, users[0], link, {receipt: 'clean'});
  const [benApp, cleoApp] = [
    await openBills(openApp, users[1], link),
    await openBills(openApp, users[2], link),
  ];

  await scanReceipt(adaApp);
  await adaApp.tap('Confirm items');
  await benApp.tap(/^The bill/);
  await cleoApp.tap(/^The bill/);
  for (const [app, item] of [
    [adaApp, /^Margherita/],
    [adaApp, /^Burrata/],
    [benApp, /^Nduja/],
    [cleoApp, /^House red/],
    [cleoApp, /^Tiramisu/],
  ]) {
    await app.tap(item, 'checkbox');
  }
  await expect
    .poll(() => readShares(cleoApp))
    .toEqual(['Ada, £34.10', 'Ben, £30.80', 'You, £37.40']);
  for (const app of [benApp, cleoApp]) {
    await app.tap('Settle up');
    await app.tap('Mark as settled');
  }

  await expect
    .poll(async () => (await users[0].request(`GET /nights/${nightId}`)).bills)
    .toMatchObject([
      {state: 'settled', total: 10230, receiptPhotoUrl: expect.any(String)},
    ]);
});

test('a misread price shows the mismatch warning until it is corrected', async ({
  openApp,
  server,
}) => {
  const {users, link} = await createCrew(server, ['Ada']);
  const app = await openBills(openApp, users[0], link, {receipt: 'misread'});

  await scanReceipt(app);
  await expect(app.getText('£6.00 short of the receipt total')).toBeVisible();
  await app.fill('Item 5 price', '7');

  await expect(app.getText(/short of the receipt total/)).toBeHidden();
});

test('with the camera denied, a bill can only be entered by hand', async ({
  openApp,
  server,
}) => {
  const {users, link} = await createCrew(server, ['Ada']);

  const app = await openBills(openApp, users[0], link, {camera: 'blocked'});

  await expect(app.getText('Camera access is off')).toBeVisible();
  await expect(app.getControl(/^Scan a receipt/)).toBeHidden();
  await expect(app.getControl(/^Add items by hand/)).toBeVisible();
});
