import { View } from 'react-native';

import { RADII } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Text } from '../Text';
import { CheckMark } from './CheckMark';
import { Touchable } from './Touchable';

/** A large radio button, or a checkbox with `role="checkbox"`. `trailing` may be a control. */
export function OptionCard({ label, description, isSelected, onPress, role = 'radio', trailing }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, isSelected && styles.selected]}>
      <Touchable role={role} aria-checked={isSelected} onPress={onPress} style={styles.option}>
        <CheckMark isChecked={isSelected} />
        <View style={styles.texts}>
          <Text variant="rowTitle">{label}</Text>
          {Boolean(description) && <Text variant="secondary">{description}</Text>}
        </View>
      </Touchable>
      {trailing}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 14,
    borderRadius: RADII.card,
    borderWidth: 1.5,
    borderColor: colors.outlineVariant,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  option: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 13,
  },
  texts: { flex: 1 },
}));
