import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/IconButton';

/** Opens the camera before the patient is known. The photos wait in Needs filing. */
export function ShootFirstAction(): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="camera"
      color="capture"
      label="Shoot first, identify later"
      onPress={() => navigation.navigate('ShootFirst')}
    />
  );
}
