import { randomBytes } from 'node:crypto';
import { DAY_MS } from '@clinic-photos/domain';
import { ApiError, InputError, OfflineError, StorageFullError } from '../../src';
import { CHOICES, operate } from './deeds';

/** What the device refused was never confirmed. */
export function allowRefusal(error) {
  if (![StorageFullError, InputError, OfflineError, ApiError].some((kind) => error instanceof kind)) throw error;
}

/** What can happen in a history. Each gets the world, the clinic, one of its devices, an operation and a number below `CHOICES`. */
export const ACTIONS = {
  shoot: ({ clinic, device, choice }) => operate(clinic, device, 'createMedia', choice),
  annotate: ({ clinic, device, choice }) => operate(clinic, device, 'annotate', choice),
  operate: ({ clinic, device, operation, choice }) => operate(clinic, device, operation, choice),
  /** Two doctors do the same to one record, each without sight of the other. */
  async clash({ clinic, device, operation, choice }) {
    await operate(clinic, device, operation, choice);
    await operate(clinic, clinic.devices[(clinic.devices.indexOf(device) + 1) % 3], operation, choice);
  },
  signOut: ({ device, choice }) => choice % 2 === 0 && device.use(({ session }) => session.signOut()),
  async changeUser({ clinic, device, choice }) {
    if (clinic.revoked.has(device)) return;
    if (choice % 3) await device.use(({ session }) => session.signOut());
    await device.signIn(clinic.staff[choice % clinic.staff.length]);
  },
  invite: ({ clinic }) => clinic.tryAsAdmin('POST', '/users', clinic.newUser('therapist')),
  toggleNetwork: ({ device }) => (device.offline = !device.offline),
  crashDevice: ({ device, choice }) => device.life.doom(choice >> 1),
  /** A doctor works out of reach and pockets the phone, which then finds the network. The app is suspended or ended. */
  async pocket({ world, clinic, device, operation, choice }) {
    device.offline = true;
    for (const name of ['createMedia', operation]) await operate(clinic, device, name, choice).catch(allowRefusal);
    await world.run(0);
    device.handOver(`${operation} ${choice}`);
    device.suspend(choice * 5000);
    device.offline = false;
    if (choice % 3 === 0) device.life.end();
  },
  crashServer({ world, choice }) {
    world.downtimeMs = choice * 1000;
    return choice % 3 ? world.server.crashAfter(2 * choice) : (world.server.diesInCommit = true);
  },
  toggleFullDisk({ world, device, choice }) {
    if (choice % 3 === 0) world.server.diskIsFull = !world.server.diskIsFull;
    else device.disk.full = !device.disk.full;
    device.hasBeenFull ||= device.disk.full;
  },
  skewClock: ({ device, choice }) => (device.clockLeadMs = (choice - CHOICES / 2) * 30 * DAY_MS),
  async revoke({ device, clinic, choice }) {
    if (device === clinic.devices[0] || clinic.revoked.has(device) || choice % 2) return;
    clinic.revoked.add(device);
    await revoke(clinic, device);
  },
  /** A faulty client sends other bytes for a file that is stored. */
  async overwrite({ clinic, choice }) {
    const stored = clinic.deeds.filter(({ created }) => clinic.stored.has(created?.id));
    const { created, shot } = stored[choice % stored.length] ?? {};
    if (shot) await clinic.tryAsDoctor('PUT', `/media/${created.id}/content`, randomBytes(shot.bytes));
  },
  wait: ({ world }) => world.run(30_000),
};

/** It may meet a crash, so the end of a history asks again. */
export function revoke(clinic, device) {
  return clinic.tryAsAdmin('POST', `/devices/${device.firstId}/revoke`, {});
}
