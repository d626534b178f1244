import { useState } from 'react';
import type { ReactElement } from 'react';
import { Field } from '@/components/Field';
import type { FieldProps } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';

export interface Choice {
  value: string;
  label: string;
  detail?: string;
}

interface ChoiceFieldProps extends FieldProps {
  options: readonly Choice[];
  value: string;
  onChange: (value: string) => void;
}

/** One of more choices than fit side by side. */
export function ChoiceField({ options, value, onChange, ...field }: ChoiceFieldProps): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const title = chosen?.label ?? 'Choose';
  return (
    <Field {...field}>
      <ListRow
        title={title}
        subtitle={chosen?.detail}
        accessibilityLabel={`${field.label}: ${[title, chosen?.detail].filter(Boolean).join(' ')}`}
        trailing={<Icon name="chevron-down" size={16} color="secondary" />}
        onPress={() => setOpen(true)}
        className="rounded-card border border-outline bg-surface"
      />
      <Sheet visible={open} title={field.label} onClose={() => setOpen(false)}>
        {options.map((option) => (
          <ListRow
            key={option.value}
            title={option.label}
            subtitle={option.detail}
            trailing={option === chosen && <Icon name="checkmark" color="accent" />}
            divider={option !== options.at(-1)}
            onPress={() => {
              onChange(option.value);
              setOpen(false);
            }}
          />
        ))}
      </Sheet>
    </Field>
  );
}
