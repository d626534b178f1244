import { framePair, orderWarning } from '@clinic-photos/domain';
import type { CompareMode, Comparison, Fit, Pair, Patient } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useCallback, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { PatientIdentity } from '@/components/chart/PatientIdentity';
import { FullScreenButton } from '@/components/full-screen';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useZoom } from '@/components/zoom';
import { useCan } from '@/engine';
import { inlineName } from '@/format/names';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useShortcuts } from '@/keyboard/shortcuts';
import { cx } from '@/theme';
import { useExportDialog } from '../export/ExportDialog';
import { comparisonJob } from '../export/jobs';
import { intervalOf, pairKey, ROLES } from './captions';
import type { Role } from './captions';
import { alignmentWords, CompareBar, MoreSheet, sizeWarning } from './CompareBar';
import type { CompareControls } from './CompareBar';
import { useShownPhoto } from './ComparedPhoto';
import { FileButton, filedFor, FiledNote, Filing } from './Filing';
import type { FilingTask } from './Filing';
import { isCut, whatShows } from './geometry';
import { HandAligner } from './HandAligner';
import { OpacitySlider } from './OpacitySlider';
import { PairStrip, usePairSteps } from './PairStrip';
import { PhotoChooser } from './PhotoChooser';
import { compareShortcuts } from './shortcuts';
import { SplitStage } from './SplitStage';
import { OpacityStage, SideBySideStage } from './stages';
import { useAlignment } from './useAlignment';
import { useComparedAnnotations } from './useComparedAnnotations';
import { useSlider } from './useSlider';

const STAGES = { sideBySide: SideBySideStage, opacity: OpacityStage, wipe: SplitStage };
/** A phone held sideways has no height to spare, so its controls stand at the two ends. */
const SIDEWAYS_BELOW_HEIGHT = 500;

function Warning({ message }: { message: string }): ReactElement {
  return (
    <View
      role="alert"
      className="mx-3 my-0.5 flex-row items-center gap-1.5 self-center rounded-card bg-warning-tint px-3 py-1"
    >
      <Icon name="alert-circle" size={16} color="warning" />
      <Text variant="footnote" color="warning" className="shrink">
        {message}
      </Text>
    </View>
  );
}

export interface ComparerProps {
  chart: Chart;
  patient: Patient;
  pair: Pair;
  /** The filed comparison that the screen was opened on. */
  opened: Comparison | null;
  notice: string | null;
  /** Leaves out notes, marks, filing and export. */
  forPatient: boolean;
  onPair: (pair: Pair) => void;
  onOpen: (filed: Comparison) => void;
  onClose: () => void;
}

export function Comparer({
  chart,
  patient,
  pair,
  opened,
  notice,
  forPatient,
  onClose,
  ...route
}: ComparerProps): ReactElement {
  const window = useWindowDimensions();
  const sideways = window.width > window.height && window.height < SIDEWAYS_BELOW_HEIGHT;
  const canExport = useCan('exportPictures') && !forPatient;
  const [room, onLayout] = useLayoutSize();
  const [mode, setMode] = useState<CompareMode>(opened?.mode ?? 'sideBySide');
  const [wholePhotos, setWholePhotos] = useState(opened?.shown?.wholePhotos ?? false);
  const [bare, setBare] = useState(false);
  const toggleBare = useCallback(() => setBare((was) => !was), []);
  const [task, setTask] = useState<Role | 'hand' | 'more' | null>(null);
  const [filingTask, setFilingTask] = useState<FilingTask | null>(null);
  const [exportDialog, openExport] = useExportDialog(chart);
  const zoom = useZoom(opened?.shown?.zoom);
  const slider = useSlider(opened?.shown?.position);
  const alignment = useAlignment(chart, pair, opened);
  const steps = usePairSteps(chart, pair);
  const annotations = useComparedAnnotations(forPatient ? [] : chart.annotations, pair, opened);
  const sharp = zoom.zoomed || task === 'hand';
  const photos = {
    before: useShownPhoto(chart, pair.before, 'before', sharp, annotations),
    after: useShownPhoto(chart, pair.after, 'after', sharp, annotations),
  };
  const { aligned } = alignment;
  const panes = useMemo(
    () => framePair(pair, { alignment: aligned?.matrix ?? null, overlaid: mode !== 'sideBySide', wholePhotos }),
    [pair, aligned, mode, wholePhotos],
  );
  const filed = forPatient ? null : filedFor(chart, pair, opened);
  const endTask = (): void => setTask(null);

  /** The zoom holds while stepping through visits, to follow one spot over time. */
  function onPair(next: Pair): void {
    if (next.before.id !== pair.before.id) zoom.reset();
    if (pairKey(next) !== pairKey(pair)) route.onPair(next);
  }

  function alignBy(fit: Fit | null): void {
    alignment.setByHand(fit);
    endTask();
  }

  function startExport(): void {
    const showing = room && whatShows(room, panes, mode, zoom.pose.get(), slider.live.get());
    openExport(
      comparisonJob(
        { chart, patient, pair, filed, annotations },
        { alignment: aligned, mode, wholePhotos, ...showing },
      ),
    );
  }

  const controls: CompareControls = {
    mode,
    setMode,
    alignment,
    alignByHand: () => setTask('hand'),
    wholePhotos: aligned || isCut(panes) || (wholePhotos && mode !== 'sideBySide') ? wholePhotos : null,
    setWholePhotos,
    annotations,
    swap: () => onPair({ before: pair.after, after: pair.before }),
  };
  useShortcuts(
    task === 'hand'
      ? {}
      : {
          ...compareShortcuts(controls, { zoom, slider, steps, onPair }),
          c: { label: 'Hide or show the controls', run: toggleBare },
          e: canExport && { label: 'Export picture', run: startExport },
        },
  );

  // It keeps its key and parent in both layouts, so a half-typed note outlasts aligning by hand.
  const filing = !forPatient && (
    <Filing
      key={pairKey(pair)}
      chart={chart}
      pair={pair}
      filed={filed}
      task={filingTask}
      onTask={setFilingTask}
      onOpen={(comparison) => (comparison ? route.onOpen(comparison) : route.onPair(pair))}
      shownNow={() => ({
        mode,
        alignment: aligned?.matrix ?? null,
        sizing: aligned?.sizing ?? null,
        shown: {
          wholePhotos,
          position: slider.live.get(),
          zoom: zoom.pose.get(),
          annotationIds: ROLES.flatMap((role) => annotations.visible[role]?.id ?? []),
        },
      })}
    />
  );

  if (task === 'hand') {
    const onAutomatic = alignment.isByHand ? () => alignBy(null) : null;
    return (
      <>
        <HandAligner photos={photos} onAlign={alignBy} onAutomatic={onAutomatic} onCancel={endTask} />
        {filing}
      </>
    );
  }

  const Stage = STAGES[mode];
  const warnings = [sizeWarning(alignment), orderWarning(pair), !forPatient && notice].filter((warning) => !!warning);
  const status = [sideways && inlineName(patient.fullName), intervalOf(pair), alignmentWords(alignment)];
  const close = <IconButton icon="close" label="Close" variant="glass" onPress={onClose} />;
  const actions = (
    <>
      {canExport && <IconButton icon="share-outline" label="Export picture" variant="glass" onPress={startExport} />}
      {!forPatient && <FileButton filed={!!filed} iconOnly={sideways} onTask={setFilingTask} />}
    </>
  );
  const strip = <PairStrip chart={chart} steps={steps} upright={sideways} onPair={onPair} />;
  const bar = <CompareBar controls={controls} upright={sideways} onMore={() => setTask('more')} />;

  return (
    <>
      <View className={cx('flex-1', sideways && 'flex-row')}>
        {!bare && sideways && (
          <View className="gap-1.5 p-1.5">
            {close}
            {actions}
            {strip}
          </View>
        )}
        {!bare && !sideways && (
          <View className="flex-row items-center gap-2 px-3 py-1.5">
            {close}
            <PatientIdentity patient={patient} className="flex-1" />
            {!forPatient && <FullScreenButton variant="glass" />}
            {actions}
          </View>
        )}
        <View className="flex-1">
          <View testID="compare-room" className="flex-1" onLayout={onLayout}>
            {room && (
              <Stage
                room={room}
                photos={photos}
                panes={panes}
                zoom={zoom}
                slider={slider}
                onTap={toggleBare}
                onChoose={bare ? undefined : setTask}
              />
            )}
          </View>
          {mode === 'opacity' && <OpacitySlider slider={slider} />}
          {warnings.map((message) => (
            <Warning key={`${message}`} message={`${message}`} />
          ))}
          {!bare && opened && !forPatient && <FiledNote filed={opened} brief />}
          {!bare && (
            <Text role="status" variant="caption" color="secondary" numberOfLines={1} className="px-3 py-1 text-center">
              {status.filter(Boolean).join(' · ')}
            </Text>
          )}
        </View>
        {!bare && (
          <View className={cx(sideways ? 'justify-center px-1.5' : 'gap-1 pb-2')}>
            {!sideways && strip}
            {bar}
          </View>
        )}
        {bare && (
          <IconButton
            icon="ellipsis-horizontal"
            label="Show controls"
            variant="glass"
            className="absolute right-2 top-2"
            onPress={toggleBare}
          />
        )}
      </View>
      {(task === 'before' || task === 'after') && (
        <PhotoChooser chart={chart} pair={pair} role={task} onPair={onPair} onClose={endTask} />
      )}
      <MoreSheet visible={task === 'more'} controls={controls} pair={pair} onClose={endTask} />
      {exportDialog}
      {filing}
    </>
  );
}
