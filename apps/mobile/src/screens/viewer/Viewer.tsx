import { shownShape } from '@clinic-photos/domain';
import type { Media, Patient } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useCallback, useLayoutEffect, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useByline } from '@/components/annotations/words';
import { Button } from '@/components/Button';
import { PatientIdentity } from '@/components/chart/PatientIdentity';
import { EmptyState } from '@/components/EmptyState';
import { FullScreenButton } from '@/components/full-screen';
import { IconButton } from '@/components/IconButton';
import { marksOf, retakenIds } from '@/components/media/marks';
import { Sheet } from '@/components/Sheet';
import { fitInside, useZoom, windowOf } from '@/components/zoom';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { cx, useIsWide } from '@/theme';
import { useExportDialog } from '../export/ExportDialog';
import { filesJob } from '../export/jobs';
import { ActionBar } from './ActionBar';
import { AnnotationPanel } from './AnnotationPanel';
import { Filmstrip } from './Filmstrip';
import { MediaCaption } from './MediaCaption';
import { MediaFacts } from './MediaFacts';
import { MediaPager } from './MediaPager';
import { pagesOf } from './paging';
import type { Paging } from './paging';
import { OverlayContext, useOverlays } from './useOverlays';
import { useViewerKeys } from './useViewerKeys';
import { useViewerActions } from './viewer-actions';

interface ViewerProps {
  chart: Chart;
  patient: Patient;
  mediaId: string;
  order: 'course' | undefined;
  onShow: (media: Media) => void;
  onClose: () => void;
}

export function Viewer({ chart, patient, mediaId, order, onShow, onClose }: ViewerProps): ReactElement {
  const retaken = useMemo(() => retakenIds(chart), [chart]);
  const media = chart.media.find(({ id }) => id === mediaId);
  // A photo that is retaken while on show leaves the course, but not the chart.
  const courseEpisodeId = order && !retaken.has(mediaId) ? media?.episodeId : undefined;
  const pages = useMemo(() => pagesOf(chart, courseEpisodeId), [chart, courseEpisodeId]);
  const index = pages.findIndex(({ id }) => id === mediaId);

  if (!media || index < 0) {
    const moved = chart.movedMedia.some(({ id }) => id === mediaId);
    return (
      <EmptyState
        icon="image-outline"
        title={moved ? 'Refiled to another patient' : 'This file is not in the chart'}
        message={moved ? 'Both charts show the change.' : 'It was deleted, or has not synced to this device yet.'}
      >
        <Button label="Close" variant="tinted" onPress={onClose} />
      </EmptyState>
    );
  }
  return (
    <OpenViewer
      chart={chart}
      patient={patient}
      media={media}
      retaken={retaken.has(mediaId)}
      paging={{ pages, index, onShow }}
      onClose={onClose}
    />
  );
}

interface OpenViewerProps extends Pick<ViewerProps, 'chart' | 'patient' | 'onClose'> {
  media: Media;
  retaken: boolean;
  paging: Paging;
}

/** The bars take their own room, so that they never hide a part of the photo. A tap puts them away. */
function OpenViewer({ chart, patient, media, retaken, paging, onClose }: OpenViewerProps): ReactElement {
  const { bottom, left, right } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const wide = useIsWide();
  const [detailsOpen, setDetailsOpen] = useState(false);
  const [barsAway, setBarsAway] = useState(false);
  const toggleBars = useCallback(() => setBarsAway((away) => !away), []);
  const openDetails = (): void => setDetailsOpen(true);
  const [exportDialog, openExport] = useExportDialog(chart);
  const [room, onLayout] = useLayoutSize();
  const actions = useViewerActions(chart, media, startExport);
  const overlayOf = useOverlays(chart.annotations);
  const overlay = media.kind === 'photo' ? overlayOf(media.id) : null;
  const zoom = useZoom();
  const { reset: resetZoom } = zoom;
  useLayoutEffect(() => resetZoom(), [resetZoom, media.id]);
  useViewerKeys(paging, zoom, overlay, openDetails);

  const byline = useByline(overlay?.annotation);

  function startExport(): void {
    const shape = shownShape(media);
    const inSight =
      zoom.zoomed && room && shape && windowOf(zoom.pose.get(), { frame: room, box: fitInside(room, shape) });
    const marks = overlay?.annotation.items.length ? { ...overlay, byline } : undefined;
    openExport(filesJob(chart, [{ media, marks, window: inSight || undefined }]));
  }

  const shown = {
    media,
    episode: chart.episodes.find(({ id }) => id === media.episodeId),
    marks: marksOf(media, retaken),
  };
  const landscape = width > height;
  // Only a photo takes the tap that brings them back.
  const bars = !barsAway || media.kind !== 'photo';
  return (
    <View className="flex-1" style={{ paddingBottom: bottom, paddingLeft: left, paddingRight: right }}>
      {bars && (
        <View className="flex-row items-center gap-2 px-4 py-2">
          <IconButton icon="close" label="Close" variant="glass" onPress={onClose} />
          <PatientIdentity patient={patient} centered={!landscape && !wide} className="flex-1 px-1" />
          {landscape && <ActionBar actions={actions} />}
          <FullScreenButton variant="glass" />
          <IconButton icon="information" label="Details" variant="glass" onPress={openDetails} />
        </View>
      )}
      <View className={cx('flex-1', landscape && 'flex-row')}>
        <OverlayContext value={overlayOf}>
          <View className="flex-1" onLayout={onLayout}>
            <MediaPager paging={paging} zoom={zoom} onTap={toggleBars} onClose={onClose} />
          </View>
        </OverlayContext>
        {bars && overlay && (
          <View
            className={cx(
              'px-3',
              landscape ? 'w-1/3 max-w-[380px]' : 'max-h-[38%] w-full max-w-readable self-center pt-2',
            )}
          >
            <AnnotationPanel overlay={overlay} />
          </View>
        )}
      </View>
      {bars ? (
        <View
          className={cx(
            'w-full gap-2.5 self-center pb-2.5 pt-3',
            landscape ? 'flex-row items-center' : 'max-w-readable',
          )}
        >
          <MediaCaption shown={shown} paging={paging} className={cx('px-4', landscape && 'w-1/2 max-w-[420px]')} />
          <Filmstrip paging={paging} className={cx('px-1', landscape && 'flex-1')} />
          {!landscape && <ActionBar actions={actions} />}
        </View>
      ) : (
        <IconButton
          icon="ellipsis-horizontal"
          label="Show controls"
          variant="glass"
          className="absolute right-4 top-2"
          style={{ marginRight: right }}
          onPress={toggleBars}
        />
      )}
      {exportDialog}
      <Sheet visible={detailsOpen} title="Details" onClose={() => setDetailsOpen(false)}>
        <MediaFacts shown={shown} />
      </Sheet>
    </View>
  );
}
