import { versionsOf } from '@clinic-photos/domain';
import type { Media } from '@clinic-photos/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { ChartGate } from '@/components/chart/ChartGate';
import { DarkArea } from '@/components/DarkArea';
import { EmptyState } from '@/components/EmptyState';
import { toast } from '@/components/toast';
import { useDiscardQuestion } from '@/components/useDiscardQuestion';
import { useEngine } from '@/engine';
import { keepDraft } from '@/engine/resume';
import { untilSaved } from '@/engine/unsaved-work';
import type { ScreenProps } from '@/navigation/routes';
import { haptic } from '@/platform/haptics';
import { draftFrom, isChanged, sizeProblem } from './draft';
import type { Draft } from './draft';
import { Editor } from './Editor';
import { useDraft } from './useDraft';

export function PhotoEditorScreen({ navigation, route }: ScreenProps<'PhotoEditor'>): ReactElement {
  const { patientId, mediaId } = route.params;
  const { write } = useEngine();
  const { bottom, left, right } = useSafeAreaInsets();
  // Below the status bar and, at times, the offline banner.
  const [top, setTop] = useState(0);
  const [draft, changeFrom] = useDraft();

  async function save(media: Media, { items, visibleDefault, base }: Draft): Promise<void> {
    const problem = sizeProblem(items);
    if (problem) throw new Error(problem);
    await write.annotate(media, { items, visibleDefault }, base);
    keepDraft(route.key, {});
  }

  const saving = useMutation({
    mutationFn: ({ media, marks }: { media: Media; marks: Draft }) => untilSaved(save(media, marks)),
  });
  useDiscardQuestion(draft !== null && isChanged(draft), 'Your marks have not been saved.');

  function close(): void {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace('MediaViewer', { patientId, mediaId });
  }

  // Only after the render in which the question has been lifted.
  const leave = useEffectEvent(() => {
    close();
    haptic('success');
    toast('Annotations saved');
  });
  useEffect(() => {
    if (saving.isSuccess) leave();
  }, [saving.isSuccess]);

  return (
    <DarkArea
      testID="editor"
      className="flex-1 bg-black"
      style={{ paddingBottom: bottom + 8, paddingLeft: left, paddingRight: right }}
      onLayout={({ nativeEvent }) => setTop(nativeEvent.layout.y)}
    >
      {/* Android's frame makes room for the keyboard already. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Platform.OS === 'ios'}
        keyboardVerticalOffset={top}
        style={{ flex: 1 }}
      >
        <ChartGate patientId={patientId}>
          {(chart, patient) => {
            const media = chart.media.find(({ id, kind }) => id === mediaId && kind === 'photo');
            if (!media) {
              return (
                <EmptyState
                  icon="image-outline"
                  title="This photo is not in the chart"
                  message="It was deleted or refiled, or has not synced to this device yet."
                >
                  <Button label="Close" variant="tinted" onPress={close} />
                </EmptyState>
              );
            }
            const latest = versionsOf(chart.annotations, mediaId).at(-1);
            const marks = draft ?? draftFrom(latest ?? null);
            return (
              <Editor
                patient={patient}
                media={media}
                latest={latest}
                draft={marks}
                saving={{ busy: saving.isPending || saving.isSuccess, error: saving.error }}
                onDraft={changeFrom(marks)}
                onSave={() => saving.mutate({ media, marks })}
                onClose={close}
              />
            );
          }}
        </ChartGate>
      </KeyboardAvoidingView>
    </DarkArea>
  );
}
