import { fromByteArray, toByteArray } from 'base64-js';
import type { Bytes } from './ports';

export function encodeJson(value: unknown): Bytes {
  return new TextEncoder().encode(JSON.stringify(value));
}

export function decodeJson(bytes: Bytes): unknown {
  return JSON.parse(new TextDecoder().decode(bytes));
}

export function toBase64(bytes: Bytes): string {
  return fromByteArray(bytes);
}

export function fromBase64(text: string): Bytes {
  return toByteArray(text) as Bytes;
}
