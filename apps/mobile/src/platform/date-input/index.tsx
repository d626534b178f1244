import { calendarDateOf, localDate } from '@clinic-photos/domain';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { Keyboard, Platform, Pressable, Text, View } from 'react-native';
import { frameClasses } from './frame';
import type { DateInputProps } from './types';

/** The pickers deal in instants. Running them in UTC keeps the device's zone from moving the date. */
function noonUtc(date: string): Date {
  return new Date(`${date}T12:00:00Z`);
}

export function DateInput({ value, onChange, max, accessibilityLabel, invalid, onBlur }: DateInputProps): ReactElement {
  const [wheelsAreOpen, setWheelsAreOpen] = useState(false);
  const [today] = useState(() => localDate(Date.now()));
  const shownDate = value || today;
  const text = value ? dayjs(value).format('D MMM YYYY') : 'Choose a date';
  const picker = {
    mode: 'date',
    timeZoneName: 'UTC',
    value: noonUtc(shownDate),
    // Without a minimum, Android's picker stops at 1970 once it has a maximum.
    minimumDate: noonUtc('1900-01-01'),
    maximumDate: max ? noonUtc(max) : undefined,
  } as const;
  const choose = (_event: unknown, instant: Date): void => onChange(calendarDateOf(instant.toISOString()));

  function toggle(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...picker,
        startOnYearSelection: !value,
        onValueChange(event, instant) {
          choose(event, instant);
          onBlur?.();
        },
        onDismiss: onBlur,
      });
      return;
    }
    if (wheelsAreOpen) onBlur?.();
    // The wheels report only a turn, so the date that they start on could not otherwise be chosen.
    else if (!value) onChange(shownDate);
    setWheelsAreOpen(!wheelsAreOpen);
  }

  return (
    <View className={frameClasses(invalid)}>
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        aria-valuetext={text}
        aria-expanded={wheelsAreOpen}
        onPress={toggle}
        className="min-h-12 justify-center active:opacity-60"
      >
        <Text className={`text-body ${value ? 'text-label' : 'text-secondary'}`}>{text}</Text>
      </Pressable>
      {wheelsAreOpen && <DateTimePicker {...picker} testID="date-wheels" display="spinner" onValueChange={choose} />}
    </View>
  );
}
