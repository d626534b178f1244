import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { useStatus } from '@/engine';
import { sessionLock } from '@/engine/lock';
import { cx } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const SHOWN_FOR_MS = { success: 3000, error: 8000 } as const;
/** On a black screen the controls are at the foot, so a toast goes under the offline banner and the header. */
const ROOM_ABOVE = { online: 68, offline: 102 } as const;
/** Elsewhere it stays clear of the title, just over the floating buttons. */
const ROOM_BELOW = 92;

// An error is red, so that it also stands out on the camera's black.
const LOOKS = {
  success: { ground: 'bg-label', color: 'page', icon: 'checkmark-circle' },
  error: { ground: 'bg-danger-fill', color: 'on-fill', icon: 'alert-circle' },
} as const;

type ToastKind = keyof typeof SHOWN_FOR_MS;

const useToast = create<{ message: string; kind: ToastKind; until: number } | null>(() => null);

let heldBack: [message: string, kind: ToastKind] | null = null;

sessionLock.subscribe((state) => {
  const held = heldBack;
  heldBack = null;
  if (state === 'locked') clearToast();
  if (state === 'open' && held) toast(...held);
});

/** What work behind the lock has to say may name a patient, so it waits for the unlock. */
export function toast(message: string, kind: ToastKind = 'success'): void {
  if (sessionLock.getState() === 'locked') {
    if (kind === 'error' || heldBack?.[1] !== 'error') heldBack = [message, kind];
    return;
  }
  useToast.setState({ message, kind, until: Date.now() + SHOWN_FOR_MS[kind] }, true);
  AccessibilityInfo.announceForAccessibility(message);
}

export function clearToast(): void {
  useToast.setState(null, true);
}

export function ToastHost({ atTop }: { atTop: boolean }): ReactElement {
  const shown = useToast();
  const { top, bottom } = useSafeAreaInsets();
  const online = useStatus((status) => status.online);
  useEffect(() => {
    if (!shown) return undefined;
    // Each screen has its own host, which must not start the time again.
    const timer = setTimeout(clearToast, shown.until - Date.now());
    return () => clearTimeout(timer);
  }, [shown]);
  const { ground, color, icon } = LOOKS[shown?.kind ?? 'success'];

  return (
    <View
      aria-live="polite"
      pointerEvents="none"
      className="absolute inset-x-0 items-center px-4"
      style={atTop ? { top: top + ROOM_ABOVE[online ? 'online' : 'offline'] } : { bottom: bottom + ROOM_BELOW }}
    >
      {shown && (
        <View
          className={cx(
            'max-w-form flex-row items-center gap-2 rounded-dialog border border-white/30 px-4 py-3 shadow-lg',
            ground,
          )}
        >
          <Icon name={icon} size={20} color={color} />
          <Text variant="subhead" weight="medium" color={color} className="shrink">
            {shown.message}
          </Text>
        </View>
      )}
    </View>
  );
}
