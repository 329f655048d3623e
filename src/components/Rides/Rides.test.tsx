import {createFakeServices} from '../../../test/createFakeServices';
import {buildLiveNight} from '../../../test/fixtures';
import {
  advanceTime,
  enterText,
  renderNight,
  tapControl,
} from '../../../test/renderApp';

async function openRidesWithHome() {
  const services = createFakeServices({night: buildLiveNight()});
  services.locationProvider.getCurrentPosition.mockResolvedValue({
    lat: 51.54,
    lng: -0.06,
  });
  await renderNight(services);
  await tapControl('Rides');
  await tapControl(/Set where home is/);
  await enterText('Street address or hotel', '1 Mare St & Yard');
  await tapControl('I’m there now');
  await tapControl('Save');
  return services;
}

it('opens Uber with the destination filled in', async () => {
  const {links} = await openRidesWithHome();

  await tapControl(/Uber/);

  const destination = new URL(links.openUrl.mock.calls[0][0]).searchParams.get(
    'drop[0]',
  );
  expect(JSON.parse(destination)).toEqual({
    latitude: 51.54,
    longitude: -0.06,
    addressLine1: '1 Mare St & Yard',
  });
});

it('copies the address for a provider without a link format', async () => {
  const {clipboard} = await openRidesWithHome();

  await tapControl(/Bolt/);

  expect(clipboard.setString).toHaveBeenCalledWith('1 Mare St & Yard');
});

it('opens the chosen maps app in transit mode', async () => {
  const {links} = await openRidesWithHome();

  await tapControl(/Public transport/);
  await tapControl('Google Maps', 'radio');

  expect(links.openUrl).toHaveBeenCalledWith(
    'https://www.google.com/maps/dir/?api=1&destination=51.54%2C-0.06&travelmode=transit',
  );
});

it('never sends the home address to the server', async () => {
  const {api} = await openRidesWithHome();

  expect(JSON.stringify(api.calls)).not.toMatch(/Mare St|51\.54/);
});

it('sends nothing when "Made it home" is undone', async () => {
  const services = createFakeServices({night: buildLiveNight()});
  await renderNight(services);

  await tapControl('Made it home');
  await tapControl('Undo');
  await advanceTime(6000);

  expect(services.connection.emissions).toEqual([]);
});
