import type { Patient } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Fact } from '@/components/chart/Fact';
import { formatDate } from '@/format/dates';
import { SEX_NAMES } from '@/format/patient';

const SECOND_COLUMN = 'flex-1 border-l border-fill px-4';

export function FactsCard({ patient }: { patient: Patient }): ReactElement {
  const diagnosis = [patient.diagnosisCode, patient.diagnosisTitle].filter(Boolean).join(' ');
  return (
    <Card>
      <View className="flex-row border-b border-fill py-2.5">
        <Fact label="MRN" value={patient.mrn} className="flex-1 px-4" />
        <Fact label="Date of birth" value={formatDate(patient.dob)} className={SECOND_COLUMN} />
      </View>
      <View className="flex-row py-2.5">
        <Fact label="Sex" value={SEX_NAMES[patient.sex]} className="flex-1 px-4" />
        <Fact label="Diagnosis" value={diagnosis || 'None recorded'} className={SECOND_COLUMN} />
      </View>
    </Card>
  );
}
