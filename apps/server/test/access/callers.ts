import type { Role } from '@clinic-photos/domain';
import { decodeJwt } from 'jose';
import type { World } from '../fixtures';
import { ApiClient, createTestClinic, newDevice, type TestStaff } from '../support';

export type Standing = Role | 'uploadToken';

interface Caller {
  api: ApiClient;
  /** Absent for a caller whom the server must not recognise. */
  standing?: Standing;
  foreign?: boolean;
}

export async function callersOf({ server, clinic, admin, anonymous, doctor }: World) {
  const bearing = (token: string | null) => new ApiClient(server.url, token);
  const other = await createTestClinic({ url: server.url, setupCode: await server.newSetupCode() });
  const foreignDoctor = await other.addDoctor();

  // A pending device is given no token, so this is the one that it would hold: of a live session, and well signed.
  async function pending({ email, password, user, accessToken }: TestStaff) {
    const device = newDevice();
    await anonymous.call('POST', '/auth/login', { email, password, ...device });
    const actor = { clinicId: user.clinicId, userId: user.id, deviceId: device.deviceId };
    const [{ tokens }, sessionId] = [server.services, String(decodeJwt(accessToken).sid)];
    return {
      api: bearing(await tokens.signAccess(actor, user.role, sessionId)),
      uploads: bearing(await tokens.signUpload(actor, user.role, sessionId)),
    };
  }

  async function revoked(role: Role, stolen = false) {
    const staff = await clinic.addStaff(role);
    await admin.post(`/devices/${staff.device.deviceId}/revoke`, { stolen });
    return staff;
  }

  async function deactivated(role: Role) {
    const staff = await clinic.addStaff(role);
    await admin.patch(`/users/${staff.user.id}`, { active: false });
    return staff;
  }

  const callers = {
    noToken: { api: anonymous },
    refreshToken: { api: bearing(doctor.refreshToken) },
    pendingDoctor: { api: (await pending(doctor)).api },
    pendingUploadToken: { api: (await pending(doctor)).uploads },
    pendingAdmin: { api: (await pending(clinic.admin)).api },
    revokedDoctor: { api: (await revoked('doctor')).api },
    revokedAdmin: { api: (await revoked('admin')).api },
    stolenUploadToken: { api: bearing((await revoked('doctor', true)).uploadToken) },
    deactivatedDoctor: { api: (await deactivated('doctor')).api },
    deactivatedAdmin: { api: (await deactivated('admin')).api },
    foreignDoctor: { api: foreignDoctor.api, standing: 'doctor', foreign: true },
    foreignTherapist: { api: (await other.addTherapist()).api, standing: 'therapist', foreign: true },
    foreignAdmin: { api: other.admin.api, standing: 'admin', foreign: true },
    foreignUploadToken: { api: bearing(foreignDoctor.uploadToken), standing: 'uploadToken', foreign: true },
    admin: { api: admin, standing: 'admin' },
    therapist: { api: (await clinic.addTherapist()).api, standing: 'therapist' },
    uploadToken: { api: bearing(doctor.uploadToken), standing: 'uploadToken' },
    doctor: { api: doctor.api, standing: 'doctor' },
  } satisfies Record<string, Caller>;
  return callers as Record<keyof typeof callers, Caller>;
}

export type Callers = Awaited<ReturnType<typeof callersOf>>;
export type CallerName = keyof Callers;
