import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import { useColors, type ColorName } from '@/components/theme';
import type { IconName } from '@/types/icon';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 22, color = 'icon' }: IconProps): ReactNode {
  const colors = useColors();

  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
