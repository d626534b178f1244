import type { Engine } from '@clinic-photos/sync';
import { create } from 'zustand';
import { errorMessage } from '@/components/error-message';
import { host } from '@/platform/host';
import { takeSetupCode } from '@/platform/page';

interface Draft {
  /** Null until it is typed or scanned. */
  serverAddress: string | null;
  serverProblem?: string;
  setupCode: string | null;
  inviteCode: string | null;
}

/** What the signed-out screens hand to each other. Route params would put it in the page's address. */
export const useDraft = create<Draft>(() => ({ serverAddress: null, setupCode: takeSetupCode(), inviteCode: null }));

/** Points a phone at the typed address. Where that fails, the address field says why. */
export async function reachServer(engine: Engine): Promise<boolean> {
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
