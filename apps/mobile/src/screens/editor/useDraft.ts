import { useRoute } from '@react-navigation/native';
import { keepDraft, useResume } from '@/engine/resume';
import type { Draft } from './draft';

/** Null before the first change. It is held with the forms' drafts, so it outlasts a lock and a change of tab. */
export function useDraft(): [Draft | null, (draft: Draft) => void] {
  const { key } = useRoute();
  const draft = useResume(({ drafts }) => drafts[key]?.marks as Draft | undefined);
  return [draft ?? null, (marks) => keepDraft(key, { marks })];
}
