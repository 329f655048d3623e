import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../test/createFakeServices';
import {createFakeReceiptReader} from '../../../test/fakeReceiptReader';
import {buildNight} from '../../../test/fixtures';
import {advanceTime, renderNight, tapControl} from '../../../test/renderApp';

async function scanReceipt(fixtureName) {
  const services = createFakeServices({night: buildNight()});
  services.receiptReader = createFakeReceiptReader(fixtureName);
  await renderNight(services);
  await tapControl('Bill');
  await tapControl(/Scan a receipt/);
  await tapControl('Take a photo');
  await advanceTime();
  return {
    getSavedBills: () =>
      services.api
        .getCalls('POST /nights/{nightId}/bills')
        .map(call => call.body),
  };
}

it('saves nothing before the user confirms', async () => {
  const {getSavedBills} = await scanReceipt('clean');

  expect(screen.getByText('5 items found')).toBeOnTheScreen();
  expect(getSavedBills()).toEqual([]);
});

it.each([
  ['Add £6.00 as an item', 10230],
  ['Make the total £96.30', 9630],
])('resolves a difference with "%s"', async (choice, expectedTotal) => {
  const {getSavedBills} = await scanReceipt('misread');

  await tapControl('Confirm items');
  await tapControl(choice);

  expect(getSavedBills()[0].total).toBe(expectedTotal);
});

it('asks for a total that the receipt lacks', async () => {
  const {getSavedBills} = await scanReceipt('noTotal');

  await tapControl('Confirm items');

  expect(screen.getByText('We couldn’t find the total')).toBeOnTheScreen();
  expect(getSavedBills()).toEqual([]);
});

it('offers manual entry for an unreadable photo', async () => {
  await scanReceipt('unreadable');

  await tapControl('Add items by hand');

  expect(screen.getByLabelText('Item 1 name')).toBeOnTheScreen();
});
