import { createEngine } from '@clinic-photos/sync';
import type { Engine } from '@clinic-photos/sync';
import { create } from 'zustand';
import { onConnectivityHint } from '@/platform/connectivity';
import { host } from '@/platform/host';
import { claimInstance, handOver, onHandOver, takeOver } from '@/platform/instance';
import { leaveLaunchNote, onLaunchNote, takeLaunchNote } from '@/platform/launch-note';
import { reloadPage } from '@/platform/page';
import { openPorts } from '@/platform/ports';
import { hideFromSwitcher } from '@/platform/presence';
import { keepAwakeWhileUploading } from '@/screens/uploads/keep-awake';
import { keepAppOnceSynced } from './app-version';
import { uploadInBackground } from './background-uploads';
import { guardSession } from './guards';
import { keepDraftsStored } from './kept-drafts';
import { useLinkedPatient } from './linked-patient';
import { resumeFor, useResume } from './resume';
import type { Resume } from './resume';
import { watchStorageRisk } from './storage-risk';
import { allSaved } from './unsaved-work';

type Runtime =
  | { phase: 'opening' }
  | { phase: 'insecure' }
  | { phase: 'inAnotherTab'; bringHere: () => void }
  | { phase: 'failed'; error: unknown; retry: () => void }
  | { phase: 'running'; engine: Engine; unlocksWithPassword: boolean };

/** The engine lives outside React, so that uploads go on whatever happens to the screens. */
export const useRuntime = create<Runtime>(() => ({ phase: 'opening' }));

const enter = (runtime: Runtime): void => useRuntime.setState(runtime, true);

export function isUnlocked(): boolean {
  const runtime = useRuntime.getState();
  return runtime.phase === 'running' && runtime.engine.status.getState().session.phase === 'active';
}

let opening = Promise.resolve();
let stops: (() => void)[] = [];

function stopWatching(): void {
  for (const stop of stops.splice(0)) stop();
}

async function startEngine(): Promise<void> {
  const [ports] = await Promise.all([openPorts(), hideFromSwitcher()]);
  const engine = createEngine(ports);
  await engine.start();
  stops = [guardSession(engine), keepDraftsStored(engine), uploadInBackground(engine)];
  keepAppOnceSynced(engine);
  watchStorageRisk(engine);
  keepAwakeWhileUploading(engine);
  enter({ phase: 'running', engine, unlocksWithPassword: ports.keyGuard.kind === 'password' });
}

function open(): void {
  stopWatching();
  enter({ phase: 'opening' });
  opening = startEngine().catch((error: unknown) => enter({ phase: 'failed', error, retry: open }));
}

// A tab that has given way has closed its storage for good.
function reloadAndTakeOver(): void {
  const { link } = useLinkedPatient.getState();
  leaveLaunchNote(link ? 'mrn' : 'use-here', link?.mrn);
  reloadPage();
}

async function giveWay(): Promise<void> {
  await opening;
  // Before the screens go, since the camera may still owe a frame.
  await allSaved();
  const runtime = useRuntime.getState();
  stopWatching();
  enter({ phase: 'inAnotherTab', bringHere: reloadAndTakeOver });
  handOver(useResume.getState());
  resumeFor(null);
  if (runtime.phase === 'running') await runtime.engine.stop();
}

/** Whoever follows a link to a patient wants the app in that tab. */
function holdLink(mrn: string): void {
  useLinkedPatient.setState({ link: { mrn, at: Date.now() } });
  const runtime = useRuntime.getState();
  if (runtime.phase === 'inAnotherTab') runtime.bringHere();
}

export function launch(): void {
  onLaunchNote('mrn', holdLink);
  if (!host.isSecure) return enter({ phase: 'insecure' });
  onHandOver((resume) => useResume.setState(resume as Resume, true));
  onConnectivityHint(() => {
    const runtime = useRuntime.getState();
    if (runtime.phase === 'running') runtime.engine.wake();
  });
  const wantedHere = takeLaunchNote('use-here') !== null || useLinkedPatient.getState().link !== null;
  const onWaiting = wantedHere ? takeOver : (): void => enter({ phase: 'inAnotherTab', bringHere: takeOver });
  claimInstance({ onWaiting, onEvicted: giveWay }).then(open, (error: unknown) =>
    enter({ phase: 'failed', error, retry: reloadPage }),
  );
}
