import { ActivityIndicator } from 'react-native';

import { Touchable } from '../../../components/controls/Touchable';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { RADII } from '../../../constants/theme';
import { createStylesHook, useTheme } from '../../../hooks/useTheme';

export function ActionTile({ icon, label, isLoading = false, onPress, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={styles.tile}
      {...props}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden size={20} color={colors.onSurface} />
      ) : (
        <Icon name={icon} />
      )}
      <Text variant="badge" maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 4,
    paddingVertical: 11,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceVariant,
  },
  label: { fontSize: 12, textAlign: 'center' },
}));
