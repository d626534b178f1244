import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { useCan } from '@/engine';

/** The way to Import for several patients. */
export function ImportCardButton(): ReactElement | null {
  const { navigate } = useNavigation();
  if (!useCan('writeCharts')) return null;
  return (
    <Button
      label="Import photos"
      icon="download-outline"
      variant="plain"
      size="small"
      onPress={() => navigate('ImportCard')}
    />
  );
}
