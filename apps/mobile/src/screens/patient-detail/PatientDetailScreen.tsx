import type { Patient } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionSheet } from '@/components/ActionSheet';
import { ChartGate } from '@/components/chart/ChartGate';
import { IconButton } from '@/components/IconButton';
import { PendingBadge } from '@/components/media/PendingBadge';
import { Screen } from '@/components/Screen';
import { useCan } from '@/engine';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { Size } from '@/hooks/useLayoutSize';
import { useViewLog } from '@/hooks/useViewLog';
import { useShortcuts } from '@/keyboard/shortcuts';
import type { Navigation, ScreenProps } from '@/navigation/routes';
import { useSideListWidth } from '@/navigation/side-list';
import { ChartDrop } from '../import/DropCover';
import { ActionPill } from './ActionPill';
import { useChartMenu } from './chart-actions';
import { PatientChart } from './PatientChart';
import { SelectionBar } from './SelectionBar';
import { useSelection } from './useSelection';

const ABOVE_THE_PILL = 80;

export function PatientDetailScreen({ route }: ScreenProps<'PatientDetail'>): ReactElement {
  const [room, onLayout] = useLayoutSize();
  const { width, height } = useWindowDimensions();
  // A wrong guess would have every tile drawn twice.
  const likelyRoom = { width: width - useSideListWidth(), height };
  return (
    <Screen width="full">
      <View testID="patient-detail" className="flex-1" onLayout={onLayout}>
        <ChartGate patientId={route.params.patientId}>
          {(chart, patient) => <OpenChart chart={chart} patient={patient} room={room ?? likelyRoom} />}
        </ChartGate>
      </View>
    </Screen>
  );
}

function OpenChart({ chart, patient, room }: { chart: Chart; patient: Patient; room: Size }): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { bottom } = useSafeAreaInsets();
  const canWrite = useCan('writeCharts');
  const [nameHidden, setNameHidden] = useState(false);
  const [menuOpen, setMenuOpen] = useState(false);
  const selection = useSelection(chart.media);
  const menu = useChartMenu(chart, selection);
  const hasMenu = menu.length > 0;
  useViewLog({ targetType: 'patient', targetId: patient.id, patientId: patient.id });
  useShortcuts({ Escape: !!selection.ids && { label: 'End selection', run: selection.end } });

  useLayoutEffect(() => {
    const edit = (): void => navigation.navigate('EditPatient', { patientId: patient.id });
    // Not `title`, which a browser keeps in its history.
    navigation.setOptions({
      headerTitle: nameHidden ? patient.fullName : '',
      headerRight: () => (
        <>
          {canWrite && <IconButton icon="create-outline" label="Edit patient" onPress={edit} />}
          {hasMenu && (
            <IconButton icon="ellipsis-horizontal-circle-outline" label="More" onPress={() => setMenuOpen(true)} />
          )}
        </>
      ),
    });
    return () => navigation.setOptions({ headerTitle: '', headerRight: undefined });
  }, [navigation, canWrite, hasMenu, nameHidden, patient.fullName, patient.id]);

  return (
    <>
      {/* It comes first so that the keyboard reaches it without passing every photo. */}
      <View pointerEvents="box-none" className="absolute inset-0 z-10">
        {selection.ids ? <SelectionBar chart={chart} selection={selection} /> : <ActionPill chart={chart} />}
      </View>
      <PatientChart chart={chart} patient={patient} selection={selection} room={room} onNameHidden={setNameHidden} />
      {!selection.ids && (
        <View
          pointerEvents="box-none"
          className="absolute inset-x-0 items-center"
          style={{ bottom: bottom + ABOVE_THE_PILL }}
        >
          <PendingBadge />
        </View>
      )}
      {canWrite && <ChartDrop patient={patient} />}
      <ActionSheet visible={menuOpen} title="Chart" actions={menu} onClose={() => setMenuOpen(false)} />
    </>
  );
}
