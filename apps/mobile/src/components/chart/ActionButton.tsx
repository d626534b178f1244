import type { ReactElement } from 'react';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { cx } from '@/theme';
import type { Action } from './actions';

interface ActionButtonProps {
  action: Action;
  iconSize?: number;
  className?: string;
}

/** An icon over its name, for a row of actions. */
export function ActionButton({ action, iconSize = 22, className }: ActionButtonProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={action.label}
      onPress={() => void action.onPress()}
      className={cx('min-h-11 items-center justify-center gap-1 web:hover:bg-accent/10', className)}
    >
      <Icon name={action.icon} size={iconSize} color={action.destructive ? 'danger' : 'accent'} />
      <Text variant="caption" weight="medium" className="text-center">
        {action.label}
      </Text>
    </Touchable>
  );
}
