import { bodySiteSchema, sideOfView } from '@clinic-photos/domain';
import type { Media } from '@clinic-photos/domain';
import type { ShotFiling } from '../shot-pipeline';
import type { Choices, Slot } from './shot-set';

type Labels = Pick<ShotFiling, 'episodeId' | 'phase' | 'bodySite' | 'side' | 'view' | 'shotListId' | 'afterOf'>;

/** What the next shot says of itself. */
export function labelsOf(choices: Choices, slot: Slot | null, before: Media | null): Labels {
  const view = slot?.view?.id ?? null;
  // Pairing compares sides, and an earlier photo of a sided view may have been filed without one.
  const side = view && before ? before.side : (sideOfView(view ?? '') ?? choices.side);
  // Text that cannot be stored must not cost the photo.
  const bodySite = bodySiteSchema.safeParse(choices.bodySite).data || null;
  const retaken = view ? null : slot?.photo;
  return {
    episodeId: choices.episodeId,
    phase: choices.phase,
    view,
    shotListId: choices.list?.id ?? null,
    afterOf: before?.id ?? null,
    ...(retaken ? { bodySite: retaken.bodySite, side: retaken.side } : { bodySite, side }),
  };
}
