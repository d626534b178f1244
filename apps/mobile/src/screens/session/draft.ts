import { InputError } from '@clinic-photos/sync';
import type { Engine } from '@clinic-photos/sync';
import { create } from 'zustand';
import { errorMessage } from '@/components/error-message';
import { host } from '@/platform/host';
import { takeLaunchNote } from '@/platform/launch-note';

interface Draft {
  /** Null until it is typed or scanned. */
  serverAddress: string | null;
  serverProblem?: string;
  setupCode: string | null;
  inviteCode: string | null;
  staysInBrowser?: boolean;
}

/** What the signed-out screens hand to each other. Route params would put it in the page's address. */
export const useDraft = create<Draft>(() => ({
  serverAddress: null,
  setupCode: takeLaunchNote('setup'),
  inviteCode: null,
}));

/** Checks that a phone has a passcode, and points it at the typed address. The address field says why that failed. */
export async function readyToSignIn(engine: Engine): Promise<boolean> {
  if (!(await host.canGuardRecords()))
    throw new InputError('Set a passcode for this device in Settings, then try again.');
  if (!host.asksForServerAddress) return true;
  const address = useDraft.getState().serverAddress ?? engine.status.getState().serverUrl ?? '';
  try {
    await engine.session.useServer(address);
    useDraft.setState({ serverProblem: undefined });
    return true;
  } catch (error) {
    useDraft.setState({ serverProblem: errorMessage(error) });
    return false;
  }
}
