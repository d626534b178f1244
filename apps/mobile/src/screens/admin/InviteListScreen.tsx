import { readStaffList, roleSchema } from '@clinic-photos/domain';
import type { InvitedUser } from '@clinic-photos/domain';
import { InputError } from '@clinic-photos/sync';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CopyButton } from '@/components/CopyButton';
import { errorMessage } from '@/components/error-message';
import { FormSegmentedField, FormTextField, useSubmit } from '@/components/form';
import { FormScreen } from '@/components/FormScreen';
import { ROLE_NAMES } from '@/components/role-names';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { formatClockTime } from '@/format/clock-time';
import { useSharedServerUrl } from '@/hooks/useSharedServerUrl';
import type { ScreenProps } from '@/navigation/routes';
import { useInvite } from './queries';
import { ROLE_OPTIONS } from './roles';

const formSchema = z.object({
  list: z.string().max(50_000, 'Paste up to 50,000 characters at a time'),
  role: roleSchema,
});

function Codes({ invited }: { invited: InvitedUser[] }): ReactElement | null {
  const { serverUrl } = useSharedServerUrl();
  const [first] = invited;
  if (!first) return null;
  return (
    <View className="gap-3 pb-5">
      <Text variant="subhead" color="secondary">
        Give each person their own code. They open {serverUrl} and choose “Use an invite code”. Each works once, until{' '}
        {formatClockTime(first.inviteExpiresAt)}, and is not shown again.
      </Text>
      <Card className="gap-4 p-4">
        {invited.map(({ id, displayName, email, role, inviteCode }) => (
          <View key={id}>
            <Text weight="medium">{displayName}</Text>
            <Text variant="footnote" color="secondary">
              {ROLE_NAMES[role]} · {email}
            </Text>
            <Text testID="invite-code" selectable variant="title3">
              {inviteCode}
            </Text>
          </View>
        ))}
      </Card>
      <CopyButton
        name="codes"
        text={invited.map(({ displayName, email, inviteCode }) => `${displayName}\t${email}\t${inviteCode}`).join('\n')}
      />
    </View>
  );
}

export function InviteListScreen({ navigation }: ScreenProps<'InviteList'>): ReactElement {
  const { mutateAsync: invite } = useInvite();
  const [invited, setInvited] = useState<InvitedUser[]>([]);
  const [isDone, setIsDone] = useState(false);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { list: '', role: 'doctor' as const } });

  /** Whoever cannot be invited stays in the field, to be corrected and sent again. */
  const submit = useSubmit(form, async ({ list, role }) => {
    const listed = readStaffList(list, role);
    if (listed.length === 0) throw new InputError('Paste a name and an e-mail address on each line', 'list');
    const left: { entry: string; problem: string }[] = [];
    for (const { entry, person } of listed) {
      const outcome = typeof person === 'string' ? person : await invite(person).catch(errorMessage);
      if (typeof outcome === 'string') left.push({ entry, problem: outcome });
      else setInvited((earlier) => [...earlier, outcome]);
    }
    form.setValue('list', left.map(({ entry }) => entry).join('\n'), { shouldDirty: true });
    setIsDone(left.length === 0);
    if (left.length > 0)
      throw new InputError(left.map(({ entry, problem }) => `${entry}: ${problem}`).join('\n'), 'list');
  });

  if (isDone) {
    return (
      <Screen scroll width="form" className="px-5 py-4">
        <Codes invited={invited} />
        <Button label="Done" onPress={() => navigation.goBack()} />
      </Screen>
    );
  }
  return (
    <FormScreen form={form} onSubmit={submit} submitLabel="Create invites">
      <Codes invited={invited} />
      <FormTextField
        control={form.control}
        name="list"
        label="People"
        hint="One on each line: a name, an e-mail address and, if you like, a role. Rows of a spreadsheet work too."
        placeholder="Dana Example, dana@clinic.example"
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        textAlignVertical="top"
        className="h-40"
      />
      <FormSegmentedField
        control={form.control}
        name="role"
        label="Role, where a line gives none"
        options={ROLE_OPTIONS}
      />
    </FormScreen>
  );
}
