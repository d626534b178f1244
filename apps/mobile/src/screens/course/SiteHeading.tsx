import { describeSite, describeTrend, trendOf } from '@clinic-photos/domain';
import type { ChartSite, CourseRow, Episode, Trend } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { formatCaptureDate } from '@/format/dates';
import { useCan } from '@/engine';
import { useColors } from '@/theme';

const PLOT = { width: 112, height: 44, inset: 4 };

/** Time runs across, and size up from zero, so that a small change looks small. */
function Sparkline({ points }: Trend): ReactElement {
  const colors = useColors();
  const { width, height, inset } = PLOT;
  const times = points.map(({ photo }) => Date.parse(photo.capturedAt));
  const [start, span] = [Math.min(...times), Math.max(...times) - Math.min(...times) || 1];
  const highest = Math.max(...points.map(({ value }) => value)) || 1;
  const spots = points.map(({ value }, at) => ({
    x: inset + (((times[at] ?? 0) - start) / span) * (width - 2 * inset),
    y: height - inset - (value / highest) * (height - 2 * inset),
  }));
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Line x1={0} x2={width} y1={height - inset} y2={height - inset} stroke={colors.divider} />
        <Polyline
          points={spots.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {spots.map(({ x, y }, at) => (
          <Circle key={at} cx={x} cy={y} r={spots.length > 12 ? 1 : 3} fill={colors.accent} />
        ))}
      </Svg>
    </View>
  );
}

export function SizeTrend({ trend }: { trend: Trend }): ReactElement {
  const { latest, change } = describeTrend(trend);
  // The latest visit may not have been measured, and an older size must not pass for its.
  const measuredAt = trend.points.at(-1)?.photo.capturedAt;
  return (
    <View testID="size-trend" className="flex-row items-center gap-3 rounded-card bg-page px-3 py-2">
      <View className="flex-1">
        <Text variant="headline">{`${latest} (estimate)`}</Text>
        <Text variant="footnote" color="secondary">
          {[measuredAt && `On ${formatCaptureDate(measuredAt)}`, change].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {trend.points.length > 1 && <Sparkline {...trend} />}
    </View>
  );
}

interface SiteHeadingProps {
  chart: Chart;
  episode: Episode;
  site: ChartSite;
  rows: readonly CourseRow[];
  /** False where the screen's title names it already. */
  named: boolean;
}

export function SiteHeading({ chart, episode, site, rows, named }: SiteHeadingProps): ReactElement {
  const { navigate } = useNavigation();
  const canEdit = useCan('writeCharts') && site.key !== '';
  const trend = trendOf(
    chart,
    rows.flatMap(({ photos }) => photos),
  );
  const where = site.record ? { siteId: site.record.id } : { mediaId: rows[0]?.photos[0].id };
  return (
    <View className="mx-4 mt-2 border-t border-fill">
      <View className="min-h-11 flex-row items-center gap-2">
        <Text variant={named ? 'title3' : 'subhead'} color={named ? 'label' : 'secondary'} heading className="shrink">
          {named ? describeSite(site) || 'No site named' : 'This site'}
        </Text>
        {site.record?.closed && <Badge label="No longer followed" />}
        <View className="flex-1" />
        {canEdit && (
          <IconButton
            icon="create-outline"
            label={`Edit ${describeSite(site)}`}
            className="-mr-2"
            onPress={() => navigate('EditSite', { patientId: episode.patientId, ...where })}
          />
        )}
      </View>
      {trend && <SizeTrend trend={trend} />}
    </View>
  );
}
