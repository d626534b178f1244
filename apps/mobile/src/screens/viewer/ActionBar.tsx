import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton } from '@/components/chart/ActionButton';
import type { Action } from '@/components/chart/actions';

export function ActionBar({ actions }: { actions: readonly Action[] }): ReactElement | null {
  if (actions.length === 0) return null;
  return (
    <View className="max-w-[98%] shrink flex-row self-center rounded-full border border-white/10 bg-surface px-1.5">
      {actions.map((action) => (
        <ActionButton
          key={action.label}
          action={action}
          className="min-w-11 shrink rounded-card px-1 py-1.5 wide:w-20"
        />
      ))}
    </View>
  );
}
