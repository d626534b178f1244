import { describeSite } from '@clinic-photos/domain';
import type { ChartSite } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';

const MOST_OFFERED = 30;

interface SiteChipsProps {
  label: string;
  sites: readonly ChartSite[];
  onChoose: (site: ChartSite) => void;
}

/** A patient's sites, which fill in a form's name and side with one tap. */
export function SiteChips({ label, sites, onChoose }: SiteChipsProps): ReactElement | null {
  if (sites.length === 0) return null;
  return (
    <Field label={label}>
      <View className="flex-row flex-wrap gap-2">
        {sites.slice(0, MOST_OFFERED).map((site) => (
          <Button
            key={site.key}
            label={describeSite(site)}
            variant="grey"
            size="small"
            className="max-w-full"
            onPress={() => onChoose(site)}
          />
        ))}
      </View>
    </Field>
  );
}
