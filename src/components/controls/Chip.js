import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Text } from '../Text';
import { Touchable } from './Touchable';

/** With `isSelected` it is one choice of a group; without, a plain button. */
export function Chip({ label, isSelected, onPress }) {
  const styles = useStyles();
  const choiceProps = isSelected === undefined ? {} : { role: 'radio', 'aria-checked': isSelected };
  return (
    <Touchable {...choiceProps} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text
          variant="label"
          color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
          numberOfLines={1}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: 260, justifyContent: 'center' },
  chip: {
    minHeight: 34,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 13,
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
