import { ActivityIndicator, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { Icon } from '../Icon';
import { Touchable } from './Touchable';

/** `label` is required: it is all that a screen reader has. `shape` is round, square or plain. */
export function IconButton({
  icon,
  label,
  shape = 'round',
  color,
  isLoading = false,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const iconColor = color ?? (shape === 'plain' ? 'onSurfaceVariant' : 'onSurface');
  if (!label) throw new TypeError(`IconButton "${icon}" requires a label`);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.center, styles[shape]]}>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors[iconColor]} />
        ) : (
          <Icon name={icon} color={iconColor} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  center: { alignItems: 'center', justifyContent: 'center' },
  round: { width: 38, height: 38, borderRadius: 19, backgroundColor: colors.surfaceVariant },
  square: { width: 44, height: 44, borderRadius: 14, backgroundColor: colors.surfaceVariant },
}));
