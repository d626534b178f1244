import { CameraView } from 'expo-camera';
import { type ReactElement, useState } from 'react';
import { useLocked } from '@/engine/lock';
import { CAMERA_DID_NOT_START } from '../camera/problems';
import { magnified } from '../camera/zoom';
import { createSteadyReading } from './steady-reading';
import type { CodeScannerProps } from './types';

export type { CodeFormat } from './types';

/** A wristband then fills the view from far enough away for the main lens to focus. */
const ZOOM = magnified(0, 2);

export function CodeScanner({ formats, torch, onRead, onProblem, style }: CodeScannerProps): ReactElement | null {
  const [steadyCodes] = useState(createSteadyReading);
  if (useLocked()) return null;
  return (
    <CameraView
      style={style}
      zoom={ZOOM}
      enableTorch={torch}
      barcodeScannerSettings={{ barcodeTypes: [...formats] }}
      onBarcodeScanned={({ raw, data }) => {
        // On Android `data` is a tidied form for display.
        const codes = steadyCodes(raw ?? data, Date.now());
        if (codes) onRead(codes);
      }}
      onMountError={() => onProblem?.(CAMERA_DID_NOT_START)}
    />
  );
}
