import { Refusal, systemCodeOf } from '../runtime/errors';

/** What devices are told of any storage that fails. */
export class StorageRefusal extends Refusal {
  constructor() {
    super(503, 'storage_unavailable', "The server's storage is full or unavailable. Try again later");
  }
}

/** A failure of PostgreSQL or S3 that trying again later can mend. */
export class StorageUnavailable extends StorageRefusal {
  /** For the operator. */
  readonly reason: string;

  constructor(service: 'PostgreSQL' | 'S3', cause: unknown) {
    super();
    this.reason = `${service} cannot be used: ${(cause as Error).message || systemCodeOf(cause)}`;
  }
}
