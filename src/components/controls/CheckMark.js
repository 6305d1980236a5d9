import { View } from 'react-native';

import { createStylesHook } from '../../hooks/useTheme';
import { Icon } from '../Icon';

/** The picture of a checkbox or radio button. The row around it carries the role and state. */
export function CheckMark({ isChecked }) {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <Icon name="checkmark" size={16} color="onPrimary" />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  circle: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 1.5,
    borderColor: colors.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
