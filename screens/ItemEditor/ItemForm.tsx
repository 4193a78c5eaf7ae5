import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { ChipGroup } from '@/components/common/ChipGroup';
import { Section } from '@/components/common/Section';
import { NAME_REQUIRED_MESSAGE, NameField } from '@/components/fields/NameField';
import { NumberField } from '@/components/fields/NumberField';
import { Stepper } from '@/components/fields/Stepper';
import { SwitchRow } from '@/components/fields/Switch';
import { TextField } from '@/components/fields/TextField';
import { useFormatter } from '@/components/format/useFormatter';
import { SPACING } from '@/components/theme';
import { HANDLING_FLAGS, ITEM_CATEGORIES } from '@/data/itemLabels';
import {
  handlingFlagSchema,
  itemCategorySchema,
  type Dimensions,
  type HandlingFlag,
} from '@/types/item';
import { MAX_LENGTHS, RANGES } from '@/types/limits';
import { getUnitSymbol } from '@/utils/units';

import type { ItemChanges, ItemDraft } from './itemDraft';

const DIMENSIONS = [
  { field: 'lengthCm', label: 'Length' },
  { field: 'widthCm', label: 'Width' },
  { field: 'heightCm', label: 'Height' },
] as const;

/** Fits the longest label at the default text size. */
const MIN_DIMENSION_WIDTH = 88;

interface ItemFormProps {
  draft: ItemDraft;
  /** Shows an error at each required field that is empty. */
  showsMissingValues?: boolean;
  /** Returning false refuses the change. */
  onChange(changes: ItemChanges): boolean | void;
  /** Lets a dimension be empty. */
  onClear?(field: keyof Dimensions): void;
  /** Further rows of the first card. */
  children?: ReactNode;
}

export function ItemForm({
  draft,
  showsMissingValues,
  onChange,
  onClear,
  children,
}: ItemFormProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { unitSystem } = useFormatter();
  const hasFlag = (flag: HandlingFlag): boolean => draft.handling?.includes(flag) ?? false;

  function toggleFlag(toggledFlag: HandlingFlag): void {
    onChange({
      handling: handlingFlagSchema.options.filter(
        (flag) => hasFlag(flag) !== (flag === toggledFlag),
      ),
    });
  }

  return (
    <>
      <Card>
        <NameField
          label="Item name"
          value={draft.name}
          autoFocus={draft.name === ''}
          error={showsMissingValues && draft.name === '' ? NAME_REQUIRED_MESSAGE : null}
          onChange={(name) => onChange({ name })}
        />
        <View style={styles.dimensions}>
          <AppText variant="strong" style={styles.dimensionsTitle}>
            {`Size in ${getUnitSymbol('dimension', unitSystem)}`}
          </AppText>
          {DIMENSIONS.map(({ field, label }) => (
            <NumberField
              key={field}
              label={label}
              measure="dimension"
              suffix=""
              value={draft[field]}
              range={RANGES.dimensionCm}
              decimalCount={1}
              isLast={field === 'heightCm'}
              error={
                showsMissingValues && draft[field] === null
                  ? `Enter the ${label.toLowerCase()}`
                  : null
              }
              style={{ flexGrow: 1, flexBasis: MIN_DIMENSION_WIDTH * fontScale }}
              onChange={(value) => onChange({ [field]: value })}
              onClear={onClear && (() => onClear(field))}
            />
          ))}
        </View>
        <Stepper
          label="Quantity"
          value={draft.qty}
          range={RANGES.qty}
          onChange={(qty) => onChange({ qty })}
        />
        <SwitchRow
          label="Moving"
          hint={draft.included ? 'Counts towards the total' : 'Listed on the quote as not moving'}
          value={draft.included}
          onChange={(included) => onChange({ included })}
        />
        {children}
      </Card>
      <Section title="Handling">
        <ChipGroup>
          {handlingFlagSchema.options.map((flag) => (
            <Chip
              key={flag}
              role="checkbox"
              label={HANDLING_FLAGS[flag].label}
              icon={hasFlag(flag) ? 'check' : HANDLING_FLAGS[flag].icon}
              isSelected={hasFlag(flag)}
              onPress={() => toggleFlag(flag)}
            />
          ))}
        </ChipGroup>
        <TextField
          multiline
          label="Note"
          hint="Printed on the quote and the crew sheet."
          value={draft.note ?? ''}
          maxLength={MAX_LENGTHS.itemNote}
          onChange={(note) => onChange({ note })}
        />
      </Section>
      <Section title="Category">
        <ChipGroup>
          {itemCategorySchema.options.map((category) => (
            <Chip
              key={category}
              label={ITEM_CATEGORIES[category].label}
              isSelected={category === draft.category}
              onPress={() => onChange({ category })}
            />
          ))}
        </ChipGroup>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  dimensions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  dimensionsTitle: { width: '100%' },
});
