import { inviteAcceptanceSchema } from '@clinic-photos/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Form, FormTextField, useSubmit } from '@/components/form';
import { IconTile } from '@/components/IconTile';
import { INPUT_KINDS } from '@/components/input-kinds';
import { useEngine } from '@/engine';
import { readyToSignIn, useDraft } from './draft';
import { ServerAddressField } from './ServerAddressField';
import { SessionLayout } from './SessionLayout';

const PURPOSES = {
  AcceptInvite: {
    icon: 'mail-open-outline',
    title: 'Join your clinic',
    message: 'Enter the invite or password reset code from your admin, and choose a password.',
    codeLabel: 'Invite code',
    submitLabel: 'Set password and sign in',
    redeem: 'acceptInvite',
  },
  RecoverAdmin: {
    icon: 'key-outline',
    title: 'Recover admin access',
    message:
      'Whoever runs the clinic’s server can print a recovery code there. It sets a new password and approves this device.',
    codeLabel: 'Recovery code',
    submitLabel: 'Recover access',
    redeem: 'recoverAdmin',
  },
} as const;

/** Sets a password with a one-time code. The route says which kind. */
export function CodeScreen({ route }: { route: { name: keyof typeof PURPOSES } }): ReactElement {
  const { icon, title, message, codeLabel, submitLabel, redeem } = PURPOSES[route.name];
  const engine = useEngine();
  const form = useForm({ resolver: zodResolver(inviteAcceptanceSchema), defaultValues: { code: '', password: '' } });
  const scannedCode = useDraft((draft) => draft.inviteCode);
  useEffect(() => {
    if (scannedCode === null) return;
    form.setValue('code', scannedCode);
    useDraft.setState({ inviteCode: null });
  }, [form, scannedCode]);
  const submit = useSubmit(form, async (acceptance) => {
    if (await readyToSignIn(engine)) await engine.session[redeem](acceptance);
  });

  return (
    <SessionLayout emblem={<IconTile large icon={icon} />} title={title} message={message}>
      <Form form={form} onSubmit={submit} submitLabel={submitLabel}>
        <ServerAddressField />
        <FormTextField control={form.control} name="code" label={codeLabel} {...INPUT_KINDS.code} />
        <FormTextField control={form.control} name="password" label="New password" {...INPUT_KINDS.newPassword} />
      </Form>
    </SessionLayout>
  );
}
