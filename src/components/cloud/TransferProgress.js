import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { ProgressBar } from '../feedback/ProgressBar';
import { Text } from '../Text';

/**
 * The progress of a project's photos, followed by one step for its record. `photoLabelKey` is the
 * text for a photo, and `label` the text before and after the photos.
 */
export function TransferProgress({ progress, label, photoLabelKey }) {
  const { t } = useTranslation();
  const { completedCount = 0, totalCount = 0 } = progress ?? {};
  const text =
    completedCount < totalCount
      ? t(photoLabelKey, { position: completedCount + 1, total: totalCount })
      : label;
  useAnnouncement(text);

  return (
    <View style={styles.progress}>
      <Text variant="label">{text}</Text>
      <ProgressBar label={text} progress={completedCount / (totalCount + 1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 8 },
});
