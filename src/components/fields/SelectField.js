import { useTranslation } from 'react-i18next';

import { MAX_FIELD_FONT_SCALE, MIN_TOUCH_SIZE, RADII } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Field } from './Field';

/** A field that opens a picker. */
export function SelectField({ label, isLabelHidden, value, placeholder, error, onPress, style }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const text = value || placeholder;
  return (
    <Field label={isLabelHidden ? null : label} error={error} style={style}>
      <Touchable
        aria-label={t('common.selectLabel', { label, value: text })}
        onPress={onPress}
        style={[styles.box, Boolean(error) && styles.errorBox]}
      >
        <Text
          variant="input"
          color={value ? 'onSurface' : 'caption'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FIELD_FONT_SCALE}
          style={styles.boxText}
        >
          {text}
        </Text>
        <Icon name="chevron-down" size={18} color="onSurfaceVariant" />
      </Touchable>
    </Field>
  );
}

/** The same without a box, for use inside a row. */
export function InlineSelect({ label, value, onPress, style }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('common.selectLabel', { label, value })}
      onPress={onPress}
      style={[styles.inline, style]}
    >
      <Text
        variant="rowTitle"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FIELD_FONT_SCALE}
        style={styles.inlineText}
      >
        {value}
      </Text>
      <Icon name="chevron-down" size={16} color="onSurfaceVariant" />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 15,
    paddingVertical: 6,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  errorBox: { borderColor: colors.error },
  boxText: { flex: 1 },
  inline: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  inlineText: { flexShrink: 1 },
}));
