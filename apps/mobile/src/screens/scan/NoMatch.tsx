import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useCan, useStatus } from '@/engine';
import { createLabel, describeMiss } from './look-up';
import type { Miss } from './look-up';

export function NoMatch({ miss, onCreate }: { miss: Miss; onCreate: (mrn: string) => void }): ReactElement {
  const canWrite = useCan('writeCharts');
  const status = useStatus((whole) => whole);
  const { title, message } = describeMiss(miss, status);
  return (
    <Card className="gap-3 p-5">
      <Text variant="headline" role="alert">
        {title}
      </Text>
      {!!message && (
        <Text variant="subhead" color="secondary" selectable>
          {message}
        </Text>
      )}
      {canWrite && miss.kind === 'unknown' && (
        <Button label={createLabel(miss.mrn)} onPress={() => onCreate(miss.mrn)} />
      )}
    </Card>
  );
}
