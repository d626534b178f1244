import { Readable } from 'node:stream';
import {
  BRIDGE_TOKEN_PREFIX,
  type BundleReason,
  ERROR_CODES,
  HEADERS,
  type Permission,
  roleCan,
} from '@clinic-photos/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { authenticate, type Caller, invalidToken, needsSignIn } from './auth/caller';
import type { Scope } from '../../storage/db/schema';
import { authenticateBridge, type BridgeCaller } from './devices/bridges';
import { chargeQuota } from './devices/quota';
import { provesAuthor, readQueuedBody } from './queued-body';
import { invalidInput, Refusal } from '../../runtime/errors';
import { getRecord } from '../../storage/records/store';
import type { Services } from '../services';
import { historyPoint } from '../../storage/records/history';
import type { Commit } from '../../storage/writes/write';

/** How new work reached the server. */
export interface Intake {
  /** Why its sender may no longer write to charts; all that they send then goes to Needs filing. */
  handOver: BundleReason | null;
  /** It comes from a device's queue, perhaps with the only copy of a photo, so a mismatch must not refuse it. */
  queued: boolean;
}

export interface Access {
  access?: Permission | 'public' | 'signedIn' | 'bridge';
  /** The route also takes the upload-only token, and then answers with a receipt instead of the record. */
  uploadToken?: boolean;
  /** The route can put work in Needs filing, and so takes it from a caller who may no longer write to charts. */
  takesHandOver?: boolean;
}

declare module 'fastify' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into Fastify's route config
  interface FastifyContextConfig extends Access {}
  interface FastifyRequest {
    /** Set on every route that is not public, as are `intake`, `scope` and `commit`. */
    caller: Caller;
    intake: Intake;
    scope: Scope;
    commit: Commit;
    /** Set, with `scope` alone, on a bridge's routes. */
    bridge: BridgeCaller;
  }
}

export const PUBLIC: Access = { access: 'public' };
export const READ_CHARTS: Access = { access: 'readCharts' };
/** A change to what exists, which needs its author's session or their signature. */
export const EDIT_CHARTS: Access = { access: 'writeCharts' };
/** A doctor's addition that a device may have queued. */
export const QUEUED_WRITE: Access = { access: 'writeCharts', uploadToken: true };
export const NEW_WORK: Access = { ...QUEUED_WRITE, takesHandOver: true };

const RECEIPT_FIELDS = ['id', 'uploadUrl', 'offset', 'uploadState', 'heldAhead'];

function forbidden(message: string): Refusal {
  return new Refusal(403, ERROR_CODES.forbidden, message);
}

/** Bytes are bound by their record's hash. A device may finish its own file, and any reader resend one that was lost or damaged. */
async function requireOwnOrLostFile({ scope, caller, params }: FastifyRequest): Promise<void> {
  const media = await getRecord(scope, 'media', (params as { id: string }).id.toLowerCase());
  const isOwn = media.deviceId === caller.deviceId && roleCan(caller.role, 'writeCharts');
  if (!isOwn && !media.recovered && media.damaged === undefined)
    throw forbidden('Only the device that made this file can send it');
}

/** A file counts in full when its record is made. */
function sizeOfWork({ headers, body }: FastifyRequest): number {
  return Number(headers['content-length'] ?? JSON.stringify(body).length) + ((body as { bytes?: number }).bytes ?? 0);
}

function commitFor(services: Services, request: FastifyRequest, reply: FastifyReply): Commit {
  const { caller } = request;
  return async (work) => {
    const { result, position } = await services.writer.write(caller, async (write) => {
      const { auditPosition } = write.head;
      const answer = await work(write);
      const hasAdded = request.method !== 'PUT' && write.head.auditPosition > auditPosition;
      if (caller.uploadOnly && hasAdded) await chargeQuota(write, sizeOfWork(request));
      return { answer, receipt: await historyPoint(write, write.head.seq) };
    });
    reply.header(HEADERS.syncPosition, position).header(HEADERS.syncReceipt, result.receipt);
    return result.answer;
  };
}

function offersProof({ caller, method, headers, routeOptions: { config } }: FastifyRequest): boolean {
  const takesProof = config.uploadToken || (config.access === 'writeCharts' && method !== 'GET' && method !== 'HEAD');
  return caller.uploadOnly && takesProof && HEADERS.authorProof in headers;
}

async function admit(services: Services, request: FastifyRequest, reply: FastifyReply): Promise<void> {
  const { access, uploadToken } = request.routeOptions.config;
  if (access === 'public' || request.is404) return;
  if (access === undefined) throw forbidden('This route is open to nobody');

  const bearer = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!bearer) throw invalidToken();
  if (access === 'bridge' && bearer.startsWith(BRIDGE_TOKEN_PREFIX)) {
    request.bridge = await authenticateBridge(services.db, bearer);
    request.scope = { db: services.db, clinicId: request.bridge.clinicId };
    return services.presence.seen(request.bridge);
  }
  const caller = await authenticate(services, bearer);
  request.caller = caller;
  if (caller.uploadOnly && !uploadToken && !offersProof(request)) {
    throw forbidden('An upload token can only send new work, and changes that their author has signed');
  }
  request.scope = { db: services.db, clinicId: caller.clinicId };

  const isPermitted = access === 'signedIn' || (access !== 'bridge' && roleCan(caller.role, access));
  const sendsBytes = uploadToken && request.method === 'PUT' && roleCan(caller.role, 'readCharts');
  if (sendsBytes && (caller.uploadOnly || !isPermitted)) await requireOwnOrLostFile(request);
  else if (!isPermitted) throw forbidden('Your role does not allow this');

  services.presence.seen(caller);
  request.commit = commitFor(services, request, reply);
}

/** Opens a sealed body and checks its signature, which decides whether the work enters a chart, waits or is refused. */
async function takeIn(services: Services, request: FastifyRequest, payload: Readable): Promise<Readable> {
  const { caller, headers, method } = request;
  const { access, uploadToken, takesHandOver } = request.routeOptions.config;
  const [isSealed, isSigned] = [HEADERS.sealedAs in headers, Boolean(caller) && offersProof(request)];
  if (isSealed && !uploadToken && !isSigned) throw invalidInput('Only queued work can be sent sealed');
  if (!caller) return payload;

  const body = isSealed || isSigned ? await readQueuedBody(services, request, payload) : null;
  if (body && isSigned && provesAuthor(services, request, body)) caller.authorship = 'proven';
  if (caller.authorship === 'unproven') caller.handOver ??= 'ended_session';
  const isUnsignedEdit = caller.uploadOnly && !uploadToken && caller.authorship !== 'proven';
  const hasNoPlace = caller.handOver && access === 'writeCharts' && method !== 'PUT' && !takesHandOver;
  if (isUnsignedEdit || hasNoPlace) throw needsSignIn();
  // The refile itself follows, and a header that nobody signed must not move the file.
  if (caller.authorship === 'proven' && !caller.handOver) delete request.raw.headers[HEADERS.refiledTo];

  request.intake = { handOver: caller.handOver, queued: caller.uploadOnly || HEADERS.queuedWork in headers };
  return body ? Readable.from([body], { objectMode: false }) : payload;
}

/** Checks every request against its route's declared access, before its body is read. */
export function guardRoutes(app: FastifyInstance, services: Services): void {
  app.decorateRequest('caller');
  app.decorateRequest('bridge');
  app.decorateRequest('intake');
  app.decorateRequest('scope');
  app.decorateRequest('commit');
  app.addHook('onRequest', (request, reply) => admit(services, request, reply));
  app.addHook('preParsing', (request, _reply, payload) => takeIn(services, request, payload));
  app.addHook('preSerialization', async (request, reply, payload: object) => {
    if (!request.caller?.uploadOnly || reply.statusCode >= 400) return payload;
    return Object.fromEntries(Object.entries(payload).filter(([field]) => RECEIPT_FIELDS.includes(field)));
  });
}
