import type { AuditAction, User } from '@clinic-photos/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionSheet } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { SearchField } from '@/components/SearchField';
import { ACTION_NAMES } from './audit-wording';
import type { AuditFilter } from './queries';

interface ChoiceProps<Value extends string> {
  title: string;
  icon: IconName;
  /** What a blank value is called. */
  all: string;
  options: readonly { value: Value; name: string; detail?: string }[];
  value: Value | '';
  onChange: (value: Value | '') => void;
}

function Choice<Value extends string>({
  title,
  icon,
  all,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const chosen = options.find((option) => option.value === value)?.name ?? all;
  return (
    <>
      <Button
        label={chosen}
        aria-label={`${title}: ${chosen}`}
        icon={icon}
        size="small"
        variant={value ? 'tinted' : 'grey'}
        className="max-w-full"
        onPress={() => setChoosing(true)}
      />
      <ActionSheet
        visible={choosing}
        title={title}
        onClose={() => setChoosing(false)}
        actions={[
          { label: all, onPress: () => onChange('') },
          ...options.map((option) => ({
            label: option.detail ? `${option.name} (${option.detail})` : option.name,
            onPress: () => onChange(option.value),
          })),
        ]}
      />
    </>
  );
}

const ACTIONS = Object.entries(ACTION_NAMES).map(([value, name]) => ({ value: value as AuditAction, name }));

interface AuditFiltersProps {
  filter: AuditFilter;
  staff: readonly User[];
  onChange: (filter: AuditFilter) => void;
}

export function AuditFilters({ filter, staff, onChange }: AuditFiltersProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <SearchField
        label="Filter by MRN"
        value={filter.mrn}
        onChangeText={(mrn) => onChange({ ...filter, mrn })}
        className="shrink grow basis-72"
      />
      <Choice
        title="Filter by user"
        icon="person-outline"
        all="All staff"
        // The address tells namesakes apart.
        options={staff.map(({ id, displayName, email }) => ({ value: id, name: displayName, detail: email }))}
        value={filter.userId}
        onChange={(userId) => onChange({ ...filter, userId })}
      />
      <Choice
        title="Filter by action"
        icon="funnel-outline"
        all="All actions"
        options={ACTIONS}
        value={filter.action}
        onChange={(action) => onChange({ ...filter, action })}
      />
      {!filter.action && (
        <Button
          label="Downloads"
          role="checkbox"
          aria-checked={filter.downloads}
          icon={filter.downloads ? 'checkbox' : 'square-outline'}
          size="small"
          variant={filter.downloads ? 'tinted' : 'grey'}
          onPress={() => onChange({ ...filter, downloads: !filter.downloads })}
        />
      )}
    </View>
  );
}
