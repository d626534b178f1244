import type { Patient } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useCallback, useMemo } from 'react';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { retakenIds } from '@/components/media/marks';
import { FLOATING_PILL_CLEARANCE } from '@/components/Pill';
import type { Size } from '@/hooks/useLayoutSize';
import { COLUMN_WIDTHS } from '@/theme';
import { chartRows } from './chart-rows';
import type { ChartRow } from './chart-rows';
import { chartShape, PAGE_INSET, usualHeight } from './chart-view';
import { ChartRowView } from './ChartRowView';
import { NAME_HIDDEN_FROM } from './PatientHeader';
import { SteadyList } from './SteadyList';
import type { Selection } from './useSelection';

interface PatientChartProps {
  chart: Chart;
  patient: Patient;
  selection: Selection;
  room: Size;
  /** Tells whether the patient's name has scrolled out of sight. */
  onNameHidden: (hidden: boolean) => void;
}

/** The patient's details and episodes. */
export function PatientChart({ chart, patient, selection, room, onNameHidden }: PatientChartProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const shape = useMemo(() => chartShape(room.width), [room.width]);
  const rows = useMemo(() => chartRows(chart, shape), [chart, shape]);
  const retaken = useMemo(() => retakenIds(chart), [chart]);
  const view = useMemo(
    () => ({ chart, patient, shape, retaken, selection }),
    [chart, patient, shape, retaken, selection],
  );
  const guessHeight = useCallback((row: ChartRow) => usualHeight(row, shape), [shape]);

  return (
    <SteadyList
      rows={rows}
      renderRow={(row) => <ChartRowView row={row} view={view} />}
      guessHeight={guessHeight}
      viewportHeight={room.height}
      onScroll={(offset) => onNameHidden(offset > NAME_HIDDEN_FROM)}
      contentStyle={{
        width: '100%',
        maxWidth: COLUMN_WIDTHS.wide,
        alignSelf: 'center',
        paddingHorizontal: PAGE_INSET,
        paddingBottom: bottom + FLOATING_PILL_CLEARANCE,
      }}
    />
  );
}
