import type { Media, MediaKind, Phase } from '@clinic-photos/domain';
import { formatCaptureTime } from './dates';

export const PHASE_NAMES: Record<Phase, string> = { pre: 'Pre', intra: 'Intra', post: 'Post', followup: 'Follow-up' };

const KIND_NAMES: Record<MediaKind, string> = { photo: 'photo', dicom: 'DICOM image', document: 'document' };

/** Such as "Pre photo". */
export function mediaTitle(media: Pick<Media, 'phase' | 'kind'>): string {
  return `${PHASE_NAMES[media.phase]} ${KIND_NAMES[media.kind]}`;
}

/** What a screen reader says for a picture. */
export function describeMedia(media: Media): string {
  return [mediaTitle(media), formatCaptureTime(media.capturedAt), media.bodySite].filter(Boolean).join(', ');
}
