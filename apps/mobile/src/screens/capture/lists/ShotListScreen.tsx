import {
  isListNameTaken,
  isSameValue,
  LIST_NAME_TAKEN,
  namedViewId,
  newShotListSchema,
  shotViewSchema,
} from '@clinic-photos/domain';
import type { ShotView } from '@clinic-photos/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { FormTextField, useSubmit } from '@/components/form';
import { FormScreen } from '@/components/FormScreen';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useEngine } from '@/engine';
import { useClinicLists } from '@/hooks/useDirectory';
import type { ScreenProps } from '@/navigation/routes';
import { ViewChooser } from './ViewChooser';

const listSchema = newShotListSchema.omit({ id: true });
const namedViewSchema = shotViewSchema.omit({ id: true });

export function ShotListScreen({ navigation, route }: ScreenProps<'ShotList'>): ReactElement {
  const { write } = useEngine();
  const lists = useClinicLists();
  const [opened] = useState(() => lists.find(({ id }) => id === route.params?.listId));
  const initial = { name: opened?.name ?? '', views: opened?.views ?? [] };
  const schema = listSchema.refine(({ name }) => !isListNameTaken(name, lists, opened?.id), {
    path: ['name'],
    error: LIST_NAME_TAKEN,
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: initial });
  const { field: views, fieldState } = useController({ control: form.control, name: 'views' });
  const chosen = views.value as ShotView[];

  /** Saving a retired list brings it back. */
  async function store(list: typeof initial, retired: boolean): Promise<void> {
    if (!opened) await write.createShotList(list);
    else {
      const changed = {
        ...(list.name !== opened.name && { name: list.name }),
        ...(!isSameValue(list.views, opened.views) && { views: list.views }),
        ...(retired !== !!opened.retired && { retired }),
      };
      if (Object.keys(changed).length > 0) await write.run('editShotList', changed, opened);
    }
    navigation.goBack();
  }
  const save = useSubmit(form, (list) => store(list, false));
  const retire = useSubmit(form, (list) => store(list, true));

  const viewForm = useForm({ resolver: zodResolver(namedViewSchema), defaultValues: { name: '', instruction: '' } });
  const addView = useSubmit(viewForm, async (named) => {
    const id = namedViewId(named.name);
    views.onChange([...chosen.filter((view) => view.id !== id), { ...named, id }]);
    viewForm.reset();
  });

  async function submit(): Promise<void> {
    // A view that was typed but not yet added belongs to the list too.
    if (viewForm.getValues('name') || viewForm.getValues('instruction')) await addView();
    if (!viewForm.getFieldState('name').invalid && !viewForm.getFieldState('instruction').invalid) await save();
  }

  return (
    <View testID="shot-list-form" className="flex-1">
      <FormScreen form={form} onSubmit={submit} submitLabel={opened?.retired ? 'Use this list again' : 'Save list'}>
        <FormTextField
          control={form.control}
          name="name"
          label="List name"
          placeholder="Such as Eyelids"
          autoComplete="off"
        />
        <Text variant="subhead" color="secondary" className="pb-3">
          Tap the views in the order that you shoot them. The whole clinic gets the list.
        </Text>
        <ViewChooser chosen={chosen} onChange={views.onChange} />
        <Text variant="headline" heading className="pb-2">
          Name a new view
        </Text>
        <FormTextField
          control={viewForm.control}
          name="name"
          label="View name"
          placeholder="Such as Eyes closed"
          autoComplete="off"
          onSubmitEditing={() => void addView()}
        />
        <FormTextField
          control={viewForm.control}
          name="instruction"
          label="Instruction"
          placeholder="Optional"
          autoComplete="off"
          onSubmitEditing={() => void addView()}
        />
        <Button label="Add view" icon="add" variant="tinted" onPress={addView} />
        <Text variant="subhead" color="secondary" aria-live="polite" className="py-3">
          {chosen.map(({ name }, index) => `${index + 1}. ${name}`).join('   ')}
        </Text>
        {!!fieldState.error?.message && <Notice tone="danger" message={fieldState.error.message} className="mb-3" />}
        {opened && !opened.retired && <Button label="Retire this list" variant="plainDestructive" onPress={retire} />}
      </FormScreen>
    </View>
  );
}
