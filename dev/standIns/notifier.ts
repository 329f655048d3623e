import type {Notifier} from '../../src/services/device/notifier';
import {readDeviceSettings} from '../deviceSettings';

const BANNER_DURATION_MS = 5000;

const tapListeners = new Set<(url: string) => void>();

/** Shows a banner above the app, and logs scheduled reminders. */
export const notifier: Notifier = {
  async show({title, body, url}) {
    if (readDeviceSettings().notifications !== 'granted') {
      return;
    }
    const banner = Object.assign(document.createElement('button'), {
      className: 'notification',
      textContent: `${title}\n${body}`,
    });
    banner.onclick = () => {
      banner.remove();
      tapListeners.forEach(listener => listener(url));
    };
    document.body.append(banner);
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  },
  replaceReminders: async reminders =>
    console.debug('Scheduled reminders', reminders),
  clear: async () =>
    document
      .querySelectorAll('.notification')
      .forEach(banner => banner.remove()),
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
