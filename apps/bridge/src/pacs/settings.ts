import { readFileSync } from 'node:fs';
import type { SecureContextOptions } from 'node:tls';
import { BridgeError } from '../errors';

export interface PacsOptions {
  pacs?: string;
  aeTitle: string;
  pacsTls?: boolean;
  pacsCa?: string;
  pacsCert?: string;
  pacsKey?: string;
}

export interface PacsSettings {
  title: string;
  host: string;
  port: number;
  ownTitle: string;
  tls: SecureContextOptions | null;
}

const ADDRESS = /^(.+)@(?:\[([^\]]+)\]|([^:@]+)):(\d{1,5})$/;
const AE_TITLE = /^(?! *$)[ -[\]-~]{1,16}$/;

export function readPacsSettings(options: PacsOptions): PacsSettings | null {
  const { pacs, aeTitle, pacsTls, pacsCa, pacsCert, pacsKey } = options;
  if (!pacs) return null;
  const [, title, ipv6, name, port] = ADDRESS.exec(pacs.trim()) ?? [];
  const host = ipv6 ?? name;
  if (!title || !host || Number(port) < 1 || Number(port) > 65535) {
    throw new BridgeError('--pacs must be written AE@HOST:PORT, such as PACS@pacs.hospital.example:104.');
  }
  if (!AE_TITLE.test(title) || !AE_TITLE.test(aeTitle)) {
    throw new BridgeError('An AE title is 1 to 16 ASCII characters, with no backslash.');
  }
  if (!pacsCert !== !pacsKey) throw new BridgeError('--pacs-cert and --pacs-key go together.');
  const [ca, cert, key] = [pacsCa, pacsCert, pacsKey].map((file) => (file ? readFileSync(file) : undefined));
  const tls = pacsTls || ca || cert ? { ca, cert, key } : null;
  return { title, host, port: Number(port), ownTitle: aeTitle, tls };
}
