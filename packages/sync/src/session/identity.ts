import type { DeviceFields, DeviceProof } from '@clinic-photos/domain';
import { toBase64 } from '../bytes';
import type { Ports } from '../ports';

const IDENTITY_SECRET = 'identity';

interface StoredIdentity extends DeviceProof {
  /** Whether a server has been told of this device, and so may revoke it. */
  enrolled: boolean;
  /** Who waits here for the device's approval. */
  waiting?: { email: string; shortCode: string };
}

/** The id and secret by which the server knows this device. */
export class Identity {
  private stored: StoredIdentity;

  constructor(private readonly ports: Ports) {
    this.stored = freshIdentity(ports);
  }

  async load(): Promise<void> {
    const saved = await this.ports.secrets.get(IDENTITY_SECRET);
    if (saved) this.stored = JSON.parse(saved) as StoredIdentity;
    else await this.save(this.stored);
  }

  get deviceId(): string {
    return this.stored.deviceId;
  }

  get enrolled(): boolean {
    return this.stored.enrolled;
  }

  get waiting(): StoredIdentity['waiting'] {
    return this.stored.waiting;
  }

  get proof(): DeviceProof {
    return { deviceId: this.stored.deviceId, deviceSecret: this.stored.deviceSecret };
  }

  get fields(): DeviceFields {
    return { ...this.proof, deviceKind: this.ports.device.kind, deviceLabel: this.ports.device.label };
  }

  /** Names the key that the server derives for this device in the clinic. */
  keyIdFor(clinicId: string): string {
    return `${clinicId}.${this.deviceId}`;
  }

  /** False for a key of the device that this one was before it was revoked. */
  ownsKey(keyId: string): boolean {
    return keyId.endsWith(`.${this.deviceId}`);
  }

  async markEnrolled(waiting?: StoredIdentity['waiting']): Promise<void> {
    if (!this.enrolled || waiting || this.waiting) await this.save({ ...this.stored, enrolled: true, waiting });
  }

  /** A wiped device enrols again as a new one. */
  renew(): Promise<void> {
    return this.save(freshIdentity(this.ports));
  }

  private async save(identity: StoredIdentity): Promise<void> {
    await this.ports.secrets.set(IDENTITY_SECRET, JSON.stringify(identity));
    this.stored = identity;
  }
}

function freshIdentity({ crypto }: Ports): StoredIdentity {
  return { deviceId: crypto.randomUuid(), deviceSecret: toBase64(crypto.randomBytes(32)), enrolled: false };
}
