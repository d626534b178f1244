import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { DarkArea } from '@/components/DarkArea';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import type { ScreenProps } from '@/navigation/routes';
import { WristbandReader } from '../scan/ScanScreen';

/** A step of the ward round. Nothing of the last patient stays behind the new camera, so Back cannot lead to them. */
export function NextPatientScreen({ navigation }: ScreenProps<'NextPatient'>): ReactElement {
  const { bottom } = useSafeAreaInsets();

  function openCamera(patientId: string): void {
    navigation.reset({ index: 1, routes: [{ name: 'PatientList' }, { name: 'Capture', params: { patientId } }] });
  }

  return (
    <DarkArea testID="next-patient" className="flex-1 bg-black" style={{ paddingBottom: Math.max(bottom, 16) }}>
      <Screen scroll width="form">
        <Text variant="title2" heading={1} className="px-5 pt-4">
          Scan the next wristband
        </Text>
        <WristbandReader onFound={openCamera} />
      </Screen>
      <Button label="Back to the camera" variant="grey" className="mx-5" onPress={() => navigation.goBack()} />
    </DarkArea>
  );
}
