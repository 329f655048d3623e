import * as Keychain from 'react-native-keychain';
import {tokenStore} from './tokenStore';

jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: {},
    getGenericPassword: jest.fn(
      async ({service}) => entries.get(service) ?? false,
    ),
    setGenericPassword: async (username, password, {service}) =>
      entries.set(service, {username, password}),
    resetGenericPassword: async ({service}) => entries.delete(service),
  };
});

const CREDENTIALS = {userId: 'user', token: 'token', photoToken: 'photo'};

beforeEach(() => tokenStore.save(CREDENTIALS));

it('loads saved credentials', async () => {
  expect(await tokenStore.load()).toEqual(CREDENTIALS);
});

it('returns null after clearing', async () => {
  await tokenStore.clear();
  expect(await tokenStore.load()).toBeNull();
});

it('returns null when the entry cannot be decrypted', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  Keychain.getGenericPassword.mockRejectedValueOnce({code: 'E_CRYPTO_FAILED'});
  expect(await tokenStore.load()).toBeNull();
});
