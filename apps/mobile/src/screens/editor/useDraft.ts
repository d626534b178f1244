import { useRoute } from '@react-navigation/native';
import { keepDraft, useResume } from '@/engine/resume';
import type { Resume } from '@/engine/resume';
import type { Draft } from './draft';

/** It reads the draft as it is now, since a quick second stroke can end before the first has been rendered. */
export type ChangeDraft = (change: (draft: Draft) => Draft) => void;

/** Null before the first change. It is held with the forms' drafts, so it outlasts a lock and a change of tab. */
export function useDraft(): [Draft | null, (start: Draft) => ChangeDraft] {
  const { key } = useRoute();
  const draftIn = ({ drafts }: Resume): Draft | null => (drafts[key]?.marks as Draft | undefined) ?? null;
  return [
    useResume(draftIn),
    (start) => (change) => keepDraft(key, { marks: change(draftIn(useResume.getState()) ?? start) }),
  ];
}
