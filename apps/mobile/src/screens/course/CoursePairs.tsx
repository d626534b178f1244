import {
  baselineOf,
  calendarDateOf,
  catalogueOf,
  describeSize,
  describeVisit,
  groupBy,
  latestUpTo,
  sizesOf,
} from '@clinic-photos/domain';
import type { ChartSite, CourseRow, Media } from '@clinic-photos/domain';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { FLOATING_PILL_CLEARANCE, FloatingPill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { useCan } from '@/engine';
import { formatCaptureDate, formatDate } from '@/format/dates';
import { formatRound } from '@/format/visit';
import { useClinicLists } from '@/hooks/useDirectory';
import { useShortcuts } from '@/keyboard/shortcuts';
import { COLUMN_WIDTHS } from '@/theme';
import { CompareButton, GapCell, nameOfRow, PhotoCell, viewOfRow } from './cells';
import type { ShownCourse } from './cells';
import { OverviewMap } from './OverviewMap';
import { SiteHeading } from './SiteHeading';
import { VisitNotes } from './VisitNotes';

const TWO_ABREAST_FROM = 900;

type Item = { key: string } & ({ map: Media } | { site: ChartSite; rows: CourseRow[] } | { pairs: CourseRow[] });

interface CoursePairsProps extends ShownCourse {
  onlySite: ChartSite | null;
  onCapture: () => void;
}

/** The overviews with their pins, then each site with its views, `abreast` to a line. */
function itemsOf(
  { chart, episode, course }: Omit<ShownCourse, 'width'>,
  onlySite: ChartSite | null,
  abreast: number,
): Item[] {
  const { sites, shotOf } = catalogueOf(chart);
  const overviews = new Set(onlySite ? [] : sites.map(({ record }) => shotOf(record?.overviewId)?.photo));
  const maps = [...overviews].flatMap((map) => (map?.episodeId === episode.id ? [{ key: map.id, map }] : []));
  const offTheMaps = course.rows.filter(({ photos }) => photos.length > 1 || !overviews.has(photos[0]));
  const items: Item[] =
    onlySite && offTheMaps.length === 0 ? [{ key: onlySite.key, site: onlySite, rows: [] }] : [...maps];
  for (const rows of groupBy(offTheMaps, ({ site }) => site.key).values()) {
    const [{ site }] = rows;
    if (site.key || rows.some(({ photos }) => photos.some(({ id }) => sizesOf(chart).has(id))))
      items.push({ key: `site ${site.key}`, site, rows });
    for (let at = 0; at < rows.length; at += abreast)
      items.push({ key: `rows ${rows[at]?.key}`, pairs: rows.slice(at, at + abreast) });
  }
  return items;
}

/** Each view's baseline beside its photo at one visit, which is the latest until the doctor steps back. */
export function CoursePairs({ chart, episode, course, width, onlySite, onCapture }: CoursePairsProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const lists = useClinicLists();
  const canWrite = useCan('writeCharts');
  const [chosenKey, choose] = useState<string>();
  const found = course.visits.findIndex(({ key }) => key === chosenKey);
  const index = found < 0 ? course.visits.length - 1 : found;
  const visit = course.visits[index];
  const abreast = width >= TWO_ABREAST_FROM ? 2 : 1;
  const items = useMemo(
    () => itemsOf({ chart, episode, course }, onlySite, abreast),
    [chart, episode, course, onlySite, abreast],
  );
  const step = (by: number): void => choose(course.visits[index + by]?.key ?? visit?.key);
  useShortcuts({
    ArrowLeft: { label: 'Earlier visit', run: () => step(-1) },
    ArrowRight: { label: 'Later visit', run: () => step(1) },
  });

  function cell(row: CourseRow, photo: Media): ReactElement {
    const size = sizesOf(chart).get(photo.id);
    const count = [...row.byVisit.values()].find((photos) => photos.includes(photo))?.length;
    return (
      <>
        <PhotoCell row={row} photo={photo} count={count} large />
        <View testID="pair-caption" className="px-1 pt-1">
          <Text variant="footnote" weight="semibold">
            {describeVisit(episode, calendarDateOf(photo.capturedAt), photo.phase)}
          </Text>
          <Text variant="caption" color="secondary">
            {[formatCaptureDate(photo.capturedAt), size && `≈ ${describeSize(size)}`].filter(Boolean).join(' · ')}
          </Text>
        </View>
      </>
    );
  }

  function pair(row: CourseRow): ReactElement {
    const baseline = baselineOf(row.photos) ?? row.photos[0];
    const latest = latestUpTo(row, course.visits.slice(0, index + 1));
    const hasOthers = row.byVisit.size > 1;
    const name = nameOfRow(row, chart, lists);
    return (
      <View key={row.key} testID="course-row" style={{ width: `${100 / abreast}%` }} className="px-3.5 pb-2">
        <View className="min-h-11 flex-row items-center justify-between pl-0.5">
          <Text variant="subhead" weight="semibold" heading={3} className="shrink">
            {viewOfRow(row, chart, lists)}
          </Text>
          <CompareButton row={row} name={name} after={latest} />
        </View>
        <View className="flex-row">
          <View className="w-1/2">{cell(row, baseline)}</View>
          <View className="w-1/2">
            {hasOthers && latest ? (
              cell(row, latest)
            ) : (
              <GapCell row={row} label={name} isToday={found < 0 || index === course.visits.length - 1} />
            )}
          </View>
        </View>
      </View>
    );
  }

  function renderItem(item: Item): ReactElement {
    if ('map' in item)
      return <OverviewMap chart={chart} photo={item.map} width={Math.min(width, COLUMN_WIDTHS.readable) - 32} />;
    if ('site' in item)
      return <SiteHeading chart={chart} episode={episode} site={item.site} rows={item.rows} named={!onlySite} />;
    return <View className="flex-row">{item.pairs.map(pair)}</View>;
  }

  return (
    <>
      <FlatList
        data={items}
        renderItem={({ item }) => renderItem(item)}
        ListHeaderComponent={visit && <VisitNotes chart={chart} episode={episode} date={visit.date} />}
        initialNumToRender={4}
        windowSize={5}
        contentContainerStyle={{
          width: '100%',
          maxWidth: COLUMN_WIDTHS.wide,
          alignSelf: 'center',
          paddingBottom: bottom + FLOATING_PILL_CLEARANCE,
        }}
      />
      <FloatingPill>
        {visit && (
          <>
            <IconButton icon="chevron-back" label="Earlier visit" disabled={index === 0} onPress={() => step(-1)} />
            <View testID="shown-visit" aria-live="polite" className="min-w-32 shrink items-center">
              <Text variant="subhead" weight="semibold" numberOfLines={1}>
                {formatRound(describeVisit(episode, visit.date, visit.phase), visit.round)}
              </Text>
              <Text
                variant="caption"
                color="secondary"
              >{`${formatDate(visit.date)} · ${index + 1} of ${course.visits.length}`}</Text>
            </View>
            <IconButton
              icon="chevron-forward"
              label="Later visit"
              disabled={index === course.visits.length - 1}
              onPress={() => step(1)}
            />
          </>
        )}
        {canWrite && <Button label="Capture" variant="capture" size="small" onPress={onCapture} />}
      </FloatingPill>
    </>
  );
}
