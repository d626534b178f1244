import { afterAll, expect, test } from 'vitest';
import { addChart, newPatient } from '../fixtures';
import { runCommand, useFolder } from '../run-command';
import { ApiClient, createTestClinic } from '../support';
import { startHospitalServices } from '../support/hospital-services';
import { newStorageSettings } from '../support/test-storage';
import { expectHashes, startUploadLoad, until } from '../upload-load';

const WRITERS = 16;

// These are stopped on purpose, so they are not the ones that the other tests share.
const hospital = await startHospitalServices();
afterAll(hospital.dispose);
const storage = await newStorageSettings(useFolder(), hospital);

/** Follows /sync as a device does, never going back. */
function startReader(api: ApiClient) {
  const reader = { cursor: '', records: new Map(), running: true };
  const done = until(async () => {
    const answer = await api.call('GET', `/sync?wait=1&since=${reader.cursor}`);
    if (answer.status === 503) return false;
    for (const { record } of answer.body.changes) reader.records.set(record.id, record);
    reader.cursor = answer.body.cursor;
    return !reader.running && answer.body.changes.length === 0;
  }, 280_000);
  return Object.assign(reader, { done });
}

test(
  'two processes lose nothing to a kill, a crash of PostgreSQL or an outage of S3',
  { timeout: 300_000 },
  async () => {
    const servers = [runCommand(storage, 'serve'), runCommand(storage, 'serve')];
    const urls = await Promise.all(servers.map((server) => server.printed(/listening on (\S+)/)));
    const clinic = await createTestClinic({ url: urls[0], setupCode: await servers[1].printed(/Setup code: (\S+)/) });
    const { accessToken } = await clinic.addDoctor();
    const [first, second] = urls.map((url) => new ApiClient(url, accessToken));
    const chart = await addChart(first, { fullName: 'Zelda Unmistakable' });

    const reader = startReader(second);
    const load = startUploadLoad([first, second], chart, WRITERS);
    async function moreUploads() {
      const goal = load.stored.size + 2 * WRITERS;
      await until(() => load.stored.size >= goal);
    }
    async function outage(stop: () => Promise<unknown>, start: () => Promise<unknown>) {
      const setbacks = load.setbacks;
      await stop();
      await until(() => load.setbacks >= setbacks + WRITERS);
      await start();
      await moreUploads();
    }
    const expectFailing = async () => expect((await second.call('GET', '/health')).status).toBe(503);

    await moreUploads();
    expect(load.setbacks).toBe(0);
    await outage(
      async () => servers[0].child.kill('SIGKILL') && servers[0].ended,
      () => (servers[0] = runCommand(storage, 'serve', '--port', new URL(urls[0]).port)).printed(/listening on (\S+)/),
    );
    await outage(
      () => hospital.postgres.stop('SIGQUIT').then(expectFailing),
      () => hospital.postgres.start(),
    );
    await outage(
      () => hospital.seaweed.stop('SIGKILL').then(expectFailing),
      () => hospital.seaweed.start(),
    );
    await load.stop();
    reader.running = false;
    await reader.done;

    const seen = [...reader.records.values()].filter((record) => record.uploadState === 'stored');
    expect(new Map(seen.map(({ id, sha256 }) => [id, sha256]))).toEqual(load.stored);
    await expectHashes(first, load.stored);

    // A held call that nothing woke would outlast the wait for it here.
    let woken;
    void second.get(`/sync?wait=55&since=${reader.cursor}`).then((page) => (woken = page));
    await second.get('/health');
    const patient = await first.post('/patients', newPatient());
    await expect.poll(() => woken?.changes[0].record.id, { timeout: 30_000 }).toBe(patient.id);

    for (const server of servers) {
      server.child.kill('SIGTERM');
      const { status, output } = await server.ended;
      expect(status).toBe(0);
      expect(output).toMatch(/PostgreSQL cannot be used[^]*S3 cannot be used/);
      expect(output).not.toMatch(new RegExp(`Unmistakable|${hospital.s3.secretAccessKey}`));
    }
  },
);

test('a wrong S3 secret, or an unknown database, gets one line', async () => {
  const wrongSecret = runCommand({ ...storage, s3: { ...storage.s3!, secretAccessKey: 'wrong' } }, 'serve');
  const unknown = runCommand({ ...storage, databaseUrl: `${storage.databaseUrl}_absent` }, 'serve');
  expect(await wrongSecret.ended).toEqual({
    status: 1,
    output: expect.stringMatching(/^error: S3 cannot be used: .+\n$/),
  });
  expect(await unknown.ended).toEqual({
    status: 1,
    output: expect.stringMatching(/^error: PostgreSQL .*does not exist\n$/),
  });
});
