import { deviceStatusSchema } from '@clinic-photos/domain';
import type { DeviceStatus } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { AdminPage, Loaded, Section } from './AdminPage';
import { DeviceRow } from './DeviceRow';
import { useDevices, useStaff } from './queries';
import { ServerAddressCard } from './ServerAddressCard';

const SECTION_TITLES: Record<DeviceStatus, string> = {
  pending: 'Waiting for approval',
  approved: 'Approved',
  revoked: 'Revoked',
};

export function DevicesScreen(): ReactElement {
  const names = new Map<string | null, string>(useStaff().data?.map((user) => [user.id, user.displayName]));
  return (
    <AdminPage tab="AdminDevices">
      <Loaded query={useDevices()}>
        {(devices) => (
          <>
            {deviceStatusSchema.options.map((status) => (
              <Section key={status} title={SECTION_TITLES[status]}>
                {devices
                  .filter((device) => device.status === status)
                  .map((device, at, rows) => (
                    <DeviceRow
                      key={device.id}
                      device={device}
                      userName={names.get(device.userId)}
                      divider={at < rows.length - 1}
                    />
                  ))}
              </Section>
            ))}
            <ServerAddressCard />
          </>
        )}
      </Loaded>
    </AdminPage>
  );
}
