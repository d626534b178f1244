import type { Media } from '@clinic-photos/domain';
import { memo, useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Thumbnail } from '@/components/media/Thumbnail';
import { Touchable } from '@/components/Touchable';
import { describeMedia } from '@/format/media';
import { useClinicLists } from '@/hooks/useDirectory';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { cx } from '@/theme';
import { showPage } from './paging';
import type { Paging } from './paging';

const STRIDE = 46;
const SPARE_FRAMES = 4;

interface FrameProps {
  media: Media;
  left: number;
  current: boolean;
  onShow: (media: Media) => void;
}

const Frame = memo(function Frame({ media, left, current, onShow }: FrameProps): ReactElement {
  return (
    <Touchable
      testID="film-frame"
      accessibilityLabel={`Show ${describeMedia(media, useClinicLists())}`}
      aria-current={current}
      // The arrow keys step, so the strip is one stop for Tab and not hundreds.
      tabIndex={current ? 0 : -1}
      onPress={() => onShow(media)}
      className={cx('absolute h-12 rounded-thumb border-2 p-px', current ? 'border-white' : 'border-transparent')}
      style={{ left, width: STRIDE }}
    >
      <View className={cx('flex-1 overflow-hidden rounded-[5px]', !current && 'opacity-70')}>
        <Thumbnail media={media} />
      </View>
    </Touchable>
  );
});

/** Keeps the current frame in the middle, and mounts only the frames in sight. */
function Frames({ paging: { pages, index, onShow }, width }: { paging: Paging; width: number }): ReactElement {
  const strip = useRef<ScrollView>(null);
  const [middle, setMiddle] = useState(index);
  const lead = (width - STRIDE) / 2;
  const reach = Math.ceil(lead / STRIDE) + SPARE_FRAMES;
  const from = Math.max(0, middle - reach);
  const centre = (): void => strip.current?.scrollTo({ x: index * STRIDE, animated: false });
  useEffect(centre, [index]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={centre}
      onScroll={({ nativeEvent }) => setMiddle(Math.round(nativeEvent.contentOffset.x / STRIDE))}
      scrollEventThrottle={32}
    >
      <View className="h-12" style={{ width: pages.length * STRIDE + 2 * lead }}>
        {pages.slice(from, middle + reach + 1).map((media, at) => (
          <Frame
            key={media.id}
            media={media}
            left={lead + (from + at) * STRIDE}
            current={from + at === index}
            onShow={onShow}
          />
        ))}
      </View>
    </ScrollView>
  );
}

export function Filmstrip({ paging, className }: { paging: Paging; className?: string }): ReactElement {
  const [size, onLayout] = useLayoutSize();
  const { pages, index } = paging;
  return (
    <View className={cx('flex-row items-center', className)}>
      <IconButton
        icon="chevron-back"
        label="Previous"
        color="label"
        disabled={index === 0}
        onPress={() => showPage(paging, index - 1)}
      />
      <View testID="filmstrip" className="h-12 flex-1" onLayout={onLayout}>
        {size && <Frames paging={paging} width={size.width} />}
      </View>
      <IconButton
        icon="chevron-forward"
        label="Next"
        color="label"
        disabled={index === pages.length - 1}
        onPress={() => showPage(paging, index + 1)}
      />
    </View>
  );
}
