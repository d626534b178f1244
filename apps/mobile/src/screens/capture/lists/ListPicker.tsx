import { BUILT_IN_SHOT_LISTS } from '@clinic-photos/domain';
import type { ViewList } from '@clinic-photos/domain';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAfterDismissal } from '@/components/useAfterDismissal';
import { formatCount } from '@/format/numbers';
import { useDirectory } from '@/hooks/useDirectory';
import { cx } from '@/theme';
import { Guide } from '../guides/Guide';

/** Where a list's first view would not tell it from another. */
const COVERS: Record<string, string> = {
  nose: 'nose.base',
  expression: 'expression.smile',
  dental: 'dental.front-bite',
  lesion: 'lesion.close-up',
};

interface ListPickerProps {
  list: ViewList | null;
  onChoose: (list: ViewList | null) => void;
}

function ListCard({ list, chosen, onChoose }: ListPickerProps & { chosen: boolean }): ReactElement {
  const cover = list && (COVERS[list.id] ?? list.views[0]?.id);
  return (
    <View className="w-1/2 p-1">
      <Touchable
        aria-current={chosen}
        onPress={() => onChoose(list)}
        className={cx(
          'grow flex-row items-center gap-2 rounded-card border-2 bg-surface p-2',
          chosen ? 'border-capture' : 'border-transparent',
        )}
      >
        <View className="h-14 w-12 items-center justify-center">
          {cover ? <Guide viewId={cover} small /> : <Icon name="camera-outline" size={30} />}
        </View>
        <View className="flex-1">
          <Text variant="subhead" weight="semibold" numberOfLines={2}>
            {list?.name ?? 'Free shooting'}
          </Text>
          <Text variant="caption" color="secondary">
            {list ? formatCount(list.views.length, 'view') : 'No list'}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}

export function ListPicker({ list, onChoose }: ListPickerProps): ReactElement {
  const navigation = useNavigation();
  const clinicLists = useDirectory(({ shotLists }) => shotLists);
  const [open, setOpen] = useState(false);
  // The sheet steps aside for the editor, and comes back with the new list in it.
  const focused = useIsFocused();
  const { afterDismissal, onDismiss } = useAfterDismissal();

  function choose(choice: ViewList | null): void {
    onChoose(choice);
    setOpen(false);
  }

  function makeList(): void {
    // iOS could present neither the editor over the sheet, nor the sheet while the editor slides away.
    if (Platform.OS === 'ios') setOpen(false);
    afterDismissal(() => navigation.navigate('NewShotList'));
  }

  return (
    <>
      <Touchable
        aria-label={`Shot list: ${list?.name ?? 'none'}`}
        onPress={() => setOpen(true)}
        className="h-12 flex-row items-center gap-1 rounded-card bg-surface px-3"
      >
        <Text variant="subhead" weight="medium" color="capture" numberOfLines={1} className="max-w-24">
          {list?.name ?? 'Shot list'}
        </Text>
        <Icon name="chevron-down" size={16} color="secondary" />
      </Touchable>
      <Sheet visible={open && focused} title="Shot list" onClose={() => setOpen(false)} onDismiss={onDismiss}>
        <View className="flex-row flex-wrap px-3">
          {[null, ...clinicLists, ...BUILT_IN_SHOT_LISTS].map((choice) => (
            <ListCard key={choice?.id ?? 'free'} list={choice} chosen={choice?.id === list?.id} onChoose={choose} />
          ))}
        </View>
        <Button label="New list for the clinic" icon="add" variant="plain" className="mx-4 mt-1" onPress={makeList} />
      </Sheet>
    </>
  );
}
