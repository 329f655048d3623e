import type {View} from 'react-native';

export type Unsubscribe = () => void;

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

export interface Clipboard {
  setString(text: string): void;
}

export interface DeviceLocale {
  /** ISO 639-1 codes, most preferred first. */
  getLanguageCodes(): string[];
  getTimeZone(): string;
  uses24HourClock(): boolean;
}

/** Each subscription reports the current value first, then every change. */
export interface DeviceStatus {
  subscribeToNetwork(listener: (isOnline: boolean) => void): Unsubscribe;
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Links {
  /** Reports the link that launched the app, then each link opened while it runs. */
  subscribe(listener: (url: string) => void): Unsubscribe;
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
}

export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

/** Each call also resolves when the user dismisses the sheet. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareFile(file: TextFile): Promise<void>;
  /** Shares a picture of the mounted view. */
  shareView(view: View): Promise<void>;
}
