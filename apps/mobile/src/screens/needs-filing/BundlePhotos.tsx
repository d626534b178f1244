import { versionsOf } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { MediaTile } from '@/components/media/MediaTile';
import { cx } from '@/theme';
import type { Selection } from '../patient-detail/useSelection';
import { MarkedPhoto } from './MarkedPhoto';

const SHOWN_AT_FIRST = 8;

/** One photo large enough to recognise the patient by, and the others to choose from. */
export function BundlePhotos({
  chart: { media, annotations },
  selection,
}: {
  chart: Chart;
  selection: Selection;
}): ReactElement | null {
  const [chosenId, choose] = useState<string>();
  const [showAll, setShowAll] = useState(false);
  const chosen = media.find(({ id }) => id === chosenId) ?? media[0];
  if (!chosen) return null;
  const tiles = showAll || selection.ids ? media : media.slice(0, SHOWN_AT_FIRST);
  return (
    <View className="pb-3">
      <MarkedPhoto key={chosen.id} media={chosen} annotation={versionsOf(annotations, chosen.id).at(-1)} />
      <View className="-mx-0.5 flex-row flex-wrap">
        {tiles.map((item) => (
          <View
            key={item.id}
            className={cx('w-1/4 rounded-card border-2 p-px', item === chosen ? 'border-accent' : 'border-transparent')}
          >
            <MediaTile
              media={item}
              annotated={!!versionsOf(annotations, item.id).at(-1)?.items.length}
              selected={selection.ids?.has(item.id)}
              onPress={() => {
                choose(item.id);
                if (selection.ids) selection.toggle([item]);
              }}
            />
          </View>
        ))}
      </View>
      {tiles.length < media.length && (
        <Button label={`Show all ${media.length}`} variant="plain" size="small" onPress={() => setShowAll(true)} />
      )}
    </View>
  );
}
