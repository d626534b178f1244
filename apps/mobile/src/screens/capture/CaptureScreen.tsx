import type { ReactElement } from 'react';
import { ChartGate } from '@/components/chart/ChartGate';
import { DarkArea } from '@/components/DarkArea';
import type { ScreenProps } from '@/navigation/routes';
import { CaptureSession } from './CaptureSession';

export function CaptureScreen({ navigation, route }: ScreenProps<'Capture'>): ReactElement {
  const { patientId, episodeId } = route.params;
  return (
    <DarkArea testID="capture" className="flex-1 bg-black">
      <ChartGate patientId={patientId}>
        {(chart, patient) => (
          <CaptureSession
            chart={chart}
            patient={patient}
            episodeId={episodeId}
            onDone={() => navigation.popTo('PatientDetail', { patientId })}
          />
        )}
      </ChartGate>
    </DarkArea>
  );
}
