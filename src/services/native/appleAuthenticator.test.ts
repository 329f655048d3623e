import {appleAuth} from '@invertase/react-native-apple-authentication';
import {Platform} from 'react-native';
import {appleAuthenticator} from './appleAuthenticator';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    isSupported: true,
    Error: {CANCELED: '1001'},
    Operation: {LOGIN: 1},
    Scope: {EMAIL: 0, FULL_NAME: 1},
    performRequest: jest.fn(),
  },
}));

const RESPONSE = {
  identityToken: 'token',
  authorizationCode: 'code',
  fullName: {givenName: 'Ada', familyName: 'Byron'},
};

it('is supported on iOS only', () => {
  expect(appleAuthenticator.isSupported).toBe(
    Platform.select({ios: true, android: false}),
  );
});

it('passes the raw nonce and requests the name before the address', async () => {
  appleAuth.performRequest.mockResolvedValue(RESPONSE);
  await appleAuthenticator.requestCredential('nonce');
  expect(appleAuth.performRequest).toHaveBeenLastCalledWith({
    nonce: 'nonce',
    requestedOperation: 1,
    requestedScopes: [1, 0],
  });
});

it('returns the given name at the first authorization', async () => {
  appleAuth.performRequest.mockResolvedValue(RESPONSE);
  expect(await appleAuthenticator.requestCredential('nonce')).toEqual({
    identityToken: 'token',
    authorizationCode: 'code',
    givenName: 'Ada',
  });
});

it('omits null fields', async () => {
  appleAuth.performRequest.mockResolvedValue({
    identityToken: 'token',
    authorizationCode: null,
    fullName: {givenName: null},
  });
  expect(await appleAuthenticator.requestCredential('nonce')).toEqual({
    identityToken: 'token',
  });
});

it('returns null on cancellation', async () => {
  appleAuth.performRequest.mockRejectedValue({code: '1001'});
  expect(await appleAuthenticator.requestCredential('nonce')).toBeNull();
});

it.each(['1000', '1002', '1003', '1004'])('rejects on error %s', async code => {
  appleAuth.performRequest.mockRejectedValue({code});
  await expect(appleAuthenticator.requestCredential('nonce')).rejects.toEqual({
    code,
  });
});

it('rejects a response without an identity token', async () => {
  appleAuth.performRequest.mockResolvedValue({
    ...RESPONSE,
    identityToken: null,
  });
  await expect(appleAuthenticator.requestCredential('nonce')).rejects.toThrow(
    'identityToken',
  );
});
