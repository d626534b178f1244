import type { Role, User, UserEdit } from '@clinic-photos/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { confirm } from '@/components/confirm';
import type { Question } from '@/components/confirm';
import { EmptyState } from '@/components/EmptyState';
import { errorMessage } from '@/components/error-message';
import { Field } from '@/components/Field';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { ROLE_NAMES } from '@/components/role-names';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { useSessionUser } from '@/engine';
import type { ScreenProps } from '@/navigation/routes';
import { Loaded } from './AdminPage';
import { StaffDetailsDialog } from './corrections';
import { InviteCode } from './InviteCode';
import { usePasswordReset, useStaff, useUserEdit } from './queries';
import { ROLE_HINTS, ROLE_OPTIONS } from './roles';
import { StandingBadge } from './StaffRow';

const showError = (error: Error): void => toast(errorMessage(error), 'error');

function roleQuestion({ displayName }: User, role: Role): Question {
  return {
    title: `Change the role of ${displayName}?`,
    message: `${ROLE_NAMES[role]}: ${ROLE_HINTS[role]} The change holds at once.`,
    confirmLabel: 'Change role',
  };
}

function standingQuestion({ displayName, active }: User): Question {
  if (!active) {
    return { title: `Reactivate ${displayName}?`, message: 'They can sign in again.', confirmLabel: 'Reactivate' };
  }
  return {
    title: `Deactivate ${displayName}?`,
    message:
      'They are signed out and cannot sign in. Their records stay under their name, and photos that they have not sent yet go to Needs filing.',
    confirmLabel: 'Deactivate',
    destructive: true,
  };
}

function resetQuestion({ displayName }: User): Question {
  return {
    title: `Reset the password of ${displayName}?`,
    message: 'Their password stops working, and they are signed out. You get a code with which they set a new one.',
    confirmLabel: 'Reset password',
    destructive: true,
  };
}

function Controls({ user, onReset, resetting }: { user: User; onReset: () => void; resetting: boolean }): ReactElement {
  const { mutate: edit } = useUserEdit(user.id);

  async function change(question: Question, changed: UserEdit, outcome: string): Promise<void> {
    if (await confirm(question)) edit(changed, { onSuccess: () => toast(outcome), onError: showError });
  }

  async function reset(): Promise<void> {
    // A second code would end the first, whichever of them was shown.
    if (!resetting && (!user.hasPassword || (await confirm(resetQuestion(user))))) onReset();
  }

  return (
    <View className="gap-4">
      <Field label="Role" hint={ROLE_HINTS[user.role]}>
        <SegmentedControl
          label="Role"
          options={ROLE_OPTIONS}
          value={user.role}
          onChange={(role) => change(roleQuestion(user, role), { role }, 'Role changed')}
        />
      </Field>
      <Card>
        {user.active && (
          <ListRow
            divider
            title={user.hasPassword ? 'Reset password' : 'Make a new code'}
            subtitle={user.hasPassword ? undefined : 'It replaces the code that they have not used.'}
            leading={<IconTile icon="key-outline" />}
            className="py-1"
            onPress={reset}
          />
        )}
        <ListRow
          title={user.active ? 'Deactivate' : 'Reactivate'}
          titleColor={user.active ? 'danger' : 'label'}
          leading={
            user.active ? (
              <IconTile icon="person-remove-outline" tone="danger" />
            ) : (
              <IconTile icon="person-add-outline" tone="success" />
            )
          }
          className="py-1"
          onPress={() =>
            change(standingQuestion(user), { active: !user.active }, user.active ? 'Deactivated' : 'Reactivated')
          }
        />
      </Card>
    </View>
  );
}

function Member({ user }: { user: User }): ReactElement {
  const isMe = useSessionUser().id === user.id;
  const { data: invited, mutate: resetPassword, isPending, reset: dropCode } = usePasswordReset(user.id);
  const [correcting, setCorrecting] = useState(false);
  if (invited) return <InviteCode invited={invited} onDone={dropCode} />;
  return (
    <View className="gap-6 px-5">
      <View className="items-center gap-2">
        <Avatar name={user.displayName} size={80} />
        <Text variant="title2" heading className="max-w-full text-center">
          {user.displayName}
        </Text>
        <Text variant="subhead" color="secondary" selectable className="max-w-full text-center">
          {user.email}
        </Text>
        <StandingBadge user={user} />
        <Button label="Correct name or e-mail" variant="plain" size="small" onPress={() => setCorrecting(true)} />
        {correcting && <StaffDetailsDialog user={user} onClose={() => setCorrecting(false)} />}
      </View>
      {isMe ? (
        <Text variant="subhead" color="secondary" className="text-center">
          Only another admin can change your role, reset your password or deactivate you here.
        </Text>
      ) : (
        <Controls user={user} resetting={isPending} onReset={() => resetPassword(undefined, { onError: showError })} />
      )}
    </View>
  );
}

export function StaffMemberScreen({ route }: ScreenProps<'StaffMember'>): ReactElement {
  return (
    <Screen scroll width="form" className="py-4">
      <Loaded query={useStaff()}>
        {(staff) => {
          const user = staff.find(({ id }) => id === route.params.userId);
          return user ? (
            <Member key={user.id} user={user} />
          ) : (
            <EmptyState icon="person-outline" title="No such member of staff" message="Go back to the staff list." />
          );
        }}
      </Loaded>
    </Screen>
  );
}
