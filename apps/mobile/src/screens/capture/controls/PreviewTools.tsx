import type { Media } from '@clinic-photos/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { formatCaptureDate } from '@/format/dates';
import { PHASE_NAMES } from '@/format/media';
import type { Lens } from '../viewfinder/useLens';
import { Slider } from './Slider';

interface SliderPillProps {
  title: string;
  note: string;
  label: string;
  value: number;
  onChange: (value: number) => void;
}

function SliderPill({ title, note, ...slider }: SliderPillProps): ReactElement {
  return (
    <View className="h-11 flex-row items-center gap-2 rounded-full border border-white/20 bg-black/75 px-4">
      <View>
        <Text variant="caption" weight="semibold">
          {title}
        </Text>
        <Text variant="caption2">{note}</Text>
      </View>
      <View className="flex-1">
        <Slider {...slider} />
      </View>
    </View>
  );
}

/** Floats at the foot of the preview, within a thumb's reach. */
export function PreviewTools({ lens, before }: { lens: Lens; before: Media | null }): ReactElement {
  const [zooming, setZooming] = useState(false);
  return (
    <View pointerEvents="box-none" className="absolute bottom-2 w-full max-w-form flex-row items-end gap-2 px-3">
      {lens.can.torch && (
        <IconButton
          icon="flashlight"
          label="Torch"
          variant="glass"
          selected={lens.torch}
          onPress={() => lens.set({ torch: !lens.torch })}
        />
      )}
      {lens.can.closeUp && (
        <IconButton
          icon="flower-outline"
          label="Close-up lens"
          variant="glass"
          selected={lens.closeUp}
          // The torch belongs to the lens that it was lit for.
          onPress={() => lens.set({ closeUp: !lens.closeUp, torch: false })}
        />
      )}
      <View pointerEvents="box-none" className="flex-1 gap-2">
        {zooming && lens.can.zoom && (
          // Squared, because the useful steps all lie at the wide end of a phone's range.
          <SliderPill
            title="Zoom"
            note={lens.zoom === 0 ? 'Widest' : `${Math.ceil(lens.zoom * 100)}%`}
            label="Zoom level"
            value={Math.sqrt(lens.zoom)}
            onChange={(value) => lens.set({ zoom: value ** 2 })}
          />
        )}
        {before && (
          <SliderPill
            title={PHASE_NAMES[before.phase]}
            note={formatCaptureDate(before.capturedAt)}
            label="Overlay opacity"
            value={lens.overlayOpacity}
            onChange={(overlayOpacity) => lens.set({ overlayOpacity })}
          />
        )}
      </View>
      {lens.can.zoom && (
        <IconButton
          icon="search"
          label="Zoom"
          variant="glass"
          color={lens.zoom > 0 && !zooming ? 'warning' : undefined}
          selected={zooming}
          onPress={() => setZooming(!zooming)}
        />
      )}
    </View>
  );
}
