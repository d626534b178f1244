import { randomBytes } from 'node:crypto';
import { invitedUserSchema } from '@clinic-photos/domain';
import { startTestServer } from '@clinic-photos/server/testing';
import sharp from 'sharp';
import { onTestFinished } from 'vitest';
import { TestDevice, until } from './test-device';

export const PASSWORD = 'correct horse battery';
export const SAMPLE_PATIENT = { mrn: 'QC-157', fullName: 'Zoë Sample', dob: '1980-02-03', sex: 'F' } as const;
const anything = { parse: (value) => value };

/** A real server with one clinic, whose admin, staff and devices are all set up through the engine. */
export async function openWard(serverOptions?) {
  const server = await startTestServer(serverOptions);
  const devices: TestDevice[] = [];
  onTestFinished(async () => {
    await Promise.all(devices.map((device) => device.engine.stop()));
    await server.stop();
  });

  async function newDevice(kind?) {
    devices.push(new TestDevice(server.url, kind));
    return devices.at(-1)!.start();
  }

  const admin = await newDevice('workstation');
  const setup = { clinicName: 'Sample Clinic', displayName: 'Ada Admin', email: 'admin@clinic.example' };
  await admin.engine.session.setUp({ ...setup, code: server.setupCode, password: PASSWORD });
  const asAdmin = (method, path, body?) => admin.engine.server.json({ method, path, body }, anything);
  const staff = new Map();

  /** Signs in a member of staff, inviting them and approving the device where that is still to do. */
  async function signIn(device, name = 'doctor', role = 'doctor') {
    const email = `${name}@clinic.example`;
    if (staff.has(name)) await device.engine.session.signIn({ email, password: PASSWORD });
    else {
      staff.set(name, invitedUserSchema.parse(await asAdmin('POST', '/users', { email, displayName: name, role })));
      await device.engine.session.acceptInvite({ code: staff.get(name).inviteCode, password: PASSWORD });
    }
    if (device.status.session.phase === 'pending')
      await asAdmin('POST', `/devices/${device.status.deviceId}/approve`, {});
    await until(() => device.status.session.phase === 'active' && device.status.firstSyncProgress === null);
    return device as TestDevice;
  }

  return {
    server,
    admin,
    asAdmin,
    staff,
    newDevice,
    signIn,
    signedInDevice: async (kind?, name?, role?) => signIn(await newDevice(kind), name, role),
  };
}

export async function addChart({ engine }: TestDevice, details = {}) {
  const patientId = await engine.write.createPatient({ ...SAMPLE_PATIENT, ...details });
  const episodeId = await engine.write.createEpisode(patientId, { title: 'Rhinoplasty', procedureDate: '2027-01-06' });
  return { patientId, episodeId };
}

/** Noise does not compress, so a side of 1400 makes a file of several upload parts. */
async function noisePhoto(side = 64) {
  const picture = sharp(randomBytes(side * side * 3), { raw: { width: side, height: side, channels: 3 } });
  return new Uint8Array(await picture.jpeg({ quality: 98 }).toBuffer());
}

export async function shoot({ engine }: TestDevice, chart, { side = 64, labels = {}, ...details } = {}) {
  const [content, thumbnail] = await Promise.all([noisePhoto(side), noisePhoto(16)]);
  const shot = { ...chart, kind: 'photo', phase: 'pre', capturedAt: new Date().toISOString(), ...details, ...labels };
  return { id: await engine.write.addFile({ details: shot, content, thumbnail }), content, thumbnail };
}

export async function untilChart({ engine }: TestDevice, patientId, isReady) {
  return until(async () => {
    const chart = await engine.records.readChart(patientId);
    return isReady(chart) && chart;
  });
}

export const bundlesOf = (device) => device.engine.records.directory.getState().bundles;
export const untilBundle = (device) => until(() => bundlesOf(device)[0]);

/** Two doctors' phones that both show one chart with one stored photo. */
export async function wardWithChart(serverOptions: object = { inMemory: true }) {
  const ward = await openWard(serverOptions);
  const [phone, desk] = [await ward.signedInDevice(), await ward.signedInDevice('phone', 'colleague')];
  const chart = await addChart(phone);
  await shoot(phone, chart);
  const [before] = (await untilChart(desk, chart.patientId, holdsStored(1))).media;
  await phone.untilRetired();
  return { ward, phone, desk, chart, before };
}

export const holdsStored = (count) => (chart) =>
  chart.media.length === count && chart.media.every((media) => media.uploadState === 'stored');
