import { originsOf, pointNumbers } from '@clinic-photos/domain';
import type { Annotation } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { Text } from '@/components/Text';
import { MarkRow } from './MarkRow';
import { useByline } from './words';

export function Byline({ annotation }: { annotation: Annotation }): ReactElement {
  return (
    <Text variant="caption" color="secondary">
      {useByline(annotation)}
    </Text>
  );
}

interface NotesProps {
  annotation: Annotation;
  /** With the photo's versions, a note that an earlier one wrote names its author. */
  versions?: readonly Annotation[];
  highlighted: number | null;
  onHighlight: (index: number | null) => void;
}

export function Notes({ annotation, versions = [], highlighted, onHighlight }: NotesProps): ReactElement {
  const numbers = pointNumbers(annotation.items);
  const origins = originsOf(annotation, versions);
  const rows = annotation.items.map((item, index) => ({ item, index, origin: origins[index] ?? annotation }));
  const notes = rows.filter(({ item }) => item.text);
  const pointsFirst = [...notes.filter(({ index }) => numbers[index]), ...notes.filter(({ index }) => !numbers[index])];
  return (
    <>
      {pointsFirst.map(({ item, index, origin }) => (
        <MarkRow
          key={index}
          item={item}
          number={numbers[index]}
          current={index === highlighted}
          onPress={() => onHighlight(index === highlighted ? null : index)}
        >
          {origin.id !== annotation.id && <Byline annotation={origin} />}
        </MarkRow>
      ))}
    </>
  );
}
