import { comparisonNoteSchema } from '@clinic-photos/domain';
import type { CompareMode, Matrix, Pair } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';
import { Layer } from '@/components/Dialog';
import { Form, FormTextField, useSubmit } from '@/components/form';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { useEngine } from '@/engine';
import { haptic } from '@/platform/haptics';

const formSchema = z.object({ note: comparisonNoteSchema });

interface FileDialogProps {
  visible: boolean;
  chart: Chart;
  pair: Pair;
  mode: CompareMode;
  alignment: Matrix | null;
  onFiled: (comparisonId: string) => void;
  onClose: () => void;
}

/** Stays mounted while closed, which keeps a half-typed note. It sits at the top, clear of a phone's keyboard. */
export function FileDialog({ visible, chart, pair, mode, alignment, onFiled, onClose }: FileDialogProps): ReactElement {
  const { write } = useEngine();
  const { top } = useSafeAreaInsets();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { note: '' } });
  const episode = chart.episodes.find(({ id }) => id === pair.after.episodeId)?.title ?? 'the episode';

  const submit = useSubmit(form, async ({ note }) => {
    const id = await write.fileComparison(pair.before, pair.after, { note: note || null, mode, alignment });
    form.reset();
    onClose();
    haptic('success');
    toast(`Filed in ${episode}`);
    onFiled(id);
  });

  return (
    <Layer visible={visible} title="File comparison" onClose={onClose}>
      <View pointerEvents="box-none" className="flex-1 items-center p-4 wide:mt-24" style={{ paddingTop: top + 24 }}>
        <View className="w-full max-w-[400px] shrink overflow-hidden rounded-dialog bg-raised">
          <ScrollView automaticallyAdjustKeyboardInsets keyboardShouldPersistTaps="handled">
            <View className="flex-row items-center pl-4 pr-2 pt-2">
              <Text variant="title3" heading className="flex-1">
                File comparison
              </Text>
              <IconButton icon="close" label="Close" color="secondary" onPress={onClose} />
            </View>
            <View className="gap-3 px-4 pb-4">
              <Text variant="subhead" color="secondary">
                {`It goes to ${episode}, and opens in this mode on every device, ${alignment ? 'aligned' : 'not aligned'}.`}
              </Text>
              <Form form={form} onSubmit={submit} submitLabel="File">
                <FormTextField
                  control={form.control}
                  name="note"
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
