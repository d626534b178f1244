import type { Device, ServerStatus } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { confirm } from '@/components/confirm';
import { errorMessage } from '@/components/error-message';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { formatClockTime } from '@/format/clock-time';
import { cx } from '@/theme';
import { AdminPage, Loaded, Section } from './AdminPage';
import { DeviceRow } from './DeviceRow';
import { useDevices, useKeyConfirmation, useServerStatus, useStaff } from './queries';
import { findingsOf, needsChasing } from './status-wording';
import type { Finding } from './status-wording';
import { StrayCopies } from './StrayCopies';

const ICONS: Record<Finding['topic'], IconName> = {
  backup: 'archive-outline',
  key: 'key-outline',
  files: 'images-outline',
  space: 'server-outline',
  waiting: 'file-tray-outline',
};

function KeyConfirmation(): ReactElement {
  const { mutate, isPending } = useKeyConfirmation();

  async function ask(): Promise<void> {
    const isKept = await confirm({
      title: 'Is the master key kept elsewhere?',
      message: 'Confirm only if a copy would outlast the loss of the server, and is not stored with the backups.',
      confirmLabel: 'Yes, it is',
    });
    if (isKept) mutate(undefined, { onError: (error) => toast(errorMessage(error), 'error') });
  }

  return (
    <Button label="I have kept a copy" size="small" className="mt-1 self-start" loading={isPending} onPress={ask} />
  );
}

function FindingRow({ finding, divider }: { finding: Finding; divider: boolean }): ReactElement {
  const { topic, title, detail, isRisk } = finding;
  return (
    <View className={cx('flex-row gap-3 px-4 py-3', divider && 'border-b border-divider/60')}>
      <IconTile icon={ICONS[topic]} tone={isRisk ? 'warning' : 'accent'} />
      <View className="flex-1 justify-center gap-1">
        <Text variant="callout" weight="medium">
          {title}
        </Text>
        <Text variant="footnote" color="secondary">
          {detail}
        </Text>
        {topic === 'key' && isRisk && <KeyConfirmation />}
      </View>
    </View>
  );
}

function Findings({ status }: { status: ServerStatus }): ReactElement {
  const findings = findingsOf(status);
  const devices = useDevices().data ?? [];
  const staff = useStaff().data;
  const deviceRows = (isListed: (device: Device) => boolean): ReactElement[] =>
    devices
      .filter(isListed)
      .map((device, at, { length }) => (
        <DeviceRow
          key={device.id}
          device={device}
          userName={staff?.find(({ id }) => id === device.userId)?.displayName}
          divider={at < length - 1}
        />
      ));
  const rows = (isRisk: boolean): ReactElement[] =>
    findings
      .filter((finding) => finding.isRisk === isRisk)
      .map((finding, at, { length }) => <FindingRow key={finding.title} finding={finding} divider={at < length - 1} />);
  return (
    <>
      <Section title="Needs attention">{rows(true)}</Section>
      <StrayCopies />
      <Section title="Bridges">{deviceRows(({ bridge, status }) => !!bridge && status === 'approved')}</Section>
      <Section title="The server">{rows(false)}</Section>
      <Section title="Silent devices, which may hold unsent photos">
        {deviceRows((device) => needsChasing(device, status.now))}
      </Section>
    </>
  );
}

export function StatusScreen(): ReactElement {
  const query = useServerStatus();
  return (
    <AdminPage tab="AdminStatus">
      {query.data && query.error && (
        <Notice
          tone="warning"
          message={`This is how things stood at ${formatClockTime(query.data.now)}. ${errorMessage(query.error)}`}
        />
      )}
      <Loaded query={query}>{(status) => <Findings status={status} />}</Loaded>
    </AdminPage>
  );
}
