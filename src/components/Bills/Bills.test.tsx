import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../test/createFakeServices';
import {buildBill, buildNight} from '../../../test/fixtures';
import {enterText, renderNight, tapControl} from '../../../test/renderApp';

async function openBills(night) {
  const services = createFakeServices({night});
  await renderNight(services);
  await tapControl('Bill');
  return services;
}

async function openBill(overrides) {
  const services = await openBills(buildNight({bills: [buildBill(overrides)]}));
  await tapControl(/Dinner/);
  return services;
}

it('updates the share before the server answers a tick', async () => {
  await openBill();

  await tapControl('Pie, £10.00', 'checkbox');

  expect(screen.getByLabelText('You, £10.00')).toBeOnTheScreen();
});

it('splits unclaimed items equally in one tap', async () => {
  await openBill();

  await tapControl('Split it equally');

  expect(screen.getByLabelText('Ben, £15.00')).toBeOnTheScreen();
});

it('splits a quantity into single items', async () => {
  await openBill();
  await tapControl('Who had Wine?');

  await tapControl('Split into 2 single items');

  expect(screen.getAllByRole('checkbox', {name: 'Wine, £10.00'})).toHaveLength(
    2,
  );
});

it('gives a new guest the item', async () => {
  await openBill();
  await tapControl('Who had Pie?');

  await tapControl('Add a guest without the app');
  await enterText('Guest’s name', 'Gran');
  await tapControl('Add');
  await tapControl('Done');

  expect(screen.getByLabelText('Gran, £10.00')).toBeOnTheScreen();
});

it('keeps a guest whose name was typed but not added', async () => {
  await openBills(buildNight());
  await tapControl(/Split equally/);
  await enterText('Bill amount', '90');
  await tapControl('Add a guest without the app');
  await enterText('Guest’s name', 'Sam');

  await tapControl('Save bill');

  expect(screen.getByLabelText('Sam, £30.00')).toBeOnTheScreen();
});

it('sends only the edited field of a bill', async () => {
  const {api} = await openBill({authorId: 'ada'});
  await tapControl('Edit bill');

  await enterText('Bill title', 'Supper');
  await tapControl('Save bill');

  expect(api.getCalls('PATCH /bills/{billId}')[0].body).toEqual({
    title: 'Supper',
  });
});

it('returns to the bill list after deleting a bill with unsaved edits', async () => {
  await openBill({authorId: 'ada'});
  await tapControl('Edit bill');
  await enterText('Bill title', 'Supper');

  await tapControl('Delete bill');
  await tapControl('Delete bill');

  expect(screen.getByText('No bills yet')).toBeOnTheScreen();
});

it('does not call anyone square while items are unclaimed', async () => {
  await openBill();

  await tapControl('Settle up');

  expect(screen.queryByText('You’re all square')).toBeNull();
});

it('hides editing from a member who is neither author nor payer', async () => {
  await openBill();

  expect(screen.queryByRole('button', {name: 'Edit bill'})).toBeNull();
});

it('keeps a malformed amount and shows its error', async () => {
  await openBills(buildNight());
  await tapControl(/Split equally/);

  await enterText('Bill amount', '1,2,3');
  await tapControl('Save bill');

  expect(screen.getByText('Enter an amount like 12.50.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bill amount')).toHaveDisplayValue('1,2,3');
});

it('rejects a discount above the subtotal', async () => {
  await openBills(buildNight());
  await tapControl(/Add items by hand/);
  await enterText('Item 1 name', 'Pie');
  await enterText('Item 1 price', '40');

  await enterText('Discount', '41');
  await tapControl('Save bill');

  expect(
    screen.getByText('The discount can’t be more than the items.'),
  ).toBeOnTheScreen();
});

it('sends a Budapest bill in whole forints', async () => {
  const {api} = await openBills(buildNight({city: 'budapest'}));
  await tapControl(/Split equally/);

  await enterText('Bill amount', '12.500');
  await tapControl('Save bill');

  expect(api.getCalls('POST /nights/{nightId}/bills')[0].body).toMatchObject({
    currency: 'HUF',
    total: 12500,
  });
});

it('opens the recipient’s payment link with the amount', async () => {
  const night = buildNight({bills: [buildBill({mode: 'equal'})]});
  night.members[1].paymentHandles = {paypal: 'ben'};
  const {links} = await openBills(night);
  await tapControl('Settle up');

  await tapControl('Pay with PayPal');

  expect(links.openUrl).toHaveBeenCalledWith('https://paypal.me/ben/15.00GBP');
});
