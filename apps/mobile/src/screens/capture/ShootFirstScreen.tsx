import type { Chart } from '@clinic-photos/sync';
import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { DarkArea } from '@/components/DarkArea';
import { errorMessage } from '@/components/error-message';
import { toast } from '@/components/toast';
import { useEngine } from '@/engine';
import type { ScreenProps } from '@/navigation/routes';
import { CaptureSession } from './CaptureSession';

const NOTHING_YET = { patient: null, episodes: [], media: [], deletedMedia: [], movedMedia: [], annotations: [] };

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

  const chartId = (): string | Promise<string> => chart?.id ?? bundleId ?? (making.current ??= makeBundle());
  return (
    <DarkArea testID="capture" className="flex-1 bg-black">
      {(chart || !isResumed) && (
        <CaptureSession subject={{ ...(chart ?? NOTHING_YET), chartId }} request={{}} onDone={leave} />
      )}
    </DarkArea>
  );
}
