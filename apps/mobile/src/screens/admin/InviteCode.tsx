import type { InvitedUser } from '@clinic-photos/domain';
import { useQuery } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { QrCode } from '@/components/QrCode';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { useEngine, useStatus } from '@/engine';
import { formatClockTime } from '@/format/clock-time';
import { writeInviteQr } from '@/screens/session/invite-qr';

export function InviteCode({ invited, onDone }: { invited: InvitedUser; onDone: () => void }): ReactElement {
  const { session } = useEngine();
  const ownUrl = useStatus((status) => status.serverUrl) ?? '';
  // An admin at the server's own computer uses an address that no other device can.
  const lan = useQuery({ queryKey: ['health', ownUrl], queryFn: () => session.health() }).data?.lan;
  const serverUrl = lan?.url ?? ownUrl;

  async function copy(): Promise<void> {
    if (await setStringAsync(invited.inviteCode)) toast('Code copied');
    else toast('The code could not be copied. Select it and copy it by hand.', 'error');
  }

  return (
    <View className="gap-4 px-5 pb-3">
      <View className="gap-2">
        <Text variant="title2" heading className="text-center">
          Code for {invited.displayName}
        </Text>
        <Text variant="subhead" color="secondary" className="text-center">
          They scan it in the phone app, or open {serverUrl} and choose “Use an invite code”.
          {!!lan?.phonePages[0] && ` A new phone first opens ${lan.phonePages[0]}.`}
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
        <Button label="Copy code" icon="copy-outline" variant="tinted" onPress={copy} />
        <Button label="Done" onPress={onDone} />
      </View>
    </View>
  );
}
