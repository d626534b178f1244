import { catalogueOf, describeSite, isSameName } from '@clinic-photos/domain';
import type { ChartPhotos, Side } from '@clinic-photos/domain';
import type { Engine } from '@clinic-photos/sync';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard, TextInput, View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useEngine } from '@/engine';
import { SIDE_NAMES } from '@/format/media';
import { latestPatients, patientsWithUnsentFiles } from '@/screens/workstation/arrivals';
import { useColors } from '@/theme';
import { siteOf } from '../plan/opening';
import { chooseRecentSite, chooseSide, typeSite, waitingSide } from '../plan/plan';
import type { Site } from '../plan/shot-set';
import type { Planner } from '../usePlan';

const MAX_LENGTH = 100;
const CHARTS_READ = 12;
const OTHERS_OFFERED = 6;
const SIDE_OPTIONS = (['left', 'right', 'none'] as const).map((value) => ({
  value,
  label: value === 'none' ? 'No side' : SIDE_NAMES[value],
}));

async function latestSiteNames({ records, status }: Engine): Promise<string[]> {
  const unsent = new Set(patientsWithUnsentFiles(status.getState()));
  const latest = latestPatients(records.directory.getState().patients, unsent, CHARTS_READ);
  const charts = await Promise.all(latest.map(({ id }) => records.readChart(id)));
  return charts.flatMap((chart) =>
    catalogueOf(chart)
      .sites.flatMap(({ name, record }) => (record?.pin ? [] : name || []))
      .reverse(),
  );
}

/** This patient's sites, then names that the clinic has used lately. A side is never another patient's. */
function useRecentSites(chart: ChartPhotos, enabled: boolean): Site[] {
  const engine = useEngine();
  const { data = [] } = useQuery({
    queryKey: ['recent-sites'],
    queryFn: () => latestSiteNames(engine),
    enabled,
    gcTime: 0,
  });
  const own = catalogueOf(chart).sites.filter(({ name }) => name);
  const names = [...own.map(({ name }) => name), ...data];
  const others = data.filter((name, at) => names.findIndex((other) => isSameName(name, other)) === own.length + at);
  return [
    ...own.map(siteOf),
    ...others.slice(0, OTHERS_OFFERED).map((bodySite) => ({ bodySite, side: null, siteId: null })),
  ];
}

export function BodySiteField({ planner: { plan, sitting, act } }: { planner: Planner }): ReactElement {
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const { bodySite, side } = plan.set.site;
  const sideName = side ? SIDE_NAMES[side] : 'L/R';
  const recent = useRecentSites(sitting.chart, open);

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
          selectTextOnFocus
          value={bodySite}
          onChangeText={(text) => act(typeSite, text)}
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
            onChange={(chosen) => {
              act(chooseSide, chosen === 'none' ? null : chosen);
              if (bodySite !== '') setOpen(false);
            }}
          />
          <Text variant="footnote" color="secondary" className="mt-2">
            {recent.length > 0 ? 'Recent sites' : 'Sites that you type are offered here next time.'}
          </Text>
          <View className="flex-row flex-wrap gap-2">
            {recent.map((site) => (
              <Button
                key={`${site.siteId} ${site.side} ${site.bodySite}`}
                label={describeSite({
                  name: site.bodySite,
                  side: site.side ?? (site.siteId ? null : waitingSide(plan)),
                })}
                variant="grey"
                size="small"
                className="max-w-full"
                onPress={() => {
                  act(chooseRecentSite, site);
                  setOpen(false);
                }}
              />
            ))}
          </View>
        </View>
      </Sheet>
    </View>
  );
}
