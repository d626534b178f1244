import { describeVisit } from '@clinic-photos/domain';
import type { Episode } from '@clinic-photos/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CourseVisit as Visit } from '@clinic-photos/domain';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatCount } from '@/format/numbers';
import { cx } from '@/theme';

const DOTS = { pre: 'bg-outline', intra: 'bg-purple', post: 'bg-accent', followup: 'bg-capture' } as const;
const STOP_WIDTH = 104;

/** The first and the last, and as many as fit between them, evenly picked. */
function spread(visits: readonly Visit[], room: number): Visit[] {
  const count = Math.min(room, visits.length);
  const step = (visits.length - 1) / Math.max(1, count - 1);
  return Array.from({ length: count }).flatMap((_stop, at) => visits[Math.round(at * step)] ?? []);
}

interface TimelineProps {
  episode: Episode;
  visits: readonly Visit[];
  width: number;
}

/** An episode's visits at a glance, and the way into its course view. */
export function Timeline({ episode, visits, width }: TimelineProps): ReactElement {
  const { navigate } = useNavigation();
  const stops = visits.length > 1 ? spread(visits, Math.max(2, Math.floor(width / STOP_WIDTH))) : [];
  const count = formatCount(visits.length, 'visit');
  return (
    <View className="border-b border-fill bg-surface">
      <Touchable
        testID="open-course"
        onPress={() => navigate('Course', { patientId: episode.patientId, episodeId: episode.id })}
        className="gap-2.5 px-4 py-3 web:hover:bg-accent/5"
      >
        <View className="flex-row items-center gap-1.5">
          <Icon name="grid-outline" size={16} color="accent" />
          <Text variant="subhead" weight="semibold" color="accent" className="flex-1">
            Course
          </Text>
          <Text variant="footnote" color="secondary">
            {count}
          </Text>
          <Icon name="chevron-forward" size={16} color="outline" />
        </View>
        {stops.length > 0 && (
          <View className="flex-row">
            {stops.map((visit, at) => (
              <View key={visit.key} className="flex-1 gap-1">
                <View className="flex-row items-center">
                  <View className={cx('h-0.5 flex-1', at > 0 && 'bg-fill')} />
                  <View className={cx('h-2.5 w-2.5 rounded-full', DOTS[visit.phase])} />
                  <View className={cx('h-0.5 flex-1', at < stops.length - 1 && 'bg-fill')} />
                </View>
                <Text variant="caption" color="secondary" className="text-center">
                  {describeVisit(episode, visit.date)}
                </Text>
              </View>
            ))}
          </View>
        )}
      </Touchable>
    </View>
  );
}
