import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { openStorage } from '../src/storage';
import { addChart, addMedia, sha256 } from './fixtures';
import { ApiClient, createTestClinic } from './support';

const cli = fileURLToPath(new URL('../src/cli.ts', import.meta.url));
const root = mkdtempSync(join(tmpdir(), 'clinic-photos-command-'));
afterAll(() => rmSync(root, { recursive: true }));

function run(...args: string[]) {
  const env = {
    ...process.env,
    CLINIC_PHOTOS_DATA: join(root, 'data'),
    CLINIC_PHOTOS_KEY_FILE: join(root, 'key'),
    CLINIC_PHOTOS_PORT: '0',
  };
  const child = spawn(process.execPath, ['--import', 'tsx', cli, ...args], { env });
  onTestFinished(() => void child.kill('SIGKILL'));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  return {
    child,
    ended: once(child, 'close').then(([status]) => ({ status, output })),
    printed: (pattern: RegExp) => vi.waitUntil(() => pattern.exec(output)?.[1], { timeout: 50_000 }),
  };
}

test('what was called stored survives a kill, and the log holds no patient data', { timeout: 180_000 }, async () => {
  const first = run('serve');
  const clinic = await createTestClinic({
    url: await first.printed(/listening on (\S+)/),
    setupCode: await first.printed(/Setup code: (\S+)/),
  });
  const { api, accessToken } = await clinic.addDoctor();
  const media = await addMedia(api, await addChart(api), randomBytes(200_000));
  first.child.kill('SIGKILL');
  await first.ended;

  const second = run('serve', '--log-level', 'info');
  const url = await second.printed(/listening on (\S+)/);
  const again = new ApiClient(url, accessToken);
  expect(sha256(await again.get(`/media/${media.id}/content`))).toBe(media.sha256);
  await again.get('/patients?q=Unmistakable');

  const other = await createTestClinic({ url, setupCode: await run('add-clinic').printed(/Setup code: (\S+)/) });
  expect(other.admin.clinic.id).not.toBe(clinic.admin.clinic.id);
  expect((await run('recover-admin', other.admin.email).ended).output).toMatch(/^Recovery code: /);

  second.child.kill('SIGTERM');
  const { status, output } = await second.ended;
  expect(status).toBe(0);
  expect(output).toContain('"route":"/patients"');
  expect(output).not.toMatch(/Unmistakable|Setup code|Bearer/);
});

test('an address beyond loopback needs TLS or a proxy', async () => {
  expect(await run('serve', '--host', '0.0.0.0').ended).toMatchObject({
    status: 1,
    output: expect.stringMatching(/^error: .*--tls-cert.*\n$/),
  });
});

test('existing data does not open with a missing or wrong key, and no key is kept beside it', async () => {
  const settings = { data: join(root, 'keyed'), keyFile: join(root, 'keyed.key') };
  await (await openStorage(settings)).db.destroy();
  rmSync(settings.keyFile);
  await expect(openStorage(settings)).rejects.toThrow('master key is missing');
  expect(existsSync(settings.keyFile)).toBe(false);
  writeFileSync(settings.keyFile, `clinic-photos-key-1:${'0'.repeat(64)}\r\n`);
  await expect(openStorage(settings)).rejects.toThrow('does not open');
  await expect(openStorage({ ...settings, keyFile: join(settings.data, 'key') })).rejects.toThrow(
    'outside the data folder',
  );
});
