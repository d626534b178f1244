import { execFileSync } from 'node:child_process';
import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { get } from 'node:https';
import { connect as connectPlainly } from 'node:net';
import { join } from 'node:path';
import { connect } from 'node:tls';
import { DAY_MS } from '@clinic-photos/domain';
import { expect, test } from 'vitest';
import { openLan } from '../src/http/lan';
import { openAuthority } from '../src/http/lan/authority';
import { runCommand, useFolder } from './run-command';
import { newStorageSettings, openTestStorage } from './support/test-storage';

// Everything here stays on loopback. e2e/lan.release.test.ts has a real network.
const root = useFolder();
const storage = await newStorageSettings(root);

async function servedCertificate(port: number) {
  const socket = connect({ host: '127.0.0.1', port, rejectUnauthorized: false });
  await once(socket, 'secureConnect');
  const certificate = socket.getPeerX509Certificate();
  socket.destroy();
  return certificate;
}

test('--lan speaks HTTPS under the authority that it hands out, and stops at once', async () => {
  const server = runCommand(storage, 'serve', '--lan', '--host', '127.0.0.1');
  const { hostname, port } = new URL(await server.printed(/listening on (\S+)/));
  expect(hostname).toMatch(/^clinic-[0-9a-f]{6}\.local$/);
  const ca = await (await fetch(`http://127.0.0.1:${port}/ca.crt`)).text();
  const printed = await server.printed(/fingerprint for .*\n([0-9A-F\s]{100,})\n/);
  expect(printed.trim().split(/\s+/).join(':')).toBe(new X509Certificate(ca).fingerprint256);

  const [answer] = await once(get({ host: '127.0.0.1', port, path: '/health', servername: hostname, ca }), 'response');
  expect(answer.resume().statusCode).toBe(200);
  const { lan } = await (await fetch(`http://127.0.0.1:${port}/health`)).json();
  expect(lan.url).toBe(`https://${hostname}:${port}`);
  // Browsers open connections that they never use.
  await once(connectPlainly(Number(port), '127.0.0.1'), 'connect');
  server.child.kill();
  expect((await server.ended).status).toBe(0);
});

test('the certificate renews itself, and one made after a restore passes under the first authority', async () => {
  const [first, empty] = [await openTestStorage(), await openTestStorage()];
  const authority = await openAuthority(first);
  expect((await openAuthority(first)).pem).toBe(authority.pem);

  let now = Date.now();
  const { certificate } = await openLan({ keys: first.keys, blobs: empty.blobs }, '127.0.0.1', () => now);
  const today = await certificate();
  expect(await certificate()).toBe(today);
  now += 400 * DAY_MS;
  const leaf = new X509Certificate((await certificate()).cert);
  expect(Date.parse(leaf.validTo)).toBeGreaterThan(now + 100 * DAY_MS);
  expect(Date.parse(leaf.validTo) - Date.parse(leaf.validFrom)).toBeLessThan(825 * DAY_MS);
  const trusted = new X509Certificate(authority.pem);
  expect([leaf.checkIssued(trusted), leaf.verify(trusted.publicKey)]).toEqual([true, true]);
});

test('the authority is limited to its own name and private addresses, and so is what it issues', async () => {
  const authority = await openAuthority(await openTestStorage());
  const text = execFileSync('openssl', ['x509', '-noout', '-ext', 'nameConstraints'], { input: authority.pem });
  expect(
    String(text)
      .trim()
      .split(/\s*\n\s*/),
  ).toEqual([
    'X509v3 Name Constraints: critical',
    'Permitted:',
    `DNS:${authority.hostname}`,
    'DNS:localhost',
    'IP:10.0.0.0/255.0.0.0',
    'IP:172.16.0.0/255.240.0.0',
    'IP:192.168.0.0/255.255.0.0',
    'IP:100.64.0.0/255.192.0.0',
    'IP:127.0.0.0/255.0.0.0',
  ]);
  const { cert } = await authority.issue(['203.0.113.9', '192.168.1.20'], Date.now());
  expect(new X509Certificate(cert).subjectAltName).toBe(
    `DNS:${authority.hostname}, DNS:localhost, IP Address:127.0.0.1, IP Address:192.168.1.20`,
  );
});

test('a renewed certificate is served with no restart, and half a renewal changes nothing', async () => {
  const authority = await openAuthority(await openTestStorage());
  const [old, renewed] = [await authority.issue([], Date.now()), await authority.issue([], Date.now())];
  const [certFile, keyFile] = [join(root, 'chain.pem'), join(root, 'key.pem')];
  writeFileSync(certFile, old.cert);
  writeFileSync(keyFile, old.key);
  const server = runCommand(storage, 'serve', '--tls-cert', certFile, '--tls-key', keyFile);
  const port = Number(await server.printed(/listening on https:\S+:(\d+)/));
  const served = async () => (await servedCertificate(port)).serialNumber;

  writeFileSync(certFile, renewed.cert);
  await server.printed(/(previous certificate stays in use)/);
  expect(await served()).toBe(new X509Certificate(old.cert).serialNumber);
  writeFileSync(keyFile, renewed.key);
  await expect.poll(served, { timeout: 20_000 }).toBe(new X509Certificate(renewed.cert).serialNumber);
});

test.each([
  ['cannot be served under a path (/photos/)', ['--behind-proxy', 'https://intranet.clinic.example/photos/']],
  ['--lan makes its own certificate', ['--lan', '--behind-proxy', 'https://photos.clinic.example']],
])('the server refuses to start, saying "%s"', async (advice, flags) => {
  const ended = await runCommand(storage, 'serve', ...flags).ended;
  expect(ended).toMatchObject({ status: 1, output: expect.stringContaining(advice) });
});
