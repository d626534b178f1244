import { CameraView } from 'expo-camera';
import { type ReactElement, useState } from 'react';
import { CAMERA_DID_NOT_START } from '../camera/problems';
import { createSteadyReading } from './steady-reading';
import type { CodeScannerProps } from './types';

export type { CodeFormat } from './types';

export function CodeScanner({ formats, onRead, onProblem, style }: CodeScannerProps): ReactElement {
  const [isSteady] = useState(createSteadyReading);
  return (
    <CameraView
      style={style}
      barcodeScannerSettings={{ barcodeTypes: [...formats] }}
      onBarcodeScanned={({ raw, data }) => {
        // On Android `data` is a tidied form for display.
        const text = raw ?? data;
        if (isSteady(text, Date.now())) onRead(text);
      }}
      onMountError={() => onProblem?.(CAMERA_DID_NOT_START)}
    />
  );
}
