import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { darkTheme, GUTTER } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Header } from '../layout/Header';
import { List } from '../layout/List';
import { PhotoPager, usePhotoPagerSize } from './PhotoPager';

const HEADER_HEIGHT = 62;
/** Points of scrolling after which the title in `summary` is behind the header. */
const TITLE_SCROLL_DISTANCE = 36;
const FADE_DURATION_MS = 150;
const STATUS_BAR_SHADE = [darkTheme.colors.scrim, darkTheme.colors.backgroundTransparent];

/**
 * The body of a full-bleed Screen: `photos`, a `summary` that starts with the title, and a List,
 * which takes the other props. The header floats over the photos, turns solid once they have
 * scrolled away, and then takes over `title`. `actions` are its buttons.
 */
export function PhotoHeaderList({ photos, title, actions, summary, ...listProps }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const pagerHeight = usePhotoPagerSize().height;
  const [isPastPhotos, setIsPastPhotos] = useState(false);
  const [isPastTitle, setIsPastTitle] = useState(false);
  const hasPhotos = photos.length > 0;
  const isOverPhotos = hasPhotos && !isPastPhotos;
  const headerHeight = top + HEADER_HEIGHT;

  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOverPhotos ? 0 : 1, { duration: FADE_DURATION_MS }),
  }));

  function trackScroll({ nativeEvent }) {
    const summaryOffset =
      nativeEvent.contentOffset.y - (hasPhotos ? pagerHeight - headerHeight : 0);
    setIsPastPhotos(summaryOffset > 0);
    setIsPastTitle(summaryOffset > TITLE_SCROLL_DISTANCE);
  }

  const listHeader = (
    <View style={!hasPhotos && { paddingTop: headerHeight }}>
      {hasPhotos && <PhotoPager photos={photos} style={styles.pager} />}
      {summary}
    </View>
  );

  return (
    <View style={styles.container}>
      <View style={[styles.header, { paddingTop: top }]}>
        {isOverPhotos && (
          <LinearGradient colors={STATUS_BAR_SHADE} style={[styles.shade, { height: top }]} />
        )}
        <Animated.View
          style={[styles.background, isPastTitle && styles.divider, backgroundStyle]}
        />
        <Header title={isPastTitle && title}>{actions}</Header>
      </View>
      <List ListHeaderComponent={listHeader} onScroll={trackScroll} {...listProps} />
      {isOverPhotos && isFocused && <StatusBar style="light" />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { flex: 1 },
  pager: { marginHorizontal: -GUTTER, marginBottom: 16 },
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  shade: { position: 'absolute', top: 0, left: 0, right: 0 },
  background: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.outlineVariant },
}));
