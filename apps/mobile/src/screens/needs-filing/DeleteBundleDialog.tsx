import { deletionSchema } from '@clinic-photos/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { FormTextField, useSubmit } from '@/components/form';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { useEngine } from '@/engine';
import type { Navigation } from '@/navigation/routes';

const TITLE = 'Delete without filing?';

export function DeleteBundleDialog({ bundleId, onClose }: { bundleId: string; onClose: () => void }): ReactElement {
  const { write } = useEngine();
  const navigation = useNavigation<Navigation>();
  const form = useForm({ resolver: zodResolver(deletionSchema), defaultValues: { reason: '' } });
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const submit = useSubmit(form, async ({ reason }) => {
    await write.deleteBundle(bundleId, reason);
    toast('Deleted');
    navigation.popTo('NeedsFiling');
  });

  return (
    <Dialog visible title={TITLE} onClose={onClose}>
      <View className="gap-2 p-5">
        <Text variant="title3" heading>
          {TITLE}
        </Text>
        <Text variant="subhead" color="secondary" className="pb-2">
          This leaves Needs filing and enters no chart. The server keeps any photos, and the audit log keeps your
          reason.
        </Text>
        <FormTextField control={form.control} name="reason" label="Reason" onSubmitEditing={() => void submit()} />
        {!!errors.root?.message && <Notice tone="danger" message={errors.root.message} />}
        <View className="flex-row flex-wrap gap-3">
          <Button label="Cancel" variant="grey" className="grow" onPress={onClose} />
          <Button label="Delete" variant="destructive" className="grow" loading={isSubmitting} onPress={submit} />
        </View>
      </View>
    </Dialog>
  );
}
