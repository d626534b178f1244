import { useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  icon?: IconName;
  destructive?: boolean;
  onPress: () => unknown;
}

interface ActionSheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  actions: readonly SheetAction[];
  /** Shown above the actions. */
  children?: ReactNode;
}

export function ActionSheet({ actions, children, ...sheet }: ActionSheetProps): ReactElement {
  const chosen = useRef<SheetAction | null>(null);

  function runChosen(): void {
    const action = chosen.current;
    chosen.current = null;
    void action?.onPress();
  }

  function choose(action: SheetAction): void {
    chosen.current = action;
    sheet.onClose();
    // iOS presents nothing new until the sheet has gone.
    if (Platform.OS !== 'ios') runChosen();
  }

  return (
    <Sheet {...sheet} onDismiss={runChosen}>
      {children}
      {actions.map((action, at) => (
        <ListRow
          key={action.label}
          title={action.label}
          titleColor={action.destructive ? 'danger' : 'label'}
          leading={action.icon && <Icon name={action.icon} color={action.destructive ? 'danger' : 'accent'} />}
          divider={at < actions.length - 1}
          onPress={() => choose(action)}
        />
      ))}
    </Sheet>
  );
}
