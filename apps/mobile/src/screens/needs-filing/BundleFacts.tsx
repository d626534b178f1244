import type { Bundle } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { Fact } from '@/components/chart/Fact';
import { Notice } from '@/components/Notice';
import { formatClockTime } from '@/format/clock-time';
import { formatDate } from '@/format/dates';
import { inlineName } from '@/format/names';
import { SEX_NAMES } from '@/format/patient';
import { useStaffName } from '@/hooks/useDirectory';
import { contentsOf, unappliedChanges } from './bundle-contents';
import { BUNDLE_REASONS } from './bundle-reasons';

export function BundleFacts({ chart, bundle }: { chart: Chart; bundle: Bundle }): ReactElement {
  const author = useStaffName(bundle.createdBy);
  const typed = bundle.typedPatient;
  const episodes = chart.episodes.map(({ title, procedureDate }) => `${title}, ${formatDate(procedureDate)}`);
  const changes = unappliedChanges(bundle);
  return (
    <Card className="mb-5 gap-3 p-4">
      <Fact label="Why it is here" value={BUNDLE_REASONS[bundle.reason].explanation} />
      {typed && (
        <Fact
          label="Typed on the device"
          value={`${inlineName(typed.fullName)}\nMRN ${typed.mrn} · DOB ${formatDate(typed.dob)} · ${SEX_NAMES[typed.sex]}`}
        />
      )}
      {!!(typed?.diagnosisTitle ?? typed?.diagnosisCode) && (
        <Fact label="Diagnosis" value={[typed?.diagnosisCode, typed?.diagnosisTitle].filter(Boolean).join(' ')} />
      )}
      <Fact label="Holds" value={[contentsOf(chart, bundle), ...episodes].join('\n')} />
      <Fact label="From" value={`${inlineName(author)}, ${formatClockTime(bundle.createdAt)}`} />
      {changes.length > 0 && (
        <>
          <Fact label="Changes that were not applied" value={changes.join('\n\n')} />
          <Notice
            tone="warning"
            message="Filing does not apply these changes. If they are right, make them again in the chart."
          />
        </>
      )}
    </Card>
  );
}
