import type { User } from '@clinic-photos/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { errorMessage } from '@/components/error-message';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useSessionUser } from '@/engine';
import { InviteCode } from './InviteCode';
import { useInviteRenewal } from './queries';

function StandingBadge({ user }: { user: User }): ReactElement | null {
  const me = useSessionUser();
  if (user.id === me.id) return <Badge label="You" tone="accent" />;
  if (!user.active) return <Badge label="Deactivated" />;
  return user.hasPassword ? null : <Badge label="Invited" tone="warning" />;
}

/** A code is shown only once, so a lost or expired one is replaced. */
function InviteRenewal({ user, onClose }: { user: User; onClose: () => void }): ReactElement {
  const { data: invited, error, isPending, mutate: renew } = useInviteRenewal();
  return (
    <Sheet visible title="Invite" onClose={onClose}>
      {invited ? (
        <InviteCode invited={invited} onDone={onClose} />
      ) : (
        <View className="gap-4 px-4 pb-2">
          <Text variant="subhead" color="secondary">
            {user.displayName} has not used their code yet. A new code replaces it.
          </Text>
          {error && <Notice tone="danger" message={errorMessage(error)} />}
          <Button label="Make a new code" loading={isPending} onPress={() => renew(user)} />
        </View>
      )}
    </Sheet>
  );
}

export function StaffRow({ user, divider }: { user: User; divider: boolean }): ReactElement {
  const [renewing, setRenewing] = useState(false);
  const invited = user.active && !user.hasPassword;
  return (
    <>
      <ListRow
        title={user.displayName}
        subtitle={user.email}
        leading={<Avatar name={user.displayName} size={44} />}
        trailing={<StandingBadge user={user} />}
        chevron={invited}
        onPress={invited ? () => setRenewing(true) : undefined}
        divider={divider}
        className="min-h-[68px]"
      />
      {renewing && <InviteRenewal user={user} onClose={() => setRenewing(false)} />}
    </>
  );
}
