import { DUPLICATE_MRN_MESSAGE, mrnKey } from '@clinic-photos/domain';
import type { Patient, PatientAlias } from '@clinic-photos/domain';
import { InputError } from '@clinic-photos/sync';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ReasonDialog } from '@/components/ReasonDialog';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { useCan, useEngine } from '@/engine';
import { formatClockTime } from '@/format/clock-time';
import { inlineName } from '@/format/names';
import { useStaffName } from '@/hooks/useDirectory';

/** Tells that a duplicate was merged into this chart, and lets a doctor undo that. */
export function MergeNote({ alias, kept }: { alias: PatientAlias; kept: Patient }): ReactElement | null {
  const { write, records } = useEngine();
  const canUndo = useCan('writeCharts');
  const author = useStaffName(alias.merge?.by ?? '');
  const [asking, setAsking] = useState(false);
  if (!alias.merge) return null;
  const { duplicate, reason, at } = alias.merge;
  const name = inlineName(duplicate.fullName);
  const isTaken = (mrn: string): boolean => mrnKey(records.findByMrn(mrn)?.mrn ?? '') === mrnKey(mrn);

  async function undo(answer: { reason: string; mrn?: string }): Promise<void> {
    if (answer.mrn && isTaken(answer.mrn)) throw new InputError(DUPLICATE_MRN_MESSAGE, 'mrn');
    await write.run('undoMerge', answer, alias);
    toast(`${name} has their own chart again`);
  }

  return (
    <Card testID="merge-note" className="mb-4 flex-row items-center gap-3 p-4">
      <Icon name="git-merge-outline" color="purple" />
      <View className="min-w-0 flex-1 gap-0.5">
        <Text variant="subhead" weight="medium">{`Merged with ${name}, MRN ${duplicate.mrn}`}</Text>
        <Text
          variant="footnote"
          color="secondary"
        >{`By ${inlineName(author)}, ${formatClockTime(at)}. Reason: ${reason}`}</Text>
      </View>
      {canUndo && (
        <Button label="Undo" aria-label="Undo merge" variant="tinted" size="small" onPress={() => setAsking(true)} />
      )}
      {asking && (
        <ReasonDialog
          title="Undo this merge?"
          message={`${name} gets a chart again, apart from MRN ${kept.mrn}. The episodes that came with the merge go back, with every photo that is in them now.`}
          confirmLabel="Undo merge"
          mrnLabel={isTaken(duplicate.mrn) ? 'Their own MRN' : undefined}
          onConfirm={undo}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}
