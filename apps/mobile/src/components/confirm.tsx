import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { useLocked } from '@/engine/lock';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';
import { useAfterDismissal } from './useAfterDismissal';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Null where there is nothing to refuse. */
  cancelLabel?: string | null;
  destructive?: boolean;
  /** For the lock screen's own questions, which name no patient. Any other waits for the unlock. */
  showsWhenLocked?: boolean;
}

interface Choice extends Omit<Question, 'confirmLabel'> {
  options: string[];
}

/** The index of an option, or null for none. */
type Answer = number | null;

const useOpenQuestion = create<(Choice & { resolve: (answer: Answer) => void }) | null>(() => null);

function answer(given: Answer): void {
  useOpenQuestion.getState()?.resolve(given);
  useOpenQuestion.setState(null, true);
}

export function cancelQuestion(): void {
  answer(null);
}

export function choose(choice: Choice): Promise<Answer> {
  cancelQuestion();
  return new Promise((resolve) => useOpenQuestion.setState({ ...choice, resolve }, true));
}

export async function confirm({ confirmLabel, ...question }: Question): Promise<boolean> {
  return (await choose({ ...question, options: [confirmLabel] })) !== null;
}

export function ConfirmHost(): ReactElement | null {
  const question = useOpenQuestion();
  const [answered, setAnswered] = useState<Choice | null>(null);
  const { afterDismissal, onDismiss } = useAfterDismissal();
  const locked = useLocked();
  if (!question || (locked && !question.showsWhenLocked)) return null;

  // Whoever asked may go on to leave the screen, or to ask again.
  function close(given: Answer): void {
    setAnswered(question);
    afterDismissal(() => useOpenQuestion.getState() === question && answer(given));
  }

  return (
    <Dialog visible={answered !== question} title={question.title} onClose={() => close(null)} onDismiss={onDismiss}>
      <View role="alertdialog" aria-label={question.title} className="gap-2 p-5">
        <Text variant="title3" heading>
          {question.title}
        </Text>
        {!!question.message && (
          <Text variant="subhead" color="secondary">
            {question.message}
          </Text>
        )}
        <View className="mt-3 flex-row flex-wrap gap-3">
          {question.cancelLabel !== null && (
            <Button
              label={question.cancelLabel ?? 'Cancel'}
              variant="grey"
              className="grow"
              onPress={() => close(null)}
            />
          )}
          {question.options.map((label, index) => (
            <Button
              key={label}
              label={label}
              variant={question.destructive ? 'destructive' : 'filled'}
              className="grow"
              onPress={() => close(index)}
            />
          ))}
        </View>
      </View>
    </Dialog>
  );
}
