import type { Bytes } from '@clinic-photos/sync';

export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;

/** Sorts after every ASCII character, so `prefix + AFTER_ASCII` bounds the keys that start with the prefix. */
export const AFTER_ASCII = '\u0080';

export function toHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function toUtf8(text: string): Bytes {
  return new TextEncoder().encode(text);
}
