import { useEffect, useEffectEvent, useRef } from 'react';
import { type ModalProps, Platform, View } from 'react-native';

/** Unlike the preset's Modal, this reports on iOS that it has gone, and not until a later turn. */
export default function Modal({ visible = true, onDismiss, children }: ModalProps) {
  const wasVisible = useRef(visible);
  const reportGone = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    const hasClosed = wasVisible.current && !visible;
    wasVisible.current = visible;
    if (!hasClosed || Platform.OS !== 'ios') return undefined;
    const timer = setTimeout(() => reportGone());
    return () => clearTimeout(timer);
  }, [visible]);
  return visible ? <View>{children}</View> : null;
}
