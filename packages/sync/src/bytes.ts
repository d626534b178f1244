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

export function concatBytes(parts: readonly Bytes[]): Bytes {
  const whole = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    whole.set(part, offset);
    offset += part.length;
  }
  return whole;
}
