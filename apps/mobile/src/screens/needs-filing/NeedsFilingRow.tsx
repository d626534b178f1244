import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useCan } from '@/engine';
import { useDirectory } from '@/hooks/useDirectory';

/** Tells a doctor how much work is in no chart or in conflict; nothing at zero. */
export function NeedsFilingRow({ className }: { className?: string }): ReactElement | null {
  const navigation = useNavigation();
  const count = useDirectory(({ bundles, conflicts }) => bundles.length + conflicts.length);
  if (!useCan('writeCharts') || count === 0) return null;
  return (
    <Card className={className}>
      <ListRow
        testID="needs-filing-row"
        title="Needs filing"
        accessibilityLabel={`Needs filing: ${count}`}
        leading={<Icon name="file-tray-full-outline" color="warning" />}
        trailing={<Badge label={String(count)} tone="warning" />}
        chevron
        onPress={() => navigation.navigate('NeedsFiling')}
      />
    </Card>
  );
}
