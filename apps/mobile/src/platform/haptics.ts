import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export type Haptic = (kind: 'light' | 'medium' | 'heavy' | 'success') => void;

const IMPACTS = {
  light: ImpactFeedbackStyle.Light,
  medium: ImpactFeedbackStyle.Medium,
  heavy: ImpactFeedbackStyle.Heavy,
};

export const haptic: Haptic = (kind) => {
  const played = kind === 'success' ? notificationAsync(NotificationFeedbackType.Success) : impactAsync(IMPACTS[kind]);
  // Many tablets have no motor, and that must not fail the action.
  played.catch(() => {});
};
