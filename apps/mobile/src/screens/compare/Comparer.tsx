import { orderWarning, shownAlignment } from '@clinic-photos/domain';
import type { CompareMode, Comparison, Fit, Pair, Patient } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AnnotationSwitch } from '@/components/annotations/switches';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useZoom } from '@/components/zoom';
import { useCan } from '@/engine';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useShortcuts } from '@/keyboard/shortcuts';
import { cx, useIsWide } from '@/theme';
import { AlignmentControl, toggleAlignment } from './AlignmentControl';
import { pairKey } from './captions';
import type { Role } from './captions';
import { useShownPhoto } from './ComparedPhoto';
import { CompareHeader } from './CompareHeader';
import { ComparisonExportSheet } from './ComparisonExportSheet';
import { FileDialog } from './FileDialog';
import { LandmarkEditor } from './LandmarkEditor';
import { OpacitySlider } from './OpacitySlider';
import { PairCaptions } from './PairCaptions';
import { PairStrip } from './PairStrip';
import { PhotoChooser } from './PhotoChooser';
import { FiledNote, Warning } from './Remarks';
import { MODES, viewingShortcuts } from './shortcuts';
import { OpacityStage, SideBySideStage } from './stages';
import { useAlignment } from './useAlignment';
import { useComparedAnnotations } from './useComparedAnnotations';
import { usePairSteps } from './usePairSteps';
import { useSlider } from './useSlider';
import { VisitStepper } from './VisitStepper';
import { WipeStage } from './WipeStage';

const STAGES = { sideBySide: SideBySideStage, opacity: OpacityStage, wipe: WipeStage };
/** Of an upright screen's height, so that a small phone keeps room for the photos. */
const MOST_FOR_CONTROLS = 0.43;

interface ComparerProps {
  chart: Chart;
  patient: Patient;
  pair: Pair;
  filed: Comparison | null;
  notice: string | null;
  onPair: (pair: Pair) => void;
  onClose: () => void;
}

export function Comparer({
  chart,
  patient,
  pair,
  filed: opened,
  notice,
  onClose,
  ...route
}: ComparerProps): ReactElement {
  const window = useWindowDimensions();
  const sidePanel = window.width > window.height;
  const wide = useIsWide();
  const [canFile, canExport] = [useCan('writeCharts'), useCan('exportPictures')];
  const [room, onLayout] = useLayoutSize();
  const [mode, setMode] = useState<CompareMode>(opened?.mode ?? 'sideBySide');
  const [task, setTask] = useState<Role | 'landmarks' | 'file' | 'export' | null>(null);
  const [filedId, setFiledId] = useState<string>();
  const zoom = useZoom();
  const slider = useSlider();
  const alignment = useAlignment(pair, opened);
  const { views, visits } = usePairSteps(chart, pair);
  const annotations = useComparedAnnotations(chart.annotations, pair);
  const sharp = zoom.zoomed || task === 'landmarks';
  const photos = {
    before: useShownPhoto(pair.before, 'before', sharp, annotations),
    after: useShownPhoto(pair.after, 'after', sharp, annotations),
  };

  const matrix = alignment.aligned?.matrix ?? null;
  const justFiled = chart.comparisons.find(
    ({ id, beforeMediaId, afterMediaId }) =>
      id === filedId && beforeMediaId === pair.before.id && afterMediaId === pair.after.id,
  );
  const filed = justFiled ?? opened;
  const asFiled = filed?.mode === mode && String(filed.alignment) === String(matrix);
  const endTask = (): void => setTask(null);
  const startLandmarks = (): void => setTask('landmarks');
  const swap = (): void => route.onPair({ before: pair.after, after: pair.before });

  /** The zoom holds while stepping through visits, to follow one spot over time. */
  function onPair(next: Pair): void {
    if (next.before.id !== pair.before.id) zoom.reset();
    if (pairKey(next) !== pairKey(pair)) route.onPair(next);
  }

  function alignBy(fit: Fit | null): void {
    alignment.setByHand(fit);
    endTask();
  }

  useShortcuts(
    task
      ? {}
      : {
          ...viewingShortcuts({ mode, setMode, zoom, slider, views, visits, onPair }),
          a: { label: 'Alignment on or off', run: () => toggleAlignment(alignment, startLandmarks) },
          h: annotations.any && { label: 'Annotations on or off', run: () => annotations.setOn(!annotations.on) },
          s: { label: 'Swap the photos', run: swap },
          e: canExport && { label: 'Export picture', run: () => setTask('export') },
        },
  );

  // It keeps its key and parent in both layouts, so a half-typed note outlasts a visit to the landmarks.
  const fileDialog = canFile && (
    <FileDialog
      key={pairKey(pair)}
      visible={task === 'file'}
      chart={chart}
      pair={pair}
      mode={mode}
      alignment={matrix}
      onFiled={setFiledId}
      onClose={endTask}
    />
  );

  if (task === 'landmarks') {
    const onAutomatic = alignment.isByHand ? () => alignBy(null) : null;
    return (
      <>
        <CompareHeader patient={patient} onClose={endTask} />
        <LandmarkEditor photos={photos} onAlign={alignBy} onAutomatic={onAutomatic} onCancel={endTask} />
        {fileDialog}
      </>
    );
  }

  const Stage = STAGES[mode];
  const warnings = [orderWarning(pair), notice].flatMap((warning) => warning ?? []);
  const controls = (
    <View className="w-full max-w-form gap-2 self-center px-3">
      {filed && <FiledNote filed={filed} />}
      <VisitStepper chart={chart} visits={visits} onPair={onPair} />
      <SegmentedControl label="Mode" options={MODES} value={mode} onChange={setMode} />
      <AlignmentControl alignment={alignment} pair={pair} onLandmarks={startLandmarks}>
        {annotations.any && <AnnotationSwitch on={annotations.on} onChange={annotations.setOn} />}
      </AlignmentControl>
    </View>
  );
  const strip = <PairStrip views={views} upright={sidePanel} onPair={onPair} />;

  return (
    <>
      <CompareHeader patient={patient} onClose={onClose}>
        {canExport && (
          <IconButton icon="share-outline" label="Export picture" variant="glass" onPress={() => setTask('export')} />
        )}
        {canFile && (
          <Button
            label={asFiled ? 'Filed' : wide ? 'File comparison' : 'File'}
            aria-label={asFiled ? 'Filed' : 'File comparison'}
            variant={asFiled ? 'grey' : 'filled'}
            size="small"
            disabled={asFiled}
            onPress={() => setTask('file')}
          />
        )}
      </CompareHeader>
      <View className={cx('flex-1 gap-2', sidePanel && 'flex-row')}>
        <View className="flex-1">
          <PairCaptions pair={pair} onChoose={setTask} onSwap={swap} />
          {warnings.map((message) => (
            <Warning key={message} message={message} />
          ))}
          <View testID="compare-room" className="flex-1" onLayout={onLayout}>
            {room && (
              <Stage
                room={room}
                photos={photos}
                alignment={shownAlignment(matrix, pair.after, pair.before)}
                zoom={zoom}
                slider={slider}
              />
            )}
          </View>
          {mode === 'opacity' && <OpacitySlider slider={slider} />}
        </View>
        {sidePanel ? (
          <View className="w-[360px] gap-3">
            <ScrollView style={{ flexGrow: 0, flexShrink: 0, maxHeight: '75%' }}>{controls}</ScrollView>
            {strip}
          </View>
        ) : (
          <ScrollView
            style={{ flexGrow: 0, maxHeight: window.height * MOST_FOR_CONTROLS }}
            contentContainerStyle={{ gap: 8 }}
          >
            {strip}
            {controls}
          </ScrollView>
        )}
      </View>
      {(task === 'before' || task === 'after') && (
        <PhotoChooser chart={chart} pair={pair} role={task} onPair={onPair} onClose={endTask} />
      )}
      {task === 'export' && (
        <ComparisonExportSheet
          annotations={annotations}
          chart={chart}
          patient={patient}
          pair={pair}
          alignment={alignment.aligned}
          filed={filed}
          onClose={endTask}
        />
      )}
      {fileDialog}
    </>
  );
}
