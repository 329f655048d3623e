import type {ReceiptLine} from '../../utils/receipt/types';

export type PhotoSource = 'camera' | 'library';

export interface PickedPhoto {
  /** A temporary file that the system may delete at any time. */
  uri: string;
  aspectRatio: number;
}

export interface PhotoPicker {
  /** Resolves with null when the user cancels, and rejects when the picker fails. */
  pickPhoto(source: PhotoSource): Promise<PickedPhoto | null>;
}

/** Durable copies of queued photos. They are addressed by name, because an iOS update moves the app's directory. */
export interface PhotoStore {
  /** Copies the file and resolves with its name. */
  save(uri: string): Promise<string>;
  getUri(fileName: string): string;
  /** The value to append to a `FormData`. */
  getFormPart(
    fileName: string,
  ): Promise<Blob | {uri: string; name: string; type: string}>;
  /** Succeeds when the file is already gone. */
  remove(fileName: string): Promise<void>;
}

export interface ReceiptReader {
  /** Recognises text on the device. Frames are in pixels of the upright image. */
  readLines(uri: string): Promise<ReceiptLine[]>;
}
