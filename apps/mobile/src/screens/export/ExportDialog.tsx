import { consentOf, PURPOSE_NAMES, PURPOSES } from '@clinic-photos/domain';
import type { Purpose } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AnnotationChoice } from '@/components/annotations/switches';
import { Button } from '@/components/Button';
import { Layer } from '@/components/Dialog';
import { errorMessage } from '@/components/error-message';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { useAfterDismissal } from '@/components/useAfterDismissal';
import { cx } from '@/theme';
import type { ExportJob } from './exporting';
import { ExportPreview } from './ExportPreview';
import { useExport } from './useExport';
import type { Export } from './useExport';

const PURPOSE_OPTIONS = PURPOSES.map((value) => ({ value, label: PURPOSE_NAMES[value] }));
const DETAIL_OPTIONS = [
  { value: 'without', label: 'Without details' },
  { value: 'with', label: 'With details' },
] as const;
const RECOGNISABLE = 'The patient may still be recognised.';

function Hint({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text variant="footnote" color="secondary">
      {children}
    </Text>
  );
}

function careHint({ starts }: ExportJob, { choices, pages, index }: Export): string {
  if (pages[index]?.original) return 'The original file, exactly as it is stored.';
  if (starts.details === undefined) return '';
  return choices.details
    ? 'With the name, MRN, date of birth and notes.'
    : `No name, MRN, date of birth or note. ${RECOGNISABLE}`;
}

function maskHint({ masks }: Export): string {
  if (!masks) return 'Looking for the eyes…';
  const unasked = masks.proposed ? '' : 'The server could not be asked for the eyes. ';
  return `${unasked}Drag to cover the eyes, a tattoo or a label, and tap a mask to remove it. Names and dates are left out. ${RECOGNISABLE}`;
}

function PageStepper({ state: { pages, index, setIndex } }: { state: Export }): ReactElement | null {
  if (pages.length < 2) return null;
  return (
    <View className="flex-row items-center">
      <IconButton
        icon="chevron-back"
        label="Previous page"
        disabled={index === 0}
        onPress={() => setIndex(index - 1)}
      />
      <Text variant="footnote" aria-live="polite">{`${index + 1} of ${pages.length}`}</Text>
      <IconButton
        icon="chevron-forward"
        label="Next page"
        disabled={index === pages.length - 1}
        onPress={() => setIndex(index + 1)}
      />
    </View>
  );
}

function Actions({ job, state }: { job: ExportJob; state: Export }): ReactElement {
  const { masks, pages, index, preview, sending, send } = state;
  const drawing = pages[index]?.drawing;
  if (state.awaitsMasks && drawing) {
    const { width, height } = drawing;
    const middle = { x: width * 0.4, y: height * 0.4, width: width * 0.2, height: width * 0.06 };
    const ready = !!masks && !!preview.uri;
    return (
      <View key="masks" className="flex-row gap-2">
        <Button
          label="Add mask"
          variant="grey"
          disabled={!ready}
          onPress={() => state.setMasks([...(masks?.boxes ?? []), middle])}
        />
        <Button label="Confirm masks" className="flex-1" disabled={!ready} onPress={state.confirmMasks} />
      </View>
    );
  }
  const way = (name: 'file' | 'paper', label: string): ReactElement => {
    const main = (name === 'paper') === !!job.forPaper;
    return (
      <Button
        label={label}
        variant={main ? 'filled' : 'grey'}
        className={cx(main && 'flex-1')}
        loading={sending === name}
        disabled={!!sending && sending !== name}
        onPress={() => send(name)}
      />
    );
  };
  return (
    <View className={cx('gap-2', job.forPaper ? 'flex-row' : 'flex-row-reverse')}>
      {way('file', job.forPaper ? 'Picture' : 'Export')}
      {pages.every((page) => page.drawing) && way('paper', job.forPaper ? 'Print or save as PDF' : 'Print')}
    </View>
  );
}

function ConsentNeeded({
  purpose,
  withdrawn,
  onRecord,
}: {
  purpose: Purpose;
  withdrawn: boolean;
  onRecord: () => void;
}): ReactElement {
  const message = withdrawn ? `Consent for ${purpose} was withdrawn.` : `The chart holds no consent for ${purpose}.`;
  return (
    <>
      <Notice tone="warning" message={message} />
      <Button label="Record consent" variant="tinted" onPress={onRecord} />
    </>
  );
}

interface ExportDialogProps {
  chart: Chart;
  job: ExportJob;
  onClose: () => void;
}

function ExportDialog({ chart, job, onClose }: ExportDialogProps): ReactElement {
  const { navigate } = useNavigation();
  const { width, height } = useWindowDimensions();
  const state = useExport(job, onClose);
  const [leaving, setLeaving] = useState(false);
  const { afterDismissal, onDismiss } = useAfterDismissal();
  const { purpose, choices, choose } = state;
  const consent = consentOf(chart)[purpose];
  const allowed = !choices.unnamed || consent === 'given';
  const beside = width > height;

  function recordConsent(): void {
    setLeaving(true);
    afterDismissal(() => {
      onClose();
      navigate('SignConsent', { patientId: chart.id });
    });
  }

  return (
    <Layer visible={!leaving} title={job.title} onClose={onClose} onDismiss={onDismiss}>
      <GestureHandlerRootView style={{ flex: 1 }}>
        <View className="flex-1 bg-page">
          <SafeAreaView style={{ flex: 1 }}>
            <View className="flex-row items-center gap-2 px-3 py-2">
              <IconButton icon="close" label="Close" variant="grey" onPress={onClose} />
              <Text variant="headline" heading numberOfLines={1} className="flex-1">
                {job.title}
              </Text>
              <PageStepper state={state} />
            </View>
            <View className={cx('flex-1 gap-3 px-3 pb-3', beside && 'flex-row')}>
              <View className="flex-1 overflow-hidden rounded-card bg-fill p-2">
                <View className="flex-1">
                  <ExportPreview state={state} />
                </View>
              </View>
              <ScrollView
                style={beside ? { flexGrow: 0, width: 340 } : { flexGrow: 0, maxHeight: '55%' }}
                contentContainerStyle={{ gap: 10 }}
              >
                {job.media.every(({ kind }) => kind === 'photo') && (
                  <SegmentedControl
                    label="What it is for"
                    options={PURPOSE_OPTIONS}
                    value={purpose}
                    onChange={state.setPurpose}
                  />
                )}
                {job.starts.details !== undefined && !choices.unnamed && (
                  <SegmentedControl
                    label="The patient’s details"
                    options={DETAIL_OPTIONS}
                    value={choices.details ? 'with' : 'without'}
                    onChange={(choice) => choose({ details: choice === 'with' })}
                  />
                )}
                {job.starts.marks !== undefined && (
                  <AnnotationChoice on={choices.marks} onChange={(marks) => choose({ marks })} />
                )}
                {allowed ? (
                  <>
                    <Hint>
                      {choices.unnamed
                        ? maskHint(state)
                        : `${careHint(job, state)} The copy is not encrypted, and the audit log records it.`.trim()}
                    </Hint>
                    {!!state.error && <Notice tone="danger" message={errorMessage(state.error)} />}
                    <Actions job={job} state={state} />
                  </>
                ) : (
                  <ConsentNeeded purpose={purpose} withdrawn={consent === 'withdrawn'} onRecord={recordConsent} />
                )}
              </ScrollView>
            </View>
          </SafeAreaView>
        </View>
      </GestureHandlerRootView>
    </Layer>
  );
}

/** Gives the dialog to draw, and the way to open it. It closes if one of its files leaves the chart. */
export function useExportDialog(chart: Chart): [dialog: ReactNode, open: (job: ExportJob) => void] {
  const [job, setJob] = useState<ExportJob | null>(null);
  const held = job && new Set(chart.media.map(({ id }) => id));
  if (job && !job.media.every(({ id }) => held?.has(id))) setJob(null);
  return [job && <ExportDialog chart={chart} job={job} onClose={() => setJob(null)} />, setJob];
}
