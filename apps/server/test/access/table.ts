import { RECORD_OPERATIONS } from '@clinic-photos/domain';
import { randomUUID } from 'node:crypto';
import { issueRecoveryCode } from '../../src/features/accounts/auth/password-codes';
import { newMedia, newPatient } from '../fixtures';
import { ApiClient, newDevice, TEST_PASSWORD as password } from '../support';
import type { CallerName, Standing } from './callers';
import { marks, type Scene, shotList, tracing } from './scene';

interface Call {
  /** Fills `{id}` in the path. */
  id?: string;
  query?: Record<string, string>;
  body?: unknown;
  headers?: Record<string, string>;
}

export interface Row {
  who: 'anyone' | Standing[];
  /** A valid call, on records that exist. */
  call?: (scene: Scene) => Call | Promise<Call>;
  /** The call names something of our clinic, so another clinic gets 404. */
  namesOurs?: boolean;
  /** What an admitted caller gets, if not 200. */
  status?: number;
  /** Callers whose status is not the usual one. */
  except?: Partial<Record<CallerName, number>>;
}

const ADMIN: Standing[] = ['admin'];
const DOCTOR: Standing[] = ['doctor'];
const READERS: Standing[] = ['doctor', 'therapist'];
const SENDERS: Standing[] = ['doctor', 'uploadToken'];
const READERS_AND_SENDERS: Standing[] = ['doctor', 'therapist', 'uploadToken'];
const BRIDGES_ONLY: Standing[] = [];
const EXPORTERS: Standing[] = ['doctor', 'admin'];

const open = (call?: Row['call']): Row => ({ who: 'anyone', call });
/** The call names no record: each clinic is answered from its own. */
const own = (who: Standing[], call?: Row['call']): Row => ({ who, call });
const ours = (who: Standing[], call: Row['call'], except?: Row['except']): Row => ({
  who,
  call,
  except,
  namesOurs: true,
});

/** Queued work for an unknown patient is never refused: it goes to the sender's own Needs filing. */
const KEPT_BY_SENDER = { foreignUploadToken: 200 };

const create = (fields = {}) => ({ body: { id: randomUUID(), ...fields } });
const newUser = (role = 'doctor') => ({ email: `${randomUUID()}@clinic.example`, displayName: 'New', role });
const wording = () => create(RECORD_OPERATIONS.wordConsent.example(1));
const consent = (patientId) => create({ patientId, ...RECORD_OPERATIONS.giveConsent.example(1) });
const reason = { reason: 'A reason' };

const emptyReport = { outputs: [], deliveries: [], strayCopies: [] };

async function newBridge({ doctor }: Scene) {
  const { deviceId, deviceSecret } = newDevice();
  return { deviceId, deviceSecret, code: (await doctor.api.post('/bridges', { label: 'PACS' })).code };
}

async function enrolledBridge(scene: Scene) {
  const proof = await newBridge(scene);
  await scene.anonymous.post('/bridge/enrol', proof);
  await scene.clinic.approveDevice(proof.deviceId);
  return { proof, api: new ApiClient(scene.server.url, `bridge.${proof.deviceId}.${proof.deviceSecret}`) };
}

async function strayCopyId(scene: Scene) {
  const { mediaId, mrn } = scene;
  const copy = { id: randomUUID(), output: 'pacs', mediaId, mrn, date: '2025-03-01', reason: 'moved', uid: '2.25.1' };
  await (await enrolledBridge(scene)).api.post('/bridge/report', { ...emptyReport, strayCopies: [copy] });
  return copy.id;
}

async function pendingDeviceId({ anonymous, doctor }: Scene) {
  const device = newDevice();
  await anonymous.call('POST', '/auth/login', { email: doctor.email, password, ...device });
  return device.deviceId;
}

async function conflictId({ addPatient, api }: Scene) {
  const id = await addPatient();
  await api.patch(`/patients/${id}`, { diagnosisTitle: 'Other', seen: { diagnosisTitle: null } });
  return (await api.get(`/conflicts?patientId=${id}`)).items[0].id;
}

/** Who may call each route, written out apart from the server's own declarations. */
export const ROWS: Record<string, Row> = {
  'GET /health': open(),
  'GET /openapi.json': open(),
  'GET /signing-key': open(),
  'POST /setup': open(async ({ server }) => ({
    body: { code: await server.newSetupCode(), clinicName: 'New', ...newUser(), password, ...newDevice() },
  })),
  'POST /auth/login': open(({ doctor }) => ({ body: { email: doctor.email, password, ...doctor.device } })),
  'POST /auth/refresh': open(({ doctor }) => ({ body: { refreshToken: doctor.refreshToken } })),
  'POST /auth/logout': open(() => ({ body: { refreshToken: 'ended already' } })),
  'POST /auth/end-session': open(() => ({ body: { sessionId: randomUUID() } })),
  'POST /auth/accept-invite': open(async ({ admin }) => ({
    body: { code: (await admin.post('/users', newUser())).inviteCode, password },
  })),
  'POST /auth/recover': open(async ({ admin, server }) => {
    const { code } = await issueRecoveryCode(server.services, (await admin.post('/users', newUser('admin'))).email);
    return { body: { code, password, ...newDevice() } };
  }),
  // A change that succeeded would end the sessions of the other callers.
  'POST /auth/change-password': {
    ...own([...READERS, 'admin'], () => ({ body: { currentPassword: 'wrong', newPassword: '' } })),
    status: 400,
  },
  'POST /auth/device-status': open(({ doctor }) => ({ body: doctor.device })),

  'GET /users': own(ADMIN),
  'POST /users': own(ADMIN, () => ({ body: newUser() })),
  'PATCH /users/{id}': ours(ADMIN, ({ doctor }) => ({ id: doctor.user.id, body: { displayName: 'Renamed' } })),
  'POST /users/{id}/reset-password': ours(ADMIN, ({ admin }) => admin.post('/users', newUser())),
  'GET /status': own(ADMIN),
  'POST /status/key-kept': own(ADMIN),
  'POST /bridges': own(DOCTOR, () => ({ body: { label: 'Shared drive' } })),
  'POST /bridge/enrol': open(async (scene) => ({ body: await newBridge(scene) })),
  'POST /bridge/standing': open(async (scene) => ({ body: (await enrolledBridge(scene)).proof })),
  'GET /bridge/changes': own(BRIDGES_ONLY),
  'GET /bridge/files/{id}': own(BRIDGES_ONLY, ({ mediaId }) => ({ id: mediaId })),
  'POST /bridge/report': own(BRIDGES_ONLY, () => ({ body: emptyReport })),
  'GET /media/{id}/deliveries': ours(READERS, ({ mediaId }) => ({ id: mediaId })),
  'GET /stray-copies': own(ADMIN),
  'POST /stray-copies/{id}/done': ours(ADMIN, async (scene) => ({ id: await strayCopyId(scene) })),
  'GET /devices': own(ADMIN),
  'PATCH /devices/{id}': ours(ADMIN, async (scene) => ({
    id: await pendingDeviceId(scene),
    body: { label: 'Theatre' },
  })),
  'POST /devices/{id}/approve': ours(ADMIN, async (scene) => ({ id: await pendingDeviceId(scene) })),
  'POST /devices/{id}/revoke': ours(ADMIN, async (scene) => ({ id: await pendingDeviceId(scene) })),
  'GET /audit-events': own(ADMIN, ({ mrn }) => ({ query: { mrn, downloads: 'true' } })),
  'POST /audit-events': ours(READERS_AND_SENDERS, ({ patientId, mediaId }) =>
    create({ action: 'view', targetType: 'media', targetId: mediaId, patientId, at: new Date().toISOString() }),
  ),
  'GET /evidence': ours(EXPORTERS, ({ mrn }) => ({ query: { mrn } })),
  'POST /exports': ours(EXPORTERS, ({ patientId }) => create({ patientId, annotations: true })),
  'POST /exports/{id}/cut-short': ours(EXPORTERS, async ({ api, admin, patientId }) => {
    for (const exporter of [api, admin])
      await exporter.post('/exports', create({ patientId, annotations: false }).body);
    return { id: randomUUID(), body: { patientId } };
  }),
  'GET /patients/{id}/exports': ours(DOCTOR, ({ patientId }) => ({ id: patientId })),

  'GET /patients': own(READERS, ({ mrn }) => ({ query: { mrn } })),
  'POST /patients': own(SENDERS, () => ({ body: newPatient() })),
  'POST /lookup': own(READERS, ({ mrn }) => ({ body: { path: `/patients?mrn=${mrn}` } })),
  'GET /patients/{id}': ours(READERS, ({ patientId }) => ({ id: patientId })),
  'GET /patients/{id}/chart': ours(READERS, ({ patientId }) => ({ id: patientId })),
  'PATCH /patients/{id}': ours(DOCTOR, ({ patientId }) => ({ id: patientId, body: { sex: 'X' } })),
  'POST /patients/{id}/delete': ours(DOCTOR, async ({ addPatient }) => ({ id: await addPatient(), body: reason })),
  'POST /patients/{id}/restore': ours(DOCTOR, async ({ addPatient, api }) => ({
    id: (await api.post(`/patients/${await addPatient()}/delete`, reason)).id,
    body: {},
  })),
  'POST /patients/{id}/merge': ours(DOCTOR, async ({ addPatient }) => ({
    id: await addPatient(),
    body: { intoPatientId: await addPatient(), ...reason },
  })),
  'POST /patients/{id}/unmerge': ours(DOCTOR, async ({ addPatient, api }) => {
    const id = await addPatient();
    await api.post(`/patients/${id}/merge`, { intoPatientId: await addPatient(), ...reason });
    return { id, body: reason };
  }),
  'GET /conflicts': own(READERS),
  'GET /conflicts/{id}': ours(READERS, async (scene) => ({ id: await conflictId(scene) })),
  'POST /conflicts/{id}/settle': ours(DOCTOR, async (scene) => ({
    id: await conflictId(scene),
    body: { keep: 'current' },
  })),
  'GET /icd/search': own(DOCTOR, () => ({ query: { q: 'acne' } })),

  'GET /episodes': own(READERS, ({ patientId }) => ({ query: { patientId } })),
  'POST /episodes': ours(
    SENDERS,
    ({ patientId }) => create({ patientId, title: 'New', procedureDate: '2025-03-01' }),
    KEPT_BY_SENDER,
  ),
  'GET /episodes/{id}': ours(READERS, ({ episodeId }) => ({ id: episodeId })),
  'PATCH /episodes/{id}': ours(DOCTOR, ({ episodeId }) => ({ id: episodeId, body: { procedureDate: '2025-03-02' } })),
  'POST /episodes/{id}/delete': ours(DOCTOR, async ({ addEpisode }) => ({ id: await addEpisode(), body: reason })),
  'POST /episodes/{id}/merge': ours(DOCTOR, async ({ addEpisode, episodeId }) => ({
    id: await addEpisode(),
    body: { intoEpisodeId: episodeId },
  })),
  'POST /episodes/{id}/move': ours(DOCTOR, async ({ addEpisode, addPatient }) => ({
    id: await addEpisode(),
    body: { patientId: await addPatient(), ...reason },
  })),
  'GET /sites': own(READERS, ({ patientId }) => ({ query: { patientId } })),
  'POST /sites': ours(SENDERS, ({ patientId }) => create({ patientId, name: 'Heel' }), KEPT_BY_SENDER),
  'GET /sites/{id}': ours(READERS, async ({ addSite }) => ({ id: await addSite() })),
  'PATCH /sites/{id}': ours(DOCTOR, async ({ addSite }) => ({ id: await addSite(), body: { closed: true } })),
  'POST /sites/{id}/merge': ours(DOCTOR, async ({ addSite }) => ({
    id: await addSite(),
    body: { intoSiteId: await addSite() },
  })),
  'GET /measurements': own(READERS, ({ mediaId }) => ({ query: { mediaId } })),
  'POST /measurements': ours(SENDERS, ({ mediaId }) => create({ mediaId, ...tracing })),
  'GET /measurements/{id}': ours(READERS, ({ measurementId }) => ({ id: measurementId })),
  'GET /visit-notes': own(READERS, ({ patientId }) => ({ query: { patientId } })),
  'POST /visit-notes': ours(SENDERS, ({ episodeId }) => create({ episodeId, date: '2025-03-01', text: 'Dry' })),
  'GET /visit-notes/{id}': ours(READERS, ({ visitNoteId }) => ({ id: visitNoteId })),
  'PATCH /visit-notes/{id}': ours(DOCTOR, ({ visitNoteId }) => ({ id: visitNoteId, body: { text: 'Moist' } })),

  'GET /media': own(READERS, ({ patientId }) => ({ query: { patientId } })),
  'POST /media': ours(SENDERS, ({ chart, photo }) => ({ body: newMedia(chart, photo) }), KEPT_BY_SENDER),
  // A therapist's device may send back a file that the server has lost, so the file is looked up first.
  'PUT /media/{id}/content': ours(
    SENDERS,
    async ({ api, chart, photo }) => ({ id: (await api.post('/media', newMedia(chart, photo))).id, body: photo }),
    { foreignTherapist: 404 },
  ),
  // Held here. Its own call is checked when it is delivered.
  'POST /parcels': {
    who: READERS_AND_SENDERS,
    status: 204,
    call: () => ({
      headers: { 'parcel-label': JSON.stringify({ name: 'b', after: 'a', method: 'POST', path: '/patients' }) },
      body: Buffer.alloc(40),
    }),
  },
  'POST /media/{id}/resend': ours(READERS_AND_SENDERS, ({ mediaId }) => ({ id: mediaId, body: {} })),
  'GET /media/{id}': ours(READERS, ({ mediaId }) => ({ id: mediaId })),
  'GET /media/{id}/content': ours(READERS, ({ dicomId }) => ({ id: dicomId })),
  'GET /media/{id}/thumbnail': ours(READERS, ({ mediaId }) => ({ id: mediaId })),
  'GET /media/{id}/preview': ours(READERS, ({ mediaId }) => ({ id: mediaId })),
  'GET /media/{id}/frame': ours(READERS, ({ dicomId }) => ({ id: dicomId })),
  'GET /media/{id}/eyes': ours(READERS, ({ mediaId }) => ({ id: mediaId })),
  'GET /media/{id}/alignment': ours(READERS, ({ mediaId, afterId }) => ({ id: afterId, query: { to: mediaId } })),
  'POST /media/{id}/delete': ours(DOCTOR, async ({ addPhoto }) => ({ id: await addPhoto(), body: reason })),
  'POST /media/{id}/restore': ours(DOCTOR, ({ mediaId }) => ({ id: mediaId, body: {} })),
  'POST /media/refile': ours(DOCTOR, ({ afterId }) => ({ body: { mediaIds: [afterId], phase: 'post' } })),

  'GET /annotations': own(READERS, ({ mediaId }) => ({ query: { mediaId } })),
  'POST /annotations': ours(SENDERS, ({ mediaId }) => create({ mediaId, ...marks })),
  'GET /annotations/{id}': ours(READERS, ({ annotationId }) => ({ id: annotationId })),
  'GET /consents': own(READERS, ({ patientId }) => ({ query: { patientId } })),
  'POST /consents': ours(SENDERS, ({ patientId }) => consent(patientId), KEPT_BY_SENDER),
  'GET /consents/{id}': ours(READERS, async ({ api, patientId }) => ({
    id: (await api.post('/consents', consent(patientId).body)).id,
  })),
  'POST /consents/withdrawals': ours(
    SENDERS,
    ({ patientId }) => create({ patientId, purposes: ['care'], ...reason }),
    KEPT_BY_SENDER,
  ),
  'GET /consent-wordings': own(READERS),
  'POST /consent-wordings': own(SENDERS, wording),
  'GET /consent-wordings/{id}': ours(READERS, async ({ api }) => ({
    id: (await api.post('/consent-wordings', wording().body)).id,
  })),

  'GET /comparisons': own(READERS, ({ patientId }) => ({ query: { patientId } })),
  'POST /comparisons': ours(SENDERS, ({ pair }) => create(pair)),
  'GET /comparisons/{id}': ours(READERS, ({ comparisonId }) => ({ id: comparisonId })),
  'PATCH /comparisons/{id}': ours(DOCTOR, ({ comparisonId }) => ({ id: comparisonId, body: { note: 'Corrected' } })),
  'POST /comparisons/{id}/withdraw': ours(DOCTOR, async ({ api, pair }) => ({
    id: (await api.post('/comparisons', create(pair).body)).id,
    body: reason,
  })),
  'GET /shot-lists': own(READERS),
  'POST /shot-lists': own(SENDERS, () => create({ ...shotList, name: randomUUID() })),
  'PATCH /shot-lists/{id}': ours(DOCTOR, ({ shotListId }) => ({ id: shotListId, body: { retired: false } })),
  'GET /shot-lists/{id}': ours(READERS, ({ shotListId }) => ({ id: shotListId })),

  'GET /bundles': own(READERS),
  'POST /bundles': own(SENDERS, () => create()),
  'GET /bundles/{id}': ours(READERS, ({ bundleId }) => ({ id: bundleId })),
  'POST /bundles/{id}/file': ours(DOCTOR, async ({ addBundle, patientId }) => ({
    id: await addBundle(),
    body: { patientId },
  })),
  'POST /bundles/{id}/delete': ours(DOCTOR, async ({ addBundle }) => ({ id: await addBundle(), body: reason })),
  'POST /bundles/held-edits': ours(
    SENDERS,
    ({ patientId }) => ({
      query: { kind: 'editPatient', targetId: patientId, chartId: patientId },
      body: { changeId: randomUUID(), sex: 'M' },
    }),
    { ...KEPT_BY_SENDER, foreignDoctor: 200 },
  ),

  'GET /sync': own(['doctor', 'therapist', 'admin']),
  'POST /sync/upload-token': own(DOCTOR),
  'POST /sync/receipts': own(READERS, () => ({ body: { receipts: [] } })),
  // Nothing is lost here, and a cursor is signed for its clinic and its device.
  'POST /sync/recover': {
    who: READERS,
    call: async ({ api }) => ({ body: { cursor: (await api.get('/sync?limit=1')).cursor, changes: [] } }),
    except: { doctor: 409, therapist: 403, foreignDoctor: 400, foreignTherapist: 400 },
  },
};
