import { useDeferredValue, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/SearchField';
import { SkeletonRows } from '@/components/Skeleton';
import { useStatus } from '@/engine';
import { usePatientSearch } from '@/hooks/usePatientSearch';
import { FirstSyncProgress } from './FirstSyncProgress';
import { NoPatients } from './NoPatients';
import { PatientSections } from './PatientSections';

interface PatientBrowserProps {
  /** Keep it stable, or every row is drawn again with each keystroke. */
  onOpen: (patientId: string) => void;
  /** Marks the patient whose chart is open beside the list. */
  selectedId?: string;
}

/** The searchable list of patients. It fills its parent and knows nothing of navigation. */
export function PatientBrowser({ onOpen, selectedId }: PatientBrowserProps): ReactElement {
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed).trim();
  const patients = usePatientSearch(query);

  return (
    <View className="flex-1">
      <View className="px-4 pb-2">
        <SearchField label="Search by name or MRN" placeholder="Name or MRN" value={typed} onChangeText={setTyped} />
      </View>
      <FirstSyncProgress />
      {patients.length > 0 ? (
        <PatientSections patients={patients} query={query} selectedId={selectedId} onOpen={onOpen} />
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
  return <EmptyState icon="search" title="No results" message={`No name or MRN matches “${query}”.`} />;
}
