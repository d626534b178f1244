import { HEADERS, type Permission, roleCan } from '@clinic-photos/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { authenticate, type Caller, invalidToken } from '../auth/caller';
import type { Scope } from '../db/schema';
import { Refusal } from '../errors';
import type { Services } from '../services';
import type { Commit } from '../writes/write';

export interface Access {
  access?: Permission | 'public' | 'signedIn';
  /** The route also takes the upload-only token, and then answers with a receipt instead of the record. */
  uploadToken?: boolean;
}

declare module 'fastify' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into Fastify's route config
  interface FastifyContextConfig extends Access {}
  interface FastifyRequest {
    /** Set on every route that is not public, as are `scope` and `commit`. */
    caller: Caller;
    scope: Scope;
    commit: Commit;
  }
}

export const PUBLIC: Access = { access: 'public' };
export const READ_CHARTS: Access = { access: 'readCharts' };
/** A doctor's write that a device may have queued. */
export const QUEUED_WRITE: Access = { access: 'writeCharts', uploadToken: true };

const RECEIPT_FIELDS = ['id', 'uploadUrl', 'offset', 'uploadState'];

function forbidden(message: string): Refusal {
  return new Refusal(403, 'forbidden', message);
}

async function admit(services: Services, request: FastifyRequest, reply: FastifyReply): Promise<void> {
  const { access, uploadToken } = request.routeOptions.config;
  if (access === 'public' || request.is404) return;
  if (access === undefined) throw forbidden('This route is open to nobody');

  const bearer = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!bearer) throw invalidToken();
  const caller = await authenticate(services, bearer);
  if (caller.uploadOnly && !uploadToken) throw forbidden('An upload token can only send queued work');
  if (access !== 'signedIn' && !roleCan(caller.role, access)) throw forbidden('Your role does not allow this');

  services.presence.seen(caller);
  request.caller = caller;
  request.scope = { db: services.db, clinicId: caller.clinicId };
  request.commit = async (work) => {
    const { result, position } = await services.writer.write(caller, work);
    reply.header(HEADERS.syncPosition, position);
    return result;
  };
}

/** Checks every request against its route's declared access, before its body is read. */
export function guardRoutes(app: FastifyInstance, services: Services): void {
  app.decorateRequest('caller');
  app.decorateRequest('scope');
  app.decorateRequest('commit');
  app.addHook('onRequest', (request, reply) => admit(services, request, reply));
  app.addHook('preSerialization', async (request, reply, payload: object) => {
    if (!request.caller?.uploadOnly || reply.statusCode >= 400) return payload;
    return Object.fromEntries(Object.entries(payload).filter(([field]) => RECEIPT_FIELDS.includes(field)));
  });
}
