import { randomUUID } from 'node:crypto';
import { MINUTE_MS, RECORD_TYPES } from '@clinic-photos/domain';
import { newDevice, TEST_PASSWORD as password } from '@clinic-photos/server/testing';
import { expect } from 'vitest';
import { issueCode } from '../../../../apps/server/src/features/accounts/auth/codes';
import { listParts } from '../../../../apps/server/src/features/files/store';
import { startNewEpoch } from '../../../../apps/server/src/features/oversight/backup/new-epoch';
import { isInHistory } from '../../../../apps/server/src/storage/records/history';
import { type Deed, operate } from './deeds';
import { SimulatedDevice } from './device';

/** What every history begins with: two charts, each with an episode and two photos, and marks on one of those. */
const FIRST_DEEDS = [
  ['createPatient', 1],
  ['createPatient', 6],
  ...[0, 1].map((chart) => ['createEpisode', chart]),
  ...[0, 1, 0, 1].map((chart) => ['createMedia', chart]),
  ['annotate', 0],
] as const;

/** A new clinic with three doctors, a therapist and three phones, and what its history has promised so far. */
export class Clinic {
  id!: string;
  readonly devices: SimulatedDevice[];
  readonly staff: { id: string; email: string; password: string }[] = [];
  readonly revoked = new Set<SimulatedDevice>();
  readonly deeds: Deed[] = [];
  readonly chartIds = new Set<string>();
  /** The order in which records were first met, which unlike their ids is the same in a replay. */
  readonly ages = new Map<string, number>();
  /** Makes each typed value differ from every other. */
  nextNumber = 100;
  /** Each file's parts when the server first called it stored. */
  readonly stored = new Map();
  /** The outbox items that a doctor was shown as refused, and discarded. */
  readonly discarded = new Set<string>();
  /** Once the server has been put back: what each device had pulled by then. */
  pulledBeforeRestore: { device: SimulatedDevice; type: string; id: string }[] | null = null;
  private readonly receipts = new Set<string>();
  private readonly desk = newDevice();
  private readonly admin = { ...this.newUser('admin'), password };
  private tokens = { admin: '', doctor: '' };
  private putBackCopy;

  constructor(
    private readonly world,
    salt: number,
  ) {
    this.devices = [0, 1, 2].map((index) => new SimulatedDevice(world, `${salt} ${index}`));
    world.onReply = async ({ method, url }, reply) => {
      if (reply.statusCode !== 200) return;
      if (reply.headers['sync-receipt']) this.receipts.add(reply.headers['sync-receipt']);
      const mediaId = method === 'PUT' && reply.json().uploadState === 'stored' && url.split('/')[2];
      if (mediaId && !this.stored.has(mediaId)) this.stored.set(mediaId, await this.partsOf(mediaId));
    };
  }

  async open() {
    const { world, devices } = this;
    const { code } = await issueCode(this.scope.db, 'furtherClinic', new Date().toISOString());
    const founded = await this.call('', 'POST', '/setup', { ...this.admin, ...this.desk, code, clinicName: 'Sample' });
    this.id = founded.clinic.id;
    for (const role of ['doctor', 'doctor', 'doctor', 'therapist']) {
      const { id, email, inviteCode } = await this.call(founded.accessToken, 'POST', '/users', this.newUser(role));
      await this.call('', 'POST', '/auth/accept-invite', { code: inviteCode, password });
      this.staff.push({ id, email, password });
    }
    for (const [index, device] of devices.entries()) {
      await device.signIn(this.staff[index]);
      device.firstId = device.status.deviceId;
      await this.call(founded.accessToken, 'POST', `/devices/${device.firstId}/approve`, {});
    }
    await this.signInAtDesk();
    await world.run(MINUTE_MS, () => devices.every((device) => device.showsCharts));
    for (const [name, choice] of FIRST_DEEDS) await operate(this, devices[0], name, choice);
    await world.run(3000);
  }

  newUser(role) {
    return { email: `${randomUUID()}@clinic.example`, displayName: 'Sample', role };
  }

  partsOf = (mediaId) => listParts(this.scope, mediaId);
  tryAsAdmin = (method, url, payload) => this.attempt(this.tokens.admin, method, url, payload);
  tryAsDoctor = (method, url, payload) => this.attempt(this.tokens.doctor, method, url, payload);
  read = (url) => this.call(this.tokens.doctor, 'GET', url);

  async checkReceipts() {
    for (const receipt of this.receipts) {
      expect(await isInHistory(this.scope, receipt), 'what the server acknowledged was committed').toBe(true);
    }
    this.receipts.clear();
  }

  async backUp() {
    await this.world.run(0);
    this.putBackCopy = await this.world.server.backUp(this.id);
  }

  /** Either the `restore` command, after which an admin lets everyone back in, or a copy of the disk that is simply put back. */
  async restore(byCommand: boolean) {
    const { world } = this;
    const { db } = this.scope;
    await world.run(0);
    await this.checkReceipts();
    this.pulledBeforeRestore = [];
    for (const device of this.devices.filter(({ showsCharts }) => showsCharts)) {
      const sight = await device.look(this.chartIds);
      for (const type of RECORD_TYPES) {
        for (const { id, seq } of sight.all(type)) if (seq > 0) this.pulledBeforeRestore.push({ device, type, id });
      }
    }
    world.downtimeMs = 0;
    await this.putBackCopy();
    this.stored.clear();
    if (!byCommand) return;
    await startNewEpoch(db, new Date(world.now).toISOString());
    await db.updateTable('devices').set({ status: 'approved' }).where('status', '=', 'pending').execute();
    await db.updateTable('users').set({ passwordHash: password }).where('clinicId', '=', this.id).execute();
    world.downUntil = 0;
    await world.server.spare();
    await this.signInAtDesk();
  }

  private get scope() {
    return { db: this.world.server.storage.db, clinicId: this.id };
  }

  private async signInAtDesk() {
    const signIn = async (account) =>
      (await this.call('', 'POST', '/auth/login', { ...account, ...this.desk })).accessToken;
    this.tokens = { admin: await signIn(this.admin), doctor: await signIn(this.staff[0]) };
  }

  private attempt(token, method, url, payload?) {
    return this.world.inject({ method, url, payload, headers: { authorization: `Bearer ${token}` } });
  }

  private async call(token, method, url, payload?) {
    const reply = await this.attempt(token, method, url, payload);
    expect(reply?.statusCode, `${method} ${url}`).toBe(200);
    return url.endsWith('/content') ? reply.rawPayload : reply.json();
  }
}
