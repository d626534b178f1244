import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { useStatus } from '@/engine';
import { useCameraAccess } from '@/platform/camera';
import { CodeScanner } from '@/platform/code-scanner';
import { haptic } from '@/platform/haptics';
import { host } from '@/platform/host';
import { useDraft } from './draft';
import { readServerQr } from './invite-qr';

function QrReader({ onRead }: { onRead: (text: string) => void }): ReactElement {
  const access = useCameraAccess();
  const [problem, setProblem] = useState<string>();
  if (problem) return <EmptyState icon="camera-outline" title="The camera cannot be used" message={problem} />;
  if (access.state === 'denied' || access.state === 'unavailable') {
    return (
      <EmptyState
        icon="camera-outline"
        title="The camera cannot be used"
        message="Allow it in Settings, or close this and type the address."
      >
        <Button label="Open Settings" variant="tinted" onPress={access.openSettings} />
      </EmptyState>
    );
  }
  return (
    <View className="mx-4 aspect-square overflow-hidden rounded-dialog bg-black">
      {access.state === 'granted' && (
        <CodeScanner formats={['qr']} onRead={onRead} onProblem={setProblem} style={{ flex: 1 }} />
      )}
    </View>
  );
}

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
        {scanning && <QrReader onRead={take} />}
      </Sheet>
    </>
  );
}
