import type { EvidenceSummary, NewExport } from '@clinic-photos/domain';
import { OfflineError } from '@clinic-photos/sync';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { errorMessage } from '@/components/error-message';
import { Field } from '@/components/Field';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useEngine } from '@/engine';
import { formatBytes, formatCount } from '@/format/numbers';
import { ProgressBar } from '@/screens/uploads/ProgressBar';
import { saveExport } from './save-export';

const ANNOTATION_OPTIONS = [
  { value: 'on', label: 'On' },
  { value: 'off', label: 'Off' },
] as const;

const ANNOTATION_HINTS = {
  on: 'Every version is drawn on a copy beside its original.',
  off: 'No marks or notes on photos are included.',
};

export function describeSize({ files, bytes }: EvidenceSummary): string {
  return files === 0 ? 'No files' : `${formatCount(files, 'file')} · ${formatBytes(bytes)}`;
}

interface ExportFormProps {
  summary: EvidenceSummary;
  /** What the user should know once the file is theirs. */
  afterwards: string;
}

export function ExportForm({ summary, afterwards }: ExportFormProps): ReactElement {
  const { server } = useEngine();
  const [annotations, setAnnotations] = useState<keyof typeof ANNOTATION_HINTS>('on');
  const [percent, setPercent] = useState(0);
  const running = useRef<AbortController>(null);
  // Leaving or signing out ends the export, so that it is never handed to the next person.
  useEffect(() => () => running.current?.abort(), []);

  // The server cannot see what was lost once it had sent the last byte.
  const { mutate: reportCutShort } = useMutation({
    mutationFn: ({ id, patientId }: NewExport) =>
      server.bytes({ path: `/exports/${id}/cut-short`, body: { patientId } }),
    retry: (_tries, error) => error instanceof OfflineError,
  });

  const saving = useMutation({
    mutationFn: () => {
      running.current = new AbortController();
      setPercent(0);
      const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
      const order = { id: randomUUID(), patientId: summary.patientId, annotations: annotations === 'on', timeZone };
      const onProgress = (bytes: number): void => setPercent(Math.min(99, Math.floor((100 * bytes) / summary.bytes)));
      return saveExport(server, order, {
        onProgress,
        onCutShort: () => reportCutShort(order),
        signal: running.current.signal,
      });
    },
  });

  const gaps = Object.entries({
    'Still to arrive from a device': summary.awaitedFiles,
    'Waiting in Needs filing': summary.unfiledFiles,
    'Lost in a restore': summary.lostFiles,
  }).flatMap(([why, count]) => (count > 0 ? `${why}: ${formatCount(count, 'file')}.` : []));

  function cancel(): void {
    running.current?.abort();
    saving.reset();
  }

  return (
    <View className="gap-3">
      {gaps.length > 0 && <Notice tone="warning" message={`${gaps.join(' ')} The export names what it lacks.`} />}
      <Field label="Annotations" hint={ANNOTATION_HINTS[annotations]}>
        <SegmentedControl
          label="Annotations"
          options={ANNOTATION_OPTIONS}
          value={annotations}
          onChange={setAnnotations}
        />
      </Field>
      <Button label="Export" icon="share-outline" loading={saving.isPending} onPress={() => saving.mutate()} />
      {saving.isPending && (
        <>
          <ProgressBar label="Export" fraction={percent / 100} />
          <Button label="Cancel" variant="plain" onPress={cancel} />
        </>
      )}
      {saving.error && <Notice tone="danger" message={errorMessage(saving.error)} />}
      {saving.isSuccess && <Notice message={`Exported ${saving.data}. ${afterwards}`} />}
    </View>
  );
}
