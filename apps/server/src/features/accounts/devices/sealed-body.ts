import { Readable } from 'node:stream';
import { HEADERS, MAX_JSON_BODY_BYTES } from '@clinic-photos/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Keyring } from '../../../storage/crypto/keyring';
import { decrypt, NONCE_BYTES, TAG_BYTES } from '../../../storage/crypto/seal';
import { deviceKeyOf } from './device-key';
import { getDevice } from './store';
import { invalidInput, Refusal } from '../../../runtime/errors';
import { readUpTo } from '../../../http/body';

const MAX_SEALED_BYTES = NONCE_BYTES + MAX_JSON_BODY_BYTES + TAG_BYTES;

async function openBody(keys: Keyring, request: FastifyRequest, name: string, payload: Readable): Promise<Buffer> {
  const pieces: Buffer[] = [];
  const tooLarge = (): Refusal =>
    new Refusal(413, 'too_large', `A sealed body can hold up to ${MAX_JSON_BODY_BYTES} bytes`);
  for await (const piece of readUpTo(MAX_SEALED_BYTES, payload, tooLarge)) pieces.push(piece);
  const sealed = Buffer.concat(pieces);
  const key = deviceKeyOf(keys, await getDevice(request.scope, request.caller.deviceId));
  try {
    return decrypt(key, sealed.subarray(0, NONCE_BYTES), sealed.subarray(NONCE_BYTES), Buffer.from(name));
  } catch {
    throw new Refusal(400, 'damaged_body', "This item is damaged: it does not open with the device's key");
  }
}

/** A locked or signed-out device sends queued work as it lies in its store. Routes see the opened body. */
export function openSealedBodies(app: FastifyInstance, keys: Keyring): void {
  app.addHook('preParsing', async (request, _reply, payload) => {
    const name = request.headers[HEADERS.sealedAs];
    if (typeof name !== 'string') return payload;
    const { config, schema } = request.routeOptions;
    if (!config.uploadToken) throw invalidInput('Only queued work can be sent sealed');
    const plain = await openBody(keys, request, name, payload);
    request.raw.headers['content-type'] = schema?.consumes?.[0] ?? 'application/json';
    request.raw.headers['content-length'] = String(plain.length);
    return Readable.from([plain], { objectMode: false });
  });
}
