import {captureScreen, test} from './capture';

test('Discover', async ({openPhone, maya, server}) => {
  await server.setTime('2027-01-28T18:04:00Z');
  const app = await openPhone(maya, {
    beforeLaunch: page =>
      page.route('https://example.com/', route =>
        route.fulfill({
          contentType: 'text/html',
          body: '<h1>Ticket seller</h1>',
        }),
      ),
  });
  await app.getText('Midnight Brass Society').waitFor();
  await captureScreen(app, 'discover');
  await app.tap(/Midnight Brass Society/);
  await captureScreen(app, 'event-detail');
  await app
    .getText('For before and after')
    .evaluate(heading => heading.scrollIntoView());
  await captureScreen(app, 'event-detail-scrolled');
  await app.tap('Book tickets');
  await captureScreen(app, 'browser');
  await app.tap('Close');
  await app.tap('Plan a night');
  await captureScreen(app, 'create-night-from-event');
  await app.tap('Close');
  await app.tap('Back');
  await app.tap('London');
  await captureScreen(app, 'city-sheet');
  await app.tap('Budapest', 'radio');
  await app.tap('Weekend', 'radio');
  await captureScreen(app, 'discover-abroad');
  await app.fill('Search events and venues', 'polka');
  await app.getText('Nothing listed yet').waitFor();
  await captureScreen(app, 'discover-empty');
});

test('Map', async ({openPhone, maya}) => {
  const app = await openPhone(maya, {deviceSettings: {location: 'granted'}});
  await app.openTab('Map');
  await captureScreen(app, 'map');
  await app.tap('Show as a list');
  await captureScreen(app, 'map-list');
  await app.tap(/^The French House/);
  await captureScreen(app, 'venue-sheet');
  await app.tap('Add to night');
  await captureScreen(app, 'add-to-night');
  await app.tap('Close');
  await app.fill('Search London', 'zzz');
  await app.getText('No venues found').waitFor();
  await captureScreen(app, 'map-empty');
});

test('Map without location', async ({openPhone, maya}) => {
  const app = await openPhone(maya, {deviceSettings: {location: 'blocked'}});
  await app.openTab('Map');
  await captureScreen(app, 'map-denied');
});
