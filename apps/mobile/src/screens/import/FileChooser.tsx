import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { pickFiles, pickFromGallery } from '@/platform/file-picker';
import type { PickedFile } from '@/platform/file-picker';
import { useIsWide } from '@/theme';
import type { Batch } from './batch';
import { FileRow } from './FileRow';
import { addToBatch } from './useBatch';

export function FileChooser({ batch, mrn }: { batch: Batch; mrn: string }): ReactElement {
  const items = useStore(batch.items);
  const takesDrops = useIsWide() && !pickFromGallery;
  const adding = (pick: () => Promise<PickedFile[]>) => (): Promise<void> => addToBatch(batch, pick());
  return (
    <View className="gap-3 pb-5">
      <Card className="gap-3 p-4">
        <View className="flex-row flex-wrap gap-3">
          {pickFromGallery && (
            <Button
              label="Gallery"
              icon="images-outline"
              variant="tinted"
              className="grow"
              onPress={adding(pickFromGallery)}
            />
          )}
          <Button
            label="Choose files"
            icon="folder-open-outline"
            variant="tinted"
            className="grow"
            onPress={adding(pickFiles)}
          />
        </View>
        <Text variant="footnote" color="secondary" className="text-center">
          {takesDrops ? 'Or drop photos, DICOM files and PDFs here.' : 'Photos, DICOM files and PDFs, several at once.'}
        </Text>
      </Card>
      {items.length > 0 && (
        <Card>
          {items.map((item, index) => (
            <FileRow key={item.key} batch={batch} item={item} mrn={mrn} divider={index > 0} />
          ))}
        </Card>
      )}
    </View>
  );
}
