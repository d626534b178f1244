import { describeSite } from '@clinic-photos/domain';
import type { ChartSite } from '@clinic-photos/domain';
import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { cx } from '@/theme';
import { dueSites } from '../plan/plan';
import type { Planner } from '../usePlan';

/** Leaves some of the site before in sight. */
const LEAD = 64;

/** The episode's sites, ticked off as they are shot. With one site there is nothing to list. */
export function DueSites({
  planner,
  onChoose,
}: {
  planner: Planner;
  onChoose: (site: ChartSite) => void;
}): ReactElement | null {
  const sites = dueSites(planner.sitting, planner.plan);
  const scroller = useRef<ScrollView>(null);
  const offsets = useRef(new Map<string, number>());
  const currentKey = sites.find(({ current }) => current)?.site.key ?? '';
  useEffect(() => {
    const x = offsets.current.get(currentKey);
    if (x !== undefined) scroller.current?.scrollTo({ x: Math.max(0, x - LEAD) });
  }, [currentKey]);

  if (sites.length < 2) return null;
  return (
    <ScrollView ref={scroller} testID="due-sites" horizontal showsHorizontalScrollIndicator={false} className="grow-0">
      {sites.map(({ site, done, current }) => (
        <Touchable
          key={site.key}
          aria-label={`${describeSite(site)}, ${done ? 'done' : 'due'}`}
          aria-current={current}
          onLayout={({ nativeEvent }) => offsets.current.set(site.key, nativeEvent.layout.x)}
          onPress={() => onChoose(site)}
          className={cx(
            'mr-1.5 min-h-11 flex-row items-center gap-1 rounded-full border-2 bg-surface pl-2 pr-3',
            current ? 'border-white' : 'border-transparent',
          )}
        >
          <Icon name={done ? 'checkmark-circle' : 'ellipse-outline'} size={20} color={done ? 'capture' : 'secondary'} />
          <Text variant="subhead" weight="medium" numberOfLines={1} className="max-w-40">
            {site.record?.pin && site.name === `Lesion ${site.record.pin.number}`
              ? site.record.pin.number
              : describeSite(site)}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}
