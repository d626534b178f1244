import { describeSite } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { formatCount } from '@/format/numbers';
import type { MapControl } from '../map/useLesionMap';
import { advance, nextDueSite, startNewSet } from '../plan/plan';
import type { Slot } from '../plan/shot-set';
import type { Planner } from '../usePlan';
import { slotName } from './ShotStrip';

interface Wording {
  title: string;
  line: string;
  action?: { label: string; run: () => void };
}

interface PromptProps {
  planner: Planner;
  map: MapControl;
  siteName: string;
}

const countTaken = (slots: readonly Slot[]): number => slots.filter(({ state }) => state === 'taken').length;

function mapWording(map: MapControl): Wording | null {
  if (map.awaitsOverview) return { title: 'Overview', line: 'The whole region, with every lesion in it' };
  if (map.movedPin)
    return {
      title: `Move pin ${map.movedPin}`,
      line: 'Tap where it belongs',
      action: { label: 'Cancel', run: map.close },
    };
  if (!map.isOpen) return null;
  return {
    title: 'Tap a lesion to number it',
    line: 'Its close-up comes next',
    action: { label: 'New overview', run: map.startOverview },
  };
}

function wordingOf({ planner: { plan, sitting, slots, current, act }, map, siteName }: PromptProps): Wording {
  const views = slots.filter(({ view }) => view);
  const moveOn = (): void => act(advance);
  const at = (words: string): string => [siteName, words].filter(Boolean).join(' · ');
  if (current && (current.photo || current.state === 'saving')) {
    const line = current.view?.instruction || 'The earlier shot is kept';
    return { title: `Retake: ${slotName(current, slots)}`, line, action: { label: 'Cancel', run: moveOn } };
  }
  if (current?.view) {
    const { name, instruction } = current.view;
    const title = views.length > 1 ? `${name} · ${views.indexOf(current) + 1} of ${views.length}` : at(name);
    return {
      title,
      line: instruction,
      action: map.movePin ? { label: 'Move pin', run: map.movePin } : { label: 'Skip', run: moveOn },
    };
  }
  const due = nextDueSite(sitting, plan);
  const taken = countTaken(slots);
  const next = due && { label: `Next: ${describeSite(due)}`, run: () => map.goTo(due) };
  if (views.length > 0) {
    const title = `${countTaken(views)} of ${formatCount(views.length, 'view')} saved`;
    return {
      title,
      line: 'Further shots are kept as extras',
      action: next ?? { label: 'New set', run: () => act(startNewSet) },
    };
  }
  if (taken === 0) return { title: at('Ready'), line: 'Take any photos, or choose a shot list' };
  return {
    title: `${formatCount(taken, 'photo')} saved`,
    line: siteName || 'No site named',
    action: next ?? undefined,
  };
}

/** What the shutter will do next. */
export function Prompt(props: PromptProps): ReactElement {
  const { title, line, action } = mapWording(props.map) ?? wordingOf(props);
  return (
    <View testID="prompt" className="min-h-11 flex-row items-center gap-2">
      <View aria-live="polite" className="flex-1">
        <Text variant="headline" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={2}>
          {line}
        </Text>
      </View>
      {action && (
        <Button label={action.label} variant="tinted" size="small" className="max-w-[48%]" onPress={action.run} />
      )}
    </View>
  );
}
