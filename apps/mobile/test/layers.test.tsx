import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { confirm, ConfirmHost } from '@/components/confirm';

const METRICS = { frame: { x: 0, y: 0, width: 390, height: 844 }, insets: { top: 47, bottom: 34, left: 0, right: 0 } };

test('on iOS a question is answered only once its dialog has gone, and another can follow', async () => {
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <ConfirmHost />
    </SafeAreaProvider>,
  );
  const answers: boolean[] = [];
  async function askTwice() {
    answers.push(await confirm({ title: 'Discard?', confirmLabel: 'Discard' }));
    answers.push(await confirm({ title: 'Sign out?', confirmLabel: 'Sign out' }));
  }
  act(() => void askTwice());

  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  await Promise.resolve();
  expect(answers).toEqual(Platform.OS === 'ios' ? [] : [true]);

  await screen.findByText('Sign out?');
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  await waitFor(() => expect(answers).toEqual([true, false]));
  expect(screen.queryByText('Sign out?')).toBeNull();
});
