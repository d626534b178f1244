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

export function newDevice(deviceLabel: string): DeviceFields {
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

const NAMES = { admin: 'Alex Example', doctor: 'Dr Dana Example', therapist: 'Theo Example' };

function accountOf(role: Role, password: string): Account {
  return { role, displayName: NAMES[role], email: `${role}@clinic.example`, password };
}

export async function signInOn(url: string, account: Account, device: DeviceFields): Promise<StaffMember> {
  const tokens = await new ApiClient(url).post<Tokens>('/auth/login', { ...account, ...device });
  return { ...account, api: new ApiClient(url, tokens) };
}

async function addStaff(admin: ApiClient, account: Account, device: DeviceFields): Promise<StaffMember> {
  const { email, displayName, role } = account;
  const { inviteCode } = await admin.post<InvitedUser>('/users', { email, displayName, role });
  await new ApiClient(admin.url).post('/auth/accept-invite', { code: inviteCode, password: account.password });
  return signInOn(admin.url, account, device);
}

async function staffed(
  admin: StaffMember,
  device: DeviceFields,
  join: (account: Account) => Promise<StaffMember>,
): Promise<Clinic> {
  const [doctor, therapist] = await Promise.all([
    join(accountOf('doctor', admin.password)),
    join(accountOf('therapist', admin.password)),
  ]);
  return { admin, doctor, therapist, addStaff: (account) => addStaff(admin.api, account, device) };
}

/** Sets up a new server's clinic through the public API. Its three people share one approved device. */
export async function setUpClinic(
  server: ServerProcess,
  clinicName: string,
  password: string,
  device = newDevice('Records office'),
): Promise<Clinic> {
  const account = accountOf('admin', password);
  const setup = { ...account, ...device, clinicName, code: await server.setupCode() };
  const api = new ApiClient(server.url, await new ApiClient(server.url).post<Tokens>('/setup', setup));
  return staffed({ ...account, api }, device, (colleague) => addStaff(api, colleague, device));
}

/** Signs the same three people in again, on the device that `setUpClinic` was given. */
export async function returnToClinic(url: string, password: string, device: DeviceFields): Promise<Clinic> {
  const signIn = (account: Account): Promise<StaffMember> => signInOn(url, account, device);
  return staffed(await signIn(accountOf('admin', password)), device, signIn);
}
