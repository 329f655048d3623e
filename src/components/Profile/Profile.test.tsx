import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../test/createFakeServices';
import {buildNight, USER} from '../../../test/fixtures';
import {enterText, renderTab, tapControl} from '../../../test/renderApp';

async function openProfile() {
  const services = createFakeServices({night: buildNight()});
  await renderTab(services, 'Profile');
  return services;
}

it('cancels scheduled reminders when their switch is turned off', async () => {
  const {notifier} = await openProfile();

  await tapControl('Reminders and recaps', 'switch');

  expect(
    notifier.replaceReminders.mock.calls.map(([reminders]) => reminders.length),
  ).toEqual([3, 0]);
});

it('saves the handle from a pasted payment link', async () => {
  const {api} = await openProfile();
  await tapControl(/Your pay links/);

  await enterText('PayPal', 'https://paypal.me/ada/5');
  await tapControl('Save');

  expect(api.getCalls('PATCH /me')[0].body).toEqual({
    paymentHandles: {paypal: 'ada'},
  });
});

it('shares the complete export as JSON', async () => {
  const {api, shareSheet} = await openProfile();
  const expectedExport = {
    profile: USER,
    nights: [],
    messages: [],
    photoUrls: [],
    stats: [],
  };
  api.setResponse('GET /me/export', expectedExport);

  await tapControl('Export my data');
  await tapControl('Save everything as a file');

  expect(JSON.parse(shareSheet.shareFile.mock.calls[0][0].content)).toEqual(
    expectedExport,
  );
});

it('warns about unsettled shares before deletion', async () => {
  const {api} = await openProfile();
  api.setResponse('GET /me/transfers', {
    transfers: [
      {senderId: 'ada', recipientId: 'ben', amount: 1500, currency: 'GBP'},
    ],
  });

  await tapControl('Delete account');

  expect(screen.getByText('You owe £15.00')).toBeOnTheScreen();
});
