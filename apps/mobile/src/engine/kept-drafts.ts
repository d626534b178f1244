import type { Engine } from '@clinic-photos/sync';
import pLimit from 'p-limit';
import { hasDrafts, type Resume, useResume } from './resume';
import { untilSaved } from './unsaved-work';

type Kept = Pick<Resume, 'place' | 'drafts'>;

/** The undo history can be 200 times the marks themselves, and is not worth a write on every stroke. */
const NOT_KEPT = ['past', 'future'];

function asText({ place, drafts }: Kept): string | null {
  if (!hasDrafts()) return null;
  return JSON.stringify({ place, drafts }, (key, value: unknown) =>
    NOT_KEPT.includes(key) && Array.isArray(value) ? [] : value,
  );
}

/**
 * Stores unsaved marks and typed text, sealed, as they change, since a phone ends an app without warning.
 * Their author comes back to the same screen. It runs until the returned function is called.
 */
export function keepDraftsStored({ status, drafts }: Pick<Engine, 'status' | 'drafts'>): () => void {
  const inTurn = pLimit(1);
  let stored: { userId: string; text: string | null } | null = null;

  async function restore(userId: string): Promise<void> {
    // A draft that cannot be read must not keep its author from their charts.
    const text = await drafts.read().catch(() => null);
    if (useResume.getState().userId !== userId) return;
    stored = { userId, text };
    // Another tab may have handed over a later one.
    useResume.setState({ ...(text && !useResume.getState().place && (JSON.parse(text) as Kept)), isRestored: true });
  }

  async function catchUp(): Promise<void> {
    const resume = useResume.getState();
    const { session } = status.getState();
    if (!('user' in session) || session.user.id !== resume.userId) return;
    if (stored?.userId !== resume.userId || !resume.isRestored) {
      return session.phase === 'active' ? restore(resume.userId) : undefined;
    }
    const text = asText(resume);
    if (text === stored.text) return;
    await untilSaved(drafts.write(text));
    stored = { userId: resume.userId, text };
  }

  // On a full disk the draft is still in memory, and the next change tries again.
  const review = (): void => void (inTurn.pendingCount === 0 && inTurn(catchUp).catch(() => undefined));
  const stops = [
    useResume.subscribe(review),
    status.subscribe(({ session }, before) => session !== before.session && review()),
  ];
  review();
  return () => stops.forEach((stop) => stop());
}
