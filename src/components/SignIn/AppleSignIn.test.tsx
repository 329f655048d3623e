import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../test/createFakeServices';
import {enterText, renderApp, tapControl} from '../../../test/renderApp';

async function openSignIn({isSupported, isConfigured}) {
  const services = createFakeServices({credentials: null});
  services.appleAuthenticator.isSupported = isSupported;
  services.api.setResponse('GET /auth/providers', {apple: isConfigured});
  await renderApp(services);
  await enterText('Day', '14');
  await enterText('Month', '6');
  await enterText('Year', '1998');
  await tapControl('Continue');
  return services;
}

it.each([
  {isSupported: false, isConfigured: true},
  {isSupported: true, isConfigured: false},
])('hides the button with %o', async options => {
  await openSignIn(options);

  expect(screen.queryByText('Continue with Apple')).toBeNull();
});

it('sends the token with the nonce that Apple was given', async () => {
  const {api, appleAuthenticator} = await openSignIn({
    isSupported: true,
    isConfigured: true,
  });
  appleAuthenticator.requestCredential.mockResolvedValue({
    identityToken: 'token',
    givenName: 'Ada',
  });

  await tapControl('Continue with Apple');

  const [expectedNonce] = appleAuthenticator.requestCredential.mock.lastCall;
  expect(api.getCalls('POST /auth/apple')[0].body).toMatchObject({
    identityToken: 'token',
    nonce: expectedNonce,
    displayName: 'Ada',
    birthDate: '1998-06-14',
  });
});
