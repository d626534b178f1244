import type { Patient } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Fact } from '@/components/chart/Fact';
import { formatDate } from '@/format/dates';
import { SEX_NAMES } from '@/format/patient';
import { cx } from '@/theme';

const COLUMN = 'flex-1 px-4';
const LATER_COLUMN = `${COLUMN} border-l border-fill`;

export function FactsCard({ patient, oneLine }: { patient: Patient; oneLine: boolean }): ReactElement {
  const diagnosis = [patient.diagnosisCode, patient.diagnosisTitle].filter(Boolean).join(' ');
  return (
    <Card className={cx(oneLine && 'flex-row')}>
      <View className={cx('flex-row py-2.5', oneLine ? 'flex-[2]' : 'border-b border-fill')}>
        <Fact label="MRN" value={patient.mrn} className={COLUMN} />
        <Fact label="Date of birth" value={formatDate(patient.dob)} className={LATER_COLUMN} />
      </View>
      <View className={cx('flex-row py-2.5', oneLine && 'flex-[3]')}>
        <Fact label="Sex" value={SEX_NAMES[patient.sex]} className={oneLine ? LATER_COLUMN : COLUMN} />
        <Fact
          label="Diagnosis"
          value={diagnosis || 'None recorded'}
          className={cx('border-l border-fill px-4', oneLine ? 'flex-[3]' : 'flex-1')}
        />
      </View>
    </Card>
  );
}
