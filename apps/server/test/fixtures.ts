import { createHash, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { afterAll, beforeAll } from 'vitest';
import {
  ApiClient,
  createTestClinic,
  startTestServer,
  type TestClinic,
  type TestServer,
  type TestServerOptions,
  type TestStaff,
} from './support';

export interface World {
  server: TestServer;
  clinic: TestClinic;
  admin: ApiClient;
  doctor: TestStaff;
  api: ApiClient;
  anonymous: ApiClient;
}

export async function createWorld(options?: TestServerOptions): Promise<World> {
  const server = await startTestServer(options);
  const clinic = await createTestClinic(server);
  const doctor = await clinic.addDoctor();
  return { server, clinic, doctor, admin: clinic.admin.api, api: doctor.api, anonymous: new ApiClient(server.url) };
}

/** One server, with a clinic and a doctor, for a whole test file. */
export function useWorld(options?: TestServerOptions) {
  const world = {} as World;
  beforeAll(async () => void Object.assign(world, await createWorld(options)));
  afterAll(() => world.server.stop());
  return world;
}

export const sha256 = (bytes: Buffer) => createHash('sha256').update(bytes).digest('hex');

export const refusal = (status: number, code: string) => ({ status, body: { code } });

export function newPatient(fields = {}) {
  const id = randomUUID();
  return { id, mrn: id.slice(0, 13), fullName: 'Sample Patient', dob: '1980-02-29', sex: 'F', ...fields };
}

export interface ChartIds {
  patientId: string;
  episodeId: string;
}

export async function addChart(api: ApiClient, fields = {}): Promise<ChartIds> {
  const patient = await api.post('/patients', newPatient(fields));
  const episode = await api.post('/episodes', {
    id: randomUUID(),
    patientId: patient.id,
    title: 'Rhinoplasty',
    procedureDate: '2025-03-01',
  });
  return { patientId: patient.id, episodeId: episode.id };
}

export function newMedia(chart: ChartIds, content: Buffer, fields = {}) {
  return {
    id: randomUUID(),
    ...chart,
    kind: 'photo',
    phase: 'pre',
    capturedAt: '2025-03-01T23:30:00+09:00',
    sha256: sha256(content),
    bytes: content.length,
    ...fields,
  };
}

export async function addMedia(api: ApiClient, chart: ChartIds, content: Buffer = Buffer.from('content'), fields = {}) {
  const media = await api.post('/media', newMedia(chart, content, fields));
  await api.ok('PUT', media.uploadUrl, content);
  return api.get(`/media/${media.id}`);
}

export function putPart(api: ApiClient, url: string, content: Buffer, start: number, end: number) {
  return api.call('PUT', url, content.subarray(start, end), {
    'content-range': `bytes ${start}-${end - 1}/${content.length}`,
  });
}

export function drawPicture(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: '#c98' } }).jpeg();
}
