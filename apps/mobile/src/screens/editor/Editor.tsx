import type { Annotation, Media, Patient } from '@clinic-photos/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AnnotationSwitch } from '@/components/annotations/switches';
import { useByline } from '@/components/annotations/words';
import { Button } from '@/components/Button';
import { PatientIdentity } from '@/components/chart/PatientIdentity';
import { errorMessage } from '@/components/error-message';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useShortcuts } from '@/keyboard/shortcuts';
import { cx } from '@/theme';
import { isChanged } from './draft';
import type { Draft } from './draft';
import { EditorCanvas } from './EditorCanvas';
import { MarkList } from './MarkList';
import { ColorRow, MarkOptions } from './ToolPanel';
import { TOOLS } from './tools';
import type { ChangeDraft } from './useDraft';
import { useEditing } from './useEditing';

/** A browser follows a tap with a mouse press, which would take the focus from a new label's field. */
const KEEP_FOCUS = { onMouseDown: (event: { preventDefault: () => void }) => event.preventDefault() };

interface EditorProps {
  patient: Patient;
  media: Media;
  latest: Annotation | undefined;
  draft: Draft;
  saving: { busy: boolean; error: unknown };
  onDraft: ChangeDraft;
  onSave: () => void;
  onClose: () => void;
}

export function Editor({ patient, media, latest, draft, saving, onDraft, onSave, onClose }: EditorProps): ReactElement {
  const window = useWindowDimensions();
  const sidePanel = window.width > window.height;
  const [room, onLayout] = useLayoutSize();
  const [listOpen, setListOpen] = useState(false);
  const editing = useEditing(draft, onDraft);
  const changed = isChanged(draft);
  const overtaken = !saving.busy && latest?.id !== draft.base?.id;
  const latestByline = useByline(latest);

  const remove = editing.selected !== null && { label: 'Remove the selected mark', run: editing.remove };
  useShortcuts({
    ...Object.fromEntries(TOOLS.map(({ value, label }, at) => [at + 1, { label, run: () => editing.setTool(value) }])),
    z: { label: 'Undo', run: editing.undo },
    y: { label: 'Redo', run: editing.redo },
    h: { label: 'Annotations on or off', run: () => editing.setShown(!editing.shown) },
    Delete: remove,
    Backspace: remove,
    Escape: editing.selected !== null && { label: 'Select nothing', run: () => editing.select(null) },
  });

  function selectFromList(index: number): void {
    editing.select(index);
    editing.setShown(true);
    setListOpen(false);
  }

  const list = (
    <MarkList
      draft={draft}
      selected={editing.selected}
      onSelect={selectFromList}
      onVisibleDefault={(visibleDefault) => onDraft((now) => ({ ...now, visibleDefault }))}
    />
  );
  const tools = (
    <View className="w-full max-w-form gap-1 self-center px-3">
      <MarkOptions editing={editing} />
      <ColorRow editing={editing} />
      <View className="flex-row items-center gap-2">
        <AnnotationSwitch on={editing.shown} onChange={editing.setShown} />
        <SegmentedControl
          label="Tool"
          options={TOOLS}
          value={editing.tool}
          onChange={editing.setTool}
          className="flex-1"
        />
        {!sidePanel && <IconButton icon="list" label="All marks" variant="grey" onPress={() => setListOpen(true)} />}
      </View>
    </View>
  );

  return (
    <>
      <View className="flex-row items-center gap-2 px-3 py-2">
        <IconButton icon="close" label="Close" variant="glass" onPress={onClose} />
        <PatientIdentity patient={patient} className="flex-1" />
        <View className="flex-row">
          <IconButton icon="arrow-undo-outline" label="Undo" disabled={!draft.past.length} onPress={editing.undo} />
          <IconButton icon="arrow-redo-outline" label="Redo" disabled={!draft.future.length} onPress={editing.redo} />
        </View>
        <Button label="Save" size="small" disabled={!changed} loading={saving.busy} onPress={onSave} />
      </View>
      {overtaken && (
        <Notice
          tone="warning"
          className="mx-3 mb-2"
          message={`Another version was saved meanwhile (${latestByline}). Saving keeps its changes and yours.`}
        />
      )}
      {!!saving.error && (
        <Notice tone="danger" className="mx-3 mb-2" message={`Not saved. ${errorMessage(saving.error)}`} />
      )}
      <View className={cx('flex-1 gap-2', sidePanel && 'flex-row')}>
        <View testID="editor-room" className="flex-1" onLayout={onLayout} {...KEEP_FOCUS}>
          {room && <EditorCanvas media={media} room={room} editing={editing} />}
        </View>
        {sidePanel ? (
          <View className="w-[376px]">
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ gap: 20 }}>
              {tools}
              {list}
            </ScrollView>
          </View>
        ) : (
          tools
        )}
      </View>
      <Sheet visible={listOpen} title="All marks" onClose={() => setListOpen(false)}>
        {list}
      </Sheet>
    </>
  );
}
