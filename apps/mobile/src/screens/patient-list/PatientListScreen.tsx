import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AccountMenu } from '@/components/AccountMenu';
import { PendingBadge } from '@/components/media/PendingBadge';
import { Screen } from '@/components/Screen';
import { useOpenChart } from '@/navigation/open-chart';
import type { ScreenProps } from '@/navigation/routes';
import { NeedsFilingRow } from '@/screens/needs-filing/NeedsFilingRow';
import { LowSpaceNotice } from '@/screens/uploads/LowSpaceNotice';
import { JustIn } from '@/screens/workstation/JustIn';
import { NewVersionRow } from '@/screens/workstation/NewVersionRow';
import { useIsWide } from '@/theme';
import { ListActions } from './ListActions';
import { ListLinks } from './ListLinks';
import { PatientBrowser } from './PatientBrowser';

function HeaderControls(): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <PendingBadge />
      <AccountMenu />
    </View>
  );
}

/** The first screen. Where the list stands beside every screen, its place goes to Just in. */
export function PatientListScreen({ navigation }: ScreenProps<'PatientList'>): ReactElement {
  const wide = useIsWide();
  const focused = useIsFocused();
  const open = useOpenChart();
  useLayoutEffect(
    () =>
      navigation.setOptions({ title: wide ? 'Just in' : 'Patients', headerRight: () => !wide && <HeaderControls /> }),
    [navigation, wide],
  );

  if (wide) return <JustIn />;
  return (
    <View testID="patient-list" className="flex-1">
      <Screen overlay={<ListActions />}>
        <PatientBrowser onOpen={open} inSight={focused}>
          <LowSpaceNotice />
          <ListLinks onJustIn={() => navigation.navigate('JustIn')} />
          <NeedsFilingRow />
          <NewVersionRow />
        </PatientBrowser>
      </Screen>
    </View>
  );
}
