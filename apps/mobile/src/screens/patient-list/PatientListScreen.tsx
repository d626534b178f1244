import { useCallback, useLayoutEffect } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AccountMenu } from '@/components/AccountMenu';
import { PendingBadge } from '@/components/media/PendingBadge';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/navigation/routes';
import { ListActions } from './ListActions';
import { PatientBrowser } from './PatientBrowser';

function HeaderControls(): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <PendingBadge />
      <AccountMenu />
    </View>
  );
}

export function PatientListScreen({ navigation }: ScreenProps<'PatientList'>): ReactElement {
  useLayoutEffect(() => navigation.setOptions({ headerRight: () => <HeaderControls /> }), [navigation]);
  const open = useCallback((patientId: string) => navigation.navigate('PatientDetail', { patientId }), [navigation]);

  return (
    <View testID="patient-list" className="flex-1">
      <Screen overlay={<ListActions />}>
        <PatientBrowser onOpen={open} />
      </Screen>
    </View>
  );
}
