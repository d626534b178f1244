import type { Chart } from '@clinic-photos/sync';
import type { ReactElement } from 'react';
import { ActionButton } from '@/components/chart/ActionButton';
import { IconButton } from '@/components/IconButton';
import { FloatingPill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { useSelectionActions } from './chart-actions';
import type { Selection } from './useSelection';

export function SelectionBar({ chart, selection }: { chart: Chart; selection: Selection }): ReactElement {
  const actions = useSelectionActions(chart, selection);
  return (
    <FloatingPill testID="selection-bar">
      <IconButton icon="close" label="End selection" variant="grey" onPress={selection.end} />
      <Text variant="subhead" weight="semibold" aria-live="polite" className="shrink pl-1.5 pr-3">
        {`${selection.media.length.toLocaleString('en')} selected`}
      </Text>
      {actions.map((action) => (
        <ActionButton key={action.label} action={action} className="min-w-16 rounded-full px-2" />
      ))}
    </FloatingPill>
  );
}
