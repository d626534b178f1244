import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { errorMessage } from '@/components/error-message';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useEngine } from '@/engine';
import { exportComparison } from './export-comparison';
import type { ExportedComparison } from './export-comparison';

const DETAIL_OPTIONS = [
  { value: 'without', label: 'Without details' },
  { value: 'with', label: 'With details' },
] as const;

const DETAIL_HINTS = {
  without: 'No name, MRN, date of birth or note. The photos and their dates may still identify the patient.',
  with: 'Shows the name, MRN and date of birth, and the note of a filed comparison.',
};

export function ExportSheet({ onClose, ...comparison }: ExportedComparison & { onClose: () => void }): ReactElement {
  const engine = useEngine();
  const [details, setDetails] = useState<keyof typeof DETAIL_HINTS>('without');
  const saving = useMutation({
    mutationFn: () => exportComparison(engine, comparison, { patientDetails: details === 'with' }),
    onSuccess: onClose,
  });
  return (
    <Sheet visible title="Export picture" onClose={onClose}>
      <View className="gap-3 px-4 pb-1">
        <Text variant="subhead" color="secondary">
          Both photos side by side, with their dates. The export is recorded in the audit log.
        </Text>
        <SegmentedControl
          label="The patient’s details"
          options={DETAIL_OPTIONS}
          value={details}
          onChange={setDetails}
        />
        <Text variant="footnote" color="secondary" className="min-h-9">
          {DETAIL_HINTS[details]}
        </Text>
        {saving.error && <Notice tone="danger" message={errorMessage(saving.error)} />}
        <Button label="Export" icon="share-outline" loading={saving.isPending} onPress={() => saving.mutate()} />
      </View>
    </Sheet>
  );
}
