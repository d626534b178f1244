import { normalizePassword, passwordChangeSchema } from '@clinic-photos/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useEngine } from '@/engine';
import { FormTextField, useSubmit } from './form';
import { FormDialog } from './FormDialog';
import { INPUT_KINDS } from './input-kinds';
import { toast } from './toast';

const formSchema = passwordChangeSchema
  .extend({ repeated: z.string().overwrite(normalizePassword) })
  .refine(({ newPassword, repeated }) => newPassword === repeated, {
    path: ['repeated'],
    message: 'This differs from the new password above',
  });

export function ChangePasswordDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { session } = useEngine();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { currentPassword: '', newPassword: '', repeated: '' },
  });
  const { control } = form;
  const submit = useSubmit(form, async (change) => {
    await session.changePassword(change);
    onClose();
    toast('Password changed');
  });
  return (
    <FormDialog
      title="Change password"
      message="You stay signed in here, and are signed out on your other devices. Photos that those have not sent yet go to Needs filing."
      form={form}
      onSubmit={submit}
      submitLabel="Change password"
      onClose={onClose}
    >
      <FormTextField control={control} name="currentPassword" label="Current password" {...INPUT_KINDS.password} />
      <FormTextField control={control} name="newPassword" label="New password" {...INPUT_KINDS.newPassword} />
      <FormTextField
        control={control}
        name="repeated"
        label="Repeat it"
        {...INPUT_KINDS.newPassword}
        hint={undefined}
      />
    </FormDialog>
  );
}
