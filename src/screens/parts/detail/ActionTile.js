import { Touchable } from '../../../components/controls/Touchable';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { RADII } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/useTheme';

export function ActionTile({ icon, label, onPress, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}

      onPress={onPress}
      style={styles.tile}
      {...props}
    >
      <Icon name={icon} />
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
