import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADII } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Touchable } from '../controls/Touchable';
import { Photo } from '../photos/Photo';
import { PhotoViewer } from '../photos/PhotoViewer';
import { Text } from '../Text';

/**
 * One step, numbered from 1. `photo` is `{ path }`, `{ uri }` or falsy, and opens in the viewer.
 * `isLarge` is for reading at arm's length.
 */
export function StepView({ number, text, photo, isLarge = false }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <View style={[styles.step, isLarge && styles.largeStep]}>
      <StepNumber number={number} />
      <View style={[styles.content, !isLarge && styles.besideNumber]}>
        {text !== '' && (
          <Text selectable style={isLarge ? styles.largeText : styles.text}>
            {text}
          </Text>
        )}
        {Boolean(photo) && (
          <Touchable
            aria-label={t('projects.steps.viewPhoto', { number })}
            onPress={() => setIsViewerOpen(true)}
          >
            <Photo {...photo} style={styles.photo} />
          </Touchable>
        )}
      </View>
      {isViewerOpen && <PhotoViewer photos={[photo]} onClose={() => setIsViewerOpen(false)} />}
    </View>
  );
}

export function StepNumber({ number }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="heading"
      aria-label={t('projects.steps.name', { number })}
      style={styles.number}
    >
      <Text variant="label" color="link" maxFontSizeMultiplier={1.3}>
        {number}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: 12, paddingVertical: 14 },
  largeStep: { flexDirection: 'column' },
  number: {
    minWidth: 30,
    height: 30,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryContainer,
  },
  content: { alignSelf: 'stretch', gap: 12 },
  besideNumber: { flex: 1 },
  text: { paddingTop: 4, fontSize: 15, lineHeight: 22 },
  largeText: { fontSize: 20, lineHeight: 30 },
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: RADII.card },
}));
