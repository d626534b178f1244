import type { Patient } from '@clinic-photos/domain';
import { listingOf } from '@clinic-photos/sync';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import type { FieldProps } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useEngine } from '@/engine';
import { usePatientSearch } from '@/hooks/usePatientSearch';
import { PatientIdentity } from './PatientIdentity';

const MOST_SHOWN = 6;

interface PatientPickerProps extends FieldProps {
  /** Empty until one is chosen. */
  patientId: string;
  onChange: (patientId: string) => void;
  /** Offered before anything is typed. None is ever chosen for the user. */
  suggestions?: readonly Patient[];
  excludedId?: string;
}

export function PatientSummary({ patient }: { patient: Patient }): ReactElement {
  return (
    <View className="min-w-0 flex-1 flex-row items-center gap-3 px-4 py-2.5">
      <Avatar name={patient.fullName} />
      <PatientIdentity patient={patient} className="flex-1" />
    </View>
  );
}

/** Finds one patient by name or MRN, always showing the name, MRN and date of birth together. */
export function PatientPicker({
  patientId,
  onChange,
  suggestions = [],
  excludedId,
  ...field
}: PatientPickerProps): ReactElement {
  const { records } = useEngine();
  const [query, setQuery] = useState('');
  const matches = usePatientSearch(query);
  const chosen = records.findPatient(patientId);
  if (chosen) {
    return (
      <Field {...field}>
        <Card className="flex-row items-center">
          <PatientSummary patient={chosen} />
          <Button
            label="Change"
            aria-label="Change patient"
            variant="plain"
            size="small"
            onPress={() => onChange('')}
          />
        </Card>
      </Field>
    );
  }

  const searching = query.trim() !== '';
  const found = searching ? matches : suggestions.map(listingOf);
  const offered = found.filter(({ id, deleted }) => id !== excludedId && !deleted);
  const note = searching ? searchNote(offered.length) : offered.length > 0 && 'Choose a possible match, or search';
  return (
    <Field {...field}>
      <SearchField label="Search patients" value={query} onChangeText={setQuery} />
      {note && (
        <Text variant="footnote" color="secondary" aria-live="polite" className="px-1 pt-2">
          {note}
        </Text>
      )}
      {offered.length > 0 && (
        <Card className="mt-2">
          {offered.slice(0, MOST_SHOWN).map(({ patient }) => (
            <Touchable
              key={patient.id}
              testID="patient-choice"
              onPress={() => onChange(patient.id)}
              className="flex-row items-center bg-surface pr-4"
            >
              <PatientSummary patient={patient} />
              <Icon name="ellipse-outline" size={24} color="outline" />
            </Touchable>
          ))}
        </Card>
      )}
    </Field>
  );
}

function searchNote(count: number): string | false {
  if (count === 0) return 'No patient matches.';
  return count > MOST_SHOWN && `${count.toLocaleString('en')} patients match. Type more to narrow them down.`;
}
