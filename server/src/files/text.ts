import iconv from 'iconv-lite';
import {isUtf8} from 'node:buffer';

/** Windows saves Hungarian in 1250, and the other cities' languages in 1252. */
export type CodePage = 'windows-1250' | 'windows-1252';

/** Decodes UTF-8 or UTF-16, dropping any BOM. Other bytes are read in `codePage`. */
export function decodeText(
  bytes: Buffer,
  codePage: CodePage = 'windows-1252',
): string {
  const byteEncoding = isUtf8(bytes) ? 'utf-8' : codePage;
  return iconv.decode(bytes, bytes.includes(0) ? 'utf-16' : byteEncoding);
}
