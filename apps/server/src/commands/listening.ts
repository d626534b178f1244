import { type AddressInfo, isIPv6 } from 'node:net';
import { type Command, InvalidArgumentError } from 'commander';
import type { FastifyInstance } from 'fastify';
import type { AppSettings } from '../app';
import type { Services } from '../features/services';
import { certificateFiles } from '../http/tls';
import { addressMatcher, isLoopback, LOOPBACK } from '../runtime/addresses';
import { OperatorError, systemCodeOf } from '../runtime/errors';
import { pathSetting, setting } from './storage-options';

export interface ListeningOptions {
  port: number;
  host?: string;
  lan?: boolean;
  tlsCert?: string;
  tlsKey?: string;
  behindProxy?: string;
  proxyAddress: string;
}

type Reach = Pick<AppSettings, 'certificate' | 'isProxy' | 'lan'>;

export interface Listening {
  url: string;
  /** Where the first admin opens the app. */
  setupUrl: string;
  notes: string[];
}

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65535)
    throw new InvalidArgumentError('A port is a number from 0 to 65535.');
  return Number(text);
}

// A plain flag would count CLINIC_PHOTOS_LAN=false as on.
function parseSwitch(text: string): boolean {
  if (/^(true|yes|on|1)$/i.test(text)) return true;
  if (/^(false|no|off|0|)$/i.test(text)) return false;
  throw new InvalidArgumentError('Give true or false.');
}

function parsePublicUrl(text: string): string {
  const url = URL.canParse(text) ? new URL(text) : null;
  if (url?.protocol !== 'https:') {
    throw new InvalidArgumentError("Give the proxy's HTTPS address, such as https://photos.clinic.example.");
  }
  if (url.pathname !== '/') {
    throw new InvalidArgumentError(
      `The app cannot be served under a path (${url.pathname}), since every other page of that host could read a browser's patient records. Give it a host name of its own, such as https://photos.clinic.example.`,
    );
  }
  return url.origin;
}

export function withListeningOptions(command: Command): Command {
  return command
    .addOption(setting('--port <number>', 'the port; 0 picks a free one').argParser(parsePort).default(8080))
    .addOption(setting('--host <address>', 'the address to listen on (default: 127.0.0.1, or 0.0.0.0 with --lan)'))
    .addOption(
      setting('--lan [true|false]', "serve phones on the local network, under the clinic's own certificate authority")
        .preset('true')
        .argParser(parseSwitch),
    )
    .addOption(pathSetting('--tls-cert <file>', 'the TLS certificate chain, in PEM; read again when it changes'))
    .addOption(pathSetting('--tls-key <file>', "the certificate's private key, in PEM"))
    .addOption(
      setting('--behind-proxy <url>', 'the HTTPS address of the reverse proxy in front').argParser(parsePublicUrl),
    )
    .addOption(
      setting('--proxy-address <list>', 'the addresses or ranges that the proxy calls from').default(LOOPBACK),
    );
}

function hostOf({ host, lan }: ListeningOptions): string {
  return host ?? (lan ? '0.0.0.0' : '127.0.0.1');
}

/** Refuses bad settings before any storage is made. The result says how the app is reached, once there is storage. */
export async function planReach(options: ListeningOptions): Promise<(services: Services) => Promise<Reach>> {
  const { lan, tlsCert, tlsKey, behindProxy, proxyAddress } = options;
  const host = hostOf(options);
  if (lan) {
    if (tlsCert || tlsKey || behindProxy) {
      throw new OperatorError(
        '--lan makes its own certificate. Use it without --tls-cert, --tls-key and --behind-proxy.',
      );
    }
    // The certificate library loads only where it is used, which keeps the start quick.
    const { openLan } = await import('../http/lan');
    return async (services) => {
      const opened = await openLan(services, host, services.now);
      return { lan: opened, certificate: opened.certificate };
    };
  }
  if (Boolean(tlsCert) !== Boolean(tlsKey)) throw new OperatorError('Give --tls-cert and --tls-key together.');
  const certificate = tlsCert && tlsKey ? certificateFiles(tlsCert, tlsKey) : undefined;
  await certificate?.();
  if (!certificate && !behindProxy && !isLoopback(host)) {
    throw new OperatorError(
      `Listening on ${host} would send patient data unencrypted. Use --lan, give --tls-cert and --tls-key, or declare a reverse proxy with --behind-proxy.`,
    );
  }
  const isProxy = behindProxy ? addressMatcher(proxyAddress) : undefined;
  return async () => ({ certificate, isProxy });
}

export async function listen(app: FastifyInstance, options: ListeningOptions, { lan }: Reach): Promise<Listening> {
  const host = hostOf(options);
  await app.listen({ host, port: options.port }).catch((error: unknown) => {
    throw systemCodeOf(error) === 'EADDRINUSE'
      ? new OperatorError(`Port ${options.port} is in use. Choose another with --port.`)
      : error;
  });
  const { port } = app.server.address() as AddressInfo;
  if (!lan) {
    const url = `${options.tlsCert ? 'https' : 'http'}://${isIPv6(host) ? `[${host}]` : host}:${port}`;
    return { url, setupUrl: options.behindProxy ?? url, notes: [] };
  }
  const { url } = lan.places(app);
  const here = ['0.0.0.0', '::', '127.0.0.1'].includes(host) ? `http://127.0.0.1:${port}` : url;
  return { url, setupUrl: here, notes: [`On this computer: ${here}`, ...lan.instructions(app)] };
}
