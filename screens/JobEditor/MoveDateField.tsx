import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { useFormatter } from '@/components/format/useFormatter';
import { Sheet } from '@/components/sheets/Sheet';
import { SPACING } from '@/components/theme';
import { useServices } from '@/hooks/useServices';
import { toCalendarDate } from '@/utils/dates';

import { SelectField } from './SelectField';

interface MoveDateFieldProps {
  date: string | null;
  onChange(date: string | null): void;
}

export function MoveDateField({ date, onChange }: MoveDateFieldProps): ReactNode {
  const { clock, datePicker } = useServices();
  const { formatDate } = useFormatter();
  /** The date that the open picker shows, or null while it is closed. */
  const [pickerDate, setPickerDate] = useState<string | null>(null);

  function openPicker(): void {
    Keyboard.dismiss();
    setPickerDate(date ?? toCalendarDate(clock.getNow()));
  }

  function closePicker(): void {
    setPickerDate(null);
  }

  function saveDate(newDate: string | null): void {
    closePicker();
    onChange(newDate);
  }

  return (
    <View style={styles.row}>
      <SelectField
        label="Move date"
        icon="calendar-blank-outline"
        value={date && formatDate(date, 'long')}
        onPress={openPicker}
      />
      {date && (
        <IconButton
          icon="close"
          label="Clear move date"
          color="textSecondary"
          onPress={() => onChange(null)}
        />
      )}
      {pickerDate && datePicker.presentation === 'dialog' && (
        <datePicker.Picker date={pickerDate} onSelect={saveDate} onDismiss={closePicker} />
      )}
      {pickerDate && datePicker.presentation === 'inline' && (
        <Sheet title="Move date" onClose={closePicker}>
          <datePicker.Picker date={pickerDate} onSelect={setPickerDate} onDismiss={closePicker} />
          <View style={styles.row}>
            <Button variant="secondary" label="Clear" onPress={() => saveDate(null)} />
            <Button label="Set date" onPress={() => saveDate(pickerDate)} fillsRow />
          </View>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
