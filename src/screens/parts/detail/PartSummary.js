import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../../components/controls/Touchable';
import { PartThumbnail } from '../../../components/parts/PartThumbnail';
import { PhotoViewer } from '../../../components/photos/PhotoViewer';
import { Text } from '../../../components/Text';
import { getPartTitle } from '../../../domain/part';

const THUMBNAIL_SIZE = 84;
const LONG_TITLE_LENGTH = 40;

export function PartSummary({ part }) {
  const { t } = useTranslation();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const title = getPartTitle(part);
  const origin = [part.brand, part.categoryName].filter(Boolean).join(' · ');
  const thumbnail = <PartThumbnail part={part} size={THUMBNAIL_SIZE} />;

  return (
    <View style={styles.summary}>
      {part.photoPath ? (
        <Touchable aria-label={t('photos.view')} onPress={() => setIsViewerOpen(true)}>
          {thumbnail}
        </Touchable>
      ) : (
        thumbnail
      )}
      <View style={styles.texts}>
        {origin !== '' && <Text variant="caption">{origin}</Text>}
        <Text
          selectable
          role="heading"
          variant={title.length > LONG_TITLE_LENGTH ? 'header' : 'title'}
        >
          {title}
        </Text>
        {part.partNumber !== '' && part.description !== '' && (
          <Text selectable color="onSurfaceVariant">
            {part.description}
          </Text>
        )}
      </View>
      {isViewerOpen && (
        <PhotoViewer photos={[{ path: part.photoPath }]} onClose={() => setIsViewerOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: 16, marginBottom: 4 },
  texts: { flex: 1, minHeight: THUMBNAIL_SIZE, justifyContent: 'center' },
});
