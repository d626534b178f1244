import { deviceEditSchema, newUserSchema } from '@clinic-photos/domain';
import type { Device, User } from '@clinic-photos/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormTextField, useSubmit } from '@/components/form';
import { FormDialog } from '@/components/FormDialog';
import { INPUT_KINDS } from '@/components/input-kinds';
import { useDeviceEdit, useUserEdit } from './queries';

const detailsSchema = newUserSchema.omit({ role: true });

export function StaffDetailsDialog({ user, onClose }: { user: User; onClose: () => void }): ReactElement {
  const { mutateAsync: edit } = useUserEdit(user.id);
  const form = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: { displayName: user.displayName, email: user.email },
  });
  const submit = useSubmit(form, (details) => edit(details).then(onClose));
  return (
    <FormDialog
      title="Name and e-mail"
      message="Past work shows the corrected name too. The address is the one to sign in with, and the password stays."
      form={form}
      onSubmit={submit}
      submitLabel="Save"
      onClose={onClose}
    >
      <FormTextField control={form.control} name="displayName" label="Name" {...INPUT_KINDS.name} />
      <FormTextField control={form.control} name="email" label="E-mail" {...INPUT_KINDS.email} autoComplete="off" />
    </FormDialog>
  );
}

export function DeviceNameDialog({ device, onClose }: { device: Device; onClose: () => void }): ReactElement {
  const { mutateAsync: edit } = useDeviceEdit(device.id);
  const form = useForm({ resolver: zodResolver(deviceEditSchema), defaultValues: { label: device.label } });
  const submit = useSubmit(form, (name) => edit(name).then(onClose));
  return (
    <FormDialog
      title={`Name device ${device.shortCode}`}
      message="The audit log and evidence exports use this name, such as “Theatre 2”."
      form={form}
      onSubmit={submit}
      submitLabel="Save"
      onClose={onClose}
    >
      <FormTextField control={form.control} name="label" label="Name" selectTextOnFocus {...INPUT_KINDS.name} />
    </FormDialog>
  );
}
