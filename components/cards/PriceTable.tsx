import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useFormatter } from '@/components/format/useFormatter';
import { createStyles, SPACING, type TextVariant } from '@/components/theme';
import { describePriceLine } from '@/domain/pricing/describePriceLine';
import { getTaxLabel } from '@/domain/pricing/getTaxLabel';
import type { Price } from '@/types/price';

interface PriceTableProps {
  price: Price;
  taxName: string;
  taxPct: number;
}

export function PriceTable({ price, taxName, taxPct }: PriceTableProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();

  return (
    <View style={styles.table}>
      {price.lines.map((line, index) => (
        <AmountRow
          key={index}
          label={line.label}
          detail={describePriceLine(line, price.lines, formatter)}
          amount={line.amount}
        />
      ))}
      <View style={styles.divider} />
      <AmountRow label="Subtotal" amount={price.subtotal} />
      <AmountRow
        label={`${getTaxLabel(taxName)} ${formatter.formatPercent(taxPct)}`}
        amount={price.tax}
      />
      <View style={styles.divider} />
      <AmountRow label="Total" amount={price.total} variant="title" />
    </View>
  );
}

interface AmountRowProps {
  label: string;
  detail?: string;
  amount: number;
  variant?: TextVariant;
}

function AmountRow({ label, detail, amount, variant }: AmountRowProps): ReactNode {
  const styles = useStyles();
  const amountText = useFormatter().formatMoney(amount);

  return (
    <View
      accessible
      aria-label={[label, detail, amountText].filter(Boolean).join(', ')}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText variant={variant ?? 'label'}>{label}</AppText>
        {detail ? (
          <AppText variant="caption" color="textSecondary" isNumeric>
            {detail}
          </AppText>
        ) : null}
      </View>
      <AppText variant={variant ?? 'strong'} align="right" isNumeric style={styles.amount}>
        {amountText}
      </AppText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  table: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  amount: { maxWidth: '70%' },
  divider: { height: 1, backgroundColor: colors.border },
}));
