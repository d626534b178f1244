import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { refusal, useWorld } from './fixtures';

const webRoot = mkdtempSync(join(tmpdir(), 'clinic-photos-web-'));
const script = `index-${'ab'.repeat(16)}.js`;
writeFileSync(join(webRoot, 'index.html'), 'the app');
writeFileSync(join(webRoot, script), 'plain');
writeFileSync(join(webRoot, `${script}.gz`), gzipSync('precompressed'));
afterAll(() => rmSync(webRoot, { recursive: true }));

const world = useWorld({ webRoot });
const get = (path: string, headers = {}) =>
  world.anonymous.call('GET', path, undefined, { 'accept-encoding': 'gzip, br', ...headers });

test.each(['/', '/app/patients/7', '/app/'])('%s is the app, which is never cached for good', async (path) => {
  const { status, body, headers } = await get(path, { accept: 'text/html' });
  expect([status, String(body)]).toEqual([200, 'the app']);
  expect(headers.get('cache-control')).toMatch(/^no-/);
});

test('a hashed asset is precompressed and cached for good', async () => {
  const { body, headers } = await get(`/${script}`);
  expect([String(body), headers.get('cache-control')]).toEqual([
    'precompressed',
    'public, max-age=31536000, immutable',
  ]);
});

test('a missing asset is a 404, and neither it nor the API is cached', async () => {
  const missing = await get(`/old-${script}`);
  expect(missing).toMatchObject(refusal(404, 'not_found'));
  for (const { headers } of [missing, await world.api.call('GET', '/sync')])
    expect(headers.get('cache-control')).toBe('no-store');
});
