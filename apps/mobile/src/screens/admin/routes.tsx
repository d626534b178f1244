import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { RouteTable } from '@/navigation/routes';
import { AdminActions, ClinicName } from './AdminPage';
import { AuditLogScreen } from './AuditLogScreen';
import { DevicesScreen } from './DevicesScreen';
import { InviteListScreen } from './InviteListScreen';
import { InviteScreen } from './InviteScreen';
import { StaffMemberScreen } from './StaffMemberScreen';
import { StaffScreen } from './StaffScreen';
import { StatusScreen } from './StatusScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    AdminStaff: undefined;
    AdminDevices: undefined;
    AuditLog: undefined;
    AdminStatus: undefined;
    InviteStaff: undefined;
    InviteList: undefined;
    StaffMember: { userId: string };
  }
}

const TAB_OPTIONS: NativeStackNavigationOptions = {
  animation: 'none',
  headerLargeTitle: true,
  headerLeft: () => <ClinicName />,
  headerRight: () => <AdminActions />,
};

export const routes: RouteTable<
  'AdminStaff' | 'AdminDevices' | 'AuditLog' | 'AdminStatus' | 'InviteStaff' | 'InviteList' | 'StaffMember'
> = {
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
  AuditLog: {
    component: AuditLogScreen,
    path: 'audit',
    permission: 'readAuditLog',
    options: { ...TAB_OPTIONS, title: 'Audit Log' },
  },
  AdminStatus: {
    component: StatusScreen,
    path: 'server-status',
    permission: 'manageDevices',
    options: { ...TAB_OPTIONS, title: 'Status' },
  },
  StaffMember: {
    component: StaffMemberScreen,
    path: 'staff/member/:userId',
    permission: 'manageStaff',
    options: { title: 'Member of staff' },
  },
  InviteList: {
    component: InviteListScreen,
    path: 'staff/invite-list',
    permission: 'manageStaff',
    options: { title: 'Invite a list', presentation: 'modal' },
  },
  InviteStaff: {
    component: InviteScreen,
    path: 'staff/invite',
    permission: 'manageStaff',
    options: { title: 'Invite staff', presentation: 'modal' },
  },
};
