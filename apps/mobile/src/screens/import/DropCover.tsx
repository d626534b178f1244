import type { Patient } from '@clinic-photos/domain';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { useFileDrop } from '@/platform/file-picker';
import type { PickedFile } from '@/platform/file-picker';
import { handToImport } from './useBatch';

interface DropCoverProps {
  patient: Patient | null;
  onDrop: (files: Promise<PickedFile[]>) => void;
}

/** Takes files dropped while its screen is in front, and covers the screen during the drag to say whose they will be. */
export function DropCover({ patient, onDrop }: DropCoverProps): ReactElement | null {
  if (!useFileDrop(useIsFocused(), onDrop)) return null;
  return (
    <View
      pointerEvents="none"
      className="absolute inset-3 z-20 rounded-dialog border-2 border-dashed border-accent bg-surface/95"
    >
      <EmptyState
        icon="download-outline"
        iconColor="accent"
        title={patient ? `Drop to import for ${patient.fullName}` : 'Drop to import'}
        message={patient ? `MRN ${patient.mrn}` : 'You choose each group’s patient next.'}
      />
    </View>
  );
}

/** Opens Import with the files that are dropped on a chart. */
export function ChartDrop({ patient }: { patient: Patient }): ReactElement {
  const { navigate } = useNavigation();
  function openImport(files: Promise<PickedFile[]>): void {
    handToImport(patient.id, files);
    navigate('Import', { patientId: patient.id });
  }
  return <DropCover patient={patient} onDrop={openImport} />;
}
