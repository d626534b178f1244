export type Haptic = (kind: 'light' | 'medium' | 'heavy' | 'success') => void;
