import { useRef } from 'react';
import { Platform } from 'react-native';

interface AfterDismissal {
  /** Call it on closing the layer. */
  afterDismissal: (action: () => unknown) => void;
  /** For the layer's prop of that name. */
  onDismiss: () => void;
}

/** Until a dialog or sheet has gone, iOS ignores a request to present or dismiss anything else. */
export function useAfterDismissal(): AfterDismissal {
  const waiting = useRef<(() => unknown) | null>(null);
  return {
    afterDismissal(action) {
      if (Platform.OS === 'ios') waiting.current = action;
      else void action();
    },
    onDismiss() {
      const action = waiting.current;
      waiting.current = null;
      void action?.();
    },
  };
}
