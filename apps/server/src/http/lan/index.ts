import type { AddressInfo, Socket } from 'node:net';
import { DAY_MS } from '@clinic-photos/domain';
import type { FastifyInstance } from 'fastify';
import { renderUnicodeCompact } from 'uqr';
import { Refusal } from '../../runtime/errors';
import type { Storage } from '../../storage';
import type { Clock } from '../../runtime/clock';
import { isLoopback } from '../../runtime/addresses';
import type { CertificateSource, TlsPair } from '../tls';
import { wantsPage } from '../web-app';
import { type Authority, openAuthority } from './authority';
import { announceName, networksOf } from './network';
import { fingerprintRows, PHONE_PAGE, type Places, servePhonePage, TRUST_ROUTES } from './phone-page';

const TLS_HANDSHAKE = 0x16;
const FIRST_BYTE_MS = 30_000;

/** HTTPS on the local network, under the clinic's own authority and a name that outlives a change of address. */
export interface Lan {
  certificate: CertificateSource;
  attach(app: FastifyInstance): void;
  /** Once the app listens. */
  places(app: FastifyInstance): Places;
  /** What the operator is shown once the app listens. */
  instructions(app: FastifyInstance): string[];
}

/** A new certificate each day, and when this computer's addresses change. Its key is only ever in memory. */
function renewing(authority: Authority, host: string, now: Clock): CertificateSource {
  let current: { occasion: string; pair: TlsPair } | undefined;
  return async () => {
    const addresses = networksOf(host).map(({ address }) => address);
    const occasion = [Math.floor(now() / DAY_MS), ...addresses].join();
    if (current?.occasion !== occasion) current = { occasion, pair: await authority.issue(addresses, now()) };
    return current.pair;
  };
}

/**
 * A phone must fetch the authority before it can trust HTTPS, and this computer's browser keeps its records under
 * `http://127.0.0.1`. So the one port speaks both, told apart by a connection's first byte.
 */
function alsoSpeakPlainHttp(app: FastifyInstance): void {
  const { server } = app;
  const startTls = server.listeners('connection') as ((socket: Socket) => void)[];
  const silent = new Set<Socket>();
  server.removeAllListeners('connection').on('connection', (socket: Socket) => {
    const drop = (): void => void socket.destroy();
    silent.add(socket);
    socket.setTimeout(FIRST_BYTE_MS).on('timeout', drop).on('error', drop);
    socket.once('close', () => silent.delete(socket));
    socket.once('data', (first: Buffer) => {
      silent.delete(socket);
      socket.setTimeout(0).off('timeout', drop).pause().unshift(first);
      if (first[0] === TLS_HANDSHAKE) return startTls.forEach((listener) => listener.call(server, socket));
      server.emit('secureConnection', socket);
      socket.resume();
    });
  });
  app.addHook('preClose', async () => silent.forEach((socket) => socket.destroy()));
  app.addHook('onRequest', async (request, reply) => {
    const isSafe = request.protocol === 'https' || isLoopback(request.socket.remoteAddress ?? '');
    if (isSafe || TRUST_ROUTES.includes(request.routeOptions.url ?? '')) return;
    if (wantsPage(request)) return reply.redirect(PHONE_PAGE);
    throw new Refusal(403, 'https_required', "Use this server's HTTPS address");
  });
}

export async function openLan(storage: Pick<Storage, 'blobs' | 'keys'>, host: string, now: Clock): Promise<Lan> {
  const authority = await openAuthority(storage);

  function places({ server }: FastifyInstance): Places {
    const { port } = server.address() as AddressInfo;
    return {
      url: new URL(`https://${authority.hostname}:${port}`).origin,
      // By address, so that the page can explain a network that does not pass the name on.
      phonePages: networksOf(host).map(({ address }) => `http://${address}:${port}${PHONE_PAGE}`),
    };
  }

  return {
    certificate: renewing(authority, host, now),
    places,
    attach(app) {
      alsoSpeakPlainHttp(app);
      servePhonePage(app, authority, () => places(app));
      app.addHook('preSerialization', async ({ routeOptions }, reply, answer: object) =>
        routeOptions.url === '/health' && reply.statusCode === 200 ? { ...answer, lan: places(app) } : answer,
      );
      let stopAnnouncing: (() => void) | undefined;
      app.addHook('onListen', async () => void (stopAnnouncing = announceName(authority.hostname, host, app.log)));
      app.addHook('onClose', async () => stopAnnouncing?.());
    },
    instructions(app) {
      const [page, ...others] = places(app).phonePages;
      // White on black whatever the terminal's own colours, since some cameras cannot read a negative.
      const inked = (row: string): string =>
        process.stdout.isTTY || process.env.FORCE_COLOR ? `\x1b[97;40m${row}\x1b[0m` : row;
      const invitation = page
        ? [
            `To add a phone on this network, scan this or open ${page}`,
            ...renderUnicodeCompact(page, { border: 2 }).split('\n').map(inked),
            ...others.map((other) => `On another of this computer's networks: ${other}`),
          ]
        : [
            `No phone can reach this server yet. Once this computer is on a network, open ${PHONE_PAGE} here for the QR code.`,
          ];
      return [
        '',
        ...invitation,
        `The phone must show this SHA-256 fingerprint for "${authority.title}":`,
        ...fingerprintRows(authority).map((row) => `  ${row}`),
        '',
      ];
    },
  };
}
