import {v4 as generateUuid} from 'uuid';
import type {Language} from '../i18n/languages';
import type {ColorScheme} from '../theme/colors';
import type {MapsApp} from '../utils/travelLinks';
import type {PermissionName} from './device/permissions';
import type {Services} from './Services';
import {SettingsStore} from './storage/SettingsStore';
import {StorageScope} from './storage/StorageScope';

/** Settings of the installation. They outlive a sign-out. */
export interface Preferences {
  installationId: string;
  theme: ColorScheme | 'system';
  language: Language | 'system';
  /** The code of an opened invite link, kept through sign-up and restarts. */
  pendingInviteCode: string | null;
  /** Null until the user chooses one. */
  mapsApp: MapsApp | null;
  /** Android reports a refused permission like one that was never requested. */
  refusedPermissions: PermissionName[];
  isNotificationPromptDismissed: boolean;
}

const DEFAULT_PREFERENCES: Preferences = {
  installationId: '',
  theme: 'system',
  language: 'system',
  pendingInviteCode: null,
  mapsApp: null,
  refusedPermissions: [],
  isNotificationPromptDismissed: false,
};

export async function loadPreferences({
  storage,
}: Services): Promise<SettingsStore<Preferences>> {
  const store = await SettingsStore.load(
    new StorageScope(storage, 'device:'),
    DEFAULT_PREFERENCES,
  );
  if (store.getValue().installationId === '') {
    await store.update({installationId: generateUuid()});
  }
  return store;
}
