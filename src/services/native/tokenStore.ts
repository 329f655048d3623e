import * as Keychain from 'react-native-keychain';
import type {TokenStore} from '../device/storage';

const service = 'app.nightjar.session';

export const tokenStore: TokenStore = {
  async load() {
    const entry = await Keychain.getGenericPassword({service});
    return entry ? JSON.parse(entry.password) : null;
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
