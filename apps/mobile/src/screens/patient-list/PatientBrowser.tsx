import { useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { TextInput, TextInputKeyPressEvent } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/SearchField';
import { SkeletonRows } from '@/components/Skeleton';
import { useEngine, useStatus } from '@/engine';
import { usePatientSearch } from '@/hooks/usePatientSearch';
import { host } from '@/platform/host';
import { DeletedPatientLink } from '@/screens/delete/DeletedPatientLink';
import { lookUpWristband } from '@/screens/scan/look-up';
import { DESK_FROM } from '@/theme';
import { FirstSyncProgress } from './FirstSyncProgress';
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
  const patients = usePatientSearch(query);
  const atDesk = useWindowDimensions().width >= DESK_FROM && host.hearsKeyboard;
  useSearchFocus(field, inSight);

  function search(text: string): void {
    setTyped(text);
    setPointedId(undefined);
  }

  function point(event: TextInputKeyPressEvent): void {
    const step = STEPS[event.nativeEvent.key];
    if (!step) return;
    event.preventDefault();
    setPointedId(patients[patients.findIndex(({ id }) => id === pointedId) + step]?.id ?? pointedId);
  }

  // A scanner may be typing here, and part of an MRN must not open a patient: only a name opens its one match.
  async function openChoice(): Promise<void> {
    const band = pointedId === undefined ? await lookUpWristband(engine, typed) : null;
    const named = /\d/.test(typed) || !typed.trim() ? [] : engine.records.searchPatients(typed);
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
          label="Search by name or MRN"
          placeholder="Name or MRN"
          value={typed}
          shortcut={atDesk ? '/' : undefined}
          // A browser selects a moment after the focus, and would catch the first character of a quick MRN.
          selectTextOnFocus={typed !== ''}
          onChangeText={search}
          onKeyPress={point}
          onBlur={() => setPointedId(undefined)}
          onSubmitEditing={openChoice}
        />
      </View>
      <FirstSyncProgress />
      <DeletedPatientLink mrn={query} onOpen={onOpen} className="mx-4 mb-2" />
      {!query && <View className="gap-2 px-4 pb-1">{children}</View>}
      {patients.length > 0 ? (
        <PatientSections
          patients={patients}
          query={query}
          selectedId={pointedId ?? selectedId}
          pointedId={pointedId}
          onOpen={onOpen}
        />
      ) : (
        <NobodyListed query={query} />
      )}
    </View>
  );
}

function NobodyListed({ query }: { query: string }): ReactElement {
  const firstSync = useStatus((status) => status.firstSyncProgress !== null);
  if (firstSync) return <SkeletonRows count={6} />;
  if (!query) return <NoPatients />;
  return <EmptyState icon="search" title="No results" message={`No current patient matches “${query}”.`} />;
}
