import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import {
  errorBodySchema,
  HEADERS,
  PARCEL_HEADER,
  PARCEL_PATH,
  type ParcelLabel,
  parcelLabelSchema,
} from '@clinic-photos/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { readUpTo } from '../../../http/body';
import { Refusal } from '../../../runtime/errors';
import { deriveKey } from '../../../storage/crypto/keyring';
import { seal, unseal } from '../../../storage/crypto/seal';
import { READ_CHARTS } from '../../accounts/access';
import type { Feature } from '../../api';
import type { Services } from '../../services';
import { dropParcel, findParcel, hasPassed, holdParcel, listDue, markPassed } from './store';

const MAX_PARCEL_BYTES = 1_000_000;
/** These are about the sender or the server, so the call may yet succeed and what follows it must wait. */
const NOT_THE_WORKS_FAULT = [401, 403, 429];

interface Call extends ParcelLabel {
  authorization: string;
}

const labelHeaderSchema = z
  .string()
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      context.addIssue('The label must be JSON');
      return z.NEVER;
    }
  })
  .pipe(parcelLabelSchema);

/** Makes a parcel's call as its device would have, so every check of the real route applies, at this moment. */
async function deliver(request: FastifyRequest, { now }: Services, call: Call, body: Buffer): Promise<Refusal | null> {
  const { name, method, path, authorization, clockErrorMs } = call;
  const headers = {
    ...call.headers,
    ...(clockErrorMs !== undefined && { [HEADERS.deviceTime]: String(now() + clockErrorMs) }),
    [HEADERS.sealedAs]: name,
    'content-type': 'application/octet-stream',
    authorization,
  };
  const { remoteAddress } = request.socket;
  const answer = await request.server.inject({ method, url: path, headers, body, remoteAddress });
  if (answer.statusCode < 300) return null;
  const { code, message } = errorBodySchema.parse(answer.json());
  return new Refusal(answer.statusCode, code, message);
}

/** A parcel that is turned down stays on its device, which shows why when it sends it again. */
async function deliverInTurn(
  request: FastifyRequest,
  services: Services,
  call: Call,
  body: Buffer,
  wasHeld: boolean,
): Promise<Refusal | null> {
  const refusal = await deliver(request, services, call, body);
  if (refusal && refusal.status >= 500) throw refusal;
  // Nothing comes after a part of a file.
  const passes = call.method !== 'PUT' && !NOT_THE_WORKS_FAULT.includes(refusal?.status ?? 0);
  if (passes || wasHeld) {
    await request.commit(async (write) => {
      await dropParcel(write, call.name);
      if (passes) await markPassed(write, call.name);
    });
  }
  return refusal;
}

export const parcelRoutes: Feature = (api, services) => {
  // A held call includes its token.
  const callKey = deriveKey(services.keys.devices, 'parcels');

  async function holdUnlessDue(request: FastifyRequest, call: Call, body: Buffer): Promise<boolean> {
    const { name, after } = call;
    const { deviceId } = request.caller;
    if (!after || (await hasPassed(request.scope, deviceId, after))) return false;
    // Asked again under the clinic's lock, or the parcel before it could pass unseen in between.
    return request.commit(async (write) => {
      if (await hasPassed(write, deviceId, after)) return false;
      await holdParcel(write, {
        id: name,
        afterId: after,
        body,
        sealedCall: seal(callKey, name, Buffer.from(JSON.stringify(call))),
      });
      return true;
    });
  }

  /** Answers with the first refusal, if any. */
  async function deliverDue(request: FastifyRequest): Promise<Refusal | null> {
    const { scope, caller } = request;
    let first: Refusal | null = null;
    for (let due; (due = await listDue(scope, caller.deviceId)).length > 0;) {
      for (const name of due) {
        const held = await findParcel(scope, caller.deviceId, name);
        if (!held) continue;
        const call = JSON.parse(unseal(callKey, name, held.sealedCall).toString()) as Call;
        const refusal = await deliverInTurn(request, services, call, held.body, true);
        first ??= refusal;
      }
    }
    return first;
  }

  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', (_request, body, done) => done(null, body));

  api.post(
    PARCEL_PATH,
    {
      config: { ...READ_CHARTS, uploadToken: true },
      schema: {
        summary: 'Make a sealed queued call, now or once the parcel before it has come',
        headers: z.looseObject({ [PARCEL_HEADER]: labelHeaderSchema }),
        consumes: ['application/octet-stream'],
        body: z.unknown().meta({ type: 'string', format: 'binary' }),
      },
    },
    async (request, reply) => {
      const tooLarge = (): Refusal =>
        new Refusal(413, 'too_large', `A parcel can hold up to ${MAX_PARCEL_BYTES} bytes`);
      const stream = request.body instanceof Readable ? request.body : request.raw;
      const body = await buffer(readUpTo(MAX_PARCEL_BYTES, stream, tooLarge));
      const call = { ...request.headers[PARCEL_HEADER], authorization: request.headers.authorization ?? '' };
      if (await holdUnlessDue(request, call, body)) return reply.code(204).send();

      const refusal = await deliverInTurn(request, services, call, body, false);
      const later = await deliverDue(request);
      if (refusal) throw refusal;
      if (later) throw new Refusal(409, 'later_parcel_refused', `A parcel that waited was refused. ${later.message}`);
      return reply.code(204).send();
    },
  );
};
