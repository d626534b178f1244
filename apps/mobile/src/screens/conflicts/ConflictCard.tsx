import { PATIENT_LABEL, recordName } from '@clinic-photos/domain';
import type { Conflict, ConflictSide, Media } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { errorMessage } from '@/components/error-message';
import { Icon } from '@/components/Icon';
import { Thumbnail } from '@/components/media/Thumbnail';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { useCan, useEngine } from '@/engine';
import { formatClockTime } from '@/format/clock-time';
import { formatDate } from '@/format/dates';
import { describeMedia, PHASE_NAMES } from '@/format/media';
import { inlineName } from '@/format/names';
import { formatCount } from '@/format/numbers';
import { useChart } from '@/hooks/useChart';
import { useDirectory, useStaffName } from '@/hooks/useDirectory';
import { cx } from '@/theme';

const MOST_IN_CHART = 3;
/** The next card slides under the finger, and the second half of a double tap must not settle it. */
const PAUSE_MS = 600;
let lastChoiceAt = -Infinity;

function isDeliberate(): boolean {
  const isTooSoon = performance.now() - lastChoiceAt < PAUSE_MS;
  if (!isTooSoon) lastChoiceAt = performance.now();
  return !isTooSoon;
}

/** The photo that a conflict is about, itself or through its marks. */
function photoOf({ targetId }: Conflict, chart: Chart | null | undefined): Media | undefined {
  const mediaId = chart?.annotations.find(({ id }) => id === targetId)?.mediaId ?? targetId;
  return chart?.records.media.find(({ id }) => id === mediaId);
}

/** A chart is shown to its own patient, so there no other patient is named. */
function wordsOf({ values, text }: ConflictSide, ownChartId: string | null): string {
  if (ownChartId && 'patientId' in values)
    return values.patientId === ownChartId ? 'In this chart' : 'In another patient’s chart';
  if (ownChartId && 'intoPatientId' in values) return 'Merged into another chart';
  if (/^\d{4}-\d\d-\d\d$/.test(text)) return formatDate(text);
  return 'phase' in values ? PHASE_NAMES[values.phase as Media['phase']] : text;
}

interface SideProps {
  side: ConflictSide;
  words: string;
  isCurrent: boolean;
  onChoose: (() => void) | null;
}

function Side({ side, words, isCurrent, onChoose }: SideProps): ReactElement {
  const author = useStaffName(side.by);
  const verb = isCurrent ? 'Keep' : 'Use';
  return (
    <View className="min-h-[60px] flex-row items-center gap-3 border-t border-fill px-4 py-2">
      <View className="min-w-0 flex-1">
        <Text variant="callout" weight="medium" selectable>
          {words}
        </Text>
        <Text variant="footnote" color="secondary">
          {[isCurrent && 'Shown now', `${inlineName(author)}, ${formatClockTime(side.at)}`].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {onChoose && (
        <Button
          label={verb}
          aria-label={`${verb} ${words}`}
          variant="tinted"
          size="small"
          className="min-w-20"
          onPress={onChoose}
        />
      )}
    </View>
  );
}

interface ConflictCardProps {
  conflict: Conflict;
  /** Whether it stands in its patient's chart, and not in the clinic's list. */
  inChart: boolean;
  className?: string;
}

/** Both values, with their authors and times. A doctor settles it with one tap. */
export function ConflictCard({ conflict, inChart, className }: ConflictCardProps): ReactElement {
  const { write, records } = useEngine();
  const canSettle = useCan('writeCharts');
  const patientId = conflict.patientId ?? '';
  const photo = photoOf(conflict, useChart(patientId).chart);
  const patient = useDirectory(() => records.findPatient(patientId));
  const { mutate: settle, isPending } = useMutation({
    mutationFn: (keep: 'current' | 'proposed') => write.run('settleConflict', { keep }, conflict),
    onSuccess: () => toast('Conflict settled'),
    onError: (error) => toast(errorMessage(error), 'error'),
  });

  const owner = !inChart && patient && `${inlineName(patient.fullName)} · MRN ${patient.mrn}`;
  const record = conflict.targetType !== 'patient' && `In the ${recordName(conflict.targetType)} “${conflict.subject}”`;
  const facts = [
    owner,
    photo ? describeMedia(photo) : record,
    conflict.label === PATIENT_LABEL && 'The second change was made without seeing it in this chart.',
    !canSettle && 'A doctor will choose between them.',
  ].filter(Boolean);
  return (
    <Card testID="conflict" className={cx('border border-warning/50', className)}>
      <View className="flex-row items-center gap-3 px-4 py-3">
        {photo ? (
          <View className="h-12 w-12 overflow-hidden rounded-lg">
            <Thumbnail media={photo} />
          </View>
        ) : (
          <Icon name="git-compare-outline" color="warning" />
        )}
        <View className="min-w-0 flex-1">
          <Text variant="subhead" weight="semibold" color="warning">{`Conflict: ${conflict.label}`}</Text>
          {facts.length > 0 && (
            <Text variant="footnote" color="secondary">
              {facts.join('\n')}
            </Text>
          )}
        </View>
      </View>
      {(['current', 'proposed'] as const).map((keep) => (
        <Side
          key={keep}
          side={conflict[keep]}
          words={wordsOf(conflict[keep], inChart ? patientId : null)}
          isCurrent={keep === 'current'}
          onChoose={canSettle ? () => !isPending && isDeliberate() && settle(keep) : null}
        />
      ))}
    </Card>
  );
}

/** A chart's first few conflicts, beginning with those about the details that they stand under. */
export function ChartConflicts({ conflicts }: { conflicts: readonly Conflict[] }): ReactElement {
  const place = ({ targetType }: Conflict): number => (targetType === 'patient' ? 0 : 1);
  const shown = [...conflicts].sort((first, second) => place(first) - place(second)).slice(0, MOST_IN_CHART);
  const more = conflicts.length - shown.length;
  return (
    <>
      {shown.map((conflict) => (
        <ConflictCard key={conflict.id} conflict={conflict} inChart />
      ))}
      {more > 0 && <Notice tone="warning" message={`This chart has ${formatCount(more, 'more conflict')}.`} />}
    </>
  );
}
