import type { User } from '@clinic-photos/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionSheet } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import { SearchField } from '@/components/SearchField';
import type { AuditFilter } from './queries';

const EVERYONE = 'All staff';

interface AuditFiltersProps {
  filter: AuditFilter;
  staff: readonly User[];
  onChange: (filter: AuditFilter) => void;
}

export function AuditFilters({ filter, staff, onChange }: AuditFiltersProps): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const chosenName = staff.find(({ id }) => id === filter.userId)?.displayName;
  const choices = [
    { label: EVERYONE, userId: '' },
    // The address tells namesakes apart.
    ...staff.map(({ id, displayName, email }) => ({ label: `${displayName} (${email})`, userId: id })),
  ];
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <SearchField
        label="Filter by MRN"
        value={filter.mrn}
        onChangeText={(mrn) => onChange({ ...filter, mrn })}
        className="shrink grow basis-72"
      />
      <Button
        label={chosenName ?? EVERYONE}
        aria-label={`Filter by user: ${chosenName ?? EVERYONE}`}
        icon="person-outline"
        size="small"
        variant={chosenName ? 'tinted' : 'grey'}
        className="max-w-full"
        onPress={() => setChoosing(true)}
      />
      <Button
        label="Downloads"
        role="checkbox"
        aria-checked={filter.downloads}
        icon={filter.downloads ? 'checkbox' : 'square-outline'}
        size="small"
        variant={filter.downloads ? 'tinted' : 'grey'}
        onPress={() => onChange({ ...filter, downloads: !filter.downloads })}
      />
      <ActionSheet
        visible={choosing}
        title="Filter by user"
        onClose={() => setChoosing(false)}
        actions={choices.map(({ label, userId }) => ({ label, onPress: () => onChange({ ...filter, userId }) }))}
      />
    </View>
  );
}
