import { MINUTE_MS } from '@clinic-photos/domain';
import { newDevice, TEST_PASSWORD } from '@clinic-photos/server/testing';
import { expect } from 'vitest';
import { issueCode } from '../../../../apps/server/src/features/accounts/auth/codes';
import { listParts } from '../../../../apps/server/src/features/files/store';
import { SimulatedDevice } from './device';

/** A new clinic with three doctors' phones, and what its history has promised so far. */
export async function openClinic(world) {
  const { db } = world.server.storage;
  const attempt = (token, method, url, payload?) =>
    world.inject({ method, url, payload, headers: { authorization: `Bearer ${token}` } });
  const call = async (token, method, url, payload?) => {
    const reply = await attempt(token, method, url, payload);
    expect(reply?.statusCode, `${method} ${url}`).toBe(200);
    return url.endsWith('/content') ? reply.rawPayload : reply.json();
  };

  const { code } = await issueCode(db, 'furtherClinic', new Date().toISOString());
  const desk = newDevice();
  const admin = { email: `${desk.deviceId}@clinic.example`, password: TEST_PASSWORD, displayName: 'Admin' };
  const { accessToken, clinic } = await call('', 'POST', '/setup', { ...admin, ...desk, code, clinicName: 'Sample' });
  const devices = [0, 1, 2].map(() => new SimulatedDevice(world));
  for (const device of devices) {
    const { email, password } = device.credentials;
    const { inviteCode } = await call(accessToken, 'POST', '/users', { email, displayName: 'Doctor', role: 'doctor' });
    await device.use(({ session }) => session.acceptInvite({ code: inviteCode, password }));
    device.firstId = device.status.deviceId;
    await call(accessToken, 'POST', `/devices/${device.firstId}/approve`, {});
  }
  await world.run(MINUTE_MS, () =>
    devices.every((device) => device.isSignedIn && device.status.firstSyncProgress === null),
  );
  const doctor = await call('', 'POST', '/auth/login', { ...devices[0].credentials, ...desk });

  const partsOf = (mediaId) => listParts({ db, clinicId: clinic.id }, mediaId);
  /** Each file's parts when the server first called it stored. */
  const stored = new Map();
  world.onReply = async ({ method, url }, reply) => {
    const mediaId = method === 'PUT' && reply.json().uploadState === 'stored' && url.split('/')[2];
    if (mediaId && !stored.has(mediaId)) stored.set(mediaId, await partsOf(mediaId));
  };

  return {
    devices,
    stored,
    partsOf,
    revoked: new Set<SimulatedDevice>(),
    /** A shot has an id once it is confirmed. One that a crash cut short may or may not arrive. */
    shots: [] as { id?: string; hash: string; bytes: number; patient; authorId: string }[],
    annotationIds: [] as string[],
    tryAsAdmin: (method, url, payload) => attempt(accessToken, method, url, payload),
    tryAsDoctor: (method, url, payload) => attempt(doctor.accessToken, method, url, payload),
    read: (url) => call(doctor.accessToken, 'GET', url),
  };
}
