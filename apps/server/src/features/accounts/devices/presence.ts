import { type Clock, isoTime } from '../../../runtime/clock';
import type { Db, DeviceRow } from '../../../storage/db/schema';
import type { StaffActor } from '../../../storage/writes/write';
import { updateDevice } from './store';

type Seen = Pick<StaffActor, 'clinicId' | 'deviceId'>;
type Sighting = Partial<Pick<DeviceRow, 'lastSeenAt' | 'lastSyncAt' | 'unsentCount'>>;

/** Gathers when devices were last heard from, so that a read costs no write. A crash loses only the latest sightings. */
export class Presence {
  private unsaved = new Map<string, { device: Seen; sighting: Sighting }>();

  constructor(
    private readonly db: Db,
    private readonly now: Clock,
  ) {}

  seen(device: Seen): void {
    this.note(device, { lastSeenAt: isoTime(this.now()) });
  }

  synced(device: StaffActor, unsentCount: number | undefined): void {
    this.note(device, { lastSyncAt: isoTime(this.now()), ...(unsentCount !== undefined && { unsentCount }) });
  }

  async save(): Promise<void> {
    // In one order, or two processes could each wait for a row that the other has locked.
    const sightings = [...this.unsaved]
      .sort(([first], [second]) => (first < second ? -1 : 1))
      .map(([, noted]) => noted);
    if (sightings.length === 0) return;
    this.unsaved = new Map();
    await this.db.transaction().execute(async (db) => {
      for (const { device, sighting } of sightings)
        await updateDevice({ db, clinicId: device.clinicId }, device.deviceId, sighting);
    });
  }

  private note(device: Seen, sighting: Sighting): void {
    const key = `${device.clinicId} ${device.deviceId}`;
    this.unsaved.set(key, { device, sighting: { ...this.unsaved.get(key)?.sighting, ...sighting } });
  }
}
