import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native-paper';

import { MAX_FIELD_FONT_SCALE, RADII, TEXT_STYLES } from '../../constants/theme';
import { useBufferedText } from '../../hooks/useBufferedText';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { getFieldErrorMessage } from '../../i18n/errorMessage';
import { Field } from './Field';
import { useInputAppearance } from './useInputAppearance';

/** Other props go to the text input. `isLabelHidden` keeps the label for screen readers only. */
export function TextField({
  label,
  isLabelHidden,
  value,
  onChangeText,
  error,
  hint,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const inputAppearance = useInputAppearance();
  const [text, changeText] = useBufferedText(value, onChangeText);
  return (
    <Field label={isLabelHidden ? null : label} error={error} hint={hint} style={style}>
      <TextInput
        dense
        mode="outlined"
        aria-label={label}
        value={text}
        onChangeText={changeText}
        error={Boolean(error)}
        outlineColor={colors.outlineVariant}
        {...inputAppearance}
        // By default Next would close the keyboard before the next field opens it again.
        submitBehavior={props.returnKeyType === 'next' ? 'submit' : undefined}
        maxFontSizeMultiplier={MAX_FIELD_FONT_SCALE}
        style={styles.input}
        outlineStyle={[styles.outline, Boolean(error) && styles.errorOutline]}
        contentStyle={props.multiline && styles.multiline}
        {...props}
      />
    </Field>
  );
}

/** A TextField for the react-hook-form field `name`. */
export function FormTextField({ control, name, onBlur, ...props }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur: markBlurred },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={() => {
        markBlurred();
        onBlur?.();
      }}
      error={getFieldErrorMessage(t, error)}
      {...props}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  input: { fontSize: TEXT_STYLES.input.fontSize, backgroundColor: colors.surface },
  outline: { borderRadius: RADII.field },
  errorOutline: { borderWidth: 1.5 },
  // Longer text scrolls within the field, which keeps the cursor above a small phone's keyboard.
  multiline: {
    minHeight: 96,
    maxHeight: 180,
    paddingTop: 14,
    paddingBottom: 14,
    textAlignVertical: 'top',
  },
}));
