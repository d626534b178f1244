/* eslint-disable @typescript-eslint/no-explicit-any -- tests assert on the shapes themselves */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { createTestClinic, startTestServer, type TestServerOptions } from '@clinic-photos/server/testing';
import { onTestFinished, vi } from 'vitest';
import { type BridgeOptions, runBridge } from '../src';

export { addChart, addMedia, sha256 } from '../../server/test/fixtures';
export * from './files';

export const until = <Result>(check: () => Result | Promise<Result>) => vi.waitFor(check, { timeout: 40_000 });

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
