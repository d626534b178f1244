import type { Device, DeviceKind, User } from '@clinic-photos/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { confirm } from '@/components/confirm';
import type { Question } from '@/components/confirm';
import { errorMessage } from '@/components/error-message';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { useSessionUser, useStatus } from '@/engine';
import { formatCount } from '@/format/numbers';
import { cx } from '@/theme';
import { DeviceNameDialog } from './corrections';
import { useDeviceDecision, useServerStatus, useStaff } from './queries';
import type { DeviceDecision } from './queries';
import { describeContact, isBridgeInTrouble } from './status-wording';

const KINDS: Record<DeviceKind, { name: string; icon: IconName }> = {
  phone: { name: 'Phone', icon: 'phone-portrait-outline' },
  tablet: { name: 'Tablet', icon: 'tablet-portrait-outline' },
  workstation: { name: 'Workstation', icon: 'desktop-outline' },
};
const BRIDGE = { name: 'Bridge', icon: 'git-network-outline' } as const;
const STATUS_TONES = { pending: 'warning', approved: 'accent', revoked: 'neutral' } as const;
const DECISIONS = {
  approve: { label: 'Approve', variant: 'filled', outcome: 'Device approved' },
  revoke: { label: 'Revoke', variant: 'plainDestructive', outcome: 'Device revoked' },
  markStolen: { label: 'Mark as stolen', variant: 'plainDestructive', outcome: 'Device marked as stolen' },
} as const;

function decisionsFor({ status, stolen, bridge }: Device): DeviceDecision[] {
  if (status === 'pending') return ['revoke', 'approve'];
  if (bridge) return status === 'approved' ? ['revoke'] : [];
  if (status === 'approved') return ['markStolen', 'revoke'];
  return stolen ? [] : ['markStolen'];
}

function lockOutWarning(email: string, staff: User[]): string {
  const isOnlyAdmin =
    staff.filter(({ role, active, hasPassword }) => role === 'admin' && active && hasPassword).length < 2;
  const elsewhere = 'sign in on another approved device';
  const wayBack = isOnlyAdmin
    ? `you are the only admin, so nobody else can approve it again. To get back in, ${elsewhere}, or have “clinic-photos recover-admin ${email}” run on the server and choose “Recover admin access”`
    : `you are signed out at once. To get back in, ${elsewhere}, or have another admin approve this one again`;
  return `This is the device that you are using, and ${wayBack}.\n\n`;
}

function questionFor(decision: DeviceDecision, device: Device, warning: string): Question {
  if (decision === 'approve') {
    const effect = device.bridge
      ? 'This bridge then copies every patient’s photos and details, unencrypted, to a folder or PACS.'
      : 'Any of your staff can then sign in on it.';
    return {
      title: `Approve ${device.label}?`,
      message: `Check that it shows the code ${device.shortCode}. ${effect}`,
      confirmLabel: 'Approve',
    };
  }
  if (decision === 'markStolen') {
    const unsent =
      device.unsentCount > 0 ? ` It had ${formatCount(device.unsentCount, 'unsent item')} at its last sync.` : '';
    return {
      title: `Mark ${device.label} (${device.shortCode}) as stolen?`,
      message: `${warning}The server takes nothing more from it, and it erases everything when it next connects. Photos that it has not sent are lost for good.${unsent} If it is only mislaid, revoke it instead.`,
      confirmLabel: 'Mark as stolen',
      destructive: true,
    };
  }
  return {
    title: `Revoke ${device.label} (${device.shortCode})?`,
    message: device.bridge
      ? 'It stops at once. What it has delivered stays in the folder or PACS, and is no longer corrected.'
      : `${warning}It is signed out and its copies of the clinic’s records are erased. Photos that it has not sent yet still reach the server.`,
    confirmLabel: 'Revoke',
    destructive: true,
  };
}

interface DeviceRowProps {
  device: Device;
  /** Who signed in on it last. */
  userName: string | undefined;
  divider: boolean;
}

export function DeviceRow({ device, userName, divider }: DeviceRowProps): ReactElement {
  const isThisDevice = useStatus((status) => status.deviceId === device.id);
  const { email } = useSessionUser();
  const staff = useStaff({ polls: false }).data ?? [];
  const [naming, setNaming] = useState(false);
  const { mutate, isPending, variables } = useDeviceDecision(device.id);
  const now = useServerStatus({ polls: false }).data?.now;
  const kind = device.bridge ? BRIDGE : KINDS[device.kind];

  async function decide(decision: DeviceDecision): Promise<void> {
    const warning = isThisDevice ? lockOutWarning(email, staff) : '';
    if (!(await confirm(questionFor(decision, device, warning)))) return;
    mutate(decision, {
      onSuccess: () => toast(DECISIONS[decision].outcome),
      onError: (error) => toast(errorMessage(error), 'error'),
    });
  }

  function decisionButton(decision: DeviceDecision): ReactElement {
    const { label, variant } = DECISIONS[decision];
    return (
      <Button
        key={decision}
        label={label}
        aria-label={`${label} ${device.label} ${device.shortCode}`}
        size="small"
        variant={variant}
        loading={isPending && variables === decision}
        onPress={() => decide(decision)}
      />
    );
  }

  return (
    <View
      className={cx(
        'flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1 px-4 py-3',
        divider && 'border-b border-divider/60',
      )}
    >
      <View className="shrink grow basis-52 flex-row items-center gap-3">
        <IconTile icon={kind.icon} tone={STATUS_TONES[device.status]} />
        <View className="flex-1 gap-1">
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Text variant="callout" weight="medium" className="shrink">
              {device.label}
            </Text>
            <Badge label={device.shortCode} tone={device.status === 'pending' ? 'warning' : 'neutral'} />
            {device.stolen && <Badge label="Stolen" tone="danger" />}
            {!!now && isBridgeInTrouble(device, now) && <Badge label="Needs attention" tone="warning" />}
            {isThisDevice && <Badge label="This device" tone="accent" />}
            {device.status === 'approved' && device.unsentCount > 0 && (
              <Badge label={`${device.unsentCount} unsent`} tone="warning" icon="cloud-upload-outline" />
            )}
          </View>
          <Text variant="footnote" color="secondary">
            {[kind.name, userName && `${device.bridge ? 'Created' : 'Last used'} by ${userName}`]
              .filter(Boolean)
              .join(' · ')}
            {`\n${describeContact(device, now)}`}
          </Text>
        </View>
      </View>
      <View className="flex-row items-center gap-1">
        <IconButton
          icon="create-outline"
          label={`Rename ${device.label} ${device.shortCode}`}
          onPress={() => setNaming(true)}
        />
        {decisionsFor(device).map(decisionButton)}
      </View>
      {naming && <DeviceNameDialog device={device} onClose={() => setNaming(false)} />}
    </View>
  );
}
