import {legacyHookDecode} from '@exodus/bytes/encoding.js';
import {isUtf8} from 'node:buffer';

/** Windows saves Hungarian in 1250, and the other cities' languages in 1252. */
export type CodePage = 'windows-1250' | 'windows-1252';

/** The Encoding Standard's decode algorithm, in which a BOM overrides the given encoding. */
export function decodeText(
  bytes: Buffer,
  codePage: CodePage = 'windows-1252',
): string {
  return legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : codePage);
}
