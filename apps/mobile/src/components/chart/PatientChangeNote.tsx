import type { PatientChange } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { Text } from '@/components/Text';
import { formatClockTime } from '@/format/clock-time';
import { inlineName } from '@/format/names';
import { useStaffName } from '@/hooks/useDirectory';

/** Who refiled, when and why. It never names the other patient, since a chart is shown to its own. */
export function PatientChangeNote({ change }: { change: PatientChange }): ReactElement {
  const author = useStaffName(change.by);
  return (
    <Text variant="footnote" color="secondary">
      {`Refiled by ${inlineName(author)}, ${formatClockTime(change.at)}. Reason: ${change.reason}`}
    </Text>
  );
}
