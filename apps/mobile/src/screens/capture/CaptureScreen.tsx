import type { ReactElement } from 'react';
import { ChartGate } from '@/components/chart/ChartGate';
import { DarkArea } from '@/components/DarkArea';
import type { ScreenProps } from '@/navigation/routes';
import { CaptureSession } from './CaptureSession';

export function CaptureScreen({ navigation, route }: ScreenProps<'Capture'>): ReactElement {
  const { patientId, ...request } = route.params;
  return (
    <DarkArea testID="capture" className="flex-1 bg-black">
      <ChartGate patientId={patientId}>
        {(chart) => (
          <CaptureSession
            subject={{ ...chart, chartId: () => chart.id }}
            request={request}
            onShot={(visit) => {
              const isKept = visit.phase === request.phase && visit.episodeId === request.episodeId;
              if (!isKept) navigation.setParams(visit);
            }}
            onDone={() => navigation.popTo('PatientDetail', { patientId })}
          />
        )}
      </ChartGate>
    </DarkArea>
  );
}
