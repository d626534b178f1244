// The package's index would load the native module of every sensor.
import Accelerometer from 'expo-sensors/build/Accelerometer';
import type { WatchGravity } from './types';

const READING_EVERY_MS = 80;

export const watchGravity: WatchGravity = (listener) => {
  Accelerometer.setUpdateInterval(READING_EVERY_MS);
  const subscription = Accelerometer.addListener(listener);
  return () => subscription.remove();
};
