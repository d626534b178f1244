import { Accelerometer } from 'expo-sensors';
import type { WatchGravity } from './types';

const READING_EVERY_MS = 80;

export const watchGravity: WatchGravity = (listener) => {
  Accelerometer.setUpdateInterval(READING_EVERY_MS);
  const subscription = Accelerometer.addListener(listener);
  return () => subscription.remove();
};
