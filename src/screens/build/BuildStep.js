import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../components/feedback/ProgressBar';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Photo } from '../../components/photos/Photo';
import { PhotoButton } from '../../components/photos/PhotoButton';
import { Text } from '../../components/Text';
import { GUTTER, RADII } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';

/** One step, in type that can be read from across the bench. */
export function BuildStep({ steps, stepIndex }) {
  const { t } = useTranslation();
  const { id, text, photoPath } = steps[stepIndex];
  const stepNumber = stepIndex + 1;
  const position = t('build.steps.position', { stepNumber, stepCount: steps.length });
  useAnnouncement(`${position}. ${text}`);

  return (
    <>
      <View style={styles.progress}>
        <Text role="heading" variant="header">
          {position}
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
          <PhotoButton photo={{ path: photoPath }} label={t('build.steps.photo', { stepNumber })}>
            <Photo path={photoPath} contentFit="contain" style={styles.photo} />
          </PhotoButton>
        )}
      </ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 10, paddingHorizontal: GUTTER, paddingTop: 10, paddingBottom: 14 },
  text: { fontSize: 24, lineHeight: 35 },
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: RADII.card },
});
