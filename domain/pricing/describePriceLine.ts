import type { PriceLine } from '@/types/price';
import type { Formatter } from '@/utils/createFormatter';
import { formatCount } from '@/utils/formatCount';
import { getUnitSymbol, TOTAL_VOLUME_DECIMAL_COUNTS } from '@/utils/units';

import { sumAmounts } from './calculatePrice';

/**
 * Returns the calculation of `line`, one of `lines`, such as "20.0 m³ × €30.00". `formatter`
 * must have the unit system and currency that `line` was priced in.
 */
export function describePriceLine(
  line: PriceLine,
  lines: PriceLine[],
  formatter: Formatter,
): string {
  const { kind, quantity = 0, unitPrice = 0, floorCount = 0 } = line;
  const { formatMoney, formatNumber, unitSystem } = formatter;
  const precedingLines = lines.slice(0, lines.indexOf(line));
  const rate = formatter.formatRate(unitPrice);
  const volumeNumber = formatNumber(quantity, TOTAL_VOLUME_DECIMAL_COUNTS[unitSystem]);
  const volume = `${volumeNumber} ${getUnitSymbol('volume', unitSystem)}`;

  switch (kind) {
    case 'moving':
    case 'packing':
      return `${volume} × ${rate}`;
    case 'stairs':
      return `${volume} × ${rate} × ${formatCount(floorCount, 'floor')}`;
    case 'distance':
      return `${formatNumber(quantity)} ${getUnitSymbol('distance', unitSystem)} × ${rate}`;
    case 'extra':
      return `${formatNumber(quantity)} × ${rate}`;
    case 'discount':
      return `${formatter.formatPercent(quantity)} of ${formatMoney(sumAmounts(precedingLines))}`;
    case 'minimum':
      return `To the minimum of ${formatMoney(sumAmounts([...precedingLines, line]))}`;
  }
}
