import { credentialsSchema } from '@clinic-photos/domain';
import type { SessionUser } from '@clinic-photos/sync';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { signOut } from '@/components/AccountMenu';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Form, FormTextField, useSubmit } from '@/components/form';
import { INPUT_KINDS } from '@/components/input-kinds';
import { useEngine } from '@/engine';
import { wasLockedUnasked } from '@/engine/guards';
import { useRuntime } from '@/engine/runtime';
import { usePasskey } from '@/hooks/usePasskey';
import { UnsentNotice } from '@/screens/uploads/UnsentNotice';
import { PasswordHelp } from './PasswordHelp';
import { SessionLayout } from './SessionLayout';

const passwordOnlySchema = credentialsSchema.pick({ password: true });

function SystemUnlock({ label }: { label: string }): ReactElement {
  const { session } = useEngine();
  const form = useForm();
  const submit = useSubmit(form, () => session.unlock());
  const promptAtOnce = useEffectEvent(submit);
  useEffect(() => {
    if (wasLockedUnasked()) void promptAtOnce();
  }, []);
  return <Form form={form} onSubmit={submit} submitLabel={label} />;
}

function BrowserUnlock(): ReactElement | null {
  const { session } = useEngine();
  const passkey = usePasskey();
  const [prefersPassword, setPrefersPassword] = useState(false);
  const form = useForm({ resolver: zodResolver(passwordOnlySchema), defaultValues: { password: '' } });
  const submit = useSubmit(form, ({ password }) => session.unlock(password));
  const submitAndTurnOn = useSubmit(form, ({ password }) => session.unlock(password).then(() => passkey.turn('on')));

  // Or a phone would raise its keyboard under the system's prompt.
  if (passkey.isLoading) return null;
  if (passkey.state === 'on' && !prefersPassword) {
    return (
      <>
        <SystemUnlock label="Unlock with face or fingerprint" />
        <Button label="Use password" variant="tinted" className="mt-3" onPress={() => setPrefersPassword(true)} />
      </>
    );
  }
  return (
    <>
      <Form form={form} onSubmit={submit} submitLabel="Unlock">
        <FormTextField control={form.control} name="password" label="Password" autoFocus {...INPUT_KINDS.password} />
      </Form>
      {passkey.state === 'off' && (
        <Button
          label="Unlock, and use face or fingerprint next time"
          variant="tinted"
          className="mt-3"
          onPress={submitAndTurnOn}
        />
      )}
    </>
  );
}

export function UnlockScreen({ user }: { user: SessionUser }): ReactElement {
  const engine = useEngine();
  const withPassword = useRuntime((runtime) => runtime.phase === 'running' && runtime.unlocksWithPassword);
  return (
    <SessionLayout
      emblem={<Avatar name={user.displayName} size={88} />}
      title="Locked"
      message={`${user.displayName} · ${user.clinicName}`}
    >
      <UnsentNotice className="mb-5" />
      {withPassword ? <BrowserUnlock /> : <SystemUnlock label="Unlock" />}
      <Button label="Change user" variant="plain" className="mt-3" onPress={() => signOut(engine)} />
      {withPassword && <PasswordHelp screen="lock" />}
    </SessionLayout>
  );
}
