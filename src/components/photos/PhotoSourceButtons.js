import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../controls/Button';

const SOURCE_ICONS = { camera: 'camera-outline', library: 'images-outline' };

/** Camera and Library, for the result of `usePhotoDrafts`. They wrap when the row is narrow. */
export function PhotoSourceButtons({ photoDrafts, limit, onAdd, style }) {
  const { t } = useTranslation();
  const { addPhotos, pendingSource } = photoDrafts;
  return (
    <View style={[styles.row, style]}>
      {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
        <Button
          key={source}
          isCompact
          variant="secondary"
          icon={icon}
          label={t(`photos.${source}`)}
          isLoading={pendingSource === source}
          disabled={pendingSource !== null && pendingSource !== source}
          onPress={() => addPhotos({ source, limit, onAdd })}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
