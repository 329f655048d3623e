import {appleAuth} from '@invertase/react-native-apple-authentication';
import {Platform} from 'react-native';
import type {AppleAuthenticator} from '../device/appleAuthenticator';

export const appleAuthenticator: AppleAuthenticator = {
  isSupported: Platform.OS === 'ios' && appleAuth.isSupported,
  async requestCredential(nonce) {
    const response = await appleAuth
      .performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        // The library's README requires FULL_NAME first.
        requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
        nonce,
      })
      .catch(ignoreCancellation);
    if (response === null) {
      return null;
    }
    if (response.identityToken === null) {
      throw new Error('the Apple authorization response has no identityToken');
    }
    return {
      identityToken: response.identityToken,
      authorizationCode: response.authorizationCode ?? undefined,
      givenName: response.fullName?.givenName || undefined,
    };
  },
};

function ignoreCancellation(error: {code?: string}): null {
  if (error.code !== appleAuth.Error.CANCELED) {
    throw error;
  }
  return null;
}
