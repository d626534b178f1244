import { MAX_NOTE_LENGTH, pointNumbers } from '@clinic-photos/domain';
import type { ReactElement, ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { MarkChip } from '@/components/annotations/MarkRow';
import { markName } from '@/components/annotations/words';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { cx, useColors } from '@/theme';
import { COLORS, TOOLS, WIDTHS } from './tools';
import { isWordless } from './useEditing';
import type { Editing } from './useEditing';

interface SwatchProps {
  name: string;
  chosen: boolean;
  onPress: () => void;
  children: ReactNode;
}

function Swatch({ name, chosen, onPress, children }: SwatchProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={chosen}
      onPress={onPress}
      className="h-11 w-11 shrink items-center justify-center rounded-full"
    >
      <View
        className={cx(
          'h-9 w-9 items-center justify-center rounded-full border-2',
          chosen ? 'border-label' : 'border-transparent',
        )}
      >
        {children}
      </View>
    </Touchable>
  );
}

export function ColorRow({ editing }: { editing: Editing }): ReactElement {
  return (
    <View role="radiogroup" aria-label="Colour" className="flex-row justify-between">
      {Object.entries(COLORS).map(([name, color]) => (
        <Swatch key={name} name={name} chosen={color === editing.color} onPress={() => editing.setPen({ color })}>
          <View className="h-7 w-7 rounded-full border border-white/40" style={{ backgroundColor: color }} />
        </Swatch>
      ))}
    </View>
  );
}

function WidthRow({ editing }: { editing: Editing }): ReactElement {
  return (
    <View role="radiogroup" aria-label="Pen width" className="flex-1 flex-row justify-center gap-2">
      {Object.entries(WIDTHS).map(([name, width], step) => (
        <Swatch key={name} name={name} chosen={width === editing.width} onPress={() => editing.setPen({ width })}>
          <View className="w-5 -rotate-45 rounded-full bg-label" style={{ height: 2 + step * 2.5 }} />
        </Swatch>
      ))}
    </View>
  );
}

/** The selected mark's note or width, or what the tool does. Its height holds, so the photo never jumps under a finger. */
export function MarkOptions({ editing }: { editing: Editing }): ReactElement {
  const { items, selected, tool } = editing;
  const colors = useColors();
  const item = selected === null ? undefined : items[selected];
  if (selected === null || !item) {
    return (
      <View className="min-h-12 flex-row items-center">
        {tool === 'stroke' ? (
          <WidthRow editing={editing} />
        ) : (
          <Text variant="footnote" color="secondary" className="flex-1 text-center">
            {TOOLS.find(({ value }) => value === tool)?.hint}
          </Text>
        )}
      </View>
    );
  }

  const number = pointNumbers(items)[selected];
  const name = markName(item, number);
  const isLabel = item.type === 'label';
  const lastNote = items.filter(({ type, text }) => type === item.type && text?.trim()).at(-1)?.text;
  return (
    <View className="min-h-12 flex-row items-center gap-2 pl-1">
      <MarkChip item={item} number={number} />
      {item.type === 'stroke' ? (
        <WidthRow editing={editing} />
      ) : (
        <TextInput
          key={`${selected} ${item.x} ${item.y}`}
          aria-label={isLabel ? 'Label text' : `Note for ${name.toLowerCase()}`}
          placeholder={isLabel ? 'Label text' : 'Note (optional)'}
          placeholderTextColor={colors.secondary}
          value={item.text ?? ''}
          onChangeText={(text) => editing.change(selected, { text })}
          onSubmitEditing={() => editing.select(null)}
          autoFocus={isWordless(item) || editing.awaitsNote}
          maxLength={MAX_NOTE_LENGTH}
          autoComplete="off"
          returnKeyType="done"
          className="min-h-11 min-w-0 flex-1 rounded-card border border-outline bg-surface px-3 text-body text-label web:font-system"
        />
      )}
      {!!lastNote && !item.text && (
        <Button
          label="Same note"
          aria-label={`Same note: ${lastNote}`}
          variant="tinted"
          size="small"
          onPress={() => editing.change(selected, { text: lastNote })}
        />
      )}
      <IconButton icon="trash-outline" label={`Remove ${name.toLowerCase()}`} color="danger" onPress={editing.remove} />
    </View>
  );
}
