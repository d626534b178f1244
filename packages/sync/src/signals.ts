import type { Clock } from './ports';

export class Emitter<Event = void> {
  private readonly listeners = new Set<(event: Event) => void>();

  on(listener: (event: Event) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emit(event: Event): void {
    for (const listener of [...this.listeners]) listener(event);
  }
}

/** Resolves after the delay, or sooner when `interruption` fires or the signal aborts. */
export function pause(clock: Clock, delayMs: number, signal: AbortSignal, interruption?: Emitter): Promise<void> {
  if (signal.aborted) return Promise.resolve();
  return new Promise((resolve) => {
    const cancelTimer = clock.after(delayMs, finish);
    const stopListening = interruption?.on(finish);
    signal.addEventListener('abort', finish);
    function finish(): void {
      cancelTimer();
      stopListening?.();
      signal.removeEventListener('abort', finish);
      resolve();
    }
  });
}

/** Resolves when the work has ended, well or not, or after the delay. The work itself goes on. */
export function atMost(clock: Clock, delayMs: number, work: Promise<unknown>): Promise<void> {
  const ended = new AbortController();
  const end = (): void => ended.abort();
  work.then(end, end);
  return pause(clock, delayMs, ended.signal);
}
