import * as Keychain from 'react-native-keychain';
import type {TokenStore} from '../device/storage';

const service = 'app.nightjar.session';

export const tokenStore: TokenStore = {
  async load() {
    try {
      const entry = await Keychain.getGenericPassword({service});
      return entry ? JSON.parse(entry.password) : null;
    } catch (error) {
      // Android can invalidate the Keystore key. Signing in again replaces the entry.
      console.warn('reading the keychain entry failed', error);
      return null;
    }
  },
  async save(credentials) {
    await Keychain.setGenericPassword(
      credentials.userId,
      JSON.stringify(credentials),
      {
        service,
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      },
    );
  },
  async clear() {
    await Keychain.resetGenericPassword({service});
  },
};
