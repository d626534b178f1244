import { randomBytes, randomUUID } from 'node:crypto';
import type { DeviceFields, InvitedUser, Login, NewUser, Role, Tokens } from '@clinic-photos/domain';
import { ApiClient, ApiRefusal } from './api-client';
import type { ServerProcess } from './server-process';

export interface Account extends NewUser {
  password: string;
}

export interface StaffMember extends Account {
  api: ApiClient;
}

function newDevice(deviceLabel: string): DeviceFields {
  return {
    deviceId: randomUUID(),
    deviceSecret: randomBytes(24).toString('hex'),
    deviceKind: 'workstation',
    deviceLabel,
  };
}

/** Registers the device of a sign-in and approves it. A sign-in that fails for another reason changes nothing. */
export async function enrolDevice(admin: ApiClient, login: Login): Promise<void> {
  try {
    await new ApiClient(admin.url).post('/auth/login', login);
  } catch (error) {
    if (!(error instanceof ApiRefusal)) throw error;
    if (error.code === 'device_pending') await admin.approveDevice(login.deviceId);
  }
}

export interface Clinic extends Record<Role, StaffMember> {
  addStaff(account: Account): Promise<StaffMember>;
}

/** Sets up a new server's clinic through the public API. Its three people share one approved device. */
export async function setUpClinic(server: ServerProcess, clinicName: string, password: string): Promise<Clinic> {
  const nobody = new ApiClient(server.url);
  const device = newDevice('Records office');
  const accountOf = (role: Role, displayName: string): Account => ({
    role,
    displayName,
    email: `${role}@clinic.example`,
    password,
  });
  const signIn = async (route: string, account: Account, more?: object): Promise<StaffMember> => ({
    ...account,
    api: new ApiClient(server.url, await nobody.post<Tokens>(route, { ...account, ...device, ...more })),
  });

  const code = await server.setupCode();
  const admin = await signIn('/setup', accountOf('admin', 'Alex Example'), { code, clinicName });
  const addStaff = async (account: Account): Promise<StaffMember> => {
    const { email, displayName, role } = account;
    const { inviteCode } = await admin.api.post<InvitedUser>('/users', { email, displayName, role });
    await nobody.post('/auth/accept-invite', { code: inviteCode, password: account.password });
    return signIn('/auth/login', account);
  };
  const [doctor, therapist] = await Promise.all([
    addStaff(accountOf('doctor', 'Dr Dana Example')),
    addStaff(accountOf('therapist', 'Theo Example')),
  ]);
  return { admin, doctor, therapist, addStaff };
}
