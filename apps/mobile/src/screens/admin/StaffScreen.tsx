import { roleSchema } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { ROLE_NAMES } from '@/components/role-names';
import type { ScreenProps } from '@/navigation/routes';
import { AdminPage, Loaded, Section } from './AdminPage';
import { useDevices, useStaff } from './queries';
import { StaffRow } from './StaffRow';

export function StaffScreen({ navigation }: ScreenProps<'AdminStaff'>): ReactElement {
  const waiting = useDevices().data?.filter((device) => device.status === 'pending').length ?? 0;
  return (
    <AdminPage tab="AdminStaff">
      <Loaded query={useStaff()}>
        {(staff) => (
          <>
            {waiting > 0 && (
              <Card>
                <ListRow
                  chevron
                  title={`${waiting === 1 ? '1 device is' : `${waiting} devices are`} waiting for approval`}
                  leading={<IconTile icon="shield-half-outline" tone="warning" />}
                  className="py-2"
                  onPress={() => navigation.navigate('AdminDevices')}
                />
              </Card>
            )}
            {!staff.some((user) => user.role === 'doctor') && (
              <Card>
                <EmptyState
                  icon="medkit-outline"
                  title="Your clinic is ready"
                  message="Doctors add patients and take the photos. Admins never see them."
                >
                  <Button label="Invite the first doctor" onPress={() => navigation.navigate('InviteStaff')} />
                </EmptyState>
              </Card>
            )}
            {roleSchema.options.map((role) => (
              <Section key={role} title={`${ROLE_NAMES[role]}s`}>
                {staff
                  .filter((user) => user.role === role)
                  .map((user, at, users) => (
                    <StaffRow key={user.id} user={user} divider={at < users.length - 1} />
                  ))}
              </Section>
            ))}
          </>
        )}
      </Loaded>
    </AdminPage>
  );
}
