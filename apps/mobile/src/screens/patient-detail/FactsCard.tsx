import { DETAIL_LABELS } from '@clinic-photos/domain';
import type { Patient } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Fact } from '@/components/chart/Fact';
import { Text } from '@/components/Text';
import { formatDate } from '@/format/dates';
import { SEX_NAMES } from '@/format/patient';
import { useDirectory } from '@/hooks/useDirectory';
import { ChartConflicts } from '@/screens/conflicts/ConflictCard';
import { cx } from '@/theme';

const COLUMN = 'px-3';
const LATER_COLUMN = `${COLUMN} border-l border-fill`;

/** The patient's details. The chart's open conflicts follow at once, and a detail that has one says so. */
export function FactsCard({ patient, oneLine }: { patient: Patient; oneLine: boolean }): ReactElement {
  const diagnosis = [patient.diagnosisCode, patient.diagnosisTitle].filter(Boolean).join(' ');
  const conflicts = useDirectory((directory) => directory.conflicts).filter(
    ({ patientId }) => patientId === patient.id,
  );
  const flag = (label: string): string | undefined =>
    conflicts.some((each) => each.targetType === 'patient' && each.label === label) ? 'In conflict' : undefined;
  return (
    <>
      <Card className={cx(oneLine && 'flex-row')}>
        <View className={cx('flex-row py-2', oneLine && 'flex-1')}>
          <Fact label="MRN" warning={flag(DETAIL_LABELS.mrn)} value={patient.mrn} className={cx(COLUMN, 'flex-[4]')} />
          <Fact
            label="Date of birth"
            warning={flag(DETAIL_LABELS.dob)}
            value={formatDate(patient.dob)}
            className={cx(LATER_COLUMN, 'flex-[4]')}
          />
          <Fact
            label="Sex"
            warning={flag(DETAIL_LABELS.sex)}
            value={SEX_NAMES[patient.sex]}
            className={cx(LATER_COLUMN, 'flex-[3]')}
          />
        </View>
        {oneLine || flag(DETAIL_LABELS.diagnosisTitle) ? (
          <Fact
            label="Diagnosis"
            warning={flag(DETAIL_LABELS.diagnosisTitle)}
            value={diagnosis || 'None recorded'}
            className={cx(COLUMN, 'border-fill py-2', oneLine ? 'flex-1 border-l' : 'border-t')}
          />
        ) : (
          !!diagnosis && (
            <Text variant="subhead" selectable className={cx(COLUMN, 'border-t border-fill py-1.5')}>
              {diagnosis}
            </Text>
          )
        )}
      </Card>
      <ChartConflicts conflicts={conflicts} />
    </>
  );
}
