import { localDate, mrnSchema } from '@clinic-photos/domain';
import type { AuditEvent } from '@clinic-photos/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { formatDate, today } from '@/format/dates';
import type { ScreenProps } from '@/navigation/routes';
import { AdminPage, Loaded, Section } from './AdminPage';
import type { Names } from './audit-wording';
import { AuditFilters } from './AuditFilters';
import { AuditRow } from './AuditRow';
import { useAuditPage, useDevices, useStaff } from './queries';
import type { AuditFilter } from './queries';

const dayOf = ({ receivedAt }: AuditEvent): string => localDate(Date.parse(receivedAt));

function Days({ events, names }: { events: AuditEvent[]; names: Names }): ReactElement[] {
  return [...new Set(events.map(dayOf))].map((day) => (
    <Section key={day} title={day === today() ? 'Today' : formatDate(day)}>
      {events
        .filter((event) => dayOf(event) === day)
        .map((event, at, rows) => (
          <AuditRow key={event.id} event={event} names={names} divider={at < rows.length - 1} />
        ))}
    </Section>
  ));
}

function EventPages({ filter, names }: { filter: AuditFilter; names: Names }): ReactElement {
  const [cursors, setCursors] = useState<string[]>([]);
  return (
    <Loaded query={useAuditPage(filter, cursors[0])}>
      {({ items, nextCursor }) =>
        items.length === 0 ? (
          <EmptyState
            icon="search"
            title="No events"
            message={
              filter.mrn ? 'An MRN has to be typed in full, with any leading zeros.' : 'Choose another user or action.'
            }
          />
        ) : (
          <>
            <Days events={items} names={names} />
            <View className="flex-row justify-center gap-3">
              {cursors.length > 0 && (
                <Button
                  label="Newer events"
                  variant="tinted"
                  size="small"
                  onPress={() => setCursors(cursors.slice(1))}
                />
              )}
              {!!nextCursor && (
                <Button
                  label="Older events"
                  variant="tinted"
                  size="small"
                  onPress={() => setCursors([nextCursor, ...cursors])}
                />
              )}
            </View>
          </>
        )
      }
    </Loaded>
  );
}

export function AuditLogScreen({ navigation }: ScreenProps<'AuditLog'>): ReactElement {
  const [typed, setTyped] = useState<AuditFilter>({ mrn: '', userId: '', action: '', downloads: false });
  const filter = { ...typed, mrn: typed.mrn.trim() };
  const problem = filter.mrn && mrnSchema.safeParse(filter.mrn).error?.issues[0]?.message;
  const staff = useStaff().data ?? [];
  const names = {
    user: new Map(staff.map(({ id, displayName }) => [id, displayName])),
    device: new Map(useDevices().data?.map(({ id, label, shortCode }) => [id, `${label} (${shortCode})`])),
  };
  return (
    <AdminPage tab="AuditLog">
      <Card>
        <ListRow
          chevron
          title="Export a record"
          subtitle="Evidence of one patient’s care, found by MRN"
          leading={<IconTile icon="archive-outline" />}
          onPress={() => navigation.navigate('AdminExport')}
        />
      </Card>
      <AuditFilters filter={typed} staff={staff} onChange={setTyped} />
      {problem ? (
        <Notice tone="warning" message={problem} />
      ) : (
        // The key takes a new filter back to the first page.
        <EventPages key={JSON.stringify(filter)} filter={filter} names={names} />
      )}
    </AdminPage>
  );
}
