import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Text } from '../Text';
import { Touchable } from './Touchable';

/** @param {{ options: { value: unknown, label: string }[] }} props */
export function SegmentedControl({ options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
                maxFontSizeMultiplier={1.5}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADII.sheet,
    backgroundColor: colors.surfaceVariant,
  },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 4 },
  segment: { flexGrow: 1, paddingHorizontal: 8, justifyContent: 'center', borderRadius: 20 },
  selected: { backgroundColor: colors.primary },
  label: { textAlign: 'center' },
}));
