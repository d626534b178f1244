import type { User } from '@clinic-photos/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { useSessionUser } from '@/engine';

export function StandingBadge({ user }: { user: User }): ReactElement | null {
  const me = useSessionUser();
  if (user.id === me.id) return <Badge label="You" tone="accent" />;
  if (!user.active) return <Badge label="Deactivated" />;
  return user.hasPassword ? null : <Badge label="Code not used" tone="warning" />;
}

export function StaffRow({ user, divider }: { user: User; divider: boolean }): ReactElement {
  const { navigate } = useNavigation();
  return (
    <ListRow
      chevron
      title={user.displayName}
      subtitle={user.email}
      leading={<Avatar name={user.displayName} size={44} />}
      trailing={<StandingBadge user={user} />}
      onPress={() => navigate('StaffMember', { userId: user.id })}
      divider={divider}
      className="min-h-[68px]"
    />
  );
}
