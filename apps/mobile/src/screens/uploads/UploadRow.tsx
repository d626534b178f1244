import { DUPLICATE_MRN_MESSAGE, MAX_UPLOAD_TRIES } from '@clinic-photos/domain';
import type { OutboxItem } from '@clinic-photos/sync';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Thumbnail } from '@/components/media/Thumbnail';
import { UPLOAD_LOOKS } from '@/components/media/upload-state';
import { Text } from '@/components/Text';
import { useCan, useEngine, useSessionUser } from '@/engine';
import { formatCaptureTime } from '@/format/dates';
import { mediaTitle } from '@/format/media';
import { inlineName } from '@/format/names';
import { formatBytes } from '@/format/numbers';
import { useDirectory, useStaffName } from '@/hooks/useDirectory';
import { offerDiscard, retry } from './outbox-actions';
import { ProgressBar } from './ProgressBar';

/** A record has no bytes to count, and is listed only while it is stuck. */
const RECORD_LABELS = { queued: 'Waiting', uploading: 'Sending', failed: 'Not sent' } as const;

function useOwnerName({ patientId }: OutboxItem): string | null {
  const { records } = useEngine();
  return useDirectory(({ bundles }) => {
    const patient = patientId && records.findPatient(patientId);
    if (patient) return `${inlineName(patient.fullName)} · ${patient.mrn}`;
    return bundles.some(({ id }) => id === patientId) ? 'Needs filing' : null;
  });
}

/** Says whose MRN a refused edit asked for. */
function useClash({ mrn, patientId, state }: OutboxItem): string | null {
  const { records } = useEngine();
  return useDirectory(() => {
    const holder = mrn && state === 'failed' && records.findByMrn(mrn);
    return holder && holder.id !== patientId
      ? `${DUPLICATE_MRN_MESSAGE}: MRN ${mrn} belongs to ${inlineName(holder.fullName)}`
      : null;
  });
}

function problemOf({ problem, state, tries }: OutboxItem): string | null {
  if (!problem || tries === 0) return problem;
  return `${problem} (${state === 'failed' ? `tried ${tries} times` : `try ${tries} of ${MAX_UPLOAD_TRIES}`})`;
}

export function UploadRow({ item }: { item: OutboxItem }): ReactElement {
  const { media, state, sentBytes, totalBytes } = item;
  const engine = useEngine();
  const owner = useOwnerName(item);
  const author = useStaffName(item.authorId);
  const byAnother = useSessionUser().id !== item.authorId;
  const mayDiscard = (useCan('writeCharts') || !byAnother) && item.canDiscard;
  const what = media ? `${mediaTitle(media)}, ${formatCaptureTime(media.capturedAt)}` : item.label;
  const size = totalBytes > 0 && `${sentBytes > 0 ? `${formatBytes(sentBytes)} of ` : ''}${formatBytes(totalBytes)}`;
  const clash = useClash(item);
  const problem = clash ?? problemOf(item);
  const look = UPLOAD_LOOKS[state];

  return (
    <Card testID="upload-row" className="mx-4 mb-2 flex-row gap-3 p-3">
      <View className="h-16 w-16 items-center justify-center overflow-hidden rounded-thumb">
        {media ? <Thumbnail media={media} /> : <IconTile icon="create-outline" tone="neutral" />}
      </View>
      <View className="min-w-0 flex-1 gap-1">
        <Text variant="callout" weight="semibold">
          {owner ?? what}
        </Text>
        <Text variant="footnote" color="secondary">
          {[owner && what, byAnother && `by ${author}`].filter(Boolean).join(' · ')}
        </Text>
        <View className="flex-row items-center gap-2">
          <Badge label={totalBytes > 0 ? look.label : RECORD_LABELS[state]} tone={look.tone} icon={look.icon} />
          <Text variant="footnote" color="secondary" className="shrink">
            {size}
          </Text>
        </View>
        {totalBytes > 0 && state !== 'failed' && <ProgressBar label={what} fraction={sentBytes / totalBytes} />}
        {problem && (
          <Text variant="footnote" color={state === 'failed' ? 'danger' : 'warning'}>
            {problem}
          </Text>
        )}
        {(state === 'failed' || mayDiscard) && (
          <View className="mt-1 flex-row flex-wrap gap-2">
            {state === 'failed' && (
              <Button label="Retry" icon="refresh" variant="tinted" size="small" onPress={() => retry(engine, item)} />
            )}
            {mayDiscard && (
              <Button
                label="Discard"
                variant="plainDestructive"
                size="small"
                onPress={() => offerDiscard(engine, item, owner)}
              />
            )}
          </View>
        )}
      </View>
    </Card>
  );
}
