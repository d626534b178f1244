import type { Media, Side } from '@clinic-photos/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard, TextInput, View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SIDE_NAMES } from '@/format/media';
import { useColors } from '@/theme';
import type { Site } from '../plan/shot-set';
import { useRecentSites } from './useRecentSites';

const MAX_LENGTH = 100;
const SIDE_OPTIONS = (['left', 'right', 'none'] as const).map((value) => ({
  value,
  label: value === 'none' ? 'No side' : SIDE_NAMES[value],
}));

interface BodySiteFieldProps {
  site: Site;
  media: readonly Media[];
  onChange: (site: Partial<Site>) => void;
}

export function BodySiteField({ site: { bodySite, side }, media, onChange }: BodySiteFieldProps): ReactElement {
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const sideName = side ? SIDE_NAMES[side] : 'L/R';
  const recent = useRecentSites(media, open);

  function choose(site: Partial<Site>, isLastStep: boolean): void {
    onChange(site);
    if (isLastStep) setOpen(false);
  }

  return (
    <View className="flex-1">
      <View className="grow flex-row items-center rounded-card bg-surface pl-3 web:focus-within:ring-2 web:focus-within:ring-accent">
        <TextInput
          aria-label="Body site"
          placeholder="Body site"
          placeholderTextColor={colors.secondary}
          keyboardAppearance="dark"
          autoComplete="off"
          enterKeyHint="done"
          maxLength={MAX_LENGTH}
          value={bodySite}
          onChangeText={(text) => onChange({ bodySite: text })}
          className="min-h-11 min-w-0 flex-1 text-subhead text-label web:font-system"
        />
        <Touchable
          aria-label={`${sideName}: side and recent sites`}
          onPress={() => {
            Keyboard.dismiss();
            setOpen(true);
          }}
          className="min-h-11 min-w-11 flex-row items-center justify-end gap-1 pl-1 pr-3"
        >
          <Text variant="footnote" weight="semibold" color={side ? 'capture' : 'secondary'}>
            {sideName}
          </Text>
          <Icon name="chevron-down" size={16} color="secondary" />
        </Touchable>
      </View>
      <Sheet visible={open} title="Side and site" onClose={() => setOpen(false)}>
        <View className="gap-2 px-4 pb-2">
          <Text variant="footnote" color="secondary">
            The patient’s own left or right
          </Text>
          <SegmentedControl<Side | 'none'>
            label="Side"
            options={SIDE_OPTIONS}
            value={side ?? 'none'}
            onChange={(chosen) => choose({ side: chosen === 'none' ? null : chosen }, bodySite !== '')}
          />
          <Text variant="footnote" color="secondary" className="mt-2">
            {recent.length > 0 ? 'Recent sites' : 'Sites that you type are offered here next time.'}
          </Text>
          <View className="flex-row flex-wrap gap-2">
            {recent.map((site) => (
              <Button
                key={`${site.side} ${site.bodySite}`}
                label={site.side ? `${site.bodySite} · ${SIDE_NAMES[site.side]}` : site.bodySite}
                variant="grey"
                size="small"
                className="max-w-full"
                // A side chosen just now stays; one that came with the last site goes with it.
                onPress={() => choose({ bodySite: site.bodySite, side: site.side ?? (bodySite ? null : side) }, true)}
              />
            ))}
          </View>
        </View>
      </Sheet>
    </View>
  );
}
