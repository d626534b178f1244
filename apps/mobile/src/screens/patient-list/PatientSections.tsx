import type { Listing, ListOrder } from '@clinic-photos/sync';
import { memo, useEffect, useMemo, useRef } from 'react';
import type { ReactElement } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { FLOATING_PILL_CLEARANCE } from '@/components/Pill';
import { Text } from '@/components/Text';
import { formatCount } from '@/format/numbers';
import { useDirectory } from '@/hooks/useDirectory';
import { DESK_FROM, WIDE_FROM } from '@/theme';
import { LETTER_ROW_HEIGHT, PATIENT_ROW_HEIGHT, rowLayout, sectionByLetter, sectionFor } from './letter-sections';
import type { ListRow } from './letter-sections';
import { LetterRail } from './LetterRail';
import { PatientRow } from './PatientRow';
import { useRowKeys } from './useRowKeys';

const RAIL_FROM_PATIENTS = 30;
const AVATARS_FROM_WIDTH = 360;

interface PatientSectionsProps {
  patients: readonly Listing[];
  /** A new query scrolls back to the top. */
  query: string;
  /** Null for a search's results, which are in the order of how well they match. */
  order: ListOrder | null;
  selectedId: string | undefined;
  /** The patient whom the arrow keys have reached, who is kept in sight. */
  pointedId: string | undefined;
  onOpen: (patientId: string) => void;
}

/** Rows have known heights, so any letter is reached without measuring the rows above it. */
export const PatientSections = memo(function PatientSections({
  patients,
  query,
  order,
  selectedId,
  pointedId,
  onOpen,
}: PatientSectionsProps): ReactElement {
  const listView = useRef<FlatList<ListRow>>(null);
  const finder = useDirectory((directory) => directory.finder);
  const byName = order === 'firstName' || order === 'lastName' ? order : null;
  const list = useMemo(
    () =>
      byName
        ? sectionByLetter(patients, (listing) => finder.sortKeyOf(listing, byName))
        : { rows: patients, sections: [] },
    [patients, byName, finder],
  );
  const tabStopId = selectedId ?? patients[0]?.id;
  const keyOf = useRowKeys(query, list.rows);
  const { fontScale, width } = useWindowDimensions();
  const textScale = Math.max(1, fontScale);
  const narrow = width < AVATARS_FROM_WIDTH || (width >= WIDE_FROM && width < DESK_FROM);
  const hasRail = byName !== null && patients.length >= RAIL_FROM_PATIENTS;

  useEffect(() => listView.current?.scrollToOffset({ offset: 0, animated: false }), [query, order]);

  useEffect(() => {
    const index = pointedId ? list.rows.findIndex((row) => typeof row !== 'string' && row.id === pointedId) : -1;
    if (index >= 0) listView.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }, [list, pointedId]);

  function jumpTo(letter: string): void {
    const section = sectionFor(list, letter);
    if (section) listView.current?.scrollToIndex({ index: section.row, animated: false });
  }

  function renderRow({ item, index }: { item: ListRow; index: number }): ReactElement {
    if (typeof item === 'string') {
      return (
        <View className="justify-center bg-page px-8" style={{ height: LETTER_ROW_HEIGHT * textScale }}>
          <Text variant="footnote" color="secondary" weight="semibold">
            {item}
          </Text>
        </View>
      );
    }
    return (
      <PatientRow
        patient={item.patient}
        episode={finder.digestOf(item.id).episode}
        height={PATIENT_ROW_HEIGHT * textScale}
        first={typeof list.rows[index - 1] !== 'object'}
        last={typeof list.rows[index + 1] !== 'object'}
        narrow={narrow}
        besideRail={hasRail}
        selected={item.id === selectedId}
        tabStop={item.id === tabStopId}
        onOpen={onOpen}
      />
    );
  }

  return (
    <View className="flex-1">
      <FlatList
        ref={listView}
        data={list.rows}
        renderItem={renderRow}
        keyExtractor={keyOf}
        getItemLayout={(_rows, index) => ({ ...rowLayout(list, index, textScale), index })}
        stickyHeaderIndices={list.sections.map((section) => section.row)}
        initialNumToRender={14}
        maxToRenderPerBatch={20}
        // Each keystroke replaces the results, so few are drawn beyond the window.
        windowSize={query ? 1.2 : 2}
        showsVerticalScrollIndicator={!hasRail}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: FLOATING_PILL_CLEARANCE }}
        ListFooterComponent={
          <Text variant="footnote" color="secondary" className="py-4 text-center">
            {formatCount(patients.length, 'patient')}
          </Text>
        }
      />
      {hasRail && <LetterRail onLetter={jumpTo} />}
    </View>
  );
});
