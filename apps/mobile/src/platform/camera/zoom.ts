import { Platform } from 'react-native';

/** iOS raises its greatest magnification, about 120, to the power of the zoom. */
const IOS_DOUBLING = 0.145;
/** Android multiplies its greatest magnification, about 10, by the zoom, so nothing happens below this. */
const ANDROID_WIDEST = 0.1;
/** A browser's zoom runs evenly from 1 to about 10. */
const BROWSER_WIDEST = 1 / 9;

function unbounded(zoom: number, times: number): number {
  if (Platform.OS === 'ios') return zoom + Math.log2(times) * IOS_DOUBLING;
  if (Platform.OS === 'web') return (zoom + BROWSER_WIDEST) * times - BROWSER_WIDEST;
  const linear = Math.max(zoom, ANDROID_WIDEST) * times;
  return linear > ANDROID_WIDEST ? linear : 0;
}

/** The zoom, from 0 to 1 of the device's range, at which things look about so many times larger. */
export function magnified(zoom: number, times: number): number {
  return Math.min(1, Math.max(0, unbounded(zoom, times)));
}
