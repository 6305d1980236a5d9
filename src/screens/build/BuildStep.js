import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../components/controls/Touchable';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Photo } from '../../components/photos/Photo';
import { PhotoViewer } from '../../components/photos/PhotoViewer';
import { Text } from '../../components/Text';
import { GUTTER, RADII } from '../../constants/theme';

/** One step, in type that can be read from across the bench. */
export function BuildStep({ steps, stepIndex }) {
  const { t } = useTranslation();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { id, text, photoPath } = steps[stepIndex];
  const stepNumber = stepIndex + 1;

  return (
    <>
      <View style={styles.progress}>
        <Text role="heading" aria-live="polite" variant="header">
          {t('build.steps.position', { stepNumber, stepCount: steps.length })}
        </Text>
        <ProgressBar progress={stepNumber / steps.length} />
      </View>
      {/* The key starts each step scrolled to its top. */}
      <ScrollContent key={id}>
        {text !== '' && (
          <Text maxFontSizeMultiplier={1.5} style={styles.text}>
            {text}
          </Text>
        )}
        {photoPath && (
          <Touchable
            aria-label={t('build.steps.photo', { stepNumber })}
            onPress={() => setIsViewerOpen(true)}
          >
            <Photo path={photoPath} contentFit="contain" style={styles.photo} />
          </Touchable>
        )}
      </ScrollContent>
      {isViewerOpen && (
        <PhotoViewer photos={[{ path: photoPath }]} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 10, paddingHorizontal: GUTTER, paddingTop: 10, paddingBottom: 14 },
  text: { fontSize: 24, lineHeight: 35 },
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: RADII.card },
});
