import { hash, randomBytes } from 'node:crypto';
import { customAlphabet, random } from 'nanoid';

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const ACCESS_CODE_LENGTH = 10;

export function generateSessionToken(): string {
  return randomBytes(32).toString('base64url');
}

/** 128 random bits, as hexadecimal so that chat apps keep a link whole. */
export function generateLinkKey(): string {
  return Buffer.from(random(16)).toString('hex');
}

export function isLinkKey(text: string): boolean {
  return /^[0-9a-f]{32}$/.test(text);
}

export const generateAccessCode = customAlphabet(CROCKFORD_ALPHABET, ACCESS_CODE_LENGTH);

export function hashSecret(secret: string): string {
  return hash('sha256', secret);
}
