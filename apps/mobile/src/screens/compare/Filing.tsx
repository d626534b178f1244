import type { Comparison, NewComparison, Pair } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionSheet } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import { offered } from '@/components/chart/actions';
import { IconButton } from '@/components/IconButton';
import { ReasonDialog } from '@/components/ReasonDialog';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { useCan, useEngine } from '@/engine';
import { formatClockTime } from '@/format/clock-time';
import { inlineName } from '@/format/names';
import { useStaffName } from '@/hooks/useDirectory';
import { useViewLog } from '@/hooks/useViewLog';
import { haptic } from '@/platform/haptics';
import { useIsWide } from '@/theme';
import { NoteDialog } from './NoteDialog';

export type FilingTask = 'file' | 'filed' | 'correct' | 'withdraw';

/** The comparison that is open, or else the latest that holds these two photos in either order. */
export function filedFor(
  { comparisons }: Chart,
  { before, after }: Pair,
  opened: Comparison | null,
): Comparison | null {
  const holdsPair = ({ beforeMediaId, afterMediaId, withdrawn }: Comparison): boolean =>
    !withdrawn && [before.id, after.id].every((id) => id === beforeMediaId || id === afterMediaId);
  return opened ?? comparisons.filter(holdsPair).at(-1) ?? null;
}

interface FileButtonProps {
  filed: boolean;
  /** For a narrow rail. */
  iconOnly: boolean;
  onTask: (task: FilingTask) => void;
}

export function FileButton({ filed, iconOnly, onTask }: FileButtonProps): ReactElement | null {
  const wide = useIsWide();
  if (!useCan('writeCharts') && !filed) return null;
  const name = filed ? 'Filed' : 'File comparison';
  const onPress = (): void => onTask(filed ? 'filed' : 'file');
  if (iconOnly)
    return <IconButton icon={filed ? 'checkmark' : 'folder-outline'} label={name} variant="glass" onPress={onPress} />;
  return (
    <Button
      label={filed || wide ? name : 'File'}
      aria-label={name}
      icon={filed ? 'checkmark' : undefined}
      variant={filed ? 'grey' : 'filled'}
      size="small"
      onPress={onPress}
    />
  );
}

/** Who filed the comparison and what they wrote. */
export function FiledNote({ filed, brief = false }: { filed: Comparison; brief?: boolean }): ReactElement {
  const byline = `Filed by ${inlineName(useStaffName(filed.createdBy))}, ${formatClockTime(filed.createdAt)}`;
  useViewLog({ targetType: 'comparison', targetId: filed.id, patientId: filed.patientId });
  if (brief) {
    return (
      <Text testID="filed-note" variant="footnote" numberOfLines={1} className="px-4 text-center">
        {filed.note ?? byline}
      </Text>
    );
  }
  return (
    <View className="gap-1 px-4 pb-3">
      <Text variant="footnote" color="secondary">
        {byline}
      </Text>
      {!!filed.note && <Text variant="subhead">{filed.note}</Text>}
    </View>
  );
}

function NoteCorrection({ filed, onClose }: { filed: Comparison; onClose: () => void }): ReactElement {
  const { write } = useEngine();
  // As the doctor saw it, so that a colleague's correction meanwhile opens a conflict.
  const [seen] = useState(filed);
  return (
    <NoteDialog
      visible
      title="Correct the note"
      message="The record keeps the earlier wording."
      initial={seen.note ?? ''}
      submitLabel="Save"
      onSubmit={(note) => write.run('editComparison', { note: note || null }, seen)}
      onClose={onClose}
    />
  );
}

interface FilingProps {
  chart: Chart;
  pair: Pair;
  filed: Comparison | null;
  task: FilingTask | null;
  onTask: (task: FilingTask | null) => void;
  /** How the screen shows the pair at this moment. */
  shownNow: () => Pick<NewComparison, 'mode' | 'alignment' | 'sizing' | 'shown'>;
  /** Null lets go of a comparison that has been withdrawn. */
  onOpen: (filed: Comparison | null) => void;
}

/** Files the pair, or says that it is filed and offers what can be done with that. */
export function Filing({
  chart,
  pair: { before, after },
  filed,
  task,
  onTask,
  shownNow,
  onOpen,
}: FilingProps): ReactElement {
  const { write } = useEngine();
  const canWrite = useCan('writeCharts');
  const episode = chart.episodes.find(({ id }) => id === after.episodeId)?.title ?? 'the episode';
  const onClose = (): void => onTask(null);

  async function file(note: string): Promise<void> {
    await write.fileComparison(before, after, { ...shownNow(), note: note || null });
    haptic('success');
    toast(`Filed in ${episode}`);
  }

  return (
    <>
      <NoteDialog
        visible={task === 'file'}
        title="File comparison"
        message={`It goes to ${episode}, and opens on every device as it is shown now.`}
        submitLabel="File"
        onSubmit={file}
        onClose={onClose}
      />
      {filed && (
        <>
          <ActionSheet
            visible={task === 'filed'}
            title="This pair is filed"
            onClose={onClose}
            actions={offered([
              { label: 'Show it as filed', icon: 'compare', onPress: () => onOpen(filed) },
              canWrite && { label: 'File again as shown now', icon: 'folder-outline', onPress: () => onTask('file') },
              canWrite && { label: 'Correct the note', icon: 'create-outline', onPress: () => onTask('correct') },
              canWrite && {
                label: 'Withdraw',
                icon: 'trash-outline',
                destructive: true,
                onPress: () => onTask('withdraw'),
              },
            ])}
          >
            <FiledNote filed={filed} />
          </ActionSheet>
          {task === 'correct' && <NoteCorrection filed={filed} onClose={onClose} />}
          {task === 'withdraw' && (
            <ReasonDialog
              title="Withdraw comparison"
              message="The photos stay in the chart, and the record keeps the comparison with your reason."
              confirmLabel="Withdraw"
              onConfirm={async ({ reason }) => {
                await write.run('withdrawComparison', { reason }, filed);
                onClose();
                onOpen(null);
              }}
              onClose={onClose}
            />
          )}
        </>
      )}
    </>
  );
}
