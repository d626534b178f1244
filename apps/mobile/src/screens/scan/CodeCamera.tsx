import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useCameraAccess } from '@/platform/camera';
import { CodeScanner } from '@/platform/code-scanner';
import type { CodeFormat } from '@/platform/code-scanner';
import { host } from '@/platform/host';

interface CodeCameraProps {
  formats: readonly CodeFormat[];
  onRead: (text: string) => void;
  /** What to do without a camera, as a sentence. */
  fallback: string;
}

const ALLOW_CAMERA = host.canOpenSettings
  ? { how: 'Allow the camera for this app in Settings.', label: 'Open Settings' }
  : { how: 'Allow the camera in the browser’s address bar.', label: 'Try again' };

/** A live view that reads codes, or else why there is none and what to do. */
export function CodeCamera({ formats, onRead, fallback }: CodeCameraProps): ReactElement {
  const access = useCameraAccess();
  const [problem, setProblem] = useState<string>();
  const denied = access.state === 'denied';

  function retry(): void {
    setProblem(undefined);
    access.ask();
  }

  if (denied || problem || access.state === 'unavailable') {
    return (
      <Card className="gap-2 p-5">
        <Text variant="headline" heading>
          {denied ? 'Camera access is off' : 'No camera available'}
        </Text>
        <Text variant="subhead" color="secondary">
          {[denied ? ALLOW_CAMERA.how : problem, fallback].filter(Boolean).join(' ')}
        </Text>
        <Button
          label={denied ? ALLOW_CAMERA.label : 'Try again'}
          variant="tinted"
          className="mt-2"
          onPress={denied ? access.openSettings : retry}
        />
      </Card>
    );
  }
  return (
    <View className="aspect-[4/3] overflow-hidden rounded-dialog bg-black">
      {access.state === 'granted' && (
        <CodeScanner formats={formats} onRead={onRead} onProblem={setProblem} style={{ flex: 1 }} />
      )}
      <View className="pointer-events-none absolute inset-x-[10%] inset-y-[20%] rounded-card border-2 border-white/90" />
    </View>
  );
}
