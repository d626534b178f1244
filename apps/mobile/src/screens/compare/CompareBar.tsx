import { describeAlignment, SIZES_MATCHED } from '@clinic-photos/domain';
import type { CompareMode, Pair, Sizing } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { PressableProps } from 'react-native';
import { ActionSheet } from '@/components/ActionSheet';
import { offered } from '@/components/chart/actions';
import { Icon } from '@/components/Icon';
import type { IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { haptic } from '@/platform/haptics';
import { setTooltip } from '@/platform/page';
import { cx } from '@/theme';
import { MODES } from './captions';
import type { Alignment, AlignmentState } from './useAlignment';
import type { ComparedAnnotations } from './useComparedAnnotations';

const STATE_WORDS: Record<Exclude<AlignmentState, 'on'>, string> = {
  off: 'As taken',
  searching: 'Aligning…',
  noMatch: 'No sure match was found',
  offline: 'Offline, so not aligned yet',
  uploading: 'Aligns once uploaded',
  failed: 'The server could not align these',
};

const SIZING_WORDS: Record<Sizing, string> = {
  unscaled: 'Aligned, not scaled',
  face: 'Aligned on the face',
  ruler: 'Aligned to the rulers’ scale',
  matched: 'Aligned and scaled',
};

/** Below this width the pill has room only for its icons. */
const WORDS_FROM_WIDTH = 360;

export function alignmentWords({ state, aligned }: Alignment): string {
  return state === 'on' ? SIZING_WORDS[aligned?.sizing ?? 'unscaled'] : STATE_WORDS[state];
}

const hasNothingToGive = ({ state }: Alignment): boolean => ['noMatch', 'offline', 'uploading'].includes(state);

/** One tap turns it off or on. Where the server has nothing to give, the tap leads to aligning by hand. */
export function toggleAlignment(alignment: Alignment, onByHand: () => void): void {
  if (!hasNothingToGive(alignment)) alignment.setOn(alignment.state === 'off' || alignment.state === 'failed');
  else if (alignment.possible) onByHand();
}

/** What the pill and the keys change. */
export interface CompareControls {
  mode: CompareMode;
  setMode: (mode: CompareMode) => void;
  alignment: Alignment;
  alignByHand: () => void;
  /** Null where nothing is cut off. */
  wholePhotos: boolean | null;
  setWholePhotos: (whole: boolean) => void;
  annotations: ComparedAnnotations;
  swap: () => void;
}

interface ToolProps extends Pick<PressableProps, 'role' | 'disabled'> {
  icon: IconName;
  word: string | null;
  name: string;
  on?: boolean;
  onPress: () => void;
}

function Tool({
  icon,
  word,
  name,
  on,
  onPress,
  role = on === undefined ? 'button' : 'switch',
  disabled,
}: ToolProps): ReactElement {
  const color = on ? 'accent' : 'label';
  return (
    <Touchable
      ref={(control) => setTooltip(control, name)}
      role={role}
      aria-label={name}
      aria-checked={on}
      disabled={disabled}
      onPress={() => {
        haptic('light');
        onPress();
      }}
      className={cx(
        'min-h-11 min-w-11 shrink items-center justify-center gap-0.5 rounded-card',
        !!word && 'px-1 py-1.5 wide:px-3',
        disabled && 'opacity-40',
      )}
    >
      <Icon name={icon} size={22} color={color} />
      {!!word && (
        <Text
          variant="caption2"
          weight={on ? 'semibold' : 'regular'}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {word}
        </Text>
      )}
    </Touchable>
  );
}

interface CompareBarProps {
  controls: CompareControls;
  upright: boolean;
  onMore: () => void;
}

/** The one pill: the mode, and what is switched on. */
export function CompareBar({ controls, upright, onMore }: CompareBarProps): ReactElement {
  const { mode, setMode, alignment, alignByHand, wholePhotos, setWholePhotos, annotations } = controls;
  const worded = useWindowDimensions().width >= WORDS_FROM_WIDTH && !upright;
  const word = (text: string): string | null => (worded ? text : null);
  const aligned = alignment.state === 'on';
  const align = hasNothingToGive(alignment)
    ? { name: 'Align by hand', word: word('By hand'), icon: 'hand-left-outline' as const }
    : { name: aligned ? 'Aligned' : 'Align', word: word('Align'), icon: 'scan-outline' as const, on: aligned };
  return (
    <View
      className={cx(
        'max-w-[98%] shrink self-center rounded-full border border-white/10 bg-surface',
        upright ? 'py-1' : 'flex-row px-2',
      )}
    >
      <View
        role="radiogroup"
        aria-label="Mode"
        className={cx('border-divider', upright ? 'border-b' : 'flex-row border-r pr-0.5')}
      >
        {MODES.map(({ value, label, icon }) => (
          <Tool
            key={value}
            role="radio"
            icon={icon}
            word={word(label)}
            name={label}
            on={value === mode}
            onPress={() => setMode(value)}
          />
        ))}
      </View>
      <Tool {...align} disabled={!alignment.possible} onPress={() => toggleAlignment(alignment, alignByHand)} />
      {wholePhotos !== null && (
        <Tool
          icon="expand-outline"
          word={word('Whole')}
          name="Whole photos"
          on={wholePhotos}
          onPress={() => setWholePhotos(!wholePhotos)}
        />
      )}
      {annotations.any && (
        <Tool
          icon={annotations.on ? 'eye-outline' : 'eye-off-outline'}
          word={word('Marks')}
          name="Annotations"
          on={annotations.on}
          onPress={() => annotations.setOn(!annotations.on)}
        />
      )}
      <Tool icon="ellipsis-horizontal" word={word('More')} name="More" onPress={onMore} />
    </View>
  );
}

interface MoreSheetProps {
  visible: boolean;
  controls: CompareControls;
  pair: Pair;
  onClose: () => void;
}

export function MoreSheet({
  controls: { alignment, alignByHand, swap },
  pair,
  ...sheet
}: MoreSheetProps): ReactElement {
  const { aligned, possible, setMatchSizes } = alignment;
  const sizing = aligned?.sizing;
  return (
    <ActionSheet
      {...sheet}
      title="Compare"
      actions={offered([
        possible && { label: 'Align by hand', icon: 'hand-left-outline', onPress: alignByHand },
        (sizing === 'unscaled' || sizing === 'ruler') && {
          label: 'Match sizes',
          icon: 'resize-outline',
          onPress: () => setMatchSizes(true),
        },
        sizing === 'matched' && {
          label: 'Stop matching sizes',
          icon: 'resize-outline',
          onPress: () => setMatchSizes(false),
        },
        { label: 'Swap the photos', icon: 'swap-horizontal', onPress: swap },
      ])}
    >
      <Text variant="footnote" color="secondary" className="px-4 pb-2">
        {`${aligned ? describeAlignment(aligned, pair) : 'The photos are shown as they were taken.'} The originals never change.`}
      </Text>
    </ActionSheet>
  );
}

export const sizeWarning = ({ aligned }: Alignment): string | null =>
  aligned?.sizing === 'matched' ? SIZES_MATCHED : null;
