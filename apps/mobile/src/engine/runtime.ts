import { createEngine } from '@clinic-photos/sync';
import type { Engine } from '@clinic-photos/sync';
import { create } from 'zustand';
import { onConnectivityHint } from '@/platform/connectivity';
import { claimInstance } from '@/platform/instance';
import { openPorts } from '@/platform/ports';

type Runtime =
  | { phase: 'opening' }
  | { phase: 'inAnotherTab' }
  | { phase: 'failed'; error: unknown }
  | { phase: 'running'; engine: Engine; unlocksWithPassword: boolean };

/** The engine lives outside React, so that uploads go on whatever happens to the screens. */
export const useRuntime = create<Runtime>(() => ({ phase: 'opening' }));

const enter = (runtime: Runtime): void => useRuntime.setState(runtime, true);

async function openEngine(): Promise<void> {
  try {
    const ports = await openPorts();
    const engine = createEngine(ports);
    await engine.start();
    enter({ phase: 'running', engine, unlocksWithPassword: ports.keyGuard.kind === 'password' });
  } catch (error) {
    enter({ phase: 'failed', error });
  }
}

let opening = Promise.resolve();

export function open(): void {
  enter({ phase: 'opening' });
  opening = openEngine();
}

async function giveWay(): Promise<void> {
  await opening;
  const runtime = useRuntime.getState();
  enter({ phase: 'inAnotherTab' });
  if (runtime.phase === 'running') await runtime.engine.stop();
  claim();
}

function claim(): void {
  claimInstance({ onWaiting: () => enter({ phase: 'inAnotherTab' }), onEvicted: giveWay }).then(
    open,
    (error: unknown) => enter({ phase: 'failed', error }),
  );
}

export function launch(): void {
  onConnectivityHint(() => {
    const runtime = useRuntime.getState();
    if (runtime.phase === 'running') runtime.engine.wake();
  });
  claim();
}
