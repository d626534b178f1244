import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Form } from './form';
import type { FormProps } from './form';
import { Text } from './Text';

interface FormDialogProps<Values extends FieldValues, Output> extends FormProps<Values, Output> {
  title: string;
  message: string;
  onClose: () => void;
}

/** A few short fields. Unlike a `FormScreen`, it keeps no draft of them, so it may ask for a password. */
export function FormDialog<Values extends FieldValues, Output>({
  title,
  message,
  onClose,
  ...form
}: FormDialogProps<Values, Output>): ReactElement {
  return (
    <Dialog visible title={title} onClose={onClose}>
      <View className="gap-2 p-5">
        <Text variant="title3" heading>
          {title}
        </Text>
        <Text variant="subhead" color="secondary" className="pb-2">
          {message}
        </Text>
        <Form {...form} />
        <Button label="Cancel" variant="plain" onPress={onClose} />
      </View>
    </Dialog>
  );
}
