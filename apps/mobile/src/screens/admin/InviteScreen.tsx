import { newUserSchema } from '@clinic-photos/domain';
import type { NewUser } from '@clinic-photos/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLayoutEffect } from 'react';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/Button';
import { FormSegmentedField, FormTextField, useSubmit } from '@/components/form';
import { FormScreen } from '@/components/FormScreen';
import { INPUT_KINDS } from '@/components/input-kinds';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/navigation/routes';
import { InviteCode } from './InviteCode';
import { useInvite } from './queries';
import { ROLE_HINTS, ROLE_OPTIONS } from './roles';

export function InviteScreen({ navigation }: ScreenProps<'InviteStaff'>): ReactElement {
  const { data: invited, mutateAsync: invite } = useInvite();
  const form = useForm<NewUser>({
    resolver: zodResolver(newUserSchema),
    defaultValues: { displayName: '', email: '', role: 'doctor' },
  });
  const { control } = form;
  const role = useWatch({ control, name: 'role' });
  const submit = useSubmit(form, (user) => invite(user));
  // Once the invite exists there is nothing left to cancel.
  useLayoutEffect(() => navigation.setOptions({ headerBackVisible: !invited }), [navigation, invited]);

  if (invited) {
    return (
      <Screen scroll width="form" className="py-4">
        <InviteCode invited={invited} onDone={() => navigation.goBack()} />
      </Screen>
    );
  }
  return (
    <FormScreen form={form} onSubmit={submit} submitLabel="Create invite">
      <FormTextField control={control} name="displayName" label="Name" autoFocus {...INPUT_KINDS.name} />
      <FormTextField control={control} name="email" label="E-mail" {...INPUT_KINDS.email} autoComplete="off" />
      <FormSegmentedField control={control} name="role" label="Role" options={ROLE_OPTIONS} hint={ROLE_HINTS[role]} />
      <Button
        label="Paste a list of people instead"
        variant="plain"
        size="small"
        className="self-center"
        onPress={() => navigation.replace('InviteList')}
      />
    </FormScreen>
  );
}
