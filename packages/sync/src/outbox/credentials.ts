import { decodeJson, encodeJson } from '../bytes';
import type { DurableStore } from '../ports';
import { deletions } from '../storage/sealed-store';
import type { Envelope } from './entry';
import { OUTBOX_PREFIX } from './outbox';

const CREDENTIAL_PREFIX = `${OUTBOX_PREFIX}credential/`;

type Holder = Pick<Envelope, 'keyId' | 'authorId'>;
type Credential = Holder & { token: string };

function credentialKey({ keyId, authorId }: Holder): string {
  return `${CREDENTIAL_PREFIX}${keyId}.${authorId}`;
}

/** Upload-only tokens, one per author, under which unsent work goes up after its author's session has ended. */
export class UploadCredentials {
  private readonly held = new Map<string, Credential>();

  constructor(private readonly store: DurableStore) {}

  async load(): Promise<void> {
    for (const bytes of await this.store.getMany(await this.store.keys(CREDENTIAL_PREFIX))) {
      const credential = bytes && (decodeJson(bytes) as Credential);
      if (credential) this.held.set(credentialKey(credential), credential);
    }
  }

  tokenFor(holder: Holder): string | undefined {
    return this.held.get(credentialKey(holder))?.token;
  }

  async keep(credential: Credential): Promise<void> {
    await this.store.commit([{ key: credentialKey(credential), value: encodeJson(credential) }]);
    this.held.set(credentialKey(credential), credential);
  }

  async dropWhere(isSpent: (holder: Holder) => boolean): Promise<void> {
    const keys = [...this.held.values()].filter(isSpent).map(credentialKey);
    if (keys.length === 0) return;
    await this.store.commit(deletions(keys));
    for (const key of keys) this.held.delete(key);
  }
}
