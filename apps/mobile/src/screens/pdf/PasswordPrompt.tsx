import { useState } from 'react';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';

interface PasswordPromptProps {
  wasWrong: boolean;
  onSubmit: (password: string) => void;
}

/** At the top of its page, where a keyboard cannot cover it. */
export function PasswordPrompt({ wasWrong, onSubmit }: PasswordPromptProps): ReactElement {
  const [password, setPassword] = useState('');
  const submit = (): void => onSubmit(password);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="w-full max-w-form self-center p-6">
      <Text variant="title2" heading className="pb-4 text-center">
        This PDF has a password
      </Text>
      <TextField
        label="PDF password"
        hint="Ask whoever sent the document. It is not kept."
        error={wasWrong && password === '' ? 'That password is not right.' : undefined}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submit}
        secureTextEntry
        // Not `off`, which browsers ignore: they would offer the user's own password, or to replace it.
        autoComplete="one-time-code"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={wasWrong}
      />
      <Button label="Open" onPress={submit} />
    </ScrollView>
  );
}
