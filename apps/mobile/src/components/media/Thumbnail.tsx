import type { Media } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { useMediaImage } from '@/hooks/useMediaImage';
import { Picture } from './Picture';

const KIND_ICONS = { photo: 'image-outline', dicom: 'scan-outline', document: 'document-text-outline' } as const;

/** Fills its parent with the file's thumbnail, or with a sign of its kind where there is none. A large one then sharpens. */
export function Thumbnail({ media, large = false }: { media: Media; large?: boolean }): ReactElement {
  const { uri, loading } = useMediaImage(media, large ? 'preview' : 'thumbnail');
  return (
    <View className="absolute inset-0 items-center justify-center bg-fill">
      {uri ? <Picture uri={uri} fit="cover" orientation={media} /> : null}
      {!uri && !loading && <Icon name={KIND_ICONS[media.kind]} size={26} color="secondary" />}
    </View>
  );
}
