import type { Chart } from '@clinic-photos/sync';
import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { ChartGate } from '@/components/chart/ChartGate';
import { DarkArea } from '@/components/DarkArea';
import { errorMessage } from '@/components/error-message';
import { toast } from '@/components/toast';
import { useEngine } from '@/engine';
import { useChart } from '@/hooks/useChart';
import type { ScreenProps } from '@/navigation/routes';
import { CaptureSession } from './CaptureSession';
import type { Subject } from './useShots';

const subjectOf = (chart: Chart): Subject => ({ id: chart.id, chart, chartId: () => chart.id });

/** Shooting goes on whatever becomes of the patient's record meanwhile: the photos then wait in Needs filing. */
export function CaptureScreen({ navigation, route }: ScreenProps<'Capture'>): ReactElement {
  const { patientId, ...request } = route.params;
  const { chart } = useChart(patientId);
  const [opened, setOpened] = useState<{ patientId: string; chart: Chart } | null>(null);
  const isOpen = chart && (chart.patient ? !chart.patient.deleted : chart.bundle?.status === 'open');
  if (chart && chart !== opened?.chart && (isOpen || opened?.patientId === patientId)) setOpened({ patientId, chart });

  function leave(): void {
    const cameFromCourse = navigation.getState().routes.at(-2)?.name === 'Course';
    if (cameFromCourse) navigation.goBack();
    else navigation.popTo('PatientDetail', { patientId });
  }

  return (
    <DarkArea testID="capture" className="flex-1 bg-black">
      {opened?.patientId === patientId ? (
        <CaptureSession key={patientId} subject={subjectOf(opened.chart)} request={request} onDone={leave} />
      ) : (
        <>
          <ChartGate patientId={patientId}>{() => null}</ChartGate>
          {!isOpen && <Button label="Close" variant="grey" className="m-8 self-center" onPress={leave} />}
        </>
      )}
    </DarkArea>
  );
}

const NOTHING_YET: Subject['chart'] = {
  ...{ patient: null, bundle: null, episodes: [], media: [], deletedMedia: [], movedMedia: [], annotations: [] },
  records: { site: [], episode: [] },
};

/** The bundle is made with the first shot, so that a camera opened by mistake leaves nothing to file. */
export function ShootFirstScreen({ navigation, route }: ScreenProps<'ShootFirst'>): ReactElement {
  const { records, write } = useEngine();
  const bundleId = route.params?.bundleId;
  const [isResumed] = useState(bundleId !== undefined);
  const [chart, setChart] = useState<Chart | null>(null);
  const making = useRef<Promise<string> | null>(null);

  useEffect(() => {
    if (!bundleId) return undefined;
    return records.watchChart(bundleId, setChart, (error) => toast(errorMessage(error), 'error'));
  }, [records, bundleId]);

  async function makeBundle(): Promise<string> {
    try {
      const id = await write.createBundle();
      if (navigation.isFocused()) navigation.setParams({ bundleId: id });
      return id;
    } catch (error) {
      making.current = null;
      throw error;
    }
  }

  function leave(): void {
    navigation.goBack();
    if ((bundleId ?? making.current) && !chart?.patient) toast('The photos are in Needs filing');
  }

  const chartId = (): string | Promise<string> => bundleId ?? (making.current ??= makeBundle());
  const subject = chart ? subjectOf(chart) : { id: null, chart: NOTHING_YET, chartId };
  return (
    <DarkArea testID="capture" className="flex-1 bg-black">
      {(chart || !isResumed) && <CaptureSession subject={subject} request={{}} onDone={leave} />}
    </DarkArea>
  );
}
