import { useEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { setFullScreen } from '@/components/full-screen';
import { Keyboard } from '@/keyboard/Keyboard';
import { SideList } from '@/screens/workstation/SideList';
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
  useEffect(() => {
    if (patientId === undefined) setFullScreen(false);
  }, [patientId]);
  useEffect(() => () => setFullScreen(false), []);

  return (
    <View className="flex-1">
      {width > 0 && (
        <View
          className="absolute inset-y-0 left-0 z-10 border-r border-divider bg-page"
          style={{ width, display: covered ? 'none' : 'flex' }}
        >
          <ErrorBoundary>
            <SideList selectedId={patientId} inSight={!covered} atHome={front?.name === 'PatientList'} />
          </ErrorBoundary>
        </View>
      )}
      {children}
      <Keyboard covered={covered} />
    </View>
  );
}
