import { describeAlignment } from '@clinic-photos/domain';
import type { Pair } from '@clinic-photos/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { originalSize } from './geometry';
import type { Alignment, AlignmentState } from './useAlignment';

const EXPLANATIONS: Record<Exclude<AlignmentState, 'on'>, string> = {
  off: 'The photos are shown as they were taken.',
  searching: 'Looking for a match…',
  noMatch: 'No sure match was found. Align by landmarks instead.',
  offline: 'Offline. You can still align by landmarks.',
  uploading: 'It aligns once both photos are uploaded, or by landmarks.',
  failed: 'The server could not align these. Try again, or use landmarks.',
};

/** One tap turns it off or on. Where the server has nothing to give, the tap leads to landmarks. */
export function toggleAlignment({ state, possible, setOn }: Alignment, onLandmarks: () => void): void {
  if (state === 'on' || state === 'searching') setOn(false);
  else if (state === 'off' || state === 'failed') setOn(true);
  else if (possible) onLandmarks();
}

interface AlignmentControlProps {
  alignment: Alignment;
  pair: Pair;
  onLandmarks: () => void;
  /** Ends the row of buttons. */
  children: ReactNode;
}

export function AlignmentControl({ alignment, pair, onLandmarks, children }: AlignmentControlProps): ReactElement {
  const { aligned, state, possible } = alignment;
  const explanation = aligned
    ? describeAlignment(aligned, originalSize(pair.after), originalSize(pair.before))
    : state !== 'on' && EXPLANATIONS[state];
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap gap-2">
        <Button
          role="switch"
          aria-checked={state === 'on'}
          label={state === 'on' ? 'Aligned' : 'Align'}
          icon={state === 'on' ? 'checkmark-circle' : 'scan-outline'}
          variant={state === 'on' ? 'tinted' : 'grey'}
          size="small"
          className="grow basis-0"
          disabled={!possible}
          onPress={() => toggleAlignment(alignment, onLandmarks)}
        />
        <Button
          label="Landmarks"
          icon="locate-outline"
          variant="grey"
          size="small"
          className="grow basis-0"
          disabled={!possible}
          onPress={onLandmarks}
        />
        {aligned && aligned.sizing !== 'face' && (
          <Button
            role="switch"
            aria-checked={aligned.sizing === 'matched'}
            label="Match sizes"
            variant={aligned.sizing === 'matched' ? 'tinted' : 'grey'}
            size="small"
            onPress={() => alignment.setMatchSizes(aligned.sizing !== 'matched')}
          />
        )}
        {children}
      </View>
      <Text role="status" variant="caption" color="secondary" className="text-center">
        {explanation}
      </Text>
    </View>
  );
}
