import { PURPOSE_NAMES, PURPOSES, wordingOf, wordingSchema } from '@clinic-photos/domain';
import type { Wording } from '@clinic-photos/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormTextField, useSubmit } from '@/components/form';
import { FormScreen } from '@/components/FormScreen';
import { Text } from '@/components/Text';
import { useEngine } from '@/engine';
import { useDirectory } from '@/hooks/useDirectory';
import type { ScreenProps } from '@/navigation/routes';

export const useWording = (): Wording => wordingOf(useDirectory(({ records }) => records.consentWording));

export function WordingScreen({ navigation }: ScreenProps<'ConsentWording'>): ReactElement {
  const { write } = useEngine();
  const form = useForm({ resolver: zodResolver(wordingSchema), defaultValues: useWording() });
  const submit = useSubmit(form, async (wording) => {
    await write.run('wordConsent', { wording });
    navigation.goBack();
  });
  return (
    <FormScreen form={form} onSubmit={submit} submitLabel="Save">
      <Text variant="subhead" color="secondary" className="pb-4">
        Every patient of the clinic signs under these words from now on. Earlier consents keep the words that were
        signed.
      </Text>
      {PURPOSES.map((purpose) => (
        <FormTextField
          key={purpose}
          control={form.control}
          name={purpose}
          label={PURPOSE_NAMES[purpose]}
          multiline
          textAlignVertical="top"
          className="h-40"
        />
      ))}
    </FormScreen>
  );
}
