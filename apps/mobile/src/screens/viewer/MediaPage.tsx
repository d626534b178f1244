import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PhotoPage } from './PhotoPage';
import type { PageProps } from './PhotoPage';

export function MediaPage(page: PageProps): ReactElement {
  return (
    <View aria-hidden={!page.current} className="flex-1">
      <PhotoPage {...page} />
    </View>
  );
}
