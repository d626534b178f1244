import type { Patient } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/EmptyState';
import { PendingBadge } from '@/components/media/PendingBadge';
import { useCan } from '@/engine';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useViewLog } from '@/hooks/useViewLog';
import { COLUMN_WIDTHS } from '@/theme';
import { ActionCard } from './ActionCard';
import { chartRows } from './chart-rows';
import { ChartRowView } from './ChartRowView';
import { FactsCard } from './FactsCard';
import { NAME_BOTTOM, PatientHeader } from './PatientHeader';

const PAGE_INSET = 16;
const BADGE_CLEARANCE = 40;
const MIN_COLUMNS = 3;
const MIN_TILE_WIDTH = 140;

interface PatientChartProps {
  chart: Chart;
  patient: Patient;
  /** Tells whether the patient's name has scrolled out of sight. */
  onNameHidden?: (hidden: boolean) => void;
}

/** The patient's details and episodes. It fills its parent, and fits its grid to that width. */
export function PatientChart({ chart, patient, onNameHidden }: PatientChartProps): ReactElement {
  const [size, onLayout] = useLayoutSize();
  const { bottom } = useSafeAreaInsets();
  const canWrite = useCan('writeCharts');
  const width = Math.min(size?.width ?? 0, COLUMN_WIDTHS.readable);
  const columns = Math.max(MIN_COLUMNS, Math.floor(width / MIN_TILE_WIDTH));
  const rows = useMemo(() => chartRows(chart, columns), [chart, columns]);
  useViewLog({ targetType: 'patient', targetId: patient.id, patientId: patient.id });

  return (
    <View className="flex-1" onLayout={onLayout}>
      <FlatList
        data={rows}
        renderItem={({ item }) => <ChartRowView row={item} columns={columns} />}
        windowSize={5}
        onScroll={({ nativeEvent }) => onNameHidden?.(nativeEvent.contentOffset.y > NAME_BOTTOM)}
        scrollEventThrottle={32}
        contentContainerStyle={{
          width: '100%',
          maxWidth: COLUMN_WIDTHS.readable,
          alignSelf: 'center',
          paddingHorizontal: PAGE_INSET,
          paddingBottom: bottom + BADGE_CLEARANCE,
        }}
        ListHeaderComponent={
          <View className="gap-4 pb-5">
            <PatientHeader patient={patient} />
            {canWrite && <ActionCard patientId={patient.id} />}
            <FactsCard patient={patient} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="images-outline"
            title="No photos yet"
            message={
              canWrite
                ? 'Capture starts today’s episode with the first photo.'
                : 'Photos appear here as soon as a doctor takes them.'
            }
          />
        }
      />
      <View
        pointerEvents="box-none"
        className="absolute inset-x-0 items-center"
        style={{ bottom: bottom + PAGE_INSET }}
      >
        <PendingBadge />
      </View>
    </View>
  );
}
