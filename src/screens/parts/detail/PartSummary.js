import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PartSubtitle } from '../../../components/parts/PartSubtitle';
import { PartThumbnail } from '../../../components/parts/PartThumbnail';
import { PhotoButton } from '../../../components/photos/PhotoButton';
import { Text } from '../../../components/Text';
import { getPartTitle } from '../../../domain/inventory/part';
import { joinDetails } from '../../../domain/text';

const THUMBNAIL_SIZE = 84;
const LONG_TEXT_LENGTH = 40;

export function PartSummary({ part }) {
  const { t } = useTranslation();
  const title = getPartTitle(part);
  const origin = joinDetails([part.brand, part.categoryName]);
  const description = (
    <PartSubtitle selectable part={part} variant="body" color="onSurfaceVariant" />
  );
  const isDescriptionBelow = part.description.length > LONG_TEXT_LENGTH;
  const thumbnail = <PartThumbnail part={part} size={THUMBNAIL_SIZE} />;

  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        {part.photoPath ? (
          <PhotoButton photo={{ path: part.photoPath }} label={t('photos.view')}>
            {thumbnail}
          </PhotoButton>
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
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10, marginBottom: 4 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 16 },
  texts: { flex: 1, minHeight: THUMBNAIL_SIZE, justifyContent: 'center' },
});
