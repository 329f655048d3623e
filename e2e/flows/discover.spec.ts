import {expect, test} from '../support/fixtures';
import {createCrew} from '../support/nights';

test('acceptance 12: with location denied, the map opens on the home city with the banner', async ({
  openApp,
  server,
}) => {
  const app = await openApp(await server.createUser('Ada', 'berlin'), {
    deviceSettings: {location: 'blocked'},
  });

  await app.openTab('Map');

  await expect(app.page.locator('[data-map-centre]')).toHaveAttribute(
    'data-map-centre',
    '52.520,13.405',
  );
  await expect(app.getText('Location is off')).toBeVisible();
  await expect(app.getControl('Open Settings')).toBeVisible();
});

test('an event becomes the first stop of a saved night', async ({
  openApp,
  server,
}) => {
  const ada = await server.createUser('Ada');
  const app = await openApp(ada);

  await app.tap('West End', 'radio');
  await app.tap(/The Paper Duchess/);
  await app.tap('Plan a night');
  await app.tap('Create night');

  await expect
    .poll(async () => (await ada.request('GET /nights')).nights)
    .toMatchObject([
      {
        startsAt: '2027-01-28T19:30:00.000Z',
        stops: [
          {placeName: 'Marlowe’s Theatre', eventTitle: 'The Paper Duchess'},
        ],
      },
    ]);
});

test('a venue found by name is added to a night', async ({openApp, server}) => {
  const {users, nightId} = await createCrew(server, ['Ada']);
  const app = await openApp(users[0]);
  await app.openTab('Map');

  await app.fill('Search London', 'FRENCH hou');
  await app.tap(/^The French House/);
  await app.tap('Add to night');
  await app.tap(/^Payday/);

  await expect
    .poll(async () => (await users[0].request(`GET /nights/${nightId}`)).stops)
    .toMatchObject([{placeName: 'The French House'}]);
});
