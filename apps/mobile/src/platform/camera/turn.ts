import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { watchGravity } from './gravity';
import type { Gravity, Turn } from './types';

/** As expo-camera judges it on each system. Null where the phone lies too flat to tell. */
function decisiveTurn({ x, y, z }: Gravity): Turn | null {
  const isDecisive = Platform.OS === 'ios' ? Math.max(Math.abs(x), Math.abs(y)) >= 0.75 : 4 * (x * x + y * y) >= z * z;
  if (!isDecisive) return null;
  // iOS reports the pull, and Android the push against it.
  const down = Platform.OS === 'ios' ? 1 : -1;
  if (Math.abs(x) > Math.abs(y)) return x * down < 0 ? 90 : 270;
  return y * down < 0 ? 0 : 180;
}

/** A photo is upright by the phone's last decisive tilt, whether or not the screen has followed. */
export function useLastTurn(watching: boolean): Turn {
  const [turn, setTurn] = useState<Turn>(0);
  useEffect(
    () => (watching ? watchGravity((gravity) => setTurn((last) => decisiveTurn(gravity) ?? last)) : undefined),
    [watching],
  );
  return turn;
}
