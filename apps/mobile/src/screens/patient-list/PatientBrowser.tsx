import type { ListScope } from '@clinic-photos/sync';
import { useMemo, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { TextInput, TextInputKeyPressEvent } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/SearchField';
import { SkeletonRows } from '@/components/Skeleton';
import { useEngine, useSessionUser, useStatus } from '@/engine';
import { today } from '@/format/dates';
import { useDirectory } from '@/hooks/useDirectory';
import { usePatientSearch } from '@/hooks/usePatientSearch';
import { host } from '@/platform/host';
import { lookUpWristband } from '@/screens/scan/look-up';
import { DESK_FROM } from '@/theme';
import { FirstSyncProgress } from './FirstSyncProgress';
import { ListChoices, useListChoice } from './ListChoices';
import { NoPatients } from './NoPatients';
import { PatientSections } from './PatientSections';
import { useSearchFocus } from './search-focus';

const STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

interface PatientBrowserProps {
  /** Keep it stable, or every row is drawn again with each keystroke. */
  onOpen: (patientId: string) => void;
  /** Marks the patient whose chart is open beside the list. */
  selectedId?: string;
  inSight: boolean;
  /** Rows between the search and the patients, which give way to a search's results. */
  children: ReactNode;
}

/** The searchable list of patients. It fills its parent and knows nothing of navigation. */
export function PatientBrowser({ onOpen, selectedId, inSight, children }: PatientBrowserProps): ReactElement {
  const engine = useEngine();
  const field = useRef<TextInput>(null);
  const [typed, setTyped] = useState('');
  const [pointedId, setPointedId] = useState<string>();
  const query = typed.trim();
  const found = usePatientSearch(query, true);
  const finder = useDirectory((directory) => directory.finder);
  const { scope, order } = useListChoice();
  const [userId, date] = [useSessionUser().id, today()];
  const listed = useMemo(
    () => finder.list(scope, order, { userId, today: date }),
    [finder, scope, order, userId, date],
  );
  const patients = query ? found : listed;
  const atDesk = useWindowDimensions().width >= DESK_FROM && host.hearsKeyboard;
  useSearchFocus(field, inSight);

  function search(text: string): void {
    setTyped(text);
    setPointedId(undefined);
  }

  function point(event: Pick<TextInputKeyPressEvent, 'nativeEvent' | 'preventDefault'>): void {
    const step = STEPS[event.nativeEvent.key];
    if (!step) return;
    event.preventDefault();
    field.current?.focus();
    setPointedId(patients[patients.findIndex(({ id }) => id === pointedId) + step]?.id ?? pointedId);
  }

  // A scanner may be typing here, and part of an MRN must not open a patient: only a name opens its one match.
  async function openChoice(): Promise<void> {
    const band = pointedId === undefined ? await lookUpWristband(engine, typed) : null;
    const named = /\d/.test(typed) || !typed.trim() ? [] : finder.search(typed);
    const id = pointedId ?? (band?.kind === 'found' ? band.patient.id : named.length === 1 && named[0]?.id);
    if (!id) return;
    search('');
    onOpen(id);
  }

  return (
    <View className="flex-1">
      <View className="px-4 pb-2">
        <SearchField
          ref={field}
          label="Search patients"
          placeholder="Name, MRN, birth date, procedure"
          value={typed}
          shortcut={atDesk ? '/' : undefined}
          // A browser selects a moment after the focus, and would catch the first character of a quick MRN.
          selectTextOnFocus={typed !== ''}
          onChangeText={search}
          onKeyPress={point}
          onFocus={() => setTimeout(() => finder.prepare())}
          onBlur={() => setPointedId(undefined)}
          onSubmitEditing={openChoice}
        />
      </View>
      <FirstSyncProgress />
      {!query && (
        <View className="gap-2 px-4 pb-1">
          {children}
          {found.length > 0 && <ListChoices />}
        </View>
      )}
      {patients.length > 0 ? (
        <View className="flex-1" {...{ onKeyDown: point }}>
          <PatientSections
            patients={patients}
            query={query || scope}
            order={query ? null : order}
            selectedId={pointedId ?? selectedId}
            pointedId={pointedId}
            onOpen={onOpen}
          />
        </View>
      ) : (
        <NobodyListed query={query} scope={found.length > 0 ? scope : 'all'} />
      )}
    </View>
  );
}

const NOBODY_IN = {
  today: 'Patients who are added, photographed or operated on today appear here.',
  mine: 'Patients whom you add or photograph appear here.',
  recent: 'Patients who were added or photographed in the last two weeks appear here.',
};

function NobodyListed({ query, scope }: { query: string; scope: ListScope }): ReactElement {
  const firstSync = useStatus((status) => status.firstSyncProgress !== null);
  if (firstSync) return <SkeletonRows count={6} />;
  if (query) return <EmptyState icon="search" title="No results" message={`No patient matches “${query}”.`} />;
  return scope === 'all' ? (
    <NoPatients />
  ) : (
    <EmptyState icon="people-outline" title="Nobody yet" message={NOBODY_IN[scope]} />
  );
}
