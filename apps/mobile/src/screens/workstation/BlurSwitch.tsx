import type { ReactElement } from 'react';
import { create } from 'zustand';
import { Button } from '@/components/Button';
import { deviceSetting } from '@/platform/setting';

const saved = deviceSetting('blur-just-in');

/** Kept by the device, since it is the screen that patients can see, whoever is signed in. */
export const useBlurred = create<boolean>(() => saved.get() !== null);
useBlurred.subscribe((blurred) => saved.set(blurred ? 'on' : null));

export function BlurSwitch(): ReactElement {
  const blurred = useBlurred();
  return (
    <Button
      label={blurred ? 'Show pictures' : 'Blur pictures'}
      icon={blurred ? 'eye-outline' : 'eye-off-outline'}
      variant="plain"
      size="small"
      onPress={() => useBlurred.setState(!blurred)}
    />
  );
}
