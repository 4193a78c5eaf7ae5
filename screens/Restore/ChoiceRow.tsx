import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow, type ListRowProps } from '@/components/common/ListRow';
import { SegmentedControl } from '@/components/fields/SegmentedControl';

export const SOURCE_OPTIONS = [
  { value: 'phone', label: 'Keep mine' },
  { value: 'file', label: 'Use the file’s' },
] as const;

interface ChoiceRowProps<Value extends string> extends Pick<
  ListRowProps,
  'icon' | 'title' | 'subtitle'
> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function ChoiceRow<Value extends string>({
  options,
  value,
  onChange,
  ...rowProps
}: ChoiceRowProps<Value>): ReactNode {
  return (
    <View>
      <ListRow {...rowProps} />
      <View style={styles.control}>
        <SegmentedControl
          label={rowProps.title}
          options={options}
          value={value}
          onChange={onChange}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: 14, paddingBottom: 14 },
});
