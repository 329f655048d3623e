import {expect, test} from '../support/fixtures';
import {
  addMembers,
  assignItem,
  expectTexts,
  openNewStop,
  setClocks,
  waitForCreatedNight,
} from '../support/journeySteps';
import {getNightLink} from '../support/nights';
import {enterItems, readShares, signUp} from '../support/steps';

test('London: seven people see a play, visit two pubs and split a bill with service', async ({
  openApp,
  server,
}) => {
  const adaApp = await openApp(null);

  const night =
    await test.step('Ada signs up and plans a night around a play', async () => {
      await signUp(adaApp, server, 'Ada');
      await adaApp.tap('West End', 'radio');
      await adaApp.tap(/The Paper Duchess/);
      await adaApp.tap('Plan a night');
      await adaApp.tap('Create night');
      await expectTexts(adaApp, ['Thu 28 Jan · 19:30 · You’re hosting']);
      return waitForCreatedNight(adaApp, server);
    });

  const [ben, cleo] = await test.step('six friends answer Going', async () => {
    const names = ['Ben', 'Cleo', 'Dev', 'Elif', 'Finn', 'Gita'];
    const members = await addMembers(server, night, names);
    await expectTexts(adaApp, ['Going 7']);
    return members;
  });

  await test.step('Ada buys a round at the first pub', async () => {
    await setClocks(server, [adaApp], '2027-01-28T22:00:00Z');
    await openNewStop(adaApp, 'The Harp');
    await adaApp.tap('Increase Drinks each');
    await adaApp.fill('Amount', '42');
    await adaApp.tap('Save stop');
    await expectTexts(adaApp, ['22:00', '7 here · 1 drink each', '£42.00']);
  });

  await test.step('Cleo goes home early', async () => {
    await setClocks(server, [adaApp], '2027-01-28T22:50:00Z');
    const cleoApp = await openApp(cleo, {link: getNightLink(night.id)});
    await cleoApp.tap('Made it home');
    await adaApp.tap(/^Going 7/);
    await expect(adaApp.getControl('Cleo Home 22:50')).toBeVisible();
    await adaApp.tap('Back');
  });

  await test.step('offline, Ada types the second pub and Dev’s round', async () => {
    await setClocks(server, [adaApp], '2027-01-28T23:00:00Z');
    await adaApp.setOffline(true);
    await adaApp.tap('Add stop');
    await adaApp.fill('A venue, or any place', 'The Lamb');
    await expectTexts(adaApp, ['Venues unavailable']);
    await adaApp.tap(/^Use “The Lamb”/);
    await adaApp.tap('Increase Drinks each');
    await adaApp.tap('Dev', 'radio');
    await adaApp.fill('Amount', '35.70');
    await adaApp.tap(/^On the bill/, 'switch');
    await adaApp.tap('Save stop');
    await expectTexts(adaApp, ['6 here · 1 drink each', 'Waiting to send']);
  });

  await test.step('offline, Ada splits 44.70 plus 12.5% service without Cleo', async () => {
    await adaApp.tap('Bill');
    await adaApp.tap(/^Add items by hand/);
    await enterItems(adaApp, [
      ['Lager', '32.50', '5'],
      ['Lime soda', '3.20'],
      ['Chips', '9'],
    ]);
    await adaApp.tap('12.5%', 'radio');
    await adaApp.getControl('Cleo', 'checkbox').uncheck();
    await adaApp.tap('Save bill');
    await assignItem(adaApp, 'Lager', ['You', 'Dev', 'Elif', 'Finn', 'Gita']);
    await assignItem(adaApp, 'Lime soda', ['Ben']);
    await adaApp.tap('Split it equally');
    await expectTexts(adaApp, ['You paid £50.29 · Waiting to send']);
  });

  const benApp =
    await test.step('an hour later Ada reconnects and Ben sees the shares', async () => {
      await setClocks(server, [adaApp], '2027-01-29T00:00:00Z');
      await adaApp.setOffline(false);
      const app = await openApp(ben, {link: getNightLink(night.id)});
      await app.tap('Bill');
      await app.tap(/^The Lamb Ada paid/);
      await expect
        .poll(() => readShares(app))
        .toEqual([
          'Ada, £9.00',
          'Dev, £9.00',
          'Elif, £9.00',
          'Finn, £9.00',
          'Gita, £9.00',
          'You, £5.29',
        ]);
      await app.tap('Back');
      await app.tap('Back');
      return app;
    });

  await test.step('Ben does not drink, so he clears his own counts', async () => {
    for (const stopName of [/The Harp/, /The Lamb/]) {
      await benApp.tap(stopName);
      await benApp.tap('Decrease Your drinks');
      await benApp.tap('Save stop');
    }
    await benApp.tap('Back');
    await benApp.openTab('Stats');
    await expectTexts(benApp, ['Thu 28 · 0 drinks', '£5.29']);
  });

  await test.step('the recap counts Dev’s round once and leaves Cleo out of Marathon', async () => {
    await adaApp.tap('Back');
    await adaApp.tap('Back');
    await adaApp.tap('More');
    await adaApp.tap('End night');
    await adaApp.tap('End night');
    await adaApp.tap('See the recap');
    await expectTexts(adaApp, ['£92.29', 'You spent £51.00']);
    await expect(
      adaApp.getControl('Marathon: Ada, Ben, Dev, Elif, Finn, Gita', 'group'),
    ).toBeVisible();
  });
});
