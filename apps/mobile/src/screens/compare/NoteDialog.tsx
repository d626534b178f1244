import { comparisonNoteSchema } from '@clinic-photos/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';
import { Layer } from '@/components/Dialog';
import { Form, FormTextField, useSubmit } from '@/components/form';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useDiscardQuestion } from '@/components/useDiscardQuestion';

interface NoteDialogProps {
  visible: boolean;
  title: string;
  message: string;
  initial?: string;
  submitLabel: string;
  onSubmit: (text: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for a comparison's note. Kept mounted while closed, it keeps what was typed. It sits clear of a phone's keyboard. */
export function NoteDialog({
  visible,
  title,
  message,
  initial = '',
  onClose,
  ...action
}: NoteDialogProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const form = useForm({
    resolver: zodResolver(z.object({ text: comparisonNoteSchema })),
    defaultValues: { text: initial },
  });
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  useDiscardQuestion(visible && isDirty && !isSubmitting, 'What you typed has not been saved.');
  const submit = useSubmit(form, async ({ text }) => {
    await action.onSubmit(text);
    form.reset();
    onClose();
  });
  return (
    <Layer visible={visible} title={title} onClose={onClose}>
      <View pointerEvents="box-none" className="flex-1 items-center p-4 wide:mt-24" style={{ paddingTop: top + 24 }}>
        <View className="w-full max-w-[400px] shrink overflow-hidden rounded-dialog bg-raised">
          <ScrollView automaticallyAdjustKeyboardInsets keyboardShouldPersistTaps="handled">
            <View className="flex-row items-center pl-4 pr-2 pt-2">
              <Text variant="title3" heading className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" label="Close" color="secondary" onPress={onClose} />
            </View>
            <View className="gap-3 px-4 pb-4">
              <Text variant="subhead" color="secondary">
                {message}
              </Text>
              <Form form={form} onSubmit={submit} submitLabel={action.submitLabel}>
                <FormTextField
                  control={form.control}
                  name="text"
                  label="Note"
                  hint="Optional"
                  multiline
                  textAlignVertical="top"
                  className="h-24"
                />
              </Form>
            </View>
          </ScrollView>
        </View>
      </View>
    </Layer>
  );
}
