import { isLost } from '@clinic-photos/domain';
import type { Media } from '@clinic-photos/domain';
import { useStatus } from '@/engine';

export const UPLOAD_LOOKS = {
  queued: { label: 'Queued', tone: 'warning', icon: 'time-outline' },
  uploading: { label: 'Uploading', tone: 'accent', icon: 'cloud-upload-outline' },
  stored: { label: 'Stored', tone: 'success', icon: 'cloud-done-outline' },
  failed: { label: 'Failed', tone: 'danger', icon: 'alert-circle-outline' },
  elsewhere: { label: 'Not arrived yet', tone: 'warning', icon: 'time-outline' },
  lost: { label: 'Original lost', tone: 'danger', icon: 'alert-circle-outline' },
} as const;

export type UploadLook = (typeof UPLOAD_LOOKS)[keyof typeof UPLOAD_LOOKS];

/** How to show a file's upload state. Of another device's queue, only that the file has not arrived is known: it may have failed. */
export function useUploadLook(media: Media): UploadLook {
  const { deviceId, uploadState } = media;
  const fromHere = useStatus((status) => status.deviceId === deviceId);
  const isResending = useStatus(({ outbox }) => isLost(media) && outbox.some(({ id }) => id === media.id));
  if (isLost(media) && !isResending && uploadState !== 'uploading') return UPLOAD_LOOKS.lost;
  const unfinished = uploadState === 'queued' || uploadState === 'uploading';
  return UPLOAD_LOOKS[unfinished && !fromHere ? 'elsewhere' : uploadState];
}
