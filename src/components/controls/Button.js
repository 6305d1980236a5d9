import { useRef } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '../../constants/theme';
import { useGetInputError } from '../../context/InputErrorContext';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { blockDoubleTap } from '../../stores/doubleTapStore';
import { showSnackbar } from '../../stores/snackbarStore';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'onSurface',
  danger: 'onDanger',
  dangerSecondary: 'error',
  outline: 'onSurface',
  text: 'link',
};

/**
 * `outline` is the small pill in a row, and `text` a link. Presses are ignored while `isLoading`
 * and while a promise that `onPress` returned is pending, so a double tap fires once.
 */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isWide = false,
  isLoading = false,
  disabled = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isRunningRef = useRef(false);
  const getInputError = useGetInputError();
  const color = LABEL_COLORS[variant];
  const isInline = variant === 'outline' || variant === 'text';

  async function handlePress() {
    if (isLoading || isRunningRef.current) return;
    const inputError = variant === 'primary' && getInputError();
    if (inputError) {
      showSnackbar(inputError);
      return;
    }
    isRunningRef.current = true;
    if (!isInline) blockDoubleTap();
    try {
      await onPress();
    } finally {
      isRunningRef.current = false;
    }
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.target, style]}
      {...props}
    >
      <View
        style={[
          styles.shape,
          !isInline && styles.block,
          isCompact && styles.compact,
          isWide && styles.wide,
          styles[variant],
        ]}
      >
        {isLoading && <ActivityIndicator aria-hidden color={colors[color]} size={18} />}
        {!isLoading && icon && <Icon name={icon} size={isInline ? 16 : 19} color={color} />}
        <Text
          variant={isInline ? 'label' : isCompact ? 'rowTitle' : 'button'}
          color={color}
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  shape: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 7 },
  block: {
    flexGrow: 1,
    minHeight: 54,
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: RADII.card,
  },
  compact: { minHeight: 46, borderRadius: RADII.field },
  wide: { paddingHorizontal: 24 },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.primary, boxShadow: shadows.glow },
  secondary: { backgroundColor: colors.surfaceVariant },
  danger: { backgroundColor: colors.danger },
  dangerSecondary: { backgroundColor: colors.surfaceVariant },
  outline: {
    minHeight: 34,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: 17,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
  },
}));
