import { BUILT_IN_SHOT_LISTS, PHASES, sideSchema, viewName } from '@clinic-photos/domain';
import type { Episode, Media, Side, ViewList } from '@clinic-photos/domain';
import { PHASE_NAMES } from '@/format/media';
import { formatEpisodeDate } from '@/format/visit';
import type { Choice } from './ChoiceField';
import { MIXED, NONE } from './refile-values';

export const PHASE_CHOICES: Choice[] = PHASES.map((value) => ({ value, label: PHASE_NAMES[value] }));

export const SIDE_CHOICES: Choice[] = [
  { value: NONE, label: 'None' },
  { value: 'left', label: 'Left' },
  { value: 'right', label: 'Right' },
];

export function orAsTheyAre(openedValue: string, choices: Choice[]): Choice[] {
  return openedValue === MIXED ? [{ value: MIXED, label: 'As is' }, ...choices] : choices;
}

export const sideFrom = (choice: string): Side | null => sideSchema.safeParse(choice).data ?? null;

export function episodeChoice(episode: Episode): Choice {
  return { value: episode.id, label: episode.title, detail: formatEpisodeDate(episode) };
}

/** Each view once, beginning with the lists that the photos were shot from. */
export function viewChoices(media: readonly Media[], clinicLists: readonly ViewList[]): Choice[] {
  const lists = [...clinicLists, ...BUILT_IN_SHOT_LISTS];
  const used = lists.filter(({ id }) => media.some(({ shotListId }) => shotListId === id));
  const choices = new Map<string, Choice>([[NONE, { value: NONE, label: 'No view' }]]);
  for (const list of [...used, ...lists]) {
    for (const { id, name } of list.views) {
      if (!choices.has(id)) choices.set(id, { value: id, label: name, detail: list.name });
    }
  }
  for (const { view } of media) {
    if (view && !choices.has(view)) choices.set(view, { value: view, label: viewName(view, clinicLists) });
  }
  return [...choices.values()];
}
