import type { Permission } from '@clinic-photos/domain';
import type {
  NativeStackNavigationOptions,
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/**
 * Each feature adds its screens' params, which hold ids only because they show in the page's address:
 * `declare module '@/navigation/routes' { interface RouteParams { PatientDetail: { patientId: string } } }`
 */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- filled in by the features
export interface RouteParams {}

export type RouteName = keyof RouteParams;
export type ParamList = { [Name in RouteName]: RouteParams[Name] };
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<ParamList, Name>;
export type Navigation = NativeStackNavigationProp<ParamList>;

export interface RouteDefinition<Name extends RouteName> {
  component: ComponentType<ScreenProps<Name>>;
  /** The web address below `/app/`, such as `patients/:patientId`. Other params go in the query. */
  path: string;
  /** Who may open it. */
  permission: Permission | 'signedOut';
  options?: NativeStackNavigationOptions;
}

export type RouteTable<Names extends RouteName> = { [Name in Names]: RouteDefinition<Name> };

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types `useNavigation`
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParams {}
  }
}
