import { ApiError, InputError } from '@clinic-photos/sync';
import { createContext, useContext, useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';
import type { Control, FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from './Button';
import { DateField } from './DateField';
import type { DateFieldProps } from './DateField';
import { errorMessage } from './error-message';
import { Field } from './Field';
import type { FieldProps } from './Field';
import { Notice } from './Notice';
import { SegmentedControl } from './SegmentedControl';
import { TextField } from './TextField';
import type { TextFieldProps } from './TextField';

const SubmitContext = createContext<(() => unknown) | null>(null);

/** Shows a refusal beside the field that it names, or else above the form's button. */
function showFormError<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): void {
  const field = error instanceof ApiError || error instanceof InputError ? error.field : undefined;
  const message = errorMessage(error);
  if (field !== undefined && field in form.getValues())
    form.setError(field as FieldPath<Values>, { message }, { shouldFocus: true });
  else form.setError('root', { message });
}

/** Validates, saves once however often it is pressed, and shows what the save throws. */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
): () => Promise<void> {
  const saving = useRef(false);
  return async () => {
    if (saving.current) return;
    saving.current = true;
    try {
      await form.handleSubmit(save)();
    } catch (error) {
      showFormError(form, error);
    } finally {
      saving.current = false;
    }
  };
}

export interface FormProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  onSubmit: () => unknown;
  submitLabel: string;
  destructive?: boolean;
  children?: ReactNode;
}

export function Form<Values extends FieldValues, Output>({
  form,
  onSubmit,
  submitLabel,
  destructive = false,
  children,
}: FormProps<Values, Output>): ReactElement {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  return (
    <View>
      <SubmitContext value={onSubmit}>{children}</SubmitContext>
      {!!errors.root?.message && <Notice tone="danger" message={errors.root.message} className="mb-3" />}
      <Button
        label={submitLabel}
        variant={destructive ? 'destructive' : 'filled'}
        onPress={onSubmit}
        loading={isSubmitting}
        className="mt-2"
      />
    </View>
  );
}

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: Binding<Values, Output> & TextFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const submit = useContext(SubmitContext);
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...(!input.multiline && {
        onSubmitEditing: () => void submit?.(),
        submitBehavior: 'submit',
        blurOnSubmit: false,
      })}
      {...input}
    />
  );
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: Binding<Values, Output> & Omit<DateFieldProps, 'value' | 'onChange'>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      value={field.value ?? ''}
      onChange={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...input}
    />
  );
}

export function FormSegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...labels
}: Binding<Values, Output> & FieldProps & { options: readonly { value: string; label: string }[] }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field error={fieldState.error?.message} {...labels}>
      <SegmentedControl<string> label={labels.label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
