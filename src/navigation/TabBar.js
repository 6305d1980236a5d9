import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { Touchable } from '../components/controls/Touchable';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { RADII, TAB_BAR_HEIGHT, TAB_BAR_MARGIN } from '../constants/theme';
import { useSnackbarInset } from '../hooks/useSnackbarInset';
import { useTabBarInset } from '../hooks/useTabBarInset';
import { createStylesHook, useTheme } from '../hooks/useTheme';

const FADE_HEIGHT = 14;

/** The floating pill. A tab's options hold its `title` and `icon`, and `isTabBarHidden`. */
export function TabBar({ state, descriptors, navigation }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const inset = useTabBarInset();
  const { isTabBarHidden } = descriptors[state.routes[state.index].key].options;
  useSnackbarInset(isTabBarHidden ? 0 : inset);
  if (isTabBarHidden) return null;

  function openTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View style={[styles.container, { height: inset + FADE_HEIGHT }]}>
      <LinearGradient
        colors={[colors.backgroundTransparent, colors.background]}
        locations={[0, 0.5]}
        style={styles.fade}
      />
      <View role="tablist" style={styles.pill}>
        {state.routes.map((route, index) => {
          const { title, icon } = descriptors[route.key].options;
          const isActive = index === state.index;
          const color = isActive ? 'activeTab' : 'onSurfaceVariant';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={title}
              aria-selected={isActive}
              onPress={() => openTab(route)}
              style={[styles.tab, isActive && styles.activeTab]}
            >
              <Icon name={isActive ? icon : `${icon}-outline`} size={22} color={color} />
              <Text
                variant="badge"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                style={styles.label}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  pill: {
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    marginTop: FADE_HEIGHT,
    marginHorizontal: TAB_BAR_MARGIN,
    padding: 4,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  activeTab: { backgroundColor: colors.surfaceVariant },
  label: { fontSize: 10.5, letterSpacing: -0.2 },
}));
