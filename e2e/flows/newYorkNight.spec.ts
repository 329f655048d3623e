import {expect, test} from '../support/fixtures';
import {
  addMembers,
  expectTexts,
  readInviteCode,
  redeemInviteCode,
  setClocks,
  waitForCreatedNight,
} from '../support/journeySteps';
import {getNightLink} from '../support/nights';
import {enterItems, readShares, signUp} from '../support/steps';

test.use({locale: 'en-US', timezoneId: 'America/New_York'});

test('New York: a bill with tax and tip is settled despite a guest, a stranger and a deleted account', async ({
  openApp,
  server,
}) => {
  const adaApp = await openApp(null);

  const inviteCode =
    await test.step('Ada signs up and shares a link for tonight', async () => {
      await signUp(adaApp, server, 'Ada', 'New York');
      await adaApp.openTab('Nights');
      await adaApp.tap(/^Tonight, /);
      await adaApp.tap('Create and share an invite link');
      const code = await readInviteCode(adaApp);
      await adaApp.tap('Copy the link');
      await expectTexts(adaApp, ['Thu 28 Jan · 8:00 pm · You’re hosting']);
      return code;
    });

  const benApp = await test.step('Ben answers Going', async () => {
    const night = await waitForCreatedNight(adaApp, server);
    const [ben] = await addMembers(server, night, ['Ben']);
    await expectTexts(adaApp, ['Going 2']);
    return openApp(ben, {link: getNightLink(night.id)});
  });

  const strangerApp =
    await test.step('a stranger signs up from the link and joins', async () => {
      const app = await openApp(null, {
        link: `${server.url}/invite/${inviteCode}`,
      });
      await signUp(app, server, 'Rex', 'New York');
      await expectTexts(app, ['Invite from Ada', 'New York · 2 going']);
      await expect(app.getText('Ben')).toBeHidden();
      await app.tap('Accept');
      await expectTexts(adaApp, ['No answer yet: Rex']);
      return app;
    });

  await test.step('Ada removes the stranger, whom the replacement link also refuses', async () => {
    await adaApp.tap(/^Going 2/);
    await adaApp.tap('Rex');
    await adaApp.tap('Remove from night');
    await adaApp.tap('Remove from night');
    await expectTexts(strangerApp, ['You’re not in this night']);
    await adaApp.tap('Back');
    await adaApp.tap('Invite the crew');
    await expect.poll(() => readInviteCode(adaApp)).not.toBe(inviteCode);
    await strangerApp.tap('Back to Nights');
    await strangerApp.tap('I have an invite code');
    await redeemInviteCode(strangerApp, await readInviteCode(adaApp));
    await expectTexts(strangerApp, [/^This invite has expired/]);
    await adaApp.tap('Copy the link');
  });

  await test.step('Ada enters 91.00 with 8.08 tax and a 20% tip on top', async () => {
    await setClocks(server, [adaApp, benApp], '2027-01-29T03:00:00Z');
    await adaApp.tap('Bill');
    await adaApp.tap(/^Add items by hand/);
    await adaApp.fill('Bill title', 'Dinner');
    await enterItems(adaApp, [
      ['Steak', '48'],
      ['Burger', '24'],
      ['Martini', '19'],
    ]);
    await adaApp.fill('Tax on top', '8.08');
    await adaApp.tap('20%', 'radio');
    await adaApp.tap('Save bill');
    await expectTexts(adaApp, ['You paid $117.28']);
  });

  await test.step('Sam, a guest without the app, gets a share', async () => {
    await adaApp.tap(/^Steak/, 'checkbox');
    await adaApp.tap('Who had Martini?');
    await adaApp.tap('Add a guest without the app');
    await adaApp.fill('Guest’s name', 'Sam');
    await adaApp.tap('Add');
    await adaApp.tap('Done');
    await benApp.tap('Bill');
    await benApp.tap(/^Dinner/);
    await benApp.tap(/^Burger/, 'checkbox');
    await expect
      .poll(() => readShares(adaApp))
      .toEqual(['Ben, $30.93', 'Sam, $24.49', 'You, $61.86']);
  });

  await test.step('Ben is warned of his debt and deletes his account', async () => {
    await benApp.launch();
    await benApp.openTab('Profile');
    await benApp.tap('Delete account');
    await expectTexts(benApp, ['You have unsettled shares', 'You owe $30.93']);
    await benApp.tap('Delete my account');
    await benApp.tap('Delete for good');
    await expectTexts(benApp, ['When were you born?']);
    await expect
      .poll(() => readShares(adaApp))
      .toEqual(['Deleted user, $30.93', 'Sam, $24.49', 'You, $61.86']);
  });

  await test.step('Ada records the payments of the guest and the deleted user', async () => {
    await adaApp.tap('Settle up');
    await expectTexts(adaApp, ['Sam owes you', 'Deleted user owes you']);
    await adaApp.tap('Mark as settled');
    await expectTexts(adaApp, ['1 of 2 settled']);
    await adaApp.tap('Mark as settled');
    await expectTexts(adaApp, [
      '$24.49 · Settled',
      '$30.93 · Settled',
      'You’re all square',
    ]);
  });
});
