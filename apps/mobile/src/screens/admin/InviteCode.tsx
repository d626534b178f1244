import type { InvitedUser } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CopyButton } from '@/components/CopyButton';
import { QrCode } from '@/components/QrCode';
import { Text } from '@/components/Text';
import { formatClockTime } from '@/format/clock-time';
import { useSharedServerUrl } from '@/hooks/useSharedServerUrl';
import { writeInviteQr } from '@/screens/session/invite-qr';

export function InviteCode({ invited, onDone }: { invited: InvitedUser; onDone: () => void }): ReactElement {
  const { serverUrl, phonePage } = useSharedServerUrl();
  return (
    <View className="gap-4 px-5 pb-3">
      <View className="gap-2">
        <Text variant="title2" heading className="text-center">
          Code for {invited.displayName}
        </Text>
        <Text variant="subhead" color="secondary" className="text-center">
          They scan it in the phone app, or open {serverUrl} and choose “Use an invite code”.
          {!!phonePage && ` A new phone first opens ${phonePage}.`}
        </Text>
      </View>
      <Card className="gap-3 p-5">
        <QrCode value={writeInviteQr(serverUrl, invited.inviteCode)} label="QR code of the invite" />
        <Text testID="invite-code" selectable variant="title2" className="text-center tracking-wider">
          {invited.inviteCode}
        </Text>
        <Text variant="footnote" color="secondary" className="text-center">
          It works once, until {formatClockTime(invited.inviteExpiresAt)}, and is not shown again.
        </Text>
      </Card>
      <View className="gap-3">
        <CopyButton text={invited.inviteCode} name="code" />
        <Button label="Done" onPress={onDone} />
      </View>
    </View>
  );
}
