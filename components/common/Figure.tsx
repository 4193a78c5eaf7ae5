import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import type { ColorName, TextVariant } from '@/components/theme';

import { AppText } from './AppText';

interface FigureProps extends ViewProps {
  label: string;
  value: ReactNode;
  variant?: TextVariant;
  labelColor?: ColorName;
  valueColor?: ColorName;
}

/** A numeric value below its caption. */
export function Figure({
  label,
  value,
  variant = 'title',
  labelColor = 'textSecondary',
  valueColor,
  ...viewProps
}: FigureProps): ReactNode {
  return (
    <View {...viewProps}>
      <AppText variant="caption" color={labelColor}>
        {label}
      </AppText>
      <AppText variant={variant} color={valueColor} isNumeric>
        {value}
      </AppText>
    </View>
  );
}
