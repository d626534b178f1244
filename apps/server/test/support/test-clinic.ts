import { randomUUID } from 'node:crypto';
import type { Credentials, Device, DeviceFields, Role, SignInResult, User } from '@clinic-photos/domain';
import { ApiClient, newDevice } from './api-client';

export const TEST_PASSWORD = 'correct horse battery';

/** Someone who is signed in on an approved device. */
export interface TestStaff extends SignInResult, Credentials {
  device: DeviceFields;
  api: ApiClient;
}

export interface TestClinic {
  admin: TestStaff;
  /** An account with a password, which has not signed in anywhere. */
  addAccount(role: Role, displayName?: string): Promise<Credentials & { id: string }>;
  /** Signs in on the given device or a new one, approving it if need be. */
  signIn(credentials: Credentials, device?: DeviceFields): Promise<TestStaff>;
  addStaff(role: Role, displayName?: string): Promise<TestStaff>;
  addDoctor(displayName?: string): Promise<TestStaff>;
  addTherapist(displayName?: string): Promise<TestStaff>;
  approveDevice(deviceId: string): Promise<void>;
  /** Returns the devices that were waiting. */
  approvePendingDevices(): Promise<Device[]>;
  /** After a restore: the admin recovers, gives each of these people their password again, and approves every device. */
  confirmAfterRestore(recoveries: { email: string; code: string }[], staff: Credentials[]): Promise<void>;
}

function newCredentials(role: Role): Credentials {
  return { email: `${role}-${randomUUID().slice(0, 8)}@clinic.example`, password: TEST_PASSWORD };
}

/** Sets up a clinic through the public API. For a second clinic, pass a code from `server.newSetupCode()`. */
export async function createTestClinic({ url, setupCode }: { url: string; setupCode: string }): Promise<TestClinic> {
  const anonymous = new ApiClient(url);

  async function enter(
    path: string,
    { email, password }: Credentials,
    device: DeviceFields,
    more = {},
  ): Promise<TestStaff> {
    const result: SignInResult = await anonymous.post(path, { email, password, ...device, ...more });
    return { ...result, email, password, device, api: new ApiClient(url, result.accessToken) };
  }

  const admin = await enter(
    '/setup',
    newCredentials('admin'),
    newDevice({ deviceKind: 'workstation', deviceLabel: 'Front desk' }),
    {
      code: setupCode,
      clinicName: 'Example Clinic',
      displayName: 'Test Admin',
    },
  );

  const clinic: TestClinic = {
    admin,
    async addAccount(role, displayName = `Test ${role}`) {
      const { email, password } = newCredentials(role);
      const { id, inviteCode } = await admin.api.post('/users', { email, displayName, role });
      await anonymous.post('/auth/accept-invite', { code: inviteCode, password });
      return { id, email, password };
    },
    async signIn({ email, password }, device = newDevice()) {
      const first = await anonymous.call('POST', '/auth/login', { email, password, ...device });
      if (first.body.code === 'device_pending') await clinic.approveDevice(device.deviceId);
      return enter('/auth/login', { email, password }, device);
    },
    addStaff: async (role, displayName) => clinic.signIn(await clinic.addAccount(role, displayName)),
    addDoctor: (displayName) => clinic.addStaff('doctor', displayName),
    addTherapist: (displayName) => clinic.addStaff('therapist', displayName),
    approveDevice: async (deviceId) => void (await admin.api.post(`/devices/${deviceId}/approve`)),
    async approvePendingDevices() {
      const devices: Device[] = (await admin.api.get('/devices')).items;
      const pending = devices.filter((device) => device.status === 'pending');
      for (const device of pending) await clinic.approveDevice(device.id);
      return pending;
    },
    async confirmAfterRestore(recoveries, staff) {
      const code = recoveries.find(({ email }) => email === admin.email)?.code;
      Object.assign(admin, await enter('/auth/recover', admin, admin.device, { code }));
      const users: User[] = (await admin.api.get('/users')).items;
      for (const { email, password } of staff) {
        const { inviteCode } = await admin.api.post(
          `/users/${users.find((user) => user.email === email)?.id}/reset-password`,
        );
        await anonymous.post('/auth/accept-invite', { code: inviteCode, password });
      }
      await clinic.approvePendingDevices();
    },
  };
  return clinic;
}
