import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { formatCount } from '@/format/numbers';
import { cx } from '@/theme';
import type { ShotSet } from '../useShotSet';
import { slotName } from './ShotStrip';

interface Wording {
  title: string;
  line: string;
  action?: { label: string; run: () => void };
}

function wordingOf(set: ShotSet, onReview: () => void): Wording {
  const { slots, current, before, advance } = set;
  const views = slots.filter(({ view }) => view);
  const taken = (among: typeof slots): number => among.filter(({ state }) => state === 'taken').length;
  if (current && (current.photo || current.state === 'saving')) {
    const title = `Retake: ${slotName(current, slots)}`;
    return {
      title,
      line: current.view?.instruction || 'The earlier shot is kept',
      action: { label: 'Cancel', run: advance },
    };
  }
  if (current?.view) {
    const title = `${current.view.name} · ${views.indexOf(current) + 1} of ${views.length}`;
    return { title, line: current.view.instruction, action: { label: 'Skip', run: advance } };
  }
  if (views.length > 0) {
    const title = `${taken(views)} of ${formatCount(views.length, 'view')} saved`;
    const action = taken(slots) > 0 ? { label: 'Review', run: onReview } : undefined;
    return { title, line: 'Further shots are kept as extras', action };
  }
  const line = taken(slots) > 0 ? `${formatCount(taken(slots), 'photo')} saved` : 'Nothing goes to the gallery';
  return before
    ? { title: 'Match the earlier photo', line, action: { label: 'Stop', run: set.stopMatching } }
    : { title: 'Free shooting', line };
}

/** What the shutter will do next. */
export function Prompt({
  set,
  onReview,
  className,
}: {
  set: ShotSet;
  onReview: () => void;
  className?: string;
}): ReactElement {
  const { title, line, action } = wordingOf(set, onReview);
  return (
    <View testID="prompt" className={cx('min-h-11 flex-row items-center gap-1', className)}>
      <View aria-live="polite" className="flex-1">
        <Text variant="subhead" weight="semibold" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={2}>
          {line}
        </Text>
      </View>
      {action && <Button label={action.label} variant="plain" size="small" className="-mr-3" onPress={action.run} />}
    </View>
  );
}
