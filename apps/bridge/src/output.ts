import type { BridgeOutput } from '@clinic-photos/domain';
import type { Charts } from './charts';
import type { Worker } from './lane';
import type { Queue } from './queue';
import type { Reports } from './reports';
import type { Server } from './server';
import type { State } from './state';

/** What every output works with. */
export interface Parts {
  state: State;
  charts: Charts;
  queue: Queue;
  reports: Reports;
  server: Server;
}

export interface Output {
  name: BridgeOutput;
  /** The first is the one whose backlog and errors the admin sees. */
  workers: Worker[];
  /** Called at the start, and then once a minute. */
  check?(): void;
  close?(): void;
}
