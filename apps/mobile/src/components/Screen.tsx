import { createContext, useContext, useLayoutEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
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

  const column = <View className={cx(scroll ? 'grow' : 'flex-1', COLUMNS[width], className)}>{children}</View>;
  return (
    <View className={cx('flex-1', GROUNDS[background])} style={{ paddingLeft: left, paddingRight: right }}>
      {scroll ? (
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          onScroll={onScrollTo && (({ nativeEvent }) => onScrollTo(nativeEvent.contentOffset.y))}
          scrollEventThrottle={100}
          contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom }}
        >
          {column}
        </ScrollView>
      ) : (
        column
      )}
      {overlay}
    </View>
  );
}
