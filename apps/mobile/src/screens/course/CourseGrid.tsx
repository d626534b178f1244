import { describeVisit } from '@clinic-photos/domain';
import type { Episode } from '@clinic-photos/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Animated, FlatList, Platform, View } from 'react-native';
import type { NativeScrollEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '@/components/Badge';
import type { Course } from '@clinic-photos/domain';
import { PhaseBadge } from '@/components/media/PhaseBadge';
import { Text } from '@/components/Text';
import { useCan } from '@/engine';
import { formatDate, today } from '@/format/dates';
import { CourseRow } from './CourseRow';
import { cellWidthFor, columnsNear, columnsOf, GRID_INSET } from './grid';
import type { Grid } from './grid';

function VisitHeadings({ grid }: { grid: Grid }): ReactElement {
  return (
    <View className="flex-row border-b border-fill pb-2.5 pt-1.5" style={{ paddingLeft: grid.lead }}>
      {grid.columns.map(({ key, date, phase }) => (
        <View key={key} testID="visit" className="items-start px-0.5" style={{ width: grid.cellWidth }}>
          {phase ? <PhaseBadge phase={phase} /> : <Badge label="Today" icon="add" />}
          <Text variant="footnote" weight="semibold" className="pt-1.5">
            {describeVisit(grid.episode, date)}
          </Text>
          <Text variant="caption" color="secondary">
            {formatDate(date)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Views down, visits across. The visits' names stay on top, and each view's name stays at the left. */
export function CourseGrid({
  course,
  episode,
  width,
}: {
  course: Course;
  episode: Episode;
  width: number;
}): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const columns = columnsOf(course.visits, useCan('writeCharts') ? today() : null);
  const cellWidth = cellWidthFor(width, columns.length);
  const [scrolledX] = useState(() => new Animated.Value(0));
  const [firstColumn, setFirstColumn] = useState(0);

  const onScroll = Animated.event<NativeScrollEvent>([{ nativeEvent: { contentOffset: { x: scrolledX } } }], {
    useNativeDriver: Platform.OS !== 'web',
    listener: ({ nativeEvent }) => setFirstColumn(Math.floor(nativeEvent.contentOffset.x / cellWidth)),
  });

  const [from, upTo] = columnsNear(firstColumn, width, cellWidth);
  const grid: Grid = {
    episode,
    columns: columns.slice(from, upTo),
    lead: GRID_INSET + from * cellWidth,
    cellWidth,
    viewportWidth: width,
    scrolledX,
  };

  return (
    <Animated.ScrollView horizontal bounces={false} onScroll={onScroll} scrollEventThrottle={16} style={{ flex: 1 }}>
      <View style={{ width: Math.max(width, columns.length * cellWidth + 2 * GRID_INSET) }}>
        <VisitHeadings grid={grid} />
        <FlatList
          data={course.rows}
          renderItem={({ item }) => <CourseRow view={item} grid={grid} />}
          initialNumToRender={5}
          windowSize={5}
          nestedScrollEnabled
          style={{ flex: 1 }}
          contentContainerStyle={{ paddingBottom: bottom + 24 }}
        />
      </View>
    </Animated.ScrollView>
  );
}
