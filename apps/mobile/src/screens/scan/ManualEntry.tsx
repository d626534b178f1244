import { mrnSchema } from '@clinic-photos/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { MRN_INPUT } from '@/screens/patient-form/mrn-input';

interface ManualEntryProps {
  onMrn: (mrn: string) => void;
  onEdit: () => void;
}

export function ManualEntry({ onMrn, onEdit }: ManualEntryProps): ReactElement {
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();

  function edit(text: string): void {
    setTyped(text);
    setProblem(undefined);
    onEdit();
  }

  function submit(): void {
    const mrn = mrnSchema.safeParse(typed);
    if (mrn.success) onMrn(mrn.data);
    else setProblem(mrn.error.issues[0]?.message);
  }

  return (
    <View className="gap-2">
      <TextField
        {...MRN_INPUT}
        hint="Type the medical record number on the wristband."
        error={problem}
        value={typed}
        onChangeText={edit}
        onSubmitEditing={submit}
        returnKeyType="search"
        autoFocus
      />
      <Button label="Find patient" icon="search" variant="tinted" onPress={submit} />
    </View>
  );
}
