import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';

import { DoubleTapShield } from '../components/controls/DoubleTapShield';
import { SnackbarHost } from '../components/feedback/SnackbarHost';
import { createStylesHook, useTheme } from '../hooks/useTheme';
import { RestockHost } from '../screens/retailer/RestockHost';
import { useOverlayStore } from '../stores/overlayStore';
import { BinLinkHandler } from './BinLinkHandler';
import { RootNavigator } from './RootNavigator';

/** The app's three layers: screens, sheets over them, and the snackbar over both. */
export function AppNavigation() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Portal.Host>
        <ScreenLayer>
          <RootNavigator />
        </ScreenLayer>
        <RestockHost />
      </Portal.Host>
      <SnackbarHost />
      <DoubleTapShield />
      <BinLinkHandler />
    </NavigationContainer>
  );
}

function ScreenLayer({ children }) {
  const styles = useStyles();
  const isCovered = useOverlayStore(({ overlayIds }) => overlayIds.length > 0);
  return (
    <View collapsable={false} aria-hidden={isCovered} style={styles.layer}>
      {children}
    </View>
  );
}

function createNavigationTheme({ isDark, colors }) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.link,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}

// The white native root view would otherwise show at the edges of a transition in dark mode.
const useStyles = createStylesHook(({ colors }) => ({
  layer: { flex: 1, backgroundColor: colors.background },
}));
