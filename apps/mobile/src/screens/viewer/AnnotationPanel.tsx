import { originsOf, pointNumbers } from '@clinic-photos/domain';
import type { Annotation } from '@clinic-photos/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { MarkRow } from '@/components/annotations/MarkRow';
import { AnnotationSwitch } from '@/components/annotations/switches';
import { describeMarks, useByline } from '@/components/annotations/words';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { Overlay } from './useOverlays';

function Byline({ annotation }: { annotation: Annotation }): ReactElement {
  return (
    <Text variant="caption" color="secondary">
      {useByline(annotation)}
    </Text>
  );
}

function Notes({ overlay: { annotation, versions, highlighted, choose } }: { overlay: Overlay }): ReactElement {
  const numbers = pointNumbers(annotation.items);
  const origins = originsOf(annotation, versions);
  const rows = annotation.items.map((item, index) => ({ item, index, origin: origins[index] ?? annotation }));
  const notes = rows.filter(({ item }) => item.text);
  const pointsFirst = [...notes.filter(({ index }) => numbers[index]), ...notes.filter(({ index }) => !numbers[index])];
  return (
    <ScrollView>
      {pointsFirst.map(({ item, index, origin }) => (
        <MarkRow
          key={index}
          item={item}
          number={numbers[index]}
          current={index === highlighted}
          onPress={() => choose({ highlighted: index === highlighted ? null : index })}
        >
          {origin.id !== annotation.id && <Byline annotation={origin} />}
        </MarkRow>
      ))}
    </ScrollView>
  );
}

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
  const { annotation, versions, shown, choose } = overlay;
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
      {shown && <Notes overlay={overlay} />}
      <Sheet visible={choosing} title="Versions" onClose={() => setChoosing(false)}>
        {[...versions].reverse().map((each) => (
          <VersionRow key={each.id} annotation={each} current={each.id === annotation.id} onPress={() => show(each)} />
        ))}
      </Sheet>
    </View>
  );
}
