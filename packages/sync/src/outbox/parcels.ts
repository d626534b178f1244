import { PARCEL_PATH, type ParcelLabel } from '@clinic-photos/domain';
import type { DeviceState } from '../device-state';
import type { Bytes } from '../ports';
import { type Couriers, partCall } from './couriers';
import { type Entry, isStuck, isUnsent } from './entry';
import { bodyName, fileParts, payloadKey } from './outbox';
import { recordsInTurn } from './sender';

/** A phone copies each parcel in the few seconds that it has, and needs room for both copies. About 60 photos. */
const MAX_FILE_BYTES = 256 * 1024 * 1024;

/** One call that the system can make with no key, and without the app. Making it retires nothing. */
export interface Parcel {
  url: string;
  token: string;
  label: ParcelLabel;
  /** Where its sealed body lies in the device's store. */
  storeKey: string;
  read(): Promise<Bytes>;
}

export interface Consignment {
  /** In the order in which the app would send them. */
  parcels: Parcel[];
  /** False where some of a file stays behind, as when it waits for Retry. */
  hasEveryFile: boolean;
}

/** The unsent work as parcels. Each record names the one before it, so the server keeps the outbox's order. */
export function packParcels({ outbox, connection, ports }: DeviceState, couriers: Couriers): Consignment {
  const unsent = outbox.entries.filter(isUnsent);
  const tokens = new Map(unsent.map((entry) => [entry, couriers.uploadTokenFor(entry)]));
  // An item that the server could not place may be waiting for records that this device has yet to send back.
  const canGo = (entry: Entry): boolean =>
    !isStuck(entry) && entry.state !== 'amending' && !entry.mismatched && !!tokens.get(entry);
  const parcels: Parcel[] = [];
  const pack = (entry: Entry, label: ParcelLabel): void =>
    void parcels.push({
      url: `${connection.serverUrl}${PARCEL_PATH}`,
      token: tokens.get(entry) ?? '',
      label,
      storeKey: payloadKey(label.name),
      read: () => outbox.readSealed(label.name),
    });

  const clockErrorMs = Math.round(ports.clock.now() - connection.serverNow());
  const records = new Set(recordsInTurn(unsent, canGo));
  for (const entry of records) {
    const { method, path, headers = {} } = couriers.recordCall(entry, { isAuthor: false });
    const call = { method: method as ParcelLabel['method'], path, headers };
    pack(entry, { ...call, name: bodyName(entry.envelope), after: parcels.at(-1)?.label.name, clockErrorMs });
  }

  let fileBytes = 0;
  let hasEveryFile = true;
  for (const entry of unsent) {
    const { envelope, recordSent, offset } = entry;
    const after = recordSent ? undefined : bodyName(envelope);
    for (const part of fileParts(envelope).filter(({ end }) => end > (offset ?? 0))) {
      const mayGo = recordSent ? canGo(entry) : records.has(entry);
      if (mayGo) fileBytes += part.end - part.start;
      if (mayGo && fileBytes <= MAX_FILE_BYTES) pack(entry, { ...partCall(envelope, part), name: part.name, after });
      else hasEveryFile = false;
    }
  }
  return { parcels, hasEveryFile };
}
