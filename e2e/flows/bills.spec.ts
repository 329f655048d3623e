import {expect, test} from '../support/fixtures';
import {createCrew, createEqualBill} from '../support/nights';
import {enterItems, readShares} from '../support/steps';

test('acceptance 6: items of 30 and 20 with a 10% tip split into 16.50 and 38.50', async ({
  openApp,
  server,
}) => {
  const {users, link} = await createCrew(server, ['Ada', 'Ben']);
  const adaApp = await openApp(users[0], {link});
  const benApp = await openApp(users[1], {link});

  await adaApp.tap('Bill');
  await adaApp.tap(/^Add items by hand/);
  await enterItems(adaApp, [
    ['Platter', '30'],
    ['Wine', '20'],
  ]);
  await adaApp.tap('10%', 'radio');
  await adaApp.tap('Save bill');
  await adaApp.tap(/^Platter/, 'checkbox');
  await benApp.tap('Bill');
  await benApp.tap(/^The bill/);
  await benApp.tap(/^Platter/, 'checkbox');
  await benApp.tap(/^Wine/, 'checkbox');

  await expect
    .poll(() => readShares(adaApp))
    .toEqual(['Ben, £38.50', 'You, £16.50']);
  await expect
    .poll(() => readShares(benApp))
    .toEqual(['Ada, £16.50', 'You, £38.50']);
});

test('acceptance 7: 100 among three gives the payer 33.34', async ({
  openApp,
  server,
}) => {
  const {users, link} = await createCrew(server, ['Ada', 'Ben', 'Cleo']);
  const adaApp = await openApp(users[0], {link});
  const benApp = await openApp(users[1], {link});

  await adaApp.tap('Bill');
  await adaApp.tap(/^Split equally/);
  await adaApp.fill('Bill amount', '100');
  await adaApp.tap('Save bill');

  await benApp.tap('Bill');
  await benApp.tap(/^The bill/);
  await expect
    .poll(() => readShares(benApp))
    .toEqual(['Ada, £33.34', 'Cleo, £33.33', 'You, £33.33']);
});

test('acceptance 8: "It’s on me" assigns all 80 to one member', async ({
  openApp,
  server,
}) => {
  const {users, nightId, link} = await createCrew(server, [
    'Ada',
    'Ben',
    'Cleo',
  ]);
  await createEqualBill(users[1], nightId, 8000);
  const apps = [
    await openApp(users[0], {link}),
    await openApp(users[1], {link}),
  ];
  for (const app of apps) {
    await app.tap('Bill');
    await app.tap(/^Dinner/);
  }

  await apps[0].tap('It’s on me');

  await expect
    .poll(() => readShares(apps[1]))
    .toEqual(['Ada, £80.00', 'Cleo, £0.00', 'You, £0.00']);
});

test('both parties marking a transfer as settled records one payment', async ({
  openApp,
  server,
}) => {
  const {users, nightId, link} = await createCrew(server, ['Ada', 'Ben']);
  await createEqualBill(users[0], nightId, 8000);
  const [adaApp, benApp] = [
    await openApp(users[0], {link}),
    await openApp(users[1], {link}),
  ];
  for (const app of [adaApp, benApp]) {
    await app.tap('Bill');
    await app.tap('Settle up');
  }
  await benApp.setOffline(true);

  await benApp.tap('Mark as settled');
  await adaApp.tap('Mark as settled');
  await adaApp.getText('£40.00 · Settled').waitFor();
  await benApp.setOffline(false);

  await expect(benApp.getText('£40.00 · Settled')).toBeVisible();
  expect(
    (await users[0].request(`GET /nights/${nightId}`)).payments,
  ).toHaveLength(1);
});

test('a member who left can still settle their transfer', async ({
  openApp,
  server,
}) => {
  const {users, nightId} = await createCrew(server, ['Ada', 'Ben']);
  const [ada, ben] = users;
  await createEqualBill(ada, nightId, 8000);
  await ben.request(`DELETE /nights/${nightId}/members/${ben.id}`);
  const app = await openApp(ben);
  await app.openTab('Nights');

  await app.tap(/You owe £40.00/);
  await app.tap('Mark as settled');

  await expect
    .poll(async () => (await ada.request(`GET /nights/${nightId}`)).transfers)
    .toEqual([]);
});
