import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Thumbnail } from '@/components/media/Thumbnail';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { cx, useColors } from '@/theme';
import { Guide } from '../guides/Guide';
import type { Slot } from '../plan/shot-set';

const TILE_PITCH = 54;
const TILES_KEPT_BEHIND = 2;
const STATE_NAMES = { open: 'not taken', saving: 'saving', taken: 'saved', failed: 'not saved' } as const;

/** A view's name, or a free shot's number. */
export function slotName(slot: Slot, slots: readonly Slot[]): string {
  return slot.view?.name ?? `Photo ${slots.filter(({ view }) => !view).indexOf(slot) + 1}`;
}

function TileFace({
  slot: { view, photo, state },
  current,
  flawed,
}: {
  slot: Slot;
  current: boolean;
  flawed: boolean;
}): ReactElement {
  const colors = useColors();
  const border = {
    open: 'border-transparent',
    saving: 'border-transparent',
    taken: 'border-capture',
    failed: 'border-danger',
  };
  return (
    <View
      className={cx(
        'h-12 w-12 items-center justify-center overflow-hidden rounded-thumb border-2 bg-surface',
        current ? 'border-white' : border[state],
      )}
    >
      {state === 'open' && view && <Guide viewId={view.id} small />}
      {state === 'taken' && photo && <Thumbnail media={photo} />}
      {state === 'saving' && <ActivityIndicator color={colors.secondary} aria-hidden />}
      {state === 'failed' && <Icon name="alert-circle" color="danger" />}
      {state === 'taken' && (
        <View className={cx('absolute right-0 top-0 rounded-bl-md px-0.5', flawed ? 'bg-warning' : 'bg-capture')}>
          <Icon name={flawed ? 'alert' : 'checkmark'} size={12} color="page" />
        </View>
      )}
    </View>
  );
}

interface ShotStripProps {
  slots: readonly Slot[];
  current: Slot | null;
  flawedIds?: ReadonlySet<string>;
  /** A column of named rows, where there is height for it. */
  tall?: boolean;
  onChoose: (slot: Slot) => void;
}

/** The set in order, scrolled to the current view or else to the latest shot. */
export function ShotStrip({ slots, current, flawedIds, tall = false, onChoose }: ShotStripProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const inView = current ? slots.indexOf(current) : slots.length - 1;
  useEffect(() => {
    const offset = Math.max(0, inView - TILES_KEPT_BEHIND) * TILE_PITCH;
    scroller.current?.scrollTo(tall ? { y: offset } : { x: offset });
  }, [inView, tall]);

  return (
    <ScrollView
      ref={scroller}
      horizontal={!tall}
      showsHorizontalScrollIndicator={false}
      className={tall ? 'flex-1' : 'shrink grow-0'}
    >
      {slots.map((slot) => (
        <Touchable
          key={slot.key}
          testID={`${slot.state}-shot`}
          aria-label={`${slotName(slot, slots)}, ${STATE_NAMES[slot.state]}${flawedIds?.has(slot.photo?.id ?? '') ? ', may need a retake' : ''}`}
          aria-current={slot === current}
          onPress={() => onChoose(slot)}
          className={tall ? 'mb-1.5 flex-row items-center gap-3' : 'mr-1.5'}
        >
          <TileFace slot={slot} current={slot === current} flawed={!!flawedIds?.has(slot.photo?.id ?? '')} />
          {tall && (
            <Text
              variant="callout"
              weight="medium"
              color={slot === current ? 'accent' : 'label'}
              numberOfLines={1}
              className="flex-1"
            >
              {slotName(slot, slots)}
            </Text>
          )}
        </Touchable>
      ))}
    </ScrollView>
  );
}
