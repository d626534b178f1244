import { describeVisit } from '@clinic-photos/domain';
import type { Media } from '@clinic-photos/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { Button } from '@/components/Button';
import type { CourseRow as CourseView } from '@clinic-photos/domain';
import { Icon } from '@/components/Icon';
import { MediaTile } from '@/components/media/MediaTile';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useCan } from '@/engine';
import { today } from '@/format/dates';
import { formatSubject } from '@/format/media';
import { useClinicLists } from '@/hooks/useDirectory';
import { cx } from '@/theme';
import type { Column, Grid } from './grid';

/** The first photo's own shape, short of a sliver, so that little is cropped. */
function cellShape({ width, height }: Media): number {
  return width && height ? Math.min(4 / 3, Math.max(3 / 4, width / height)) : 1;
}

interface GapProps {
  first: Media;
  name: string;
  column: Column;
  visitName: string;
}

function Gap({ first, name, column, visitName }: GapProps): ReactElement {
  const { navigate } = useNavigation();
  const canWrite = useCan('writeCharts');
  const due = canWrite && column.date === today();
  const words = due ? 'Take now' : 'Not taken';
  const face = (
    <View
      className={cx(
        'w-full items-center justify-center gap-1 rounded-thumb',
        due ? 'bg-capture-tint' : 'border border-dashed border-outline',
      )}
      style={{ aspectRatio: cellShape(first) }}
    >
      {canWrite && <Icon name="camera-outline" color="capture" />}
      <Text variant="caption" weight="medium" color={due ? 'capture' : 'secondary'}>
        {words}
      </Text>
    </View>
  );
  if (!canWrite) return <View className="p-0.5">{face}</View>;

  // A photo taken now belongs to today, so only a visit of today can lend it a phase.
  const phase = due && column.phase ? { phase: column.phase } : {};
  return (
    <Touchable
      testID="course-gap"
      accessibilityLabel={`${words}: ${name}, ${visitName}`}
      accessibilityHint="Opens the camera on this view"
      onPress={() =>
        navigate('Capture', { patientId: first.patientId, episodeId: first.episodeId, afterOf: first.id, ...phase })
      }
      className="rounded-thumb p-0.5"
    >
      {face}
    </Touchable>
  );
}

export function CourseRow({ view, grid }: { view: CourseView; grid: Grid }): ReactElement {
  const { navigate } = useNavigation();
  const [first] = view.photos;
  const latest = view.photos.at(-1) ?? first;
  const name = formatSubject(first, useClinicLists()) || 'No view recorded';
  const open = useCallback(
    ({ id, patientId }: Media) => navigate('MediaViewer', { patientId, mediaId: id, order: 'course' }),
    [navigate],
  );

  function cell(column: Column): ReactElement {
    const shots = view.byVisit.get(column.key) ?? [];
    const [shot] = shots;
    if (!shot) {
      return <Gap first={first} name={name} column={column} visitName={describeVisit(grid.episode, column.date)} />;
    }
    const caption = shots.length > 1 ? `1 of ${shots.length}` : '';
    return <MediaTile media={shot} caption={caption} aspectRatio={cellShape(first)} onPress={open} />;
  }

  return (
    <View testID="course-row">
      <Animated.View style={{ width: grid.viewportWidth, transform: [{ translateX: grid.scrolledX }] }}>
        <View className="min-h-[48px] flex-row items-center pl-4 pr-1 pt-1">
          <Text variant="subhead" weight="semibold" heading={3} className="shrink">
            {name}
          </Text>
          {view.byVisit.size > 1 && (
            <Button
              label="Compare"
              accessibilityLabel={`Compare ${name}`}
              variant="plain"
              size="small"
              onPress={() =>
                navigate('Compare', { patientId: first.patientId, beforeId: first.id, afterId: latest.id })
              }
            />
          )}
        </View>
      </Animated.View>
      <View className="flex-row" style={{ paddingLeft: grid.lead }}>
        {grid.columns.map((column) => (
          <View key={column.key} style={{ width: grid.cellWidth }}>
            {cell(column)}
          </View>
        ))}
      </View>
    </View>
  );
}
