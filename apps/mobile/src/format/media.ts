import { describeSite, PHASE_NAMES, viewName } from '@clinic-photos/domain';
import type { Media, MediaKind, ShotList, Side } from '@clinic-photos/domain';
import { formatCaptureTime } from './dates';
import { formatCount } from './numbers';

export { PHASE_NAMES };

const KIND_NAMES: Record<MediaKind, string> = { photo: 'photo', dicom: 'DICOM image', document: 'document' };

/** Such as "Pre photo". */
export function mediaTitle(media: Pick<Media, 'phase' | 'kind'>): string {
  return `${PHASE_NAMES[media.phase]} ${KIND_NAMES[media.kind]}`;
}

export const SIDE_NAMES: Record<Side, string> = { left: 'Left', right: 'Right' };

/** Where on the body, such as "Lower leg (left)". */
export function formatSite({ bodySite, side }: Pick<Media, 'bodySite' | 'side'>): string {
  return describeSite({ name: bodySite ?? '', side });
}

/** What the file shows, such as "Close-up · Lower leg (left)"; empty where nothing was recorded. */
export function formatSubject(media: Media, clinicLists: readonly ShotList[] = []): string {
  const name = media.kind === 'photo' ? media.view && viewName(media.view, clinicLists) : media.fileName;
  // A scan's thumbnail can pass for a photo, and its file name is often only a number.
  const scan = media.kind === 'dicom' && `DICOM ${media.dicomTags?.modality ?? ''}`.trim();
  return [scan, name, formatSite(media)].filter(Boolean).join(' · ');
}

/** What a screen reader says for a picture. */
export function describeMedia(media: Media, clinicLists?: readonly ShotList[]): string {
  return [mediaTitle(media), formatCaptureTime(media.capturedAt), formatSubject(media, clinicLists)]
    .filter(Boolean)
    .join(', ');
}

/** Such as "3 photos", or "3 files" where one is not a photo. */
export function formatMediaCount(media: readonly Media[]): string {
  return formatCount(media.length, media.every(({ kind }) => kind === 'photo') ? 'photo' : 'file');
}
