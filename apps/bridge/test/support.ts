/* eslint-disable @typescript-eslint/no-explicit-any -- tests assert on the shapes themselves */
import { createHash, randomUUID } from 'node:crypto';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { createTestClinic, startTestServer, type TestServerOptions } from '@clinic-photos/server/testing';
import sharp from 'sharp';
import { onTestFinished, vi } from 'vitest';
import { type BridgeOptions, runBridge } from '../src';

export { addChart, addMedia, sha256 } from '../../server/test/fixtures';

export const until = <Result>(check: () => Result | Promise<Result>) => vi.waitFor(check, { timeout: 40_000 });

/** No two are alike. Its left half is red and its right half blue. */
export function drawPhoto(width = 64, height = 48) {
  const right = { create: { width: width / 2, height, channels: 3, background: 'blue' } } as const;
  return sharp({ create: { width, height, channels: 3, background: 'red' } })
    .composite([{ input: right, gravity: 'east' }])
    .withExif({ IFD0: { ImageDescription: randomUUID() } })
    .jpeg();
}

export const newPhoto = () => drawPhoto().toBuffer();

/** Each file's hash by its path, without the bridge's own. */
export function filesIn(folder: string, pattern = /./) {
  const entries = existsSync(folder) ? readdirSync(folder, { recursive: true, withFileTypes: true }) : [];
  const paths = entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name));
  return Object.fromEntries(
    paths
      .map((path) => path.slice(folder.length + 1))
      .filter((path) => !path.startsWith('.clinic-photos') && pattern.test(path))
      .map((path) => [
        path,
        createHash('sha256')
          .update(readFileSync(join(folder, path)))
          .digest('hex'),
      ]),
  );
}

export const photosIn = (folder: string) => filesIn(folder, /\.jpg$/);

/** A clinic with a doctor, and a bridge that has its code. */
export async function openHospital(serverOptions?: TestServerOptions) {
  const server = await startTestServer(serverOptions);
  const root = mkdtempSync(join(tmpdir(), 'clinic-photos-bridge-'));
  const clinic = await createTestClinic(server);
  const doctor = await clinic.addDoctor();
  const { code } = await doctor.api.post('/bridges', { label: 'Ward computer' });
  const [state, folder] = [join(root, 'state'), join(root, 'photos')];
  const running: (() => Promise<unknown>)[] = [];
  onTestFinished(async () => {
    await Promise.all(running.map((stop) => stop()));
    await server.stop();
    rmSync(root, { recursive: true });
  });

  function start(options: Partial<BridgeOptions>) {
    const [screen, stopper] = [new PassThrough(), new AbortController()];
    let printed = '';
    screen.on('data', (text) => (printed += text));
    const all = { server: server.url, state, code, aeTitle: 'CLINIC_PHOTOS', ...options };
    const ended = runBridge(all, { signal: stopper.signal, screen, patienceMs: 500 });
    const settled = ended.catch(() => undefined);
    const stop = () => (stopper.abort(), settled);
    running.push(stop);
    return { ended, stop, printed: () => printed };
  }

  const bridges = async () => (await clinic.admin.api.get('/devices')).items.filter(({ bridge }: any) => bridge);
  const approve = () => vi.waitUntil(async () => (await clinic.approvePendingDevices()).length, { timeout: 40_000 });
  let isApproved = false;

  /** Starts it, and approves it the first time. */
  async function run(options: Partial<BridgeOptions>) {
    const bridge = start(options);
    if (!isApproved) isApproved = Boolean(await approve());
    return bridge;
  }

  return {
    ...{ server, clinic, doctor, api: doctor.api, root, state, folder, code, start, run, approve, bridges },
    catchUp: async (options: Partial<BridgeOptions> = { folder }) => (await run({ ...options, once: true })).ended,
    strayCopies: async () => (await clinic.admin.api.get('/stray-copies')).items,
    deliveries: async (id: string) => (await doctor.api.get(`/media/${id}/deliveries`)).items,
    statusOf: async (output: string) => (await bridges())[0].bridge.outputs.find((each: any) => each.output === output),
  };
}
