import {toPng} from 'html-to-image';
import type {TokenStore} from '../../src/services/device/storage';
import type {
  Clipboard,
  DeviceLocale,
  DeviceStatus,
  Links,
  ShareSheet,
  Unsubscribe,
} from '../../src/services/device/system';

/** Calls `listener` now and on each of the events. */
function observeEvents(
  target: EventTarget,
  eventNames: string[],
  listener: () => void,
): Unsubscribe {
  listener();
  eventNames.forEach(name => target.addEventListener(name, listener));
  return () =>
    eventNames.forEach(name => target.removeEventListener(name, listener));
}

/** `sessionStorage` gives each browser window its own user. */
export const tokenStore: TokenStore = {
  load: async () => JSON.parse(sessionStorage.getItem('credentials') ?? 'null'),
  save: async credentials =>
    sessionStorage.setItem('credentials', JSON.stringify(credentials)),
  clear: async () => sessionStorage.removeItem('credentials'),
};

export const clipboard: Clipboard = {
  setString: text => navigator.clipboard.writeText(text),
};

export const deviceLocale: DeviceLocale = {
  getLanguageCodes: () => navigator.languages.map(tag => tag.slice(0, 2)),
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  uses24HourClock: () =>
    !Intl.DateTimeFormat(undefined, {hour: 'numeric'}).resolvedOptions().hour12,
};

export const deviceStatus: DeviceStatus = {
  subscribeToNetwork: listener =>
    observeEvents(window, ['online', 'offline'], () =>
      listener(navigator.onLine),
    ),
  subscribeToForeground: listener =>
    observeEvents(document, ['visibilitychange'], () =>
      listener(!document.hidden),
    ),
};

/** A launch link arrives as `?link=`, and a later one as a message from the preview page. */
export const links: Links = {
  subscribe(listener) {
    const launchLink = new URLSearchParams(location.search).get('link');
    if (launchLink !== null) {
      listener(launchLink);
    }
    const handleMessage = ({data}: MessageEvent): void =>
      data?.link && listener(data.link);
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  },
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
};

function downloadFile(name: string, url: string): void {
  Object.assign(document.createElement('a'), {
    download: name,
    href: url,
  }).click();
}

export const shareSheet: ShareSheet = {
  async shareText(text) {
    window.prompt('Share sheet', text);
  },
  shareFile: async ({name, mimeType, content}) =>
    downloadFile(
      name,
      URL.createObjectURL(new Blob([content], {type: mimeType})),
    ),
  // In react-native-web, a view's ref is its DOM element.
  shareView: async view =>
    downloadFile('recap.png', await toPng(view as unknown as HTMLElement)),
};
