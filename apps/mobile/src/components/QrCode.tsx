import type { ReactElement } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

/** Black on white in dark mode too, which is what scanners read. */
export function QrCode({ value, label, size = 168 }: { value: string; label: string; size?: number }): ReactElement {
  return (
    <View accessible role="img" aria-label={label} className="self-center rounded-card bg-white p-5">
      <QRCode value={value} size={size} />
    </View>
  );
}
