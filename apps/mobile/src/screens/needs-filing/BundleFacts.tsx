import type { Bundle } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { Fact } from '@/components/chart/Fact';
import { formatClockTime } from '@/format/clock-time';
import { formatDate } from '@/format/dates';
import { formatCount } from '@/format/numbers';
import { SEX_NAMES } from '@/format/patient';
import { useStaffName } from '@/hooks/useDirectory';
import { BUNDLE_REASONS } from './bundle-reasons';

function contentsOf({ media, annotations, comparisons, episodes }: Chart): string {
  return [
    formatCount(media.length, 'file'),
    annotations.length > 0 && formatCount(annotations.length, 'annotation'),
    comparisons.length > 0 && formatCount(comparisons.length, 'comparison'),
    ...episodes.map(({ title, procedureDate }) => `${title}, ${formatDate(procedureDate)}`),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function BundleFacts({ chart, bundle }: { chart: Chart; bundle: Bundle }): ReactElement {
  const author = useStaffName(bundle.createdBy);
  const typed = bundle.typedPatient;
  return (
    <Card className="mb-5 gap-3 p-4">
      <Fact label="Why it is here" value={BUNDLE_REASONS[bundle.reason].explanation} />
      {typed && (
        <Fact
          label="Typed on the device"
          value={`${typed.fullName}\nMRN ${typed.mrn} · DOB ${formatDate(typed.dob)} · ${SEX_NAMES[typed.sex]}`}
        />
      )}
      <Fact label="Holds" value={contentsOf(chart)} />
      <Fact label="From" value={`${author}, ${formatClockTime(bundle.createdAt)}`} />
    </Card>
  );
}
