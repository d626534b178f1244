import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PdfPage } from '../pdf/PdfPage';
import { PhotoPage } from './PhotoPage';
import type { PageProps } from './PhotoPage';

function FilePage(page: PageProps): ReactElement {
  return page.media.kind === 'dicom' ? <PhotoPage {...page} /> : <PdfPage media={page.media} />;
}

/** Only photos are loaded ahead: a DICOM file or a document can be a hundred times larger. */
export function MediaPage(page: PageProps): ReactElement {
  const { media, current } = page;
  return (
    <View aria-hidden={!current} className="flex-1">
      {media.kind === 'photo' ? <PhotoPage {...page} /> : current && <FilePage {...page} />}
    </View>
  );
}
