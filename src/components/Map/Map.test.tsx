import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../test/createFakeServices';
import {advanceTime, renderTab, tapControl} from '../../../test/renderApp';

const HACKNEY = {lat: 51.54, lng: -0.06};

async function openMapAt(position) {
  const services = createFakeServices();
  services.locationProvider.getCurrentPosition.mockResolvedValue(position);
  await renderTab(services, 'Map');
  await advanceTime();
  return {
    getLastQuery: () => services.api.getCalls('GET /venues').at(-1).query,
  };
}

it('lists the venues when no map is configured', async () => {
  await openMapAt(HACKNEY);

  expect(screen.getByText('The Lantern')).toBeOnTheScreen();
});

it('searches around the device', async () => {
  const {getLastQuery} = await openMapAt(HACKNEY);

  expect(getLastQuery()).toMatchObject(HACKNEY);
});

it('lets a chosen city override the device’s position', async () => {
  const {getLastQuery} = await openMapAt(HACKNEY);

  await tapControl('Choose a city');
  await tapControl('Berlin', 'radio');

  expect(getLastQuery()).toMatchObject({lat: 52.52, lng: 13.405});
});

it('explains the home city to a device outside all six cities', async () => {
  await openMapAt({lat: 40.4, lng: -3.7});

  expect(screen.getByText('You’re outside our six cities')).toBeOnTheScreen();
});

it('explains the permission before requesting it', async () => {
  const services = createFakeServices();
  services.permissions.check.mockResolvedValue('denied');

  await renderTab(services, 'Map');

  expect(screen.getByText('See what’s near you')).toBeOnTheScreen();
  expect(services.permissions.request).not.toHaveBeenCalled();
});

it('shows "Venues unavailable" when the request fails', async () => {
  const services = createFakeServices();
  services.api.setFailure('GET /venues', 'network_error');

  await renderTab(services, 'Map');

  expect(screen.getByText('Venues unavailable')).toBeOnTheScreen();
});
