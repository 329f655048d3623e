import {act, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../test/createFakeServices';
import {buildNight} from '../../../test/fixtures';
import {
  advanceTime,
  enterText,
  getControl,
  renderApp,
  renderNight,
  renderTab,
  tapControl,
} from '../../../test/renderApp';
import {ApiError} from '../../services/api/ApiError';

async function submitBirthDate(day, month, year) {
  const services = createFakeServices({credentials: null});
  await renderApp(services);
  await enterText('Day', day);
  await enterText('Month', month);
  await enterText('Year', year);
  await tapControl('Continue');
  return services;
}

async function listStoredKeys(services, scopeName) {
  return (await services.storage.getAllKeys()).filter(key =>
    key.includes(`:${scopeName}:`),
  );
}

it('rejects 31 February', async () => {
  await submitBirthDate('31', '2', '1998');

  expect(screen.getByText(/That isn’t a date of birth/)).toBeOnTheScreen();
});

it('keeps a malformed address and shows its error', async () => {
  await submitBirthDate('14', '6', '1998');

  await enterText('E-mail address', 'ada@example');
  await tapControl('Send me a link');

  expect(screen.getByText(/Enter an e-mail address like/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(
    'ada@example',
  );
});

it('shows a spinner and then a retry when the server is slow', async () => {
  const {api} = await submitBirthDate('14', '6', '1998');
  const response = api.delayResponse('POST /auth/magic');
  await enterText('E-mail address', 'ada@example.com');

  await tapControl('Send me a link');
  expect(getControl('Send me a link')).toBeBusy();
  response.reject(new ApiError('network_error', null));
  await advanceTime();

  expect(getControl('Retry')).toBeEnabled();
});

it('keeps the outbox after a 401', async () => {
  const services = createFakeServices({night: buildNight()});
  await renderNight(services);
  await tapControl('Maybe', 'radio');

  act(() => services.reportUnauthorized());
  await advanceTime();

  expect(screen.getByText('You’ve been signed out')).toBeOnTheScreen();
  expect(await listStoredKeys(services, 'outbox')).toHaveLength(1);
});

it('clears the cache on sign-out', async () => {
  const services = createFakeServices({night: buildNight()});
  await renderTab(services, 'Profile');

  await tapControl('Sign out');
  await tapControl('Sign out');

  expect(await listStoredKeys(services, 'cache')).toEqual([]);
});

it('warns about queued operations before sign-out', async () => {
  await renderNight(createFakeServices({night: buildNight()}));
  await tapControl('Maybe', 'radio');
  await tapControl('Back');
  await tapControl('Profile', 'tab');

  await tapControl('Sign out');

  expect(screen.getByText('1 change hasn’t been sent')).toBeOnTheScreen();
});
