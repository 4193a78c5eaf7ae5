import { useState, type ReactNode } from 'react';
import {
  useWindowDimensions,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { TextInput } from 'react-native-paper';

import { AppText } from '@/components/common/AppText';
import {
  createStyles,
  MAX_FONT_SCALE,
  RADII,
  SPACING,
  TEXT_STYLES,
  useColors,
} from '@/components/theme';

import { FieldError } from './FieldError';

export interface FieldProps {
  label: string;
  /** The accessible name, where `label` alone is ambiguous. */
  accessibleName?: string;
  hint?: string;
  error?: string | null;
  autoFocus?: boolean;
  isReadOnly?: boolean;
  /** Makes the return key close the keyboard. Otherwise it moves to the next field. */
  isLast?: boolean;
  style?: StyleProp<ViewStyle>;
}

export type KeyboardProps = Pick<
  TextInputProps,
  | 'keyboardType'
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'multiline'
  | 'selectTextOnFocus'
>;

interface InputBoxProps extends FieldProps, KeyboardProps {
  text: string;
  suffix?: string;
  onChangeText(text: string): void;
  onBlur(): void;
}

/** Paper's height for one line, which it keeps at any text size. */
const BOX_HEIGHT = 56;
/** The lines of the label and the value at the default text size. */
const TEXT_HEIGHT = 32;
/** The room above the first line of a multiline value, at the default text size. */
const LABEL_HEIGHT = 24;

const NEXT_KEY_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
} satisfies TextInputProps;

const DONE_KEY_PROPS = { returnKeyType: 'done' } satisfies TextInputProps;

/** The outlined box of a text or number field, with its label inside and its error below. */
export function InputBox({
  label,
  accessibleName = label,
  hint,
  error,
  isReadOnly,
  isLast,
  style,
  text,
  suffix,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const returnKeyProps = isLast ? DONE_KEY_PROPS : NEXT_KEY_PROPS;
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const heightStyle = fontScale > 1 &&
    !inputProps.multiline && { height: BOX_HEIGHT + TEXT_HEIGHT * (fontScale - 1) };

  return (
    <View style={[styles.field, style]}>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          label={label}
          aria-label={accessibleName}
          value={text}
          editable={!isReadOnly}
          error={Boolean(error)}
          right={suffix && <TextInput.Affix text={suffix} textStyle={styles.suffix} />}
          style={[styles.input, heightStyle, isReadOnly && styles.readOnly]}
          contentStyle={
            inputProps.multiline && [styles.multiline, { paddingTop: LABEL_HEIGHT * fontScale }]
          }
          underlineStyle={styles.underline}
          textColor={colors.text}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          autoComplete="off"
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          {...(!inputProps.multiline && returnKeyProps)}
          {...inputProps}
        />
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: SPACING.xs },
  box: { overflow: 'hidden', borderRadius: RADII.sm, borderWidth: 1.5, borderColor: colors.border },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: { paddingHorizontal: SPACING.md, backgroundColor: colors.surface },
  readOnly: { backgroundColor: colors.surfaceMuted },
  multiline: { minHeight: 76, maxHeight: 220 },
  underline: { display: 'none' },
  suffix: TEXT_STYLES.label,
}));
