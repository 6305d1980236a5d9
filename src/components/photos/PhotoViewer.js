import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { darkTheme, GUTTER } from '../../constants/theme';
import { ThemeContext } from '../../context/ThemeContext';
import { IconButton } from '../controls/IconButton';
import { Badge } from '../feedback/Badge';
import { Overlay } from '../sheets/Overlay';
import { Photo } from './Photo';
import { ZoomableView } from './ZoomableView';

/** Full screen and open while mounted. Each of `photos` is `{ path }` or `{ uri }`. */
export function PhotoViewer({ photos, initialIndex = 0, onClose }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const stepIndex = (step) => setIndex((index + step + photos.length) % photos.length);

  return (
    <Overlay label={t('photos.photo')} onClose={onClose}>
      <ThemeContext value={darkTheme}>
        <StatusBar style="light" />
        <View style={styles.viewer}>
          <ZoomableView key={index} onSwipe={stepIndex}>
            <Photo
              {...photos[index]}
              label={t('photos.photo')}
              contentFit="contain"
              style={styles.viewer}
            />
          </ZoomableView>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={onClose}
            style={[styles.close, { top: top + 10 }]}
          />
          {photos.length > 1 && (
            <View style={[styles.pager, { bottom: bottom + GUTTER }]}>
              <IconButton
                icon="chevron-back"
                label={t('photos.previous')}
                onPress={() => stepIndex(-1)}
              />
              <Badge label={t('photos.position', { position: index + 1, total: photos.length })} />
              <IconButton
                icon="chevron-forward"
                label={t('photos.next')}
                onPress={() => stepIndex(1)}
              />
            </View>
          )}
        </View>
      </ThemeContext>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: darkTheme.colors.background },
  close: { position: 'absolute', left: GUTTER - 3 },
  pager: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
  },
});
