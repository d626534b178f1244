import { timingSafeEqual } from 'node:crypto';
import type { Readable } from 'node:stream';
import { HEADERS, MAX_JSON_BODY_BYTES, proveAuthor } from '@clinic-photos/domain';
import type { FastifyRequest } from 'fastify';
import { readUpTo } from '../../http/body';
import { Refusal } from '../../runtime/errors';
import { sha256Of } from '../../storage/crypto/keyring';
import { decrypt, NONCE_BYTES, TAG_BYTES } from '../../storage/crypto/seal';
import type { Services } from '../services';
import { deviceKeyOf } from './devices/device-key';
import { getDevice } from './devices/store';

const MAX_SEALED_BYTES = NONCE_BYTES + MAX_JSON_BODY_BYTES + TAG_BYTES;

/** A locked or signed-out device sends queued work as it lies in its store. This gives the body as it was before that. */
export async function readQueuedBody({ keys }: Services, request: FastifyRequest, payload: Readable): Promise<Buffer> {
  const pieces: Buffer[] = [];
  const tooLarge = (): Refusal =>
    new Refusal(413, 'too_large', `Queued work can hold up to ${MAX_JSON_BODY_BYTES} bytes`);
  for await (const piece of readUpTo(MAX_SEALED_BYTES, payload, tooLarge)) pieces.push(piece);
  const body = Buffer.concat(pieces);
  const name = request.headers[HEADERS.sealedAs];
  if (typeof name !== 'string') return body;

  const key = deviceKeyOf(keys, await getDevice(request.scope, request.caller.deviceId));
  try {
    const plain = decrypt(key, body.subarray(0, NONCE_BYTES), body.subarray(NONCE_BYTES), Buffer.from(name));
    request.raw.headers['content-type'] = request.routeOptions.schema?.consumes?.[0] ?? 'application/json';
    request.raw.headers['content-length'] = String(plain.length);
    return plain;
  } catch {
    throw new Refusal(400, 'damaged_body', "This item is damaged: it does not open with the device's key");
  }
}

/** Whether this very call was signed in the session that its upload token comes from. */
export function provesAuthor(
  { tokens }: Services,
  { caller, method, url, headers }: FastifyRequest,
  body: Buffer,
): boolean {
  const expected = Buffer.from(proveAuthor(tokens.authorKey(caller.sessionId), method, url, sha256Of(body)));
  const given = Buffer.from(String(headers[HEADERS.authorProof]));
  return given.length === expected.length && timingSafeEqual(given, expected);
}
