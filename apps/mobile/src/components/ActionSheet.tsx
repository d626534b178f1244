import type { ReactElement, ReactNode } from 'react';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { useAfterDismissal } from './useAfterDismissal';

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
  const { afterDismissal, onDismiss } = useAfterDismissal();

  function choose(action: SheetAction): void {
    sheet.onClose();
    afterDismissal(action.onPress);
  }

  return (
    <Sheet {...sheet} onDismiss={onDismiss}>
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
