import { createStore, type StoreApi } from 'zustand/vanilla';
import { LocalCopies } from './files/local-copies';
import { Connection } from './net/connection';
import { UploadCredentials } from './outbox/credentials';
import { Outbox } from './outbox/outbox';
import type { Ports } from './ports';
import { ReadAheadStore, roomMakingStore } from './storage/device-store';
import type { Directory, Status } from './types';
import { EMPTY_DIRECTORY } from './view/directory-view';

/** The parts of a device that exist whoever is signed in, and with nobody. */
export interface DeviceState {
  ports: Ports & { store: ReadAheadStore };
  stopped: AbortSignal;
  connection: Connection;
  outbox: Outbox;
  credentials: UploadCredentials;
  copies: LocalCopies;
  status: StoreApi<Status>;
  directory: StoreApi<Directory>;
}

export const NO_SYNC_STATUS = { lastSyncAt: null, firstSyncProgress: null, setAsideCount: 0 };

export function createDeviceState(ports: Ports, stopped: AbortSignal): DeviceState {
  const connection = new Connection(ports, stopped);
  const copies = new LocalCopies(ports, () => connection.serverNow());
  const store = new ReadAheadStore(roomMakingStore(ports.store, copies, () => outbox.releaseDeliveredFile()));
  const outbox: Outbox = new Outbox(store);
  return {
    ports: { ...ports, store },
    stopped,
    connection,
    outbox,
    credentials: new UploadCredentials(store, connection),
    copies,
    directory: createStore(() => EMPTY_DIRECTORY),
    status: createStore<Status>(() => ({
      session: { phase: 'starting' },
      serverUrl: null,
      deviceId: null,
      online: true,
      ...NO_SYNC_STATUS,
      outbox: [],
      pendingFiles: 0,
      unsentCount: 0,
    })),
  };
}
