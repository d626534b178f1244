import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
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

const MAX_SHOWN_LENGTH = 60;

const ALLOW_CAMERA = host.canOpenSettings
  ? { how: 'Allow the camera for this app in Settings.', label: 'Open Settings' }
  : { how: 'Allow the camera in the browser’s address bar.', label: 'Try again' };

/** A live view that reads codes, or else why there is none and what to do. */
export function CodeCamera({ formats, onRead, fallback }: CodeCameraProps): ReactElement {
  const access = useCameraAccess();
  const [problem, setProblem] = useState<string>();
  const [torch, setTorch] = useState(false);
  const [rivals, setRivals] = useState<string[]>([]);
  const denied = access.state === 'denied';

  function retry(): void {
    setProblem(undefined);
    access.ask();
  }

  function read(texts: string[]): void {
    const [text, ...others] = texts;
    setRivals(others.length > 0 ? texts : []);
    if (text && others.length === 0) onRead(text);
  }

  // The camera is off meanwhile, or whichever code stayed in view would be taken.
  if (rivals.length > 0) {
    return (
      <Card className="gap-2 p-5">
        <Text variant="headline" heading>
          More than one code is in view
        </Text>
        <Text variant="subhead" color="secondary">
          Choose the one that you mean, or cover the others and scan again.
        </Text>
        {rivals.map((text) => (
          <Button key={text} label={text.slice(0, MAX_SHOWN_LENGTH)} variant="tinted" onPress={() => read([text])} />
        ))}
        <Button label="Scan again" variant="plain" onPress={() => setRivals([])} />
      </Card>
    );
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
        <CodeScanner formats={formats} torch={torch} onRead={read} onProblem={setProblem} style={{ flex: 1 }} />
      )}
      <View className="pointer-events-none absolute inset-x-[10%] inset-y-[20%] rounded-card border-2 border-white/90" />
      {host.hasPhoneCamera && (
        <View className="absolute bottom-2 left-2">
          <IconButton
            icon="flashlight"
            label="Torch"
            variant="glass"
            selected={torch}
            onPress={() => setTorch(!torch)}
          />
        </View>
      )}
    </View>
  );
}
