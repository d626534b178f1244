import type { Media } from '@clinic-photos/domain';
import { useLayoutEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { Size } from '@/hooks/useLayoutSize';
import { MediaPage } from './MediaPage';

export interface PagerProps {
  pages: readonly Media[];
  index: number;
  onShow: (media: Media) => void;
}

export function MediaPager(pager: PagerProps): ReactElement {
  const [size, onLayout] = useLayoutSize();
  return (
    <View testID="pager-room" className="flex-1" onLayout={onLayout}>
      {/* Another width moves every page, so the list starts afresh on the current one. */}
      <View className="absolute inset-0">{size && <Pages key={size.width} {...pager} size={size} />}</View>
    </View>
  );
}

function Pages({ pages, index, onShow, size }: PagerProps & { size: Size }): ReactElement {
  const list = useRef<FlatList<Media>>(null);
  const scrolledTo = useRef(index);

  // Follows a step, and keeps to the same file when one that syncs in shifts the pages.
  useLayoutEffect(() => {
    if (scrolledTo.current === index) return;
    scrolledTo.current = index;
    list.current?.scrollToIndex({ index, animated: false });
  }, [index]);

  function followSwipe({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const resizing = Math.abs(nativeEvent.layoutMeasurement.width - size.width) > 1;
    const nearest = Math.round(nativeEvent.contentOffset.x / size.width);
    const media = pages[nearest];
    if (resizing || !media || nearest === scrolledTo.current) return;
    scrolledTo.current = nearest;
    onShow(media);
  }

  return (
    <FlatList
      ref={list}
      testID="pager"
      tabIndex={0}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      data={pages}
      renderItem={(page) => <MediaPage media={page.item} current={page.index === index} size={size} />}
      getItemLayout={(_pages, at) => ({ length: size.width, offset: size.width * at, index: at })}
      initialScrollIndex={index}
      initialNumToRender={1}
      windowSize={3}
      onScroll={followSwipe}
      scrollEventThrottle={16}
    />
  );
}
