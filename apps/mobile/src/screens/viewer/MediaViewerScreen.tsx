import type { Media } from '@clinic-photos/domain';
import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { ChartGate } from '@/components/chart/ChartGate';
import { DarkArea } from '@/components/DarkArea';
import type { ScreenProps } from '@/navigation/routes';
import { Viewer } from './Viewer';

export function MediaViewerScreen({ navigation, route }: ScreenProps<'MediaViewer'>): ReactElement {
  const { patientId, mediaId, order } = route.params;

  const show = useCallback(({ id }: Media) => navigation.setParams({ mediaId: id }), [navigation]);

  function close(): void {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace('PatientDetail', { patientId });
  }

  return (
    <DarkArea testID="viewer" className="flex-1 bg-black">
      <ChartGate patientId={patientId}>
        {(chart, patient) => (
          <Viewer chart={chart} patient={patient} mediaId={mediaId} order={order} onShow={show} onClose={close} />
        )}
      </ChartGate>
    </DarkArea>
  );
}
