import { getRandomValues } from 'expo-crypto';

/** 128 random bits. `randomUUID` is missing from browsers on a plain-HTTP LAN. */
export function generateRandomKey(): string {
  return getRandomValues(new Uint32Array(4)).join('-');
}
