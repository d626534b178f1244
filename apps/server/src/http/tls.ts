import { readFile } from 'node:fs/promises';
import { createSecureContext, type Server } from 'node:tls';
import type { FastifyInstance } from 'fastify';
import { OperatorError } from '../runtime/errors';

export interface TlsPair {
  cert: string;
  key: string;
}

/** Gives the certificate that should be served now. */
export type CertificateSource = () => Promise<TlsPair>;

const CHECK_EVERY_MS = 2000;

export function certificateFiles(certFile: string, keyFile: string): CertificateSource {
  return async () => {
    try {
      const pair = { cert: await readFile(certFile, 'utf8'), key: await readFile(keyFile, 'utf8') };
      if (!pair.cert || !pair.key) throw new Error('a file is empty');
      createSecureContext(pair);
      return pair;
    } catch (error) {
      throw new OperatorError(`The TLS certificate and key cannot be used: ${(error as Error).message}`);
    }
  };
}

/** New connections get a renewed certificate. While the source fails, as half-way through a renewal, the last one stays. */
export function followCertificate(app: FastifyInstance, source: CertificateSource): void {
  let served = '';
  let complaint = '';
  async function check(): Promise<void> {
    try {
      const pair = await source();
      if (pair.cert !== served) (app.server as unknown as Server).setSecureContext(pair);
      served = pair.cert;
      complaint = '';
    } catch (error) {
      const { message } = error as Error;
      if (message !== complaint) app.log.warn(`The previous certificate stays in use. ${message}`);
      complaint = message;
    }
  }
  const timer = setInterval(() => void check(), CHECK_EVERY_MS);
  app.addHook('onClose', async () => clearInterval(timer));
}
