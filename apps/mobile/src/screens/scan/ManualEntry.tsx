import { mrnSchema, parseWristband } from '@clinic-photos/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { MRN_INPUT } from '@/screens/patient-form/mrn-input';
import { useIsWide } from '@/theme';

interface ManualEntryProps {
  onEntry: (payload: string) => unknown;
  onEdit: () => void;
}

export function ManualEntry({ onEntry, onEdit }: ManualEntryProps): ReactElement {
  const wide = useIsWide();
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();

  function edit(text: string): void {
    setTyped(text);
    setProblem(undefined);
    onEdit();
  }

  function submit(): void {
    if (parseWristband(typed).kind === 'mrn') void onEntry(typed);
    else setProblem(mrnSchema.safeParse(typed).error?.issues[0]?.message);
  }

  return (
    <View className="gap-2">
      <TextField
        {...MRN_INPUT}
        hint="Or type the medical record number on the wristband."
        error={problem}
        value={typed}
        onChangeText={edit}
        onSubmitEditing={submit}
        // A USB scanner may end with Tab.
        onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Tab' && typed !== '' && submit()}
        returnKeyType="search"
        // A phone's keyboard would cover the camera.
        autoFocus={wide}
      />
      <Button label="Find patient" icon="search" variant="tinted" onPress={submit} />
    </View>
  );
}
