import type { InstanceEvents } from '../instance';

const LOCK_NAME = 'clinic-photos.engine';
const HAND_OVER_CHANNEL = 'clinic-photos.hand-over';
const ASK_AGAIN_MS = 500;

const listeners: InstanceEvents[] = [];
let claim: Promise<void> | undefined;
let waiting = false;
let evicted = false;

async function holdUntilAsked(onHeld: () => void): Promise<void> {
  waiting = false;
  const channel = new BroadcastChannel(LOCK_NAME);
  const asked = new Promise((resolve) => channel.addEventListener('message', resolve));
  onHeld();
  await asked;
  channel.close();
  // In order, so that the engine has stopped before its storage closes.
  for (const listener of listeners) await Promise.allSettled([listener.onEvicted?.()]);
  evicted = true;
}

async function requestLock(onHeld: () => void): Promise<void> {
  await navigator.locks.request(LOCK_NAME, { ifAvailable: true }, (lock) => {
    if (lock) return holdUntilAsked(onHeld);
    waiting = true;
    for (const listener of listeners) listener.onWaiting?.();
    return navigator.locks.request(LOCK_NAME, () => holdUntilAsked(onHeld));
  });
}

/** Two engines on one database would overwrite each other's outbox. Every caller in a tab shares one claim. */
export function holdLock(events: InstanceEvents = {}): Promise<void> {
  if (evicted) return Promise.reject(new Error('Another tab has taken over. Reload this page to use it here.'));
  listeners.push(events);
  if (waiting) events.onWaiting?.();
  claim ??= new Promise((resolve, reject) => {
    requestLock(resolve).catch(reject);
  });
  return claim;
}

function broadcast(name: string, message: unknown): void {
  const channel = new BroadcastChannel(name);
  channel.postMessage(message);
  channel.close();
}

/** From memory to memory, so that nothing typed is ever at rest in the clear. */
export function sendToNextTab(note: unknown): void {
  broadcast(HAND_OVER_CHANNEL, note);
}

export function hearFromLastTab(listener: (note: unknown) => void): void {
  new BroadcastChannel(HAND_OVER_CHANNEL).addEventListener('message', ({ data }) => listener(data));
}

/** Keeps asking, because the lock goes first to any tab that has waited longer. */
export function askForLock(): void {
  if (!waiting) return;
  broadcast(LOCK_NAME, 'stop');
  setTimeout(askForLock, ASK_AGAIN_MS);
}
