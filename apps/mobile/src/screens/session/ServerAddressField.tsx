import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { useStatus } from '@/engine';
import { haptic } from '@/platform/haptics';
import { host } from '@/platform/host';
import { CodeCamera } from '@/screens/scan/CodeCamera';
import { useDraft } from './draft';
import { readServerQr } from './invite-qr';

/** Shown only on a phone: a browser talks to the server that it loaded the app from. */
export function ServerAddressField(): ReactElement | null {
  const known = useStatus((status) => status.serverUrl);
  const { serverAddress, serverProblem } = useDraft();
  const [scanning, setScanning] = useState(false);
  if (!host.asksForServerAddress) return null;

  function take(text: string): void {
    const { server, code = null } = readServerQr(text);
    haptic('success');
    setScanning(false);
    useDraft.setState({ serverAddress: server, serverProblem: undefined, inviteCode: code });
  }

  return (
    <>
      <TextField
        label="Server address"
        placeholder="photos.clinic.example"
        hint="Type it, or scan the QR code on your invite."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={serverAddress ?? known ?? ''}
        error={serverProblem}
        onChangeText={(typed) => useDraft.setState({ serverAddress: typed, serverProblem: undefined })}
        trailing={<IconButton icon="qr-code-outline" label="Scan QR code" onPress={() => setScanning(true)} />}
      />
      <Sheet visible={scanning} title="Scan QR code" onClose={() => setScanning(false)}>
        <View className="px-4">
          {scanning && <CodeCamera formats={['qr']} onRead={take} fallback="Type the address instead." />}
        </View>
      </Sheet>
    </>
  );
}
