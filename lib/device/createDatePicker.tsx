import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet, useColorScheme } from 'react-native';

import { LIGHT_COLORS } from '@/data/palette';
import type { DatePicker, DatePickerProps } from '@/types/services';
import { toCalendarDate, toLocalNoon } from '@/utils/dates';

import { ignoreRejection } from './ignoreRejection';

function InlineDatePicker({ date, onSelect }: DatePickerProps): ReactElement {
  const isDark = useColorScheme() === 'dark';

  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={toLocalNoon(date)}
      onValueChange={(_event, value) => onSelect(toCalendarDate(value))}
      accentColor={isDark ? LIGHT_COLORS.accent : LIGHT_COLORS.primary}
      style={styles.inlinePicker}
    />
  );
}

/** The package's own component reopens the dialog whenever a callback prop changes. */
function DialogDatePicker({ date, onSelect, onDismiss }: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalNoon(date),
      onValueChange: (_event, value) => onSelect(toCalendarDate(value)),
      onDismiss,
      onError: onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => ignoreRejection(DateTimePickerAndroid.dismiss('date'));
  }, []);

  return null;
}

export function createDatePicker(): DatePicker {
  return Platform.OS === 'ios'
    ? { presentation: 'inline', Picker: InlineDatePicker }
    : { presentation: 'dialog', Picker: DialogDatePicker };
}

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
});
