import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import { Form } from './form';
import type { FormProps } from './form';
import { Screen } from './Screen';
import { useDiscardQuestion } from './useDiscardQuestion';
import { useKeptDraft } from './useKeptDraft';

/** Asks before typed text is dropped, except during the save: leave the screen from inside it. */
export function FormScreen<Values extends FieldValues, Output>(props: FormProps<Values, Output>): ReactElement {
  const { isDirty, isSubmitting } = useFormState({ control: props.form.control });
  useKeptDraft(props.form);
  useDiscardQuestion(isDirty && !isSubmitting, 'What you typed has not been saved.');
  return (
    <Screen scroll width="form" className="px-5 pb-8 pt-4">
      <Form {...props} />
    </Screen>
  );
}
