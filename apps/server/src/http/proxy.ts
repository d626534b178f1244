import type { FastifyInstance } from 'fastify';
import { Refusal } from '../runtime/errors';

export type IsProxy = (address: string) => boolean;

/** Believes only the address that the proxy itself added to X-Forwarded-For; a caller can write the rest. */
export function trustOneHop(isProxy: IsProxy): (address: string, hop: number) => boolean {
  return (address, hop) => hop === 0 && isProxy(address);
}

/** A call that went round the proxy came unencrypted. `/health` stays open for monitoring. */
export function admitOnlyProxy(app: FastifyInstance, isProxy: IsProxy): void {
  app.addHook('onRequest', async ({ socket, routeOptions }) => {
    const peer = socket.remoteAddress ?? '';
    if (routeOptions.url === '/health' || isProxy(peer)) return;
    throw new Refusal(
      403,
      'not_through_proxy',
      `Use this server's HTTPS address. ${peer} is not in its --proxy-address`,
    );
  });
}
