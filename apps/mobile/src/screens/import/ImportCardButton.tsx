import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { useCan } from '@/engine';
import { InterruptedImport } from './interrupted';

/** The way to Import for several patients, below the word of any import that was cut off. */
export function ImportCardButton(): ReactElement | null {
  const { navigate } = useNavigation();
  if (!useCan('writeCharts')) return null;
  return (
    <>
      <InterruptedImport />
      <Button
        label="Import photos"
        icon="download-outline"
        variant="plain"
        size="small"
        className="self-end"
        onPress={() => navigate('ImportCard')}
      />
    </>
  );
}
