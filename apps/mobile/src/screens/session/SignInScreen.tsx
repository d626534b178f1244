import { credentialsSchema } from '@clinic-photos/domain';
import type { SignOutReason } from '@clinic-photos/sync';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Form, FormTextField, useSubmit } from '@/components/form';
import { INPUT_KINDS } from '@/components/input-kinds';
import { Notice } from '@/components/Notice';
import { APP_NAME } from '@/components/StandalonePage';
import { useEngine, useStatus } from '@/engine';
import type { ScreenProps } from '@/navigation/routes';
import { useInstallation } from '@/platform/offline-app';
import { UnsentNotice } from '@/screens/uploads/UnsentNotice';
import { AppMark } from './AppMark';
import { readyToSignIn, useDraft } from './draft';
import { InstallScreen } from './InstallScreen';
import { PasswordHelp } from './PasswordHelp';
import { ServerAddressField } from './ServerAddressField';
import { SessionLayout } from './SessionLayout';

const SIGN_OUT_REASONS: Record<SignOutReason, string> = {
  revoked:
    'An admin revoked this device, so you were signed out and the clinic’s records were removed from it. Signing in asks for a new approval.',
  deactivated: 'Your account was deactivated. Ask your clinic’s admin if you need it back.',
  expired:
    'Your session has ended. Sign in again to go on. If your password no longer works, it was reset or the server was restored: ask an admin for a new code.',
  approved: 'This device is now approved. Sign in with your password.',
  roleChanged: 'Your role was changed. Sign in again to go on.',
};

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const engine = useEngine();
  const serverUrl = useStatus((status) => status.serverUrl);
  const reason = useStatus(({ session }) => (session.phase === 'signedOut' ? session.reason : null));
  const email = useStatus(({ session }) => (session.phase === 'signedOut' && session.email) || '');
  const health = useQuery({
    queryKey: ['health', serverUrl],
    queryFn: () => engine.session.health(),
    enabled: serverUrl !== null,
  });
  const { setupCode, inviteCode, staysInBrowser } = useDraft();
  const canInstall = useInstallation(({ step }) => step !== 'none');
  const holdsWork = useStatus(({ unsentCount }) => unsentCount > 0);
  const leadsTo = setupCode !== null || health.data?.needsSetup ? 'Setup' : inviteCode !== null && 'AcceptInvite';
  useEffect(() => {
    if (leadsTo) navigation.navigate(leadsTo);
  }, [leadsTo, navigation]);

  const form = useForm({ resolver: zodResolver(credentialsSchema), defaultValues: { email, password: '' } });
  const submit = useSubmit(form, async (credentials) => {
    if (await readyToSignIn(engine)) await engine.session.signIn(credentials);
  });

  // Work that is already in this tab must be sent from it.
  if (canInstall && !staysInBrowser && !holdsWork && !reason)
    return <InstallScreen onSkip={() => useDraft.setState({ staysInBrowser: true })} />;

  return (
    <SessionLayout emblem={<AppMark />} title={APP_NAME} message="Use the account that your clinic gave you.">
      {reason && (
        <Notice
          tone={reason === 'approved' ? 'accent' : 'warning'}
          message={SIGN_OUT_REASONS[reason]}
          className="mb-5"
        />
      )}
      <UnsentNotice className="mb-5" />
      <Form form={form} onSubmit={submit} submitLabel="Sign in">
        <ServerAddressField />
        <FormTextField control={form.control} name="email" label="E-mail" {...INPUT_KINDS.email} />
        <FormTextField control={form.control} name="password" label="Password" {...INPUT_KINDS.password} />
      </Form>
      <Button
        label="Use an invite code"
        variant="tinted"
        className="mt-3"
        onPress={() => navigation.navigate('AcceptInvite')}
      />
      <PasswordHelp screen="signIn" />
      <View className="-mx-5 flex-row flex-wrap justify-center wide:-mx-8">
        <Button label="Set up a new clinic" variant="plain" size="small" onPress={() => navigation.navigate('Setup')} />
        <Button
          label="Recover admin access"
          variant="plain"
          size="small"
          onPress={() => navigation.navigate('RecoverAdmin')}
        />
      </View>
    </SessionLayout>
  );
}
