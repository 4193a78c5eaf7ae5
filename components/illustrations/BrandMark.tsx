import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

import { Block } from './Block';

export function BrandMark({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
      <Block origin={[0, 0, 0]} size={[50, 50, 50]} material="carton" />
    </Svg>
  );
}
