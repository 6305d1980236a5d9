import { View } from 'react-native';

import { ADD_BUTTON_SIZE, GUTTER } from '../../constants/theme';
import { useSnackbarInset } from '../../hooks/useSnackbarInset';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { createStylesHook } from '../../hooks/useTheme';
import { Icon } from '../Icon';
import { Touchable } from './Touchable';

const MARGIN = 16;

/** What a list adds below its last row, so that the row scrolls clear of the button. */
export const ADD_BUTTON_INSET = ADD_BUTTON_SIZE + MARGIN;

/** The floating "+" of a tab root. */
export function AddButton({ label, onPress }) {
  const styles = useStyles();
  const bottom = useTabBarInset() + MARGIN;
  useSnackbarInset(ADD_BUTTON_INSET);
  return (
    <View style={[styles.position, { bottom }]}>
      <Touchable aria-label={label} onPress={onPress} style={styles.button}>
        <Icon name="add" size={32} color="onPrimary" />
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  position: { position: 'absolute', right: GUTTER },
  button: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: ADD_BUTTON_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
    boxShadow: shadows.glow,
  },
}));
