import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../../components/controls/Touchable';
import { PartThumbnail } from '../../../components/parts/PartThumbnail';
import { PhotoViewer } from '../../../components/photos/PhotoViewer';
import { Text } from '../../../components/Text';
import { getPartTitle } from '../../../domain/part';

const THUMBNAIL_SIZE = 84;
const LONG_TEXT_LENGTH = 40;

export function PartSummary({ part }) {
  const { t } = useTranslation();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const title = getPartTitle(part);
  const origin = [part.brand, part.categoryName].filter(Boolean).join(' · ');
  const description = part.partNumber !== '' && part.description !== '' && (
    <Text selectable color="onSurfaceVariant">
      {part.description}
    </Text>
  );
  const isDescriptionBelow = part.description.length > LONG_TEXT_LENGTH;
  const thumbnail = <PartThumbnail part={part} size={THUMBNAIL_SIZE} />;

  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        {part.photoPath ? (
          <Touchable aria-label={t('photos.view')} onPress={() => setIsViewerOpen(true)}>
            {thumbnail}
          </Touchable>
        ) : (
          thumbnail
        )}
        <View style={styles.texts}>
          {origin !== '' && (
            <Text variant="caption" numberOfLines={3}>
              {origin}
            </Text>
          )}
          <Text
            selectable
            role="heading"
            variant={title.length > LONG_TEXT_LENGTH ? 'header' : 'title'}
          >
            {title}
          </Text>
          {!isDescriptionBelow && description}
        </View>
      </View>
      {isDescriptionBelow && description}
      {isViewerOpen && (
        <PhotoViewer photos={[{ path: part.photoPath }]} onClose={() => setIsViewerOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10, marginBottom: 4 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 16 },
  texts: { flex: 1, minHeight: THUMBNAIL_SIZE, justifyContent: 'center' },
});
