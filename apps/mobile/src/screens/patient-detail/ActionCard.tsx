import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { ActionButton } from '@/components/chart/ActionButton';
import type { Action } from '@/components/chart/actions';
import { cx } from '@/theme';

export function ActionCard({ actions, beside }: { actions: readonly Action[]; beside: boolean }): ReactElement {
  return (
    <Card className="flex-row">
      {actions.map((action, index) => (
        <ActionButton
          key={action.label}
          action={action}
          iconSize={26}
          className={cx('px-1 py-[15px]', beside ? 'min-w-24' : 'flex-1', index > 0 && 'border-l border-fill')}
        />
      ))}
    </Card>
  );
}
