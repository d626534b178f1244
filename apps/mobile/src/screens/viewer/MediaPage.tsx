import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DicomPage } from '../dicom/DicomPage';
import { PdfPage } from '../pdf/PdfPage';
import { PhotoPage } from './PhotoPage';
import type { PageProps } from './PhotoPage';

export function MediaPage(page: PageProps): ReactElement {
  const { media, current } = page;
  return (
    <View aria-hidden={!current} className="flex-1">
      {media.kind === 'photo' && <PhotoPage {...page} />}
      {media.kind === 'dicom' && <DicomPage {...page} />}
      {media.kind === 'document' && current && <PdfPage media={media} />}
    </View>
  );
}
