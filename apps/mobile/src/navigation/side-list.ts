import { roleCan } from '@clinic-photos/domain';
import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFullScreen } from '@/components/full-screen';
import { SessionUserContext } from '@/engine';
import { DESK_FROM, SIDE_LIST_WIDTHS, WIDE_FROM } from '@/theme';

/** The width of the patient list beside the screens, or 0 where there is none. */
export function useSideListWidth(): number {
  const { width } = useWindowDimensions();
  const user = useContext(SessionUserContext);
  const showingPatient = useFullScreen();
  if (width < WIDE_FROM || showingPatient || !user || !roleCan(user.role, 'readCharts')) return 0;
  return width < DESK_FROM ? SIDE_LIST_WIDTHS.tablet : SIDE_LIST_WIDTHS.desk;
}
