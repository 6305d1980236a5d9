import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { InputErrorScope } from '../../context/InputErrorContext';
import { createStylesHook } from '../../hooks/useTheme';

/** The root of every screen. `isFullBleed` lets a photo or the camera run under the status bar. */
export function Screen({ isFullBleed = false, children }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, !isFullBleed && { paddingTop: top }]}>
      <InputErrorScope>{children}</InputErrorScope>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
