import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { QrCode } from '@/components/QrCode';
import { Text } from '@/components/Text';
import { useStatus } from '@/engine';

const THIS_COMPUTER = /^https?:\/\/(localhost|127\.[\d.]+|\[::1\])(:|\/|$)/;

export function ServerAddressCard(): ReactElement {
  const address = useStatus((status) => status.serverUrl) ?? '';
  return (
    <Card className="items-center gap-4 p-5 wide:flex-row">
      <QrCode value={address} label="QR code of the server’s address" size={128} />
      <View className="gap-1.5 self-stretch wide:flex-1 wide:justify-center">
        <Text variant="headline" heading>
          Add a phone or computer
        </Text>
        <Text variant="subhead" color="secondary">
          Scan this in the phone app, or open the address in a browser. The device appears above when someone first
          signs in on it.
        </Text>
        <Text variant="callout" weight="semibold" selectable>
          {address}
        </Text>
        {THIS_COMPUTER.test(address) && (
          <Notice
            tone="warning"
            message="Only this computer can reach that address. Open this page at the server’s network address to get a code for phones."
          />
        )}
      </View>
    </Card>
  );
}
