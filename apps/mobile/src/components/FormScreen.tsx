import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import { confirm } from './confirm';
import { Form } from './form';
import type { FormProps } from './form';
import { Screen } from './Screen';
import { useKeptDraft } from './useKeptDraft';

function useDiscardQuestion(unsaved: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({ data }) => {
    void confirm({
      title: 'Discard your changes?',
      message: 'What you typed has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    }).then((discard) => discard && navigation.dispatch(data.action));
  });
}

/** Asks before typed text is dropped, except during the save: leave the screen from inside it. */
export function FormScreen<Values extends FieldValues, Output>(props: FormProps<Values, Output>): ReactElement {
  const { isDirty, isSubmitting } = useFormState({ control: props.form.control });
  useKeptDraft(props.form);
  useDiscardQuestion(isDirty && !isSubmitting);
  return (
    <Screen scroll width="form" className="px-5 pb-8 pt-4">
      <Form {...props} />
    </Screen>
  );
}
