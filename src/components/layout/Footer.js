import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '../../constants/theme';
import { useMeasuredSnackbarInset } from '../../hooks/useSnackbarInset';
import { createStylesHook } from '../../hooks/useTheme';

const PADDING = 12;

/** A screen's main actions, pinned above the safe area and the keyboard. */
export function Footer({ children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = Math.max(bottom, PADDING) + 4;
  const measureInset = useMeasuredSnackbarInset();
  return (
    <KeyboardStickyView onLayout={measureInset} offset={{ opened: paddingBottom - PADDING }}>
      <View style={[styles.footer, { paddingBottom }]}>{children}</View>
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  footer: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: PADDING,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.background,
  },
}));
