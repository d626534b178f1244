import { CommonActions, useNavigation } from '@react-navigation/native';
import type { NavigationState } from '@react-navigation/native';
import { useCallback } from 'react';
import type { ParamList } from './routes';

export function patientOf(route: { params?: object } | undefined): string | undefined {
  return (route?.params as Partial<ParamList['PatientDetail']> | undefined)?.patientId;
}

/** Opens a chart in place of whatever is open, so that Back never leads into the previous patient's screens. */
export function useOpenChart(): (patientId: string) => void {
  const navigation = useNavigation();
  return useCallback(
    (patientId) =>
      navigation.dispatch((state: NavigationState) => {
        const open = state.routes.find((route) => route.name === 'PatientDetail' && patientOf(route) === patientId);
        const chart = open ?? { name: 'PatientDetail', params: { patientId } };
        return CommonActions.reset({
          ...state,
          routes: [...state.routes.slice(0, 1), chart],
          index: 1,
        });
      }),
    [navigation],
  );
}
