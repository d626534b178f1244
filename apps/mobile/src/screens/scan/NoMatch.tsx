import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useCan, useStatus } from '@/engine';

export function NoMatch({ mrn, onCreate }: { mrn: string; onCreate: () => void }): ReactElement {
  const canWrite = useCan('writeCharts');
  const mayBeBehind = useStatus((status) => !status.online || status.firstSyncProgress !== null);
  return (
    <Card className="gap-3 p-5">
      <Text variant="headline" role="alert">{`No patient has MRN ${mrn}`}</Text>
      {mayBeBehind && (
        <Text variant="subhead" color="secondary">
          This device is not up to date, so a patient added elsewhere may be missing.
        </Text>
      )}
      {canWrite && <Button label={`Create patient with MRN ${mrn}`} onPress={onCreate} />}
    </Card>
  );
}
