import type { Ports } from '@clinic-photos/sync';

export type OpenPorts = () => Promise<Ports>;
