/** What all decoding in one process may hold at once. With the rest of the server, that stays under 700 MB. */
export const DECODING_BUDGET_MB = 400;

interface Share {
  megabytes: number;
  onWanted?: () => void;
}

const held = new Set<Share>();
const waiting: { share: Share; start: () => void }[] = [];

function startWhatFits(): void {
  for (let next = waiting[0]; next; next = waiting[0]) {
    const used = [...held].reduce((sum, { megabytes }) => sum + megabytes, 0);
    if (used + next.share.megabytes > DECODING_BUDGET_MB) return held.forEach(({ onWanted }) => onWanted?.());
    held.add(next.share);
    waiting.shift();
    next.start();
  }
}

/**
 * Waits, in order of arrival, until this much of the budget is free, and gives the function that frees it again.
 * `onWanted` is called while another task waits for room.
 */
export async function reserveMemory(megabytes: number, onWanted?: () => void): Promise<() => void> {
  const share = { megabytes: Math.min(megabytes, DECODING_BUDGET_MB), onWanted };
  await new Promise<void>((start) => {
    waiting.push({ share, start });
    startWhatFits();
  });
  return () => {
    held.delete(share);
    startWhatFits();
  };
}
