import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { PatientIdentity } from '@/components/chart/PatientIdentity';
import { errorMessage } from '@/components/error-message';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { useEngine } from '@/engine';
import { formatCount } from '@/format/numbers';
import type { Navigation, RouteParams } from '@/navigation/routes';
import { pickFiles, pickFolder, pickFromGallery } from '@/platform/file-picker';
import { haptic } from '@/platform/haptics';
import { useIsWide } from '@/theme';
import { ProgressBar } from '../uploads/ProgressBar';
import type { Batch, ReadyPlan } from './batch';
import { DropCover } from './DropCover';
import { InterruptedImport, whileNoted } from './interrupted';
import { Review } from './Review';
import { addToBatch, useBatch } from './useBatch';

const SOURCES = [
  ['Gallery', 'images-outline', pickFromGallery],
  ['Choose files', 'documents-outline', pickFiles],
  ['Choose a folder or card', 'folder-open-outline', pickFolder],
] as const;

function Progress({ batch, verb }: { batch: Batch; verb: string }): ReactElement | null {
  const { done, total } = useStore(batch.progress);
  if (done === total) return null;
  return (
    <View className="gap-2">
      <Text variant="subhead" color="secondary">{`${verb} ${formatCount(total, 'file')}, ${total - done} to go`}</Text>
      <ProgressBar label={verb} fraction={done / total} />
    </View>
  );
}

function Sources({ batch }: { batch: Batch }): ReactElement {
  const takesDrops = useIsWide() && !pickFromGallery;
  const isEmpty = useStore(batch.state, ({ groups }) => groups.length === 0);
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row flex-wrap gap-3">
        {SOURCES.map(
          ([label, icon, pick]) =>
            pick && (
              <Button
                key={label}
                label={label}
                icon={icon}
                variant="tinted"
                className="grow"
                onPress={() => addToBatch(batch, pick())}
              />
            ),
        )}
      </View>
      <Text variant="footnote" color="secondary" className="text-center">
        {isEmpty
          ? `${takesDrops ? 'Or drop them here. ' : ''}Photos, DICOM files and PDFs are sorted into groups by when they were made.`
          : 'Press a photo to move, rotate or flip it, to leave it out, or to change its date.'}
      </Text>
      <Progress batch={batch} verb="Checking" />
    </Card>
  );
}

function Outcome({ batch }: { batch: Batch }): ReactElement | null {
  const { imported, stoppedBy, groups } = useStore(batch.state);
  const done = `${formatCount(imported, 'file')} imported.`;
  if (stoppedBy) {
    const message = `${done} ${stoppedBy}. What is left is below: press Import again once the uploads have made room.`;
    return <Notice tone="warning" message={message} />;
  }
  return imported > 0 ? <Notice message={groups.length > 0 ? `${done} The rest is below.` : done} /> : null;
}

function Importer({ patientId = '', episodeId }: Partial<RouteParams['Import']>): ReactElement {
  const { write, records, notes } = useEngine();
  const navigation = useNavigation<Navigation>();
  const batch = useBatch(patientId, episodeId);
  const isSaving = useStore(batch.state, (state) => state.isSaving);
  const patient = records.findPatient(patientId);
  const leave = (): void =>
    patientId ? navigation.popTo('PatientDetail', { patientId }) : navigation.popTo('PatientList');

  async function save(plans: ReadyPlan[]): Promise<void> {
    const before = batch.state.getState();
    try {
      await whileNoted(notes, plans, () => batch.save(plans, write));
    } catch (error) {
      return toast(errorMessage(error), 'error');
    }
    const { imported, refused, groups } = batch.state.getState();
    const saved = imported - before.imported;
    const missed = plans.reduce((sum, { wanted }) => sum + wanted.length, 0) - saved;
    if (missed > 0) toast(`${formatCount(missed, 'file')} could not be imported`, 'error');
    else toast(`${formatCount(saved, 'file')} imported`);
    if (saved > 0) haptic('success');
    // The doctor may have gone elsewhere meanwhile.
    if (groups.length + refused.length === 0 && navigation.isFocused()) leave();
  }

  const header = (
    <View className="gap-3">
      {patient && <PatientIdentity patient={patient} className="px-1" />}
      <Outcome batch={batch} />
      <InterruptedImport />
      <Sources batch={batch} />
    </View>
  );
  return (
    <View testID="import" className="flex-1">
      <Screen width="wide">
        {/* Not the list meanwhile, whose every group would be planned again for each file that reaches its chart. */}
        {isSaving ? (
          <Card className="m-4 gap-3 p-4">
            <Progress batch={batch} verb="Importing" />
            <Text variant="footnote" color="secondary">
              You can go on working meanwhile. Keep the app open, and the card in.
            </Text>
          </Card>
        ) : (
          <Review
            batch={batch}
            presetId={patientId}
            header={header}
            onImport={(plans) => void save(plans)}
            onDone={leave}
          />
        )}
      </Screen>
      {!isSaving && <DropCover patient={patient} onDrop={(files) => void addToBatch(batch, files)} />}
    </View>
  );
}

export function ImportScreen({ route: { params } }: { route: { params?: RouteParams['Import'] } }): ReactElement {
  return <Importer key={params?.patientId} {...params} />;
}
