import { exportFileName, lockedExportSchema } from '@clinic-photos/domain';
import type { LockedExport } from '@clinic-photos/domain';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { z } from 'zod';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useCan, useEngine, useStatus } from '@/engine';
import { formatClockTime } from '@/format/clock-time';

const REFRESH_MS = 15_000;
const listSchema = z.object({ items: z.array(lockedExportSchema) });

function Passphrase({ id, createdBy, createdAt, passphrase }: LockedExport): ReactElement {
  const admin = useStore(useEngine().records.directory, ({ staff }) => staff.get(createdBy)?.displayName);
  return (
    <View className="gap-0.5">
      <Text variant="subhead" weight="medium">
        {exportFileName(id)}
      </Text>
      <Text variant="footnote" color="secondary">
        {[admin, formatClockTime(createdAt)].filter(Boolean).join(' · ')}
      </Text>
      <Text testID="export-passphrase" selectable variant="headline" className="pt-1">
        {passphrase}
      </Text>
    </View>
  );
}

/** Tells a doctor that an admin has exported this record, and shows the passphrases. They are never kept on a device. */
export function AdminExportsNote({ patientId }: { patientId: string }): ReactElement | null {
  const { server } = useEngine();
  const [isOpen, setOpen] = useState(false);
  const isDoctor = useCan('exportPictures');
  const online = useStatus((status) => status.online);
  const path = `/patients/${patientId}/exports`;
  const { data } = useQuery({
    queryKey: [path],
    queryFn: () => server.json({ path }, listSchema),
    enabled: isDoctor && online,
    refetchInterval: REFRESH_MS,
  });
  const latest = data?.items[0];
  if (!latest) return null;
  return (
    <Card className="self-stretch">
      <ListRow
        title="Exported by an admin"
        subtitle={`${formatClockTime(latest.createdAt)} · Show passphrase`}
        leading={<Icon name="key-outline" color="warning" />}
        chevron
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title="Export passphrases" onClose={() => setOpen(false)}>
        <View className="gap-4 px-4 pb-3">
          <Text variant="subhead" color="secondary">
            A passphrase opens this patient’s whole record. Give it only to someone who may see the record, and apart
            from the file.
          </Text>
          {data.items.map((item) => (
            <Passphrase key={item.id} {...item} />
          ))}
        </View>
      </Sheet>
    </Card>
  );
}
