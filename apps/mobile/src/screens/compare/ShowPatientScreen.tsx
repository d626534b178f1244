import { chartPairs, courseOf } from '@clinic-photos/domain';
import type { Media, Pair, Patient } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { BackHandler, FlatList, Platform, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import { ChartGate } from '@/components/chart/ChartGate';
import { EmptyState } from '@/components/EmptyState';
import { setFullScreen } from '@/components/full-screen';
import { IconButton } from '@/components/IconButton';
import { Thumbnail } from '@/components/media/Thumbnail';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useZoom, zoomShortcuts } from '@/components/zoom';
import { useEngine } from '@/engine';
import { useLocked } from '@/engine/lock';
import { formatCaptureDate } from '@/format/dates';
import { useClinicLists } from '@/hooks/useDirectory';
import { useShortcuts } from '@/keyboard/shortcuts';
import type { ScreenProps } from '@/navigation/routes';
import { Filmstrip } from '../viewer/Filmstrip';
import { MediaPager } from '../viewer/MediaPager';
import { showPage } from '../viewer/paging';
import { intervalOf, pairKey, subjectOf } from './captions';
import { BlackScreen, OpenedPair } from './CompareScreen';
import { PairThumbnails } from './FiledComparisonRow';
import { filedState } from './opening';
import type { Wanted } from './opening';

/** About this wide, in points. A pair takes the room of two photos. */
const TILE_WIDTH = 150;

type Shown = { pair: Wanted } | { photoId: string };
type Tile = { key: string; caption: string; opens: Shown } & ({ pair: Pair } | { photo: Media });
type Row = { key: string; title: string } | { key: string; tiles: Tile[]; across: number };

function rowsOf(title: string, tiles: Tile[], across: number): Row[] {
  const rows = Array.from({ length: Math.ceil(tiles.length / across) }, (_, row) =>
    tiles.slice(row * across, (row + 1) * across),
  );
  const [first] = tiles;
  return first
    ? [{ key: `title ${first.key}`, title }, ...rows.map((row) => ({ key: row[0]?.key ?? '', tiles: row, across }))]
    : [];
}

/** The filed comparisons, and then each view's own pair. */
function pairsToShow(chart: Chart): { pair: Pair; wanted: Wanted }[] {
  const filed = chart.comparisons.flatMap((comparison) => {
    const { pair } = filedState(comparison, chart);
    return pair ? { pair, wanted: { comparisonId: comparison.id } } : [];
  });
  const others = chartPairs(chart)
    .filter((pair) => !filed.some((each) => pairKey(each.pair) === pairKey(pair)))
    .map((pair) => ({ pair, wanted: { beforeId: pair.before.id, afterId: pair.after.id } }));
  return [...filed, ...others];
}

const photosOf = (chart: Chart, episodeId: string): Media[] =>
  courseOf(chart, episodeId).rows.flatMap(({ photos }) => photos);

function Gallery({ chart, onShow }: { chart: Chart; onShow: (shown: Shown) => void }): ReactElement {
  const lists = useClinicLists();
  const across = 2 * Math.max(1, Math.round(Math.min(1200, useWindowDimensions().width) / (2 * TILE_WIDTH + 60)));
  const rows = useMemo(() => {
    const pairs = pairsToShow(chart).map(({ pair, wanted }): Tile => {
      const caption = `${subjectOf(pair.after, lists)} · ${intervalOf(pair)}`;
      return { key: wanted.comparisonId ?? pairKey(pair), pair, caption, opens: { pair: wanted } };
    });
    const tileOf = (photo: Media): Tile => ({
      key: photo.id,
      photo,
      caption: formatCaptureDate(photo.capturedAt),
      opens: { photoId: photo.id },
    });
    const episodes = chart.episodes.flatMap(({ id, title }) =>
      rowsOf(title, photosOf(chart, id).map(tileOf), across * 1.5),
    );
    return [...rowsOf('Before and after', pairs, across / 2), ...episodes];
  }, [chart, lists, across]);

  if (rows.length === 0) return <EmptyState icon="images-outline" title="No photos yet" />;
  return (
    <FlatList
      data={rows}
      windowSize={5}
      contentContainerStyle={{ width: '100%', maxWidth: 1200, alignSelf: 'center', padding: 12 }}
      renderItem={({ item: row }) =>
        'title' in row ? (
          <Text variant="title3" heading={2} numberOfLines={2} className="px-1 pb-1 pt-3">
            {row.title}
          </Text>
        ) : (
          <View className="flex-row">
            {row.tiles.map((tile) => (
              <Touchable
                key={tile.key}
                testID="shown-tile"
                onPress={() => onShow(tile.opens)}
                className="gap-1 p-1"
                style={{ width: `${100 / row.across}%` }}
              >
                <View className="overflow-hidden rounded-thumb" style={{ aspectRatio: 'pair' in tile ? 1.8 : 1 }}>
                  {'pair' in tile ? <PairThumbnails pair={tile.pair} /> : <Thumbnail media={tile.photo} />}
                </View>
                <Text variant="footnote" color="secondary" numberOfLines={1}>
                  {tile.caption}
                </Text>
              </Touchable>
            ))}
          </View>
        )
      }
    />
  );
}

interface PhotosProps {
  chart: Chart;
  photoId: string;
  onShow: (shown: Shown | null) => void;
}

function Photos({ chart, photoId, onShow }: PhotosProps): ReactElement {
  const zoom = useZoom();
  const pages = useMemo(() => chart.episodes.flatMap(({ id }) => photosOf(chart, id)), [chart]);
  const index = Math.max(
    0,
    pages.findIndex(({ id }) => id === photoId),
  );
  const paging = {
    pages,
    index,
    onShow({ id }: Media) {
      zoom.reset();
      onShow({ photoId: id });
    },
  };
  const close = (): void => onShow(null);
  useShortcuts({
    ArrowLeft: { label: 'Previous or next photo', run: () => showPage(paging, index - 1) },
    ArrowRight: { label: 'Previous or next photo', run: () => showPage(paging, index + 1) },
    ...zoomShortcuts(zoom),
  });
  return (
    <>
      <View className="flex-row items-center gap-3 px-3 py-1.5">
        <IconButton icon="close" label="Close" variant="glass" onPress={close} />
        <Text variant="headline">{pages[index] && formatCaptureDate(pages[index].capturedAt)}</Text>
      </View>
      <MediaPager paging={paging} zoom={zoom} onTap={() => {}} onClose={close} />
      <Filmstrip paging={paging} className="px-1 py-2" />
    </>
  );
}

function PatientsPhotos({
  chart,
  patient,
  onDone,
}: {
  chart: Chart;
  patient: Patient;
  onDone: () => void;
}): ReactElement {
  const [shown, setShown] = useState<Shown | null>(null);
  const locked = useLocked();
  const close = (): void => setShown(null);
  // No stray key or Back leaves the screen. Should anything else do so, the app locks.
  const stay = { label: 'Back to all photos', run: close };
  useShortcuts({ Escape: stay, '/': stay });
  useEffect(() => {
    if (Platform.OS !== 'android' || locked) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => (setShown(null), true));
    return () => subscription.remove();
  }, [locked]);

  if (shown && 'photoId' in shown) return <Photos chart={chart} photoId={shown.photoId} onShow={setShown} />;
  if (shown) {
    const onWant = (pair: Wanted): void => setShown({ pair });
    return (
      <OpenedPair chart={chart} patient={patient} wanted={shown.pair} onWant={onWant} forPatient onClose={close} />
    );
  }
  return (
    <>
      <View className="w-full max-w-[1200px] flex-row items-center gap-3 self-center px-4 pt-2">
        <Text variant="title2" heading numberOfLines={1} className="flex-1">
          {patient.fullName}
        </Text>
        <Button
          label="Done"
          icon="lock-closed"
          variant="grey"
          size="small"
          accessibilityHint="Locks the app"
          onPress={onDone}
        />
      </View>
      <Gallery chart={chart} onShow={setShown} />
    </>
  );
}

/** One chart's photos, for its patient to look through. Every way out of it, a scan or Back included, locks the app. */
export function ShowPatientScreen({ navigation, route }: ScreenProps<'ShowPatient'>): ReactElement {
  const { session } = useEngine();
  const focused = useIsFocused();
  const { patientId } = route.params;
  // A layout effect, so that the lock is up before the next screen is painted.
  useLayoutEffect(() => (focused ? () => session.lock() : undefined), [session, focused, patientId]);
  useEffect(() => {
    setFullScreen(true);
    // A phone slides the screen away before it unmounts.
    return navigation.addListener('beforeRemove', () => session.lock());
  }, [navigation, session]);

  return (
    <BlackScreen testID="show-patient">
      <ChartGate patientId={patientId}>
        {(chart, patient) => (
          <PatientsPhotos
            chart={chart}
            patient={patient}
            onDone={() => navigation.popTo('PatientDetail', { patientId })}
          />
        )}
      </ChartGate>
    </BlackScreen>
  );
}
