import { BUILT_IN_SHOT_LISTS } from '@clinic-photos/domain';
import type { ViewList } from '@clinic-photos/domain';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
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
  /** Starts numbering lesions on an overview. */
  onMap?: () => void;
}

interface CardProps {
  name: string;
  note: string;
  /** A view, whose drawing stands for it. */
  cover?: string;
  chosen?: boolean;
  onPress: () => void;
  onEdit?: () => void;
}

function ListCard({ name, note, cover, chosen = false, onPress, onEdit }: CardProps): ReactElement {
  return (
    <View className={cx('p-1', onEdit ? 'w-full' : 'w-1/2')}>
      <View
        className={cx(
          'grow flex-row items-center rounded-card border-2 bg-surface',
          chosen ? 'border-capture' : 'border-transparent',
        )}
      >
        <Touchable aria-current={chosen} onPress={onPress} className="flex-1 flex-row items-center gap-2 p-2">
          <View className="h-14 w-12 items-center justify-center">
            {cover ? <Guide viewId={cover} small /> : <Icon name="camera-outline" size={30} />}
          </View>
          <View className="flex-1">
            <Text variant="subhead" weight="semibold" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption" color="secondary">
              {note}
            </Text>
          </View>
        </Touchable>
        {onEdit && <IconButton icon="create-outline" label={`Edit ${name}`} className="mr-1" onPress={onEdit} />}
      </View>
    </View>
  );
}

export function ListPicker({ list, onChoose, onMap }: ListPickerProps): ReactElement {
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

  function openEditor(listId?: string): void {
    // iOS could present neither the editor over the sheet, nor the sheet while the editor slides away.
    if (Platform.OS === 'ios') setOpen(false);
    afterDismissal(() => navigation.navigate('ShotList', { listId }));
  }

  const card = (choice: ViewList, onEdit?: () => void): ReactElement => (
    <ListCard
      key={choice.id}
      name={choice.name}
      note={formatCount(choice.views.length, 'view')}
      cover={COVERS[choice.id] ?? choice.views[0]?.id}
      chosen={choice.id === list?.id}
      onPress={() => choose(choice)}
      onEdit={onEdit}
    />
  );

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
          {clinicLists.filter(({ retired }) => !retired).map((own) => card(own, () => openEditor(own.id)))}
          <ListCard name="No list" note="Any photos" chosen={!list} onPress={() => choose(null)} />
          {BUILT_IN_SHOT_LISTS.map((builtIn) => card(builtIn))}
          {onMap && (
            <ListCard
              name="Mole map"
              note="Number each lesion"
              cover="lesion.overview"
              onPress={() => {
                onMap();
                setOpen(false);
              }}
            />
          )}
        </View>
        <Button
          label="New list for the clinic"
          icon="add"
          variant="plain"
          className="mx-4 mt-1"
          onPress={() => openEditor()}
        />
        {clinicLists
          .filter(({ retired }) => retired)
          .map(({ id, name }) => (
            <ListRow
              key={id}
              title={name}
              titleColor="secondary"
              subtitle="Retired"
              chevron
              onPress={() => openEditor(id)}
            />
          ))}
      </Sheet>
    </>
  );
}
