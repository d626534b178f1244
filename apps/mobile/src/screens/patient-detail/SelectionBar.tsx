import type { Chart } from '@clinic-photos/sync';
import type { ReactElement } from 'react';
import { ActionButton } from '@/components/chart/ActionButton';
import { IconButton } from '@/components/IconButton';
import { FloatingPill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { ExportSelectionButton } from '../export/buttons';
import { useSelectionActions } from './chart-actions';
import type { Selection } from './useSelection';

export function SelectionBar({ chart, selection }: { chart: Chart; selection: Selection }): ReactElement {
  const actions = useSelectionActions(chart, selection);
  return (
    <FloatingPill testID="selection-bar">
      <IconButton icon="close" label="End selection" variant="grey" onPress={selection.end} />
      <Text variant="subhead" weight="semibold" numberOfLines={1} aria-live="polite" className="shrink px-1">
        {`${selection.media.length.toLocaleString('en')} selected`}
      </Text>
      <ExportSelectionButton chart={chart} media={selection.media} />
      {actions.map((action) => (
        <ActionButton key={action.label} action={action} className="min-w-12 rounded-full px-1" />
      ))}
    </FloatingPill>
  );
}
