import { describeVisit } from '@clinic-photos/domain';
import type { CourseRow, CourseVisit, Phase } from '@clinic-photos/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Animated, FlatList, Platform, View } from 'react-native';
import type { NativeScrollEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '@/components/Badge';
import { PhaseBadge } from '@/components/media/PhaseBadge';
import { Text } from '@/components/Text';
import { useCan } from '@/engine';
import { formatDate, today } from '@/format/dates';
import { formatRound } from '@/format/visit';
import { useClinicLists } from '@/hooks/useDirectory';
import { CompareButton, GapCell, nameOfRow, PhotoCell } from './cells';
import type { ShownCourse } from './cells';

/** A tile's own padding makes up the rest of the page's 16. */
const GRID_INSET = 14;
const CELL_WIDTHS = { least: 108, most: 240 };
const SPARE_COLUMNS = 2;

/** The phase is left out for today's visit while it has no photo yet. */
type Column = Omit<CourseVisit, 'phase'> & { phase?: Phase };

/** `openDate` adds a column to photograph into, unless that day already has a visit. */
function columnsOf(visits: readonly CourseVisit[], openDate: string | null): Column[] {
  const open = openDate !== null && visits.every(({ date }) => date < openDate);
  return open ? [...visits, { key: 'today', date: openDate, round: 1 }] : [...visits];
}

/** Views down, visits across. The visits' names stay on top, and each view's name stays at the left. */
export function CourseGrid({ chart, course, episode, width }: ShownCourse): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const lists = useClinicLists();
  const all = columnsOf(course.visits, useCan('writeCharts') ? today() : null);
  const even = Math.floor((width - 2 * GRID_INSET) / all.length);
  const cellWidth = Math.min(CELL_WIDTHS.most, Math.max(CELL_WIDTHS.least, even));
  const [scrolledX] = useState(() => new Animated.Value(0));
  const [firstColumn, setFirstColumn] = useState(0);

  const onScroll = Animated.event<NativeScrollEvent>([{ nativeEvent: { contentOffset: { x: scrolledX } } }], {
    useNativeDriver: Platform.OS !== 'web',
    listener: ({ nativeEvent }) => setFirstColumn(Math.floor(nativeEvent.contentOffset.x / cellWidth)),
  });

  // Only the columns near the screen are mounted, since a wound may be photographed daily for months.
  const from = Math.max(0, firstColumn - SPARE_COLUMNS);
  const columns = all.slice(from, firstColumn + Math.ceil(width / cellWidth) + 1 + SPARE_COLUMNS);
  const lead = { paddingLeft: GRID_INSET + from * cellWidth };
  const nameOf = ({ date, phase }: Column): string => describeVisit(episode, date, phase);

  function renderRow(row: CourseRow): ReactElement {
    const name = nameOfRow(row, chart, lists);
    return (
      <View testID="course-row">
        <Animated.View style={{ width, transform: [{ translateX: scrolledX }] }}>
          <View className="min-h-[48px] flex-row items-center pl-4 pr-1 pt-1">
            <Text variant="subhead" weight="semibold" heading={3} className="shrink">
              {name}
            </Text>
            <CompareButton row={row} name={name} after={row.photos.at(-1)} />
          </View>
        </Animated.View>
        <View className="flex-row" style={lead}>
          {columns.map((column) => {
            const photos = row.byVisit.get(column.key) ?? [];
            return (
              <View key={column.key} style={{ width: cellWidth }}>
                {photos[0] ? (
                  <PhotoCell row={row} photo={photos[0]} count={photos.length} />
                ) : (
                  <GapCell
                    row={row}
                    label={`${name}, ${nameOf(column)}`}
                    isToday={column.date === today()}
                    phase={column.phase}
                  />
                )}
              </View>
            );
          })}
        </View>
      </View>
    );
  }

  return (
    <Animated.ScrollView horizontal bounces={false} onScroll={onScroll} scrollEventThrottle={16} style={{ flex: 1 }}>
      <View style={{ width: Math.max(width, all.length * cellWidth + 2 * GRID_INSET) }}>
        <View className="flex-row border-b border-fill pb-2.5 pt-1.5" style={lead}>
          {columns.map((column) => (
            <View key={column.key} testID="visit" className="items-start px-0.5" style={{ width: cellWidth }}>
              {column.phase ? <PhaseBadge phase={column.phase} /> : <Badge label="Today" icon="add" />}
              <Text variant="footnote" weight="semibold" className="pt-1.5">
                {formatRound(nameOf(column), column.round)}
              </Text>
              <Text variant="caption" color="secondary">
                {formatDate(column.date)}
              </Text>
            </View>
          ))}
        </View>
        <FlatList
          data={course.rows}
          renderItem={({ item }) => renderRow(item)}
          initialNumToRender={4}
          windowSize={5}
          nestedScrollEnabled
          style={{ flex: 1 }}
          contentContainerStyle={{ paddingBottom: bottom + 24 }}
        />
      </View>
    </Animated.ScrollView>
  );
}
