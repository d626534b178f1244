import { Refusal, systemCodeOf } from './errors';

/** A failure of PostgreSQL or S3 that trying again later can mend. Devices are answered with 503. */
export class StorageUnavailable extends Refusal {
  /** For the operator. */
  readonly reason: string;

  constructor(service: 'PostgreSQL' | 'S3', cause: unknown) {
    super(503, 'storage_unavailable', "The server's storage is full or unavailable. Try again later");
    this.reason = `${service} cannot be used: ${(cause as Error).message || systemCodeOf(cause)}`;
  }
}
