import type { ListOrder, ListScope } from '@clinic-photos/sync';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { ActionSheet } from '@/components/ActionSheet';
import { IconButton } from '@/components/IconButton';
import { SegmentedControl } from '@/components/SegmentedControl';

const SCOPES: readonly { value: ListScope; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'today', label: 'Today' },
  { value: 'mine', label: 'Mine' },
  { value: 'recent', label: 'Recent' },
];

const ORDER_NAMES: Record<ListOrder, string> = {
  firstName: 'First name',
  lastName: 'Last name',
  mrn: 'MRN',
  lastPhoto: 'Latest photo',
};

/** Shared by the phone's list and the side list, so that it outlasts a turn of a tablet. */
export const useListChoice = create<{ scope: ListScope; order: ListOrder }>(() => ({
  scope: 'all',
  order: 'firstName',
}));

/** Who is listed, and in what order. */
export function ListChoices(): ReactElement {
  const { scope, order } = useListChoice();
  const [sorting, setSorting] = useState(false);
  return (
    <View className="flex-row items-center gap-1">
      <SegmentedControl
        tabs
        label="Patients to list"
        options={SCOPES}
        value={scope}
        onChange={(chosen) => useListChoice.setState({ scope: chosen })}
        className="flex-1"
      />
      <IconButton icon="swap-vertical" label={`Sorted by ${ORDER_NAMES[order]}`} onPress={() => setSorting(true)} />
      <ActionSheet
        visible={sorting}
        title="Sort by"
        onClose={() => setSorting(false)}
        actions={(Object.keys(ORDER_NAMES) as ListOrder[]).map((offered) => ({
          label: ORDER_NAMES[offered],
          icon: offered === order ? 'checkmark-circle' : 'ellipse-outline',
          onPress: () => useListChoice.setState({ order: offered }),
        }))}
      />
    </View>
  );
}
