import type { Annotation } from '@clinic-photos/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Byline, Notes } from '@/components/annotations/Notes';
import { AnnotationSwitch } from '@/components/annotations/switches';
import { describeMarks, useByline } from '@/components/annotations/words';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { Overlay } from './useOverlays';

interface VersionRowProps {
  annotation: Annotation;
  current: boolean;
  onPress: () => void;
}

function VersionRow({ annotation, current, onPress }: VersionRowProps): ReactElement {
  return (
    <ListRow
      title={`Version ${annotation.version} · ${describeMarks(annotation.items)}`}
      subtitle={useByline(annotation)}
      trailing={current && <Icon name="checkmark" color="accent" />}
      onPress={onPress}
    />
  );
}

/** The switch, the version on show with its author and time, and its numbered notes. */
export function AnnotationPanel({ overlay }: { overlay: Overlay }): ReactElement {
  const { annotation, versions, shown, highlighted, choose } = overlay;
  const [choosing, setChoosing] = useState(false);
  const older = annotation.id !== versions.at(-1)?.id;
  const version = older ? `Older version ${annotation.version} of ${versions.length}` : `Version ${annotation.version}`;

  function show(chosen: Annotation): void {
    choose({ annotation: chosen, shown: true, highlighted: null });
    setChoosing(false);
  }

  return (
    <View testID="annotation-panel" className="shrink overflow-hidden rounded-dialog bg-surface p-1">
      <View className="flex-row items-center gap-2 p-0.5">
        <AnnotationSwitch on={shown} onChange={(on) => choose({ shown: on })} />
        <View aria-live="polite" className="flex-1">
          <Text variant="subhead" weight="semibold" color={shown && !older ? 'label' : 'warning'}>
            {`${version} · ${shown ? describeMarks(annotation.items) : 'Annotations hidden'}`}
          </Text>
          <Byline annotation={annotation} />
        </View>
        {versions.length > 1 && <IconButton icon="time-outline" label="Versions" onPress={() => setChoosing(true)} />}
      </View>
      {shown && (
        <ScrollView>
          <Notes
            annotation={annotation}
            versions={versions}
            highlighted={highlighted}
            onHighlight={(index) => choose({ highlighted: index })}
          />
        </ScrollView>
      )}
      <Sheet visible={choosing} title="Versions" onClose={() => setChoosing(false)}>
        {[...versions].reverse().map((each) => (
          <VersionRow key={each.id} annotation={each} current={each.id === annotation.id} onPress={() => show(each)} />
        ))}
      </Sheet>
    </View>
  );
}
