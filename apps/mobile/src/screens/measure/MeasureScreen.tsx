import { describeSize, measuredSize, measurementsOf, rulerLengthSchema } from '@clinic-photos/domain';
import type { Measurement, Media, Patient, Point, Tracing } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, Platform, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { ChartGate } from '@/components/chart/ChartGate';
import { PatientIdentity } from '@/components/chart/PatientIdentity';
import { DarkArea } from '@/components/DarkArea';
import { EmptyState } from '@/components/EmptyState';
import { errorMessage } from '@/components/error-message';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { useDiscardQuestion } from '@/components/useDiscardQuestion';
import { useCan, useEngine } from '@/engine';
import { formatClockTime } from '@/format/clock-time';
import { useStaffName } from '@/hooks/useDirectory';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { ScreenProps } from '@/navigation/routes';
import { haptic } from '@/platform/haptics';
import { useColors } from '@/theme';
import { draftOf, finish } from './draft';
import type { Draft, Tool } from './draft';
import { TracingCanvas } from './TracingCanvas';

const TOOLS = [
  { value: 'ruler', label: 'Ruler' },
  { value: 'length', label: 'Length' },
  { value: 'outline', label: 'Area' },
] as const;
const USUAL_MILLIMETRES = [10, 20, 30, 50, 100];
const HINTS: Record<Tool, string> = {
  ruler: 'Tap two marks on the ruler, far apart',
  length: 'Tap both ends. Drag a cross to adjust it',
  outline: 'Trace the edge, or tap round it',
};

/** Nothing is chosen for the doctor, since a wrong guess would scale every size. */
function RulerLength({
  value,
  onChange,
}: {
  value: number | null;
  onChange: (millimetres: number | null, isDone: boolean) => void;
}): ReactElement {
  const colors = useColors();
  const [typed, setTyped] = useState(value && !USUAL_MILLIMETRES.includes(value) ? String(value) : '');
  function type(text: string): void {
    setTyped(text);
    onChange(rulerLengthSchema.safeParse(Number(text.replace(',', '.'))).data ?? null, false);
  }
  return (
    <View className="flex-row gap-2">
      <SegmentedControl
        label="Distance between the marks"
        options={USUAL_MILLIMETRES.map((each) => ({ value: String(each), label: `${each / 10} cm` }))}
        value={typed ? null : String(value)}
        onChange={(chosen) => {
          setTyped('');
          onChange(Number(chosen), true);
        }}
        className="flex-1"
      />
      <TextInput
        aria-label="Another distance, in mm"
        placeholder="mm"
        placeholderTextColor={colors.secondary}
        inputMode="decimal"
        enterKeyHint="done"
        keyboardAppearance="dark"
        value={typed}
        onChangeText={type}
        className="min-h-11 w-14 rounded-card bg-fill text-center text-subhead text-label web:font-system"
      />
    </View>
  );
}

function VersionRow({ version, onPress }: { version: Measurement; onPress: () => void }): ReactElement {
  const byline = `${useStaffName(version.createdBy)} · ${formatClockTime(version.createdAt)}`;
  const title = `Version ${version.version}: ${describeSize(measuredSize(version)) || 'only the ruler'}`;
  return <ListRow title={title} subtitle={byline} divider onPress={onPress} />;
}

interface MeasurerProps {
  chart: Chart;
  patient: Patient;
  photo: Media;
  onClose: () => void;
}

function Measurer({ chart, patient, photo, onClose }: MeasurerProps): ReactElement {
  const { write } = useEngine();
  const canWrite = useCan('writeCharts');
  const versions = measurementsOf(chart.records.measurement, photo.id);
  const [base] = useState(versions.at(-1));
  const [history, setHistory] = useState<readonly Draft[]>([]);
  const draft = history.at(-1) ?? draftOf(base);
  const [tool, setTool] = useState<Tool>(base ? (base.length && !base.outline ? 'length' : 'outline') : 'ruler');
  const [decodedRatio, setDecodedRatio] = useState<number | null>(null);
  const aspectRatio = photo.width && photo.height ? photo.width / photo.height : decodedRatio;
  const [room, onLayout] = useLayoutSize();
  const [versionsOpen, setVersionsOpen] = useState(false);
  const { tracing, problem } = finish(draft, aspectRatio ?? 1);

  const saving = useMutation({
    mutationFn: (made: Tracing) =>
      write.run('measure', { ...made, mediaId: photo.id, baseId: base?.id ?? null }, photo),
  });
  useDiscardQuestion(canWrite && history.length > 0 && !saving.isSuccess, 'Your measurement has not been saved.');
  // Only after the render in which the question has been lifted.
  const leave = useEffectEvent(() => {
    onClose();
    haptic('success');
    toast('Measurement saved');
  });
  useEffect(() => {
    if (saving.isSuccess) leave();
  }, [saving.isSuccess]);

  function change(changes: Partial<Draft>, mayMoveOn = true): void {
    const next = { ...draft, ...changes };
    setHistory([...history, next]);
    const isFirstScale = tool === 'ruler' && !tracing && finish(next, aspectRatio ?? 1).tracing;
    if (isFirstScale && mayMoveOn) setTool('outline');
  }

  const size = tracing && describeSize(measuredSize(tracing));
  const needsDistance = draft.ruler.length === 2 && !draft.millimetres;
  const hint = needsDistance
    ? 'How far apart are the two marks? From 1 to 1,000 mm'
    : tracing || tool === 'ruler'
      ? HINTS[tool]
      : 'Mark the ruler too, to get a size';
  const trouble = saving.error ? errorMessage(saving.error) : problem;
  return (
    <>
      <View className="flex-row items-center gap-2 px-4 py-2">
        <IconButton icon="close" label="Close" variant="glass" onPress={onClose} />
        <PatientIdentity patient={patient} className="flex-1 px-1" />
        {versions.length > 0 && (
          <IconButton icon="time-outline" label="Versions" variant="glass" onPress={() => setVersionsOpen(true)} />
        )}
      </View>
      <View className="flex-1" onLayout={onLayout}>
        {room && (
          <TracingCanvas
            {...{ photo, room, aspectRatio, draft }}
            tool={canWrite ? tool : null}
            onShape={setDecodedRatio}
            onPoints={(points: readonly Point[]) => change({ [tool]: points })}
          />
        )}
      </View>
      <View className="w-full max-w-form gap-2 self-center px-4 pt-2">
        <View testID="measured" aria-live="polite" className="min-h-12 items-center justify-center">
          {!!size && <Text variant="title3">{`${size} (estimate)`}</Text>}
          <Text
            variant={size ? 'footnote' : 'headline'}
            color={trouble ? 'warning' : size ? 'secondary' : 'label'}
            className="text-center"
          >
            {trouble ?? (canWrite ? hint : 'True only for what lies flat beside the ruler')}
          </Text>
        </View>
        {canWrite && (
          <>
            {/* The same height with every tool, so that the photo does not move under the finger. */}
            <View className="min-h-11 justify-center">
              {tool === 'ruler' ? (
                <RulerLength
                  value={draft.millimetres}
                  onChange={(millimetres, isDone) => change({ millimetres }, isDone)}
                />
              ) : (
                <Text variant="caption" color="secondary" className="text-center">
                  {`${tracing ? `The ruler’s marks are ${tracing.ruler.millimetres} mm apart. ` : ''}Sizes hold for what lies flat beside the ruler, square to the lens.`}
                </Text>
              )}
            </View>
            <SegmentedControl label="Tool" options={TOOLS} value={tool} onChange={setTool} />
            <View className="flex-row items-center gap-2">
              <IconButton
                icon="arrow-undo"
                label="Undo"
                variant="grey"
                disabled={history.length === 0}
                onPress={() => setHistory(history.slice(0, -1))}
              />
              <Button
                label="Clear"
                variant="grey"
                size="small"
                disabled={draft[tool].length === 0}
                onPress={() => change({ [tool]: [] })}
              />
              <Button
                label="Save"
                className="flex-1"
                disabled={!tracing || !!problem || !aspectRatio || history.length === 0}
                loading={saving.isPending || saving.isSuccess}
                onPress={() => tracing && saving.mutate(tracing)}
              />
            </View>
          </>
        )}
      </View>
      <Sheet visible={versionsOpen} title="Versions" onClose={() => setVersionsOpen(false)}>
        {[...versions].reverse().map((version) => (
          <VersionRow
            key={version.id}
            version={version}
            onPress={() => {
              setHistory(version === base ? [] : [...history, draftOf(version)]);
              setVersionsOpen(false);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}

export function MeasureScreen({ navigation, route: { params } }: ScreenProps<'Measure'>): ReactElement {
  const { bottom, left, right } = useSafeAreaInsets();
  const [top, setTop] = useState(0);
  const close = (): void => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('MediaViewer', params));
  return (
    <DarkArea
      testID="measure"
      className="flex-1 bg-black"
      style={{ paddingBottom: bottom + 8, paddingLeft: left, paddingRight: right }}
      onLayout={({ nativeEvent }) => setTop(nativeEvent.layout.y)}
    >
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Platform.OS === 'ios'}
        keyboardVerticalOffset={top}
        style={{ flex: 1 }}
      >
        <ChartGate patientId={params.patientId}>
          {(chart, patient) => {
            const photo = chart.media.find(({ id, kind }) => id === params.mediaId && kind === 'photo');
            if (photo) return <Measurer chart={chart} patient={patient} photo={photo} onClose={close} />;
            return (
              <EmptyState
                icon="image-outline"
                title="This photo is not in the chart"
                message="It was deleted or refiled, or has not synced to this device yet."
              >
                <Button label="Close" variant="tinted" onPress={close} />
              </EmptyState>
            );
          }}
        </ChartGate>
      </KeyboardAvoidingView>
    </DarkArea>
  );
}
