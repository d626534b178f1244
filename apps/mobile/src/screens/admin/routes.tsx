import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { RouteTable } from '@/navigation/routes';
import { AdminActions, ClinicName } from './AdminPage';
import { DevicesScreen } from './DevicesScreen';
import { InviteScreen } from './InviteScreen';
import { StaffScreen } from './StaffScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    AdminStaff: undefined;
    AdminDevices: undefined;
    InviteStaff: undefined;
  }
}

const TAB_OPTIONS: NativeStackNavigationOptions = {
  animation: 'none',
  headerLargeTitle: true,
  headerLeft: () => <ClinicName />,
  headerRight: () => <AdminActions />,
};

export const routes: RouteTable<'AdminStaff' | 'AdminDevices' | 'InviteStaff'> = {
  AdminStaff: {
    component: StaffScreen,
    path: 'staff',
    permission: 'manageStaff',
    options: { ...TAB_OPTIONS, title: 'Staff' },
  },
  AdminDevices: {
    component: DevicesScreen,
    path: 'devices',
    permission: 'manageDevices',
    options: { ...TAB_OPTIONS, title: 'Devices' },
  },
  InviteStaff: {
    component: InviteScreen,
    path: 'staff/invite',
    permission: 'manageStaff',
    options: { title: 'Invite staff', presentation: 'modal' },
  },
};
