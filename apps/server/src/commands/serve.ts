import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { type AddressInfo, BlockList, isIPv6 } from 'node:net';
import { join } from 'node:path';
import { createSecureContext } from 'node:tls';
import { fileURLToPath } from 'node:url';
import { Command, InvalidArgumentError } from 'commander';
import type { FastifyInstance } from 'fastify';
import { type AppSettings, createApp } from '../app';
import { issueFirstSetupCode } from '../auth/setup';
import { OperatorError, systemCodeOf } from '../errors';
import { createServices } from '../services';
import { openStorage, type StorageSettings } from '../storage';
import { pathSetting, setting, withStorageOptions } from './storage-options';

interface ServeOptions extends StorageSettings {
  port: number;
  host: string;
  tlsCert?: string;
  tlsKey?: string;
  behindProxy?: string;
  webRoot?: string;
  logLevel: string;
}

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65535)
    throw new InvalidArgumentError('A port is a number from 0 to 65535.');
  return Number(text);
}

function parsePublicUrl(text: string): string {
  if (!URL.canParse(text) || new URL(text).protocol !== 'https:') {
    throw new InvalidArgumentError("Give the proxy's HTTPS address, such as https://photos.clinic.example.");
  }
  return new URL(text).origin;
}

function isLoopback(host: string): boolean {
  const loopback = new BlockList();
  loopback.addSubnet('127.0.0.0', 8);
  loopback.addAddress('::1', 'ipv6');
  return host === 'localhost' || loopback.check(host, isIPv6(host) ? 'ipv6' : 'ipv4');
}

async function readTls({ tlsCert, tlsKey }: ServeOptions): Promise<AppSettings['tls']> {
  if (!tlsCert && !tlsKey) return undefined;
  if (!tlsCert || !tlsKey) throw new OperatorError('Give --tls-cert and --tls-key together.');
  try {
    const tls = { cert: await readFile(tlsCert), key: await readFile(tlsKey) };
    createSecureContext(tls);
    return tls;
  } catch (error) {
    throw new OperatorError(`The TLS certificate and key cannot be used: ${(error as Error).message}`);
  }
}

function findWebRoot({ webRoot }: ServeOptions): string | undefined {
  const root = webRoot ?? fileURLToPath(new URL('web', import.meta.url));
  if (existsSync(join(root, 'index.html'))) return root;
  if (webRoot) throw new OperatorError(`There is no index.html in ${webRoot}.`);
  console.warn('The web app is not built, so only the API is served.');
  return undefined;
}

async function listen(app: FastifyInstance, { host, port, tlsCert }: ServeOptions): Promise<string> {
  await app.listen({ host, port }).catch((error: unknown) => {
    throw systemCodeOf(error) === 'EADDRINUSE'
      ? new OperatorError(`Port ${port} is in use. Choose another with --port.`)
      : error;
  });
  return `${tlsCert ? 'https' : 'http'}://${isIPv6(host) ? `[${host}]` : host}:${(app.server.address() as AddressInfo).port}`;
}

async function serve(options: ServeOptions): Promise<void> {
  const tls = await readTls(options);
  if (!tls && !options.behindProxy && !isLoopback(options.host)) {
    throw new OperatorError(
      `Listening on ${options.host} would send patient data unencrypted. Give --tls-cert and --tls-key, or declare a reverse proxy with --behind-proxy.`,
    );
  }
  const webRoot = findWebRoot(options);
  const stopRequested = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const services = createServices(await openStorage(options));
  const app = await createApp(services, {
    tls,
    webRoot,
    behindProxy: Boolean(options.behindProxy),
    logLevel: options.logLevel,
  });
  try {
    const setup = await issueFirstSetupCode(services);
    const url = await listen(app, options);
    const lines = [
      `Clinic Photo Records is listening on ${url}`,
      `Data: ${options.data}`,
      `Master key: ${options.keyFile} (keep a copy; the data is lost without it)`,
    ];
    if (setup)
      lines.push(
        `Setup code: ${setup.code}`,
        `Set up your clinic at ${options.behindProxy ?? url}/#setup=${setup.code}`,
      );
    console.log(lines.join('\n'));
    await stopRequested;
  } finally {
    await app.close();
    await services.db.destroy();
  }
}

export function serveCommand(): Command {
  return withStorageOptions(new Command('serve'))
    .description('serve the API and the web app')
    .addOption(setting('--port <number>', 'the port; 0 picks a free one').argParser(parsePort).default(8080))
    .addOption(setting('--host <address>', 'the address to listen on').default('127.0.0.1'))
    .addOption(pathSetting('--tls-cert <file>', 'the TLS certificate chain, in PEM'))
    .addOption(pathSetting('--tls-key <file>', "the certificate's private key, in PEM"))
    .addOption(
      setting('--behind-proxy <url>', 'the HTTPS address of the reverse proxy in front').argParser(parsePublicUrl),
    )
    .addOption(pathSetting('--web-root <dir>', 'the built web app, if not the bundled one'))
    .addOption(
      setting('--log-level <level>', 'info logs every request').choices(['error', 'warn', 'info']).default('warn'),
    )
    .action(serve);
}
