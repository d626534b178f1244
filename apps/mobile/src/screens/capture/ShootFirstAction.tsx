import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/IconButton';
import { useEngine } from '@/engine';

/** Opens the camera before the patient is known. The photos wait in Needs filing. */
export function ShootFirstAction(): ReactElement {
  const navigation = useNavigation();
  const { write } = useEngine();
  const open = async (): Promise<void> => navigation.navigate('Capture', { patientId: await write.createBundle() });
  return <IconButton icon="camera" color="capture" label="Shoot first, identify later" onPress={open} />;
}
