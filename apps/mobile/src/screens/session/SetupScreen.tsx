import { clinicSetupSchema } from '@clinic-photos/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Form, FormTextField, useSubmit } from '@/components/form';
import { INPUT_KINDS } from '@/components/input-kinds';
import { useEngine } from '@/engine';
import { AppMark } from './AppMark';
import { readyToSignIn, useDraft } from './draft';
import { ServerAddressField } from './ServerAddressField';
import { SessionLayout } from './SessionLayout';

export function SetupScreen(): ReactElement {
  const engine = useEngine();
  const code = useDraft((draft) => draft.setupCode) ?? '';
  const form = useForm({
    resolver: zodResolver(clinicSetupSchema),
    defaultValues: { code, clinicName: '', displayName: '', email: '', password: '' },
  });
  const { control } = form;
  const submit = useSubmit(form, async (setup) => {
    if (!(await readyToSignIn(engine))) return;
    await engine.session.setUp(setup);
    useDraft.setState({ setupCode: null });
  });

  return (
    <SessionLayout
      emblem={<AppMark />}
      title="Set up your clinic"
      message="You become its admin, who invites staff and approves their devices."
    >
      <Form form={form} onSubmit={submit} submitLabel="Create clinic">
        <ServerAddressField />
        <FormTextField
          control={control}
          name="code"
          label="Setup code"
          hint={code ? undefined : 'The server prints it when it starts.'}
          {...INPUT_KINDS.code}
        />
        <FormTextField control={control} name="clinicName" label="Clinic name" {...INPUT_KINDS.name} />
        <FormTextField
          control={control}
          name="displayName"
          label="Your name"
          {...INPUT_KINDS.name}
          autoComplete="name"
        />
        <FormTextField control={control} name="email" label="E-mail" {...INPUT_KINDS.email} />
        <FormTextField control={control} name="password" label="Password" {...INPUT_KINDS.newPassword} />
      </Form>
    </SessionLayout>
  );
}
