import { useEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { setFullScreen } from '@/components/full-screen';
import { useLocked } from '@/engine/lock';
import { Keyboard } from '@/keyboard/Keyboard';
import { PatientLink } from '@/screens/scan/PatientLink';
import { PrintedChart } from '@/screens/workstation/PrintedChart';
import { SideList } from '@/screens/workstation/SideList';
import { BehindLock } from './lock';
import { patientOf } from './open-chart';
import { useSideListWidth } from './side-list';

interface ShellProps {
  front: { name: string; params?: object } | undefined;
  /** Whether the front screen takes the whole window. */
  covered: boolean;
  children: ReactNode;
}

/** What stays while a signed-in user's screens change. The list lies over a margin, so no screen resizes as it hides. */
export function Shell({ front, covered, children }: ShellProps): ReactElement {
  const width = useSideListWidth();
  const patientId = patientOf(front);
  const locked = useLocked();
  const listHidden = covered || locked;
  useEffect(() => {
    if (patientId === undefined || locked) setFullScreen(false);
  }, [patientId, locked]);
  useEffect(() => () => setFullScreen(false), []);

  return (
    <View className="flex-1">
      {width > 0 && (
        <View
          id="side-list"
          className="absolute inset-y-0 left-0 z-10 border-r border-divider bg-page"
          style={{ width, display: listHidden ? 'none' : 'flex' }}
        >
          <BehindLock>
            <ErrorBoundary>
              <SideList selectedId={patientId} inSight={!listHidden} atHome={front?.name === 'PatientList'} />
            </ErrorBoundary>
          </BehindLock>
        </View>
      )}
      {children}
      {!listHidden && patientId && <PrintedChart key={patientId} patientId={patientId} />}
      {!locked && <Keyboard covered={covered} />}
      {!locked && <PatientLink />}
    </View>
  );
}
