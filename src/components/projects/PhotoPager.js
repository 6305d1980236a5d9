import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { GUTTER } from '../../constants/theme';
import { Touchable } from '../controls/Touchable';
import { Badge } from '../feedback/Badge';
import { Photo } from '../photos/Photo';
import { PhotoViewer } from '../photos/PhotoViewer';

const HEIGHT_TO_WIDTH_RATIO = 0.62;
const MAX_HEIGHT = 360;

export function usePhotoPagerSize() {
  const { width } = useWindowDimensions();
  return { width, height: Math.min(Math.round(width * HEIGHT_TO_WIDTH_RATIO), MAX_HEIGHT) };
}

/** Photos as wide as the screen, each `{ path }` or `{ uri }`. A tap opens the viewer. */
export function PhotoPager({ photos, style }) {
  const { t } = useTranslation();
  const size = usePhotoPagerSize();
  const [pageIndex, setPageIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState(null);
  const total = photos.length;

  return (
    <View style={[size, style]}>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photos}
        keyExtractor={(_, index) => String(index)}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, index) => ({ length: size.width, offset: size.width * index, index })}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.max(0, Math.round(nativeEvent.contentOffset.x / size.width)))
        }
        renderItem={({ item, index }) => (
          <Touchable
            aria-label={t('projects.photos.view', { position: index + 1, total })}
            onPress={() => setViewerIndex(index)}
          >
            <Photo {...item} style={size} />
          </Touchable>
        )}
      />
      {total > 1 && (
        <Badge
          label={t('photos.position', { position: Math.min(pageIndex + 1, total), total })}
          style={styles.position}
        />
      )}
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', right: GUTTER, bottom: 14, pointerEvents: 'none' },
});
