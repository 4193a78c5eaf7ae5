import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Chip } from '@/components/common/Chip';
import { ChipGroup } from '@/components/common/ChipGroup';

interface OptionGroupProps<Value extends string> {
  title: string;
  labels: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

export function OptionGroup<Value extends string>({
  title,
  labels,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={title}>
      <AppText variant="strong">{title}</AppText>
      <ChipGroup>
        {(Object.keys(labels) as Value[]).map((option) => (
          <Chip
            key={option}
            label={labels[option]}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
