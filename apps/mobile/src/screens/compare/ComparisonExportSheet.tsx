import { useState } from 'react';
import type { ReactElement } from 'react';
import { AnnotationChoice } from '@/components/annotations/switches';
import { ExportHint, ExportSheet } from '@/components/media/ExportSheet';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useEngine } from '@/engine';
import { exportComparison } from './export-comparison';
import type { ExportedComparison } from './export-comparison';
import type { ComparedAnnotations } from './useComparedAnnotations';

const DETAIL_OPTIONS = [
  { value: 'without', label: 'Without details' },
  { value: 'with', label: 'With details' },
] as const;

const DETAIL_HINTS = {
  without: 'No name, MRN, date of birth or note. The photos and their dates may still identify the patient.',
  with: 'Shows the name, MRN and date of birth, the note of a filed comparison, and the notes of any points.',
};

interface ComparisonExportSheetProps extends ExportedComparison {
  annotations: ComparedAnnotations;
  onClose: () => void;
}

/** It can leave out the marks that the screen shows, and never adds one that it hides. */
export function ComparisonExportSheet({
  annotations,
  onClose,
  ...comparison
}: ComparisonExportSheetProps): ReactElement {
  const engine = useEngine();
  const [details, setDetails] = useState<keyof typeof DETAIL_HINTS>('without');
  const [annotated, setAnnotated] = useState(annotations.on);
  const choices = { patientDetails: details === 'with', annotations: annotated ? annotations.visible : {} };
  return (
    <ExportSheet
      title="Export picture"
      onExport={() => exportComparison(engine, comparison, choices)}
      onClose={onClose}
    >
      <SegmentedControl label="The patient’s details" options={DETAIL_OPTIONS} value={details} onChange={setDetails} />
      <ExportHint>{DETAIL_HINTS[details]}</ExportHint>
      {annotations.on && (
        <>
          <AnnotationChoice on={annotated} onChange={setAnnotated} />
          <ExportHint>
            {annotated ? 'Shows points, strokes and the words of labels.' : 'The photos carry no marks.'}
          </ExportHint>
        </>
      )}
    </ExportSheet>
  );
}
