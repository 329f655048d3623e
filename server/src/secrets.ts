import {CODE_ALPHABET, CODE_LENGTH} from '@nightjar/domain';
import {hash, randomBytes, randomInt} from 'node:crypto';

export function generateCode(): string {
  return Array.from(
    {length: CODE_LENGTH},
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
}

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashSecret(secret: string): string {
  return hash('sha256', secret);
}
