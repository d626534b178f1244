import { cpSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { ApiClient, newDevice, startTestServer } from '@clinic-photos/server/testing';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { holdsStored, PASSWORD, SAMPLE_PATIENT, sha256, TestDevice, until, untilChart } from '../support';
import { DEVICE_KINDS, FIXTURES, loadDisk, readJson } from './fixture';

describe.each(readdirSync(FIXTURES).filter((name) => /^\d/.test(name)))('what release %s stored', (release) => {
  const fixture = (name: string) => join(FIXTURES, release, name);
  const { madeAt, serverUrl, patientId, stored, unsent } = readJson(fixture('contents.json'));
  // Sessions and local copies expire, so the clocks go back to that day.
  const clockLeadMs = madeAt - Date.now();

  async function serverWithFixtureData() {
    const server = await startTestServer({ embedded: true, now: () => Date.now() + clockLeadMs });
    onTestFinished(() => server.stop());
    await server.restart(() => {
      rmSync(server.storage.data, { recursive: true });
      cpSync(fixture('data'), server.storage.data, { recursive: true });
      cpSync(fixture('master.key'), server.storage.keyFile);
    });
    return server;
  }

  async function deviceWithFixtureData(kind) {
    const server = await serverWithFixtureData();
    const realFetch = fetch;
    const moved = vi
      .spyOn(globalThis, 'fetch')
      .mockImplementation((url, init) => realFetch(String(url).replace(serverUrl, server.url), init));
    onTestFinished(() => moved.mockRestore());

    const device = Object.assign(new TestDevice(serverUrl, kind), { clockLeadMs });
    loadDisk(device, fixture(`${kind}.json`));
    device.intercept = () => Promise.reject(new TypeError('There is no network'));
    await device.start();
    onTestFinished(() => device.engine.stop());
    await device.engine.session.unlock(PASSWORD);
    return device;
  }

  test.each(DEVICE_KINDS)('a %s opens offline, then sends its queue to the data folder', async (kind) => {
    const device = await deviceWithFixtureData(kind);
    expect(device.patients).toMatchObject([SAMPLE_PATIENT]);
    const offline = await device.engine.records.readChart(patientId);
    expect(offline.media.map(({ id }) => id)).toEqual([stored.id, unsent[kind].id]);

    device.intercept = null;
    device.engine.wake();
    const { media } = await untilChart(device, patientId, holdsStored(2));
    device.disk.cache.clear();
    const hashes = await Promise.all(
      media.map(async (file) => sha256(await device.engine.files.read(file, 'content'))),
    );
    expect(hashes).toEqual([stored.sha256, unsent[kind].sha256]);
  });

  test('a device that signs out offline still delivers its queue', async () => {
    const device = await deviceWithFixtureData('workstation');
    await device.engine.session.signOut();
    device.intercept = null;
    device.engine.wake();
    await device.untilSent();
  });

  test.runIf(release === '0.1.0')(
    'a replica regains the fields that it dropped, and its session begins to sign',
    async () => {
      const device = await deviceWithFixtureData('phone');
      const counts: number[] = [];
      device.engine.records.directory.subscribe(({ patients }) => counts.push(patients.length));
      device.intercept = async ({ line }, pass) => {
        const reply = await pass();
        if (line !== 'GET /sync' || !reply.ok) return reply;
        const page = await reply.json();
        for (const { record } of page.changes) record.later = true;
        return Response.json(page);
      };
      device.engine.wake();
      const { episodes } = await untilChart(
        device,
        patientId,
        (chart) => chart.episodes[0].later && chart.media[0].later,
      );
      expect(counts).not.toContain(0);

      await until(() => device.disk.secrets.get('session').includes('authorKey'));
      await device.goOffline();
      await device.engine.write.editEpisode(episodes[0], { title: 'Renamed' });
      await device.engine.session.signOut();
      device.goOnline();
      await device.untilSent();
    },
  );

  test('the backup restores', async () => {
    const server = await serverWithFixtureData();
    cpSync(fixture('backup'), server.backupFolder, { recursive: true });
    const [{ code }] = await server.restore();
    const [anonymous, device] = [new ApiClient(server.url), newDevice()];
    const signedIn = async (path, body) =>
      new ApiClient(server.url, (await anonymous.post(path, { ...body, ...device, password: PASSWORD })).accessToken);
    const admin = await signedIn('/auth/recover', { code });
    const { id, email } = (await admin.get('/users')).items.find(({ role }) => role === 'doctor');
    const { inviteCode } = await admin.post(`/users/${id}/reset-password`);
    await anonymous.post('/auth/accept-invite', { code: inviteCode, password: PASSWORD });
    const doctor = await signedIn('/auth/login', { email });
    expect(await doctor.get(`/patients/${patientId}`)).toMatchObject(SAMPLE_PATIENT);
    expect(sha256(await doctor.get(`/media/${stored.id}/content`))).toBe(stored.sha256);
  });
});
