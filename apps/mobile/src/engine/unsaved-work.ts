import { warnBeforeClosing } from '@/platform/page';

const saves = new Set<Promise<unknown>>();

/** For work that is only in memory so far, such as a shot being encoded. Locking and a change of tab wait for it. */
export function untilSaved<Result>(save: Promise<Result>): Promise<Result> {
  const stopWarning = warnBeforeClosing();
  const settled: Promise<unknown> = Promise.allSettled([save]).then(() => {
    saves.delete(settled);
    stopWarning();
  });
  saves.add(settled);
  return save;
}

export async function allSaved(): Promise<void> {
  while (saves.size > 0) await Promise.all(saves);
}
