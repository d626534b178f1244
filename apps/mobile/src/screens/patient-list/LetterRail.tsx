import { memo, useRef } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { GestureResponderEvent } from 'react-native';
import { FLOATING_PILL_CLEARANCE } from '@/components/Pill';
import { Text } from '@/components/Text';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { haptic } from '@/platform/haptics';
import { LETTERS } from './letter-sections';

const Letters = memo(function Letters(): ReactElement[] {
  return LETTERS.map((letter) => (
    <View key={letter} className="pointer-events-none flex-1 items-center justify-center">
      <Text variant="caption2" color="accent" weight="semibold" allowFontScaling={false}>
        {letter}
      </Text>
    </View>
  ));
});

/** Tap or drag to reach a letter. Screen readers and keyboards use the search field instead. */
export function LetterRail({ onLetter }: { onLetter: (letter: string) => void }): ReactElement {
  const [size, onLayout] = useLayoutSize();
  const touch = useRef<{ railTop: number; letter?: string }>({ railTop: 0 });

  function follow({ nativeEvent }: GestureResponderEvent): void {
    if (!size) return;
    const letter = LETTERS[Math.floor(((nativeEvent.pageY - touch.current.railTop) / size.height) * LETTERS.length)];
    if (!letter || letter === touch.current.letter) return;
    touch.current.letter = letter;
    haptic('light');
    onLetter(letter);
  }

  function begin(event: GestureResponderEvent): void {
    touch.current = { railTop: event.nativeEvent.pageY - event.nativeEvent.locationY };
    follow(event);
  }

  return (
    <View aria-hidden className="absolute right-0 top-0 w-7 justify-center" style={{ bottom: FLOATING_PILL_CLEARANCE }}>
      <View
        testID="letter-rail"
        className="max-h-[460px] flex-1 web:cursor-pointer web:touch-none web:select-none"
        hitSlop={{ left: 16 }}
        onLayout={onLayout}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={begin}
        onResponderMove={follow}
      >
        <Letters />
      </View>
    </View>
  );
}
