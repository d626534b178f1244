import { shownShape } from '@clinic-photos/domain';
import type { Annotation, Media } from '@clinic-photos/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AnnotationOverlay } from '@/components/annotations/AnnotationOverlay';
import { Notes } from '@/components/annotations/Notes';
import { Picture } from '@/components/media/Picture';
import { Text } from '@/components/Text';
import { describeMedia } from '@/format/media';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useMediaImage } from '@/hooks/useMediaImage';
import { useViewLog } from '@/hooks/useViewLog';

const FRAME_SHAPE = 4 / 3;

/** A photo large enough to check, with its marks and their notes. */
export function MarkedPhoto({ media, annotation }: { media: Media; annotation: Annotation | undefined }): ReactElement {
  const { uri } = useMediaImage(media, 'preview');
  const [frame, onLayout] = useLayoutSize();
  const [decodedShape, setShape] = useState<number | null>(null);
  const shape = shownShape({ ...media, width: decodedShape, height: 1 });
  const [highlighted, setHighlighted] = useState<number | null>(null);
  useViewLog({ targetType: 'media', targetId: media.id, patientId: media.patientId }, uri !== null);
  const width = frame && shape && Math.min(frame.width, frame.height * shape);
  const box = width && shape ? { width, height: width / shape } : null;
  return (
    <View className="gap-1 pb-2">
      <View
        className="w-full items-center justify-center overflow-hidden rounded-card bg-black"
        style={{ aspectRatio: FRAME_SHAPE }}
        onLayout={onLayout}
      >
        {uri ? (
          <Picture uri={uri} fit="contain" orientation={media} label={describeMedia(media)} onShape={setShape} />
        ) : null}
        {annotation && box && (
          <View style={box}>
            <AnnotationOverlay items={annotation.items} highlighted={highlighted} box={box} orientation={media} />
          </View>
        )}
      </View>
      <Text variant="footnote" color="secondary" className="px-1">
        {describeMedia(media)}
      </Text>
      {annotation && <Notes annotation={annotation} highlighted={highlighted} onHighlight={setHighlighted} />}
    </View>
  );
}
