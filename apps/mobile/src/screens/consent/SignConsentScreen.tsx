import { PURPOSE_NAMES, PURPOSES, purposeSchema, signerNameSchema, signerRoleSchema } from '@clinic-photos/domain';
import type { Patient, Purpose, Signature } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { ChartGate } from '@/components/chart/ChartGate';
import { PatientIdentity } from '@/components/chart/PatientIdentity';
import { Field } from '@/components/Field';
import { Form, FormSegmentedField, FormTextField, useSubmit } from '@/components/form';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { Touchable } from '@/components/Touchable';
import { useDiscardQuestion } from '@/components/useDiscardQuestion';
import { useEngine, useSessionUser } from '@/engine';
import { describeMedia } from '@/format/media';
import type { ScreenProps } from '@/navigation/routes';
import { SignatureView } from './Signature';
import { useWording } from './WordingScreen';

const WAYS = [
  { value: 'screen', label: 'On the screen' },
  { value: 'paper', label: 'On paper' },
];
const SIGNERS = [
  { value: 'patient', label: 'The patient' },
  { value: 'guardian', label: 'Parent or guardian' },
];
const PAPERS_OFFERED = 6;

const formSchema = z
  .object({
    purposes: z.array(purposeSchema).min(1, 'Tick what the consent is for'),
    signerRole: signerRoleSchema,
    signerName: signerNameSchema,
    way: z.enum(['screen', 'paper']),
    signature: z.custom<Signature>(),
    paperId: z.string(),
  })
  .refine(({ way, signature }) => way === 'paper' || signature.length > 0, {
    path: ['signature'],
    error: 'Sign in the box',
  })
  .refine(({ way, paperId }) => way === 'screen' || paperId, { path: ['paperId'], error: 'Choose the signed paper' });

interface TickProps {
  role: 'checkbox' | 'radio';
  title: string;
  text?: string;
  ticked: boolean;
  onPress: () => void;
}

function Tick({ role, title, text, ticked, onPress }: TickProps): ReactElement {
  const icons =
    role === 'radio' ? (['radio-button-on', 'radio-button-off'] as const) : (['checkbox', 'square-outline'] as const);
  return (
    <Touchable
      role={role}
      aria-checked={ticked}
      onPress={onPress}
      className="mb-2 min-h-11 flex-row gap-3 rounded-card bg-surface p-3"
    >
      <Icon name={icons[ticked ? 0 : 1]} size={24} color={ticked ? 'accent' : 'outline'} />
      <View className="flex-1 gap-1">
        <Text variant={text ? 'headline' : 'subhead'}>{title}</Text>
        {!!text && <Text variant="subhead">{text}</Text>}
      </View>
    </Touchable>
  );
}

function SignForm({ chart, patient }: { chart: Chart; patient: Patient }): ReactElement {
  const navigation = useNavigation();
  const { write } = useEngine();
  // What is signed is what was read, even if the clinic's wording changes meanwhile.
  const [wording] = useState(useWording());
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      // A box that was ticked beforehand is no consent.
      purposes: [],
      signerRole: 'patient' as const,
      signerName: patient.fullName,
      way: 'screen' as const,
      signature: [],
      paperId: '',
    },
  });
  const { control, setValue, getValues } = form;
  const [purposes, way, signature, paperId] = useWatch({ control, name: ['purposes', 'way', 'signature', 'paperId'] });
  const { errors, isDirty, isSubmitting, isSubmitted } = useFormState({ control });
  const changed = { shouldDirty: true, shouldValidate: isSubmitted };
  useDiscardQuestion(isDirty && !isSubmitting, 'The consent has not been saved.');

  const submit = useSubmit(form, async ({ way, signature, paperId, ...signed }) => {
    const proof = way === 'screen' ? { signature, wording } : { paperId };
    await write.run('giveConsent', { patientId: patient.id, ...signed, ...proof });
    toast('Consent recorded');
    navigation.goBack();
  });

  function toggle(each: Purpose): void {
    setValue(
      'purposes',
      purposes.includes(each) ? purposes.filter((other) => other !== each) : [...purposes, each],
      changed,
    );
    // A signature stands only for what was ticked when it was made.
    setValue('signature', []);
  }

  // A scan is most often a PDF, and otherwise the file that came last.
  const latest = [...chart.media].sort((first, second) =>
    (second.receivedAt ?? '~').localeCompare(first.receivedAt ?? '~'),
  );
  const papers = [
    ...latest.filter(({ kind }) => kind === 'document'),
    ...latest.filter(({ kind }) => kind === 'photo').slice(0, PAPERS_OFFERED),
  ];
  return (
    <Form form={form} onSubmit={submit} submitLabel="Save consent">
      <Field label="I give my consent for" error={errors.purposes?.message}>
        {PURPOSES.map((each) => (
          <Tick
            key={each}
            role="checkbox"
            title={PURPOSE_NAMES[each]}
            text={way === 'screen' ? wording[each] : undefined}
            ticked={purposes.includes(each)}
            onPress={() => toggle(each)}
          />
        ))}
      </Field>
      <FormSegmentedField control={control} name="signerRole" label="Signed by" options={SIGNERS} />
      <FormTextField
        control={control}
        name="signerName"
        label="The signer’s full name"
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormSegmentedField control={control} name="way" label="Signed" options={WAYS} />
      {way === 'screen' ? (
        <Field label="Signature" error={errors.signature?.message}>
          <SignatureView
            signature={signature}
            onStroke={(stroke) => setValue('signature', [...getValues('signature'), stroke], changed)}
          />
          {signature.length > 0 && (
            <IconButton
              icon="trash-outline"
              label="Clear the signature"
              variant="grey"
              className="absolute right-1 top-8"
              onPress={() => setValue('signature', [])}
            />
          )}
        </Field>
      ) : (
        <Field label="The signed paper" error={errors.paperId?.message}>
          <View role="radiogroup" aria-label="The signed paper">
            {papers.map((media) => (
              <Tick
                key={media.id}
                role="radio"
                title={describeMedia(media)}
                ticked={media.id === paperId}
                onPress={() => setValue('paperId', media.id, changed)}
              />
            ))}
          </View>
          <Button
            label="Import a scan or photo"
            icon="download-outline"
            variant="tinted"
            onPress={() => navigation.navigate('Import', { patientId: patient.id })}
          />
        </Field>
      )}
    </Form>
  );
}

export function SignConsentScreen({ navigation, route: { params } }: ScreenProps<'SignConsent'>): ReactElement {
  const { clinicName } = useSessionUser();
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View testID="sign-consent" className="flex-1 bg-page" style={{ paddingLeft: left, paddingRight: right }}>
      <ChartGate patientId={params.patientId}>
        {(chart, patient) => (
          <ScrollView
            automaticallyAdjustKeyboardInsets
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: bottom + 24 }}
          >
            <View className="w-full max-w-form gap-3 self-center px-5 pt-3">
              <View className="flex-row items-center gap-3">
                <IconButton icon="close" label="Close" variant="grey" onPress={() => navigation.goBack()} />
                <PatientIdentity patient={patient} className="flex-1" />
              </View>
              <Text variant="title2" heading>{`Consent to photographs at ${clinicName}`}</Text>
              <SignForm chart={chart} patient={patient} />
            </View>
          </ScrollView>
        )}
      </ChartGate>
    </View>
  );
}
