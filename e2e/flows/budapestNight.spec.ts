import {expect, test} from '../support/fixtures';
import {
  addMembers,
  expectTexts,
  openNewStop,
  readInviteCode,
  redeemInviteCode,
  setClocks,
  waitForCreatedNight,
} from '../support/journeySteps';
import {readShares, signUp} from '../support/steps';

/** Three weeks before the night. Budapest leaves DST at 2027-10-31T01:00Z, when 03:00 becomes 02:00. */
test.use({startTime: '2027-10-09T11:00:00Z'});

test('Budapest: a night planned from London has two HUF bills and crosses the DST change', async ({
  openApp,
  server,
}) => {
  const adaApp = await openApp(null);
  const benApp = await openApp(await server.createUser('Ben'));
  const apps = [adaApp, benApp];

  const firstCode =
    await test.step('Ada signs up in London and picks 20:00 Budapest time', async () => {
      await signUp(adaApp, server, 'Ada');
      await adaApp.openTab('Nights');
      await adaApp.tap('New night');
      await adaApp.tap(/^City/);
      await adaApp.tap('Budapest', 'radio');
      await adaApp.tap('Pick a date');
      await adaApp.fill('Date', '2027-10-30');
      await adaApp.tap('Create and share an invite link');
      const code = await readInviteCode(adaApp);
      await adaApp.tap('Copy the link');
      await expectTexts(adaApp, [
        'Sat 30 Oct · 20:00 Budapest time · You’re hosting',
      ]);
      return code;
    });

  await test.step('Cleo answers Going the same day', async () => {
    const night = await waitForCreatedNight(adaApp, server);
    await addMembers(server, night, ['Cleo']);
    await expectTexts(adaApp, ['Going 2']);
  });

  await test.step('eight days later Ben needs a new invite code', async () => {
    await setClocks(server, apps, '2027-10-17T11:00:00Z');
    await benApp.openTab('Nights');
    await benApp.tap('I have an invite code');
    await redeemInviteCode(benApp, firstCode);
    await expectTexts(benApp, [/^This invite has expired/]);
    await adaApp.tap('Invite the crew');
    await expect.poll(() => readInviteCode(adaApp)).not.toBe(firstCode);
    await redeemInviteCode(benApp, await readInviteCode(adaApp));
    await adaApp.tap('Copy the link');
    await expectTexts(benApp, ['Sat 30 Oct · 20:00 Budapest time']);
    await benApp.tap('Accept');
    await benApp.tap('Going', 'radio');
    await expectTexts(adaApp, ['Going 3']);
  });

  await test.step('Ada pays 45 000 Ft plus 12% for dinner', async () => {
    await setClocks(server, apps, '2027-10-30T18:30:00Z');
    await expectTexts(adaApp, ['Live']);
    await openNewStop(adaApp, 'Menza');
    await adaApp.tap('Save stop');
    await adaApp.tap('Bill');
    await adaApp.tap(/^Split equally/);
    await adaApp.fill('Bill amount', '45 000');
    await adaApp.tap('12%', 'radio');
    await adaApp.tap('Save bill');
    await expect
      .poll(() => readShares(adaApp))
      .toEqual(['Ben, 16,800 Ft', 'Cleo, 16,800 Ft', 'You, 16,800 Ft']);
    await adaApp.tap('Back');
    await adaApp.tap('Back');
  });

  await test.step('Ada is home at 02:50, before the DST change', async () => {
    await setClocks(server, apps, '2027-10-31T00:50:00Z');
    await adaApp.tap('Made it home');
    await benApp.tap(/^Going 3/);
    await expectTexts(benApp, ['Home 02:50']);
    await benApp.tap('Back');
  });

  await test.step('Ben pays 12.500 Ft at 02:10, after the DST change', async () => {
    await setClocks(server, apps, '2027-10-31T01:10:00Z');
    await openNewStop(benApp, 'Szimpla Kert');
    await benApp.tap('Save stop');
    await expectTexts(adaApp, ['20:30', '02:10']);
    await benApp.tap('Bill');
    await benApp.tap(/^Split equally/);
    await benApp.fill('Bill amount', '12.500');
    await benApp.getControl('Ada', 'checkbox').uncheck();
    await benApp.tap('Save bill');
    await expect
      .poll(() => readShares(benApp))
      .toEqual(['Cleo, 6,250 Ft', 'You, 6,250 Ft']);
  });

  await test.step('the two bills net into two transfers to Ada', async () => {
    await benApp.tap('Settle up');
    await expectTexts(benApp, [
      'You owe Ada',
      '10,550 Ft',
      'Cleo owes Ada',
      '23,050 Ft',
    ]);
    await benApp.tap('Mark as settled');
    await expectTexts(benApp, ['10,550 Ft · Settled']);
    await benApp.tap('Back');
    await benApp.tap('Back');
    await benApp.tap('Back');
  });

  await test.step('Ben is home at 02:40, after the DST change', async () => {
    await setClocks(server, apps, '2027-10-31T01:40:00Z');
    await benApp.tap('Made it home');
    await expect(benApp.getControl('You’re home')).toBeVisible();
  });

  await test.step('the night ends after 12 elapsed hours, with Ben as Last One Home', async () => {
    await setClocks(server, apps, '2027-10-31T05:59:00Z');
    await adaApp.tap('Back');
    await expectTexts(adaApp, ['Now at Szimpla Kert']);
    await setClocks(server, apps, '2027-10-31T06:00:00Z');
    await adaApp.tap(/Recap ready/);
    await adaApp.tap('See the recap');
    await expect(
      adaApp.getControl('Last One Home: Ben', 'group'),
    ).toBeVisible();
    await expectTexts(adaApp, [
      'In the door at 02:40',
      '62,900 Ft',
      'You spent 16,800 Ft',
    ]);
  });
});
