import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { NumberField } from '@/components/fields/NumberField';
import { TextField } from '@/components/fields/TextField';
import { useFormatter } from '@/components/format/useFormatter';
import { SPACING } from '@/components/theme';
import { MAX_LENGTHS, RANGES, RATE_DECIMAL_COUNT } from '@/types/limits';
import type { ExtraCharge } from '@/types/price';

interface ChargeCardProps {
  charge: ExtraCharge;
  onChange(changes: Partial<ExtraCharge>): boolean;
  onRemove(): void;
}

export function ChargeCard({ charge, onChange, onRemove }: ChargeCardProps): ReactNode {
  const { currency } = useFormatter();
  const name = charge.label || 'extra charge';

  return (
    <Card>
      <View style={styles.row}>
        <TextField
          label="Charge"
          value={charge.label}
          maxLength={MAX_LENGTHS.name}
          autoFocus={charge.label === '' && charge.unitPrice === 0}
          onChange={(label) => onChange({ label })}
          style={styles.wideField}
        />
        <View style={styles.remove}>
          <IconButton
            icon="trash-can-outline"
            label={`Remove ${name}`}
            color="danger"
            onPress={onRemove}
          />
        </View>
      </View>
      <View style={styles.row}>
        <NumberField
          label="Quantity"
          accessibleName={`Quantity of ${name}`}
          value={charge.qty}
          range={RANGES.chargeQty}
          decimalCount={2}
          onChange={(qty) => onChange({ qty })}
          style={styles.narrowField}
        />
        <NumberField
          label="Price each"
          accessibleName={`Price of ${name}`}
          suffix={currency}
          value={charge.unitPrice}
          range={RANGES.money}
          decimalCount={RATE_DECIMAL_COUNT}
          isLast
          onChange={(unitPrice) => onChange({ unitPrice })}
          style={styles.wideField}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  narrowField: { flex: 2 },
  wideField: { flex: 3 },
  remove: { paddingTop: SPACING.sm },
});
