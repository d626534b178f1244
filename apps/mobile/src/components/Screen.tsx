import { createContext, useCallback, useContext, useEffect, useLayoutEffect, useRef } from 'react';
import type { ReactElement, ReactNode, RefObject } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cx } from '@/theme';

export const COLUMNS = {
  form: 'w-full max-w-form self-center',
  readable: 'w-full max-w-readable self-center',
  wide: 'w-full max-w-wide self-center',
  full: 'w-full',
} as const;
export const GROUNDS = { page: 'bg-page', surface: 'bg-surface' } as const;

export interface ScreenShape {
  width: keyof typeof COLUMNS;
  background: keyof typeof GROUNDS;
}
export const USUAL_SHAPE: ScreenShape = { width: 'readable', background: 'page' };

/** Tells the frame, whose header then lines up with the screen's column and shares its ground. */
export const ReportShapeContext = createContext<((shape: ScreenShape) => void) | null>(null);

const ScrollContext = createContext<((part: View) => void) | null>(null);

/** Scrolls the view to the top on `wanted`, if a keyboard is up. The system makes room only for the field itself. */
export function useRoomBelow(wanted: boolean): RefObject<View | null> {
  const part = useRef<View>(null);
  const scrollToTop = useContext(ScrollContext);
  useEffect(() => {
    if (wanted && part.current && Keyboard.isVisible()) scrollToTop?.(part.current);
  }, [wanted, scrollToTop]);
  return part;
}

interface ScreenProps extends Partial<ScreenShape> {
  /** Leave it off where a list scrolls by itself. */
  scroll?: boolean;
  onScrollTo?: (offset: number) => void;
  /** Stays in place over the content. */
  overlay?: ReactNode;
  className?: string;
  children: ReactNode;
}

export function Screen({
  scroll = false,
  width = USUAL_SHAPE.width,
  background = USUAL_SHAPE.background,
  onScrollTo,
  overlay,
  className,
  children,
}: ScreenProps): ReactElement {
  const { bottom, left, right } = useSafeAreaInsets();
  const reportShape = useContext(ReportShapeContext);
  useLayoutEffect(() => reportShape?.({ width, background }), [reportShape, width, background]);

  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const scrollToTop = useCallback((part: View) => {
    if (content.current) part.measureLayout(content.current, (_x, y) => scroller.current?.scrollTo({ y }));
  }, []);

  const column = (
    <View ref={content} className={cx(scroll ? 'grow' : 'flex-1', COLUMNS[width], className)}>
      {children}
    </View>
  );
  return (
    <View className={cx('flex-1', GROUNDS[background])} style={{ paddingLeft: left, paddingRight: right }}>
      {scroll ? (
        <ScrollView
          ref={scroller}
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          onScroll={onScrollTo && (({ nativeEvent }) => onScrollTo(nativeEvent.contentOffset.y))}
          scrollEventThrottle={100}
          contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom }}
        >
          <ScrollContext value={scrollToTop}>{column}</ScrollContext>
        </ScrollView>
      ) : (
        column
      )}
      {overlay}
    </View>
  );
}
