import { ICD_CITATION } from '@clinic-photos/domain';
import type { IcdEntry } from '@clinic-photos/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormTextField } from '@/components/form';
import { ListRow } from '@/components/ListRow';
import { useRoomBelow } from '@/components/Screen';
import { Text } from '@/components/Text';
import type { PatientValues } from './patient-values';
import { useDiagnosisSearch } from './useDiagnosisSearch';
import type { DiagnosisSearch } from './useDiagnosisSearch';

const HINTS: Record<DiagnosisSearch['state'], string | undefined> = {
  idle: undefined,
  searching: 'Searching ICD-11…',
  found: 'Choose one, or keep your own words.',
  none: 'No ICD-11 match. It is saved as you typed it.',
  unreachable: 'ICD-11 search is unavailable. It is saved as you typed it.',
};

/** An ICD-11 diagnosis, or free text. Typing drops the code, which belongs to WHO's exact title. */
export function DiagnosisField({ form }: { form: UseFormReturn<PatientValues> }): ReactElement {
  const { control, setValue } = form;
  const [code, title] = useWatch({ control, name: ['diagnosisCode', 'diagnosisTitle'] });
  const [typing, setTyping] = useState(false);
  const { state, entries, more } = useDiagnosisSearch(typing ? title : '');
  const matches = more ? `${entries.length + more.count} matches. ` : '';
  const withMatches = useRoomBelow(entries.length > 0);

  function setDiagnosis(diagnosis: Partial<IcdEntry> & { title: string }): void {
    setValue('diagnosisCode', diagnosis.code ?? null, { shouldDirty: true });
    setValue('diagnosisUri', diagnosis.uri ?? null, { shouldDirty: true });
    setValue('diagnosisTitle', diagnosis.title, { shouldDirty: true, shouldValidate: true });
    setTyping(!diagnosis.code);
  }

  return (
    <View ref={withMatches}>
      <FormTextField
        control={control}
        name="diagnosisTitle"
        label="Diagnosis"
        placeholder="Optional: words or an ICD-11 code"
        hint={code ? `ICD-11 ${code}` : HINTS[state] && matches + HINTS[state]}
        autoComplete="off"
        onChangeText={(text) => setDiagnosis({ title: text })}
      />
      {entries.length > 0 && (
        <Card className="mb-2">
          {entries.map((entry, index) => (
            <ListRow
              key={entry.code}
              testID="diagnosis-match"
              title={entry.title}
              subtitle={entry.code}
              divider={!!more || index < entries.length - 1}
              onPress={() => setDiagnosis(entry)}
            />
          ))}
          {more && <Button label={`Show more (${more.count} left)`} variant="plain" size="small" onPress={more.show} />}
        </Card>
      )}
      {(!!code || entries.length > 0) && (
        <Text variant="caption2" color="secondary" className="mb-3 px-1">
          {ICD_CITATION}
        </Text>
      )}
    </View>
  );
}
