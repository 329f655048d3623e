import {stripVTControlCharacters} from 'node:util';
import {z} from 'zod';
import {FieldError, quoteValue} from './fieldError';

const MAX_URL_LENGTH = 2000;
const webUrlSchema = z.httpUrl();

/** Composes accents and removes control characters. Line breaks stay. */
export function normalizeParagraphs(text: string): string {
  return stripVTControlCharacters(text)
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\s]/gu, '')
    .replace(/[^\S\n]+/g, ' ')
    .trim();
}

export function normalizeLine(text: string): string {
  return text && normalizeParagraphs(text).replace(/\s+/g, ' ');
}

export function requireMaxLength(
  text: string,
  label: string,
  maxLength: number,
): string {
  if (text.length > maxLength) {
    throw new FieldError(
      `The ${label} has ${text.length} characters; the limit is ${maxLength}.`,
    );
  }
  return text;
}

export function requireText(
  text: string,
  label: string,
  maxLength: number,
): string {
  if (text === '') {
    throw new FieldError(`The ${label} is missing.`);
  }
  return requireMaxLength(text, label, maxLength);
}

export function parseTicketUrl(text: string): string {
  const url = /^www\./i.test(text) ? `https://${text}` : text;
  if (url !== '' && !webUrlSchema.safeParse(url).success) {
    throw new FieldError(
      `The ticket link ${quoteValue(text)} is not a web address. It must start with https:// or http://.`,
    );
  }
  return requireMaxLength(url, 'ticket link', MAX_URL_LENGTH);
}
