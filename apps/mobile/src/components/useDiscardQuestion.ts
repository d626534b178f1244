import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirm } from './confirm';

/** Asks before the screen is left with unsaved work, which `message` names. */
export function useDiscardQuestion(unsaved: boolean, message: string): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({ data }) => {
    void confirm({
      title: 'Discard your changes?',
      message,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    }).then((discard) => discard && navigation.dispatch(data.action));
  });
}
