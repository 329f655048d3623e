import iconv from 'iconv-lite';
import {isUtf8} from 'node:buffer';

/** Windows saves Hungarian in 1250, and the other cities' languages in 1252. */
export type CodePage = 'windows-1250' | 'windows-1252';

function getEncoding(bytes: Buffer, codePage: CodePage): string {
  // In UTF-16, the high byte of each Latin character is zero.
  const zeroIndex = bytes.subarray(0, 8).indexOf(0);
  if (zeroIndex !== -1) {
    return zeroIndex % 2 === 0 ? 'utf-16be' : 'utf-16le';
  }
  return isUtf8(bytes) ? 'utf-8' : codePage;
}

/** Decodes UTF-8 or UTF-16, dropping any BOM. Other bytes are read in `codePage`. */
export function decodeText(
  bytes: Buffer,
  codePage: CodePage = 'windows-1252',
): string {
  return iconv.decode(bytes, getEncoding(bytes, codePage));
}
