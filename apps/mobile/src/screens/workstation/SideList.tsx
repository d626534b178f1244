import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AccountMenu } from '@/components/AccountMenu';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { PendingBadge } from '@/components/media/PendingBadge';
import { Text } from '@/components/Text';
import { useCan, useEngine } from '@/engine';
import { useOpenChart } from '@/navigation/open-chart';
import { ShootFirstAction } from '@/screens/capture/ShootFirstAction';
import { NeedsFilingRow } from '@/screens/needs-filing/NeedsFilingRow';
import { ListLinks } from '@/screens/patient-list/ListLinks';
import { PatientBrowser } from '@/screens/patient-list/PatientBrowser';
import { StorageStatus } from '@/screens/uploads/StorageStatus';
import { NewVersionRow } from './NewVersionRow';

const FOOT_BUTTON = 'shrink grow !px-2.5';

interface SideListProps {
  selectedId: string | undefined;
  atHome: boolean;
  inSight: boolean;
}

/** The patient list as it stands beside the screens on a tablet or a desk. */
export function SideList({ selectedId, atHome, inSight }: SideListProps): ReactElement {
  const navigation = useNavigation();
  const { session } = useEngine();
  const canWrite = useCan('writeCharts');
  const open = useOpenChart();
  const { top, bottom, left } = useSafeAreaInsets();
  const show = (name: 'PatientList' | 'Scan' | 'NewPatient'): void =>
    navigation.navigate(name, undefined, { pop: true });

  return (
    <View
      testID="patient-list"
      role="navigation"
      aria-label="Patients"
      className="flex-1"
      style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left }}
    >
      <View className="flex-row items-center pb-2 pl-4 pr-2 pt-4">
        <Text variant="title2" weight="bold" heading className="flex-1">
          Patients
        </Text>
        <PendingBadge />
        <IconButton icon="lock-closed-outline" label="Lock this screen" onPress={() => session.lock()} />
        <AccountMenu />
      </View>
      <PatientBrowser onOpen={open} selectedId={selectedId} inSight={inSight}>
        <ListLinks atJustIn={atHome} onJustIn={() => show('PatientList')} />
        <NeedsFilingRow />
        <NewVersionRow />
      </PatientBrowser>
      <View className="border-t border-divider bg-surface">
        <View className="flex-row items-center gap-1 px-3 py-2">
          <Button
            label="Scan wristband"
            variant="tinted"
            size="small"
            className={FOOT_BUTTON}
            onPress={() => show('Scan')}
          />
          {canWrite && (
            <>
              <ShootFirstAction />
              <Button label="New patient" size="small" className={FOOT_BUTTON} onPress={() => show('NewPatient')} />
            </>
          )}
        </View>
        <StorageStatus className="px-4 pb-2" />
      </View>
    </View>
  );
}
