import { createEngine } from '@clinic-photos/sync';
import type { Engine } from '@clinic-photos/sync';
import { create } from 'zustand';
import { onConnectivityHint } from '@/platform/connectivity';
import { claimInstance, takeOver } from '@/platform/instance';
import { leaveLaunchNote, takeLaunchNote } from '@/platform/launch-note';
import { reloadPage } from '@/platform/page';
import { sweepPlainFiles } from '@/platform/photo';
import { openPorts } from '@/platform/ports';

type Runtime =
  | { phase: 'opening' }
  | { phase: 'inAnotherTab'; bringHere: () => void }
  | { phase: 'failed'; error: unknown; retry: () => void }
  | { phase: 'running'; engine: Engine; unlocksWithPassword: boolean };

/** The engine lives outside React, so that uploads go on whatever happens to the screens. */
export const useRuntime = create<Runtime>(() => ({ phase: 'opening' }));

const enter = (runtime: Runtime): void => useRuntime.setState(runtime, true);

let opening = Promise.resolve();

async function startEngine(): Promise<void> {
  const ports = await openPorts();
  const engine = createEngine(ports);
  await engine.start();
  engine.status.subscribe(({ session }, before) => {
    if (before.session.phase === 'active' && session.phase !== 'active') sweepPlainFiles();
  });
  enter({ phase: 'running', engine, unlocksWithPassword: ports.keyGuard.kind === 'password' });
}

function open(): void {
  enter({ phase: 'opening' });
  opening = startEngine().catch((error: unknown) => enter({ phase: 'failed', error, retry: open }));
}

// A tab that has given way has closed its storage for good.
function reloadAndTakeOver(): void {
  leaveLaunchNote('use-here');
  reloadPage();
}

async function giveWay(): Promise<void> {
  await opening;
  const runtime = useRuntime.getState();
  enter({ phase: 'inAnotherTab', bringHere: reloadAndTakeOver });
  if (runtime.phase === 'running') await runtime.engine.stop();
}

export function launch(): void {
  onConnectivityHint(() => {
    const runtime = useRuntime.getState();
    if (runtime.phase === 'running') runtime.engine.wake();
  });
  const wantedHere = takeLaunchNote('use-here') !== null;
  const onWaiting = wantedHere ? takeOver : (): void => enter({ phase: 'inAnotherTab', bringHere: takeOver });
  claimInstance({ onWaiting, onEvicted: giveWay }).then(open, (error: unknown) =>
    enter({ phase: 'failed', error, retry: reloadPage }),
  );
}
