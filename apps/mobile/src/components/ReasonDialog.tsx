import { reasonSchema } from '@clinic-photos/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { FormTextField, useSubmit } from './form';
import { Notice } from './Notice';
import { Text } from './Text';

export const REASON_HINT = 'Admins read this in the audit log, so leave out names and clinical details.';

const formSchema = z.object({ reason: reasonSchema, mrn: z.string().optional() });

interface ReasonDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** Also asks for an MRN, under this label. */
  mrnLabel?: string;
  onConfirm: (answer: z.infer<typeof formSchema>) => Promise<void>;
  onClose: () => void;
}

/** Asks why, before something that the audit log records with a reason. */
export function ReasonDialog({
  title,
  message,
  confirmLabel,
  mrnLabel,
  onConfirm,
  onClose,
}: ReasonDialogProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { reason: '', ...(mrnLabel && { mrn: '' }) },
  });
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const submit = useSubmit(form, onConfirm);
  return (
    <Dialog visible title={title} onClose={onClose}>
      <View className="gap-2 p-5">
        <Text variant="title3" heading>
          {title}
        </Text>
        <Text variant="subhead" color="secondary" className="pb-2">
          {message}
        </Text>
        {!!mrnLabel && (
          <FormTextField
            control={form.control}
            name="mrn"
            label={mrnLabel}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
        <FormTextField
          control={form.control}
          name="reason"
          label="Reason"
          hint={REASON_HINT}
          onSubmitEditing={() => void submit()}
        />
        {!!errors.root?.message && <Notice tone="danger" message={errors.root.message} />}
        <View className="flex-row flex-wrap gap-3">
          <Button label="Cancel" variant="grey" className="grow" onPress={onClose} />
          <Button label={confirmLabel} variant="destructive" className="grow" loading={isSubmitting} onPress={submit} />
        </View>
      </View>
    </Dialog>
  );
}
