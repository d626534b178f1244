import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AccountMenu } from '@/components/AccountMenu';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorState } from '@/components/ErrorState';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SkeletonRows } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useSessionUser } from '@/engine';
import type { Navigation } from '@/navigation/routes';
import { useServerStatus, useStrayCopies } from './queries';
import { findingsOf } from './status-wording';

const TABS = [
  { value: 'AdminStaff', label: 'Staff' },
  { value: 'AdminDevices', label: 'Devices' },
  { value: 'AuditLog', label: 'Audit Log' },
  { value: 'AdminStatus', label: 'Status' },
] as const;

export function ClinicName(): ReactElement {
  return (
    <Text variant="subhead" weight="semibold" color="secondary" numberOfLines={1} className="shrink px-2">
      {useSessionUser().clinicName}
    </Text>
  );
}

export function AdminActions(): ReactElement {
  const navigation = useNavigation<Navigation>();
  return (
    <>
      <Button
        label="Invite staff"
        icon="add"
        variant="plain"
        size="small"
        onPress={() => navigation.navigate('InviteStaff')}
      />
      <AccountMenu />
    </>
  );
}

function RiskWarning({ onPress }: { onPress: () => void }): ReactElement | null {
  const { data } = useServerStatus();
  const risks = data ? findingsOf(data).filter(({ isRisk }) => isRisk) : [];
  const hasStrayCopies = Boolean(useStrayCopies().data?.items.length);
  const warnings = [
    risks.length > 0 && { title: 'The photos are at risk', subtitle: risks.map(({ title }) => title).join(' · ') },
    hasStrayCopies && { title: 'Wrong copies to remove', subtitle: 'They are still in the PACS or the shared folder' },
  ].filter((warning) => warning !== false);
  if (warnings.length === 0) return null;
  return (
    <Card>
      {warnings.map((warning, at) => (
        <ListRow
          key={warning.title}
          {...warning}
          chevron
          divider={at < warnings.length - 1}
          leading={<IconTile icon="warning-outline" tone="warning" />}
          className="py-2"
          onPress={onPress}
        />
      ))}
    </Card>
  );
}

export function AdminPage({
  tab,
  children,
}: {
  tab: (typeof TABS)[number]['value'];
  children: ReactNode;
}): ReactElement {
  const navigation = useNavigation<Navigation>();
  return (
    <Screen scroll className="gap-5 px-4 pb-8 pt-1">
      <SegmentedControl
        tabs
        label="Admin sections"
        options={TABS}
        value={tab}
        onChange={(chosen) => navigation.navigate(chosen, undefined, { pop: true })}
        className="wide:w-96"
      />
      {tab !== 'AdminStatus' && (
        <RiskWarning onPress={() => navigation.navigate('AdminStatus', undefined, { pop: true })} />
      )}
      {children}
    </Screen>
  );
}

interface LoadedProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Keeps showing what was read when a later refresh fails. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  if (query.data) return children(query.data);
  if (query.error)
    return <ErrorState title="This page could not be loaded" error={query.error} onRetry={query.refetch} />;
  return (
    <Card>
      <SkeletonRows count={3} />
    </Card>
  );
}

/** Draws nothing where there are no rows. */
export function Section({ title, children }: { title: string; children: ReactElement[] }): ReactElement | null {
  if (children.length === 0) return null;
  return (
    <View className="gap-2">
      <Text variant="footnote" weight="semibold" color="secondary" heading className="px-4">
        {title}
      </Text>
      <Card>{children}</Card>
    </View>
  );
}
