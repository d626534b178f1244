import { setTimeout as pause } from 'node:timers/promises';
import { ApiError } from '@clinic-photos/sync/transport';
import { BridgeError, describeError } from './errors';
import { backoff } from './lane';
import type { Screen } from './screen';
import { isRefusal, Server } from './server';
import { createIdentity, type Identity, readIdentity } from './state';

const ASK_EVERY_MS = 1000;
const HOW_TO_ENROL = 'A doctor makes a code in the app, under “Folder or PACS bridge”. Start it with --code.';

export const revoked = (): BridgeError => new BridgeError(`An admin has revoked this bridge. ${HOW_TO_ENROL}`);

export interface Enrolment {
  url: string;
  stateFolder: string;
  code: string | undefined;
  /** How long a server may be out of reach. */
  patienceMs: number;
}

/** Enrols the bridge if need be, and waits for as long as an admin takes to approve it. */
export async function admit(
  { url, stateFolder, code, patienceMs }: Enrolment,
  screen: Screen,
  signal: AbortSignal,
): Promise<{ server: Server; deviceId: string; stateKey: string }> {
  let identity: Identity | null = readIdentity(stateFolder);
  if (!identity && !code) throw new BridgeError(`This bridge is not enrolled. ${HOW_TO_ENROL}`);
  identity ??= createIdentity(stateFolder, code ?? '');
  let [said, failures, reachedAt] = ['', 0, Date.now()];
  const sayOnce = (message: string): void => {
    if (message !== said) screen.say((said = message));
  };

  for (;;) {
    const server = new Server(url, identity, signal);
    try {
      const { shortCode, stateKey } = await server.standing().catch(async (error: unknown) => {
        if (!code || !isRefusal(error, 'invalidToken')) throw error;
        await server.enrol(code);
        return server.standing();
      });
      if (stateKey) return { server, deviceId: identity.deviceId, stateKey };
      sayOnce(`Waiting for an admin to approve this bridge. Under Devices it has the code ${shortCode}.`);
      [failures, reachedAt] = [0, Date.now()];
      await pause(ASK_EVERY_MS, undefined, { signal });
    } catch (error) {
      signal.throwIfAborted();
      if (isRefusal(error, 'deviceRevoked')) {
        if (!code || code === identity.code) throw revoked();
        identity = createIdentity(stateFolder, code);
        continue;
      }
      if (isRefusal(error, 'invalidToken'))
        throw new BridgeError(`This server does not know the bridge. ${HOW_TO_ENROL}`);
      const isFinal = error instanceof ApiError && error.status < 500;
      if (isFinal || Date.now() - reachedAt >= patienceMs) throw new BridgeError(`${describeError(error)}.`);
      sayOnce(describeError(error));
      await pause(backoff(failures++), undefined, { signal });
    }
  }
}
