import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../controls/Button';
import { Icon } from '../Icon';
import { PermissionBanner } from './PermissionBanner';
import { Photo } from './Photo';
import { PhotoSourceButtons } from './PhotoSourceButtons';
import { RADII } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';

export function PhotoField({ photoPath, photoDrafts, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.row}>
        {photoPath ? (
          <View>
            <Photo isThumbnail path={photoPath} label={t('photos.photo')} style={styles.tile} />
            <Button
              variant="text"
              label={t('common.remove')}
              onPress={() => onChange(null)}
              style={styles.remove}
            />
          </View>
        ) : (
          <View style={[styles.tile, styles.placeholder]}>
            <Icon name="image-outline" size={26} color="onSurfaceVariant" />
          </View>
        )}
        <PhotoSourceButtons photoDrafts={photoDrafts} onAdd={onChange} style={styles.sources} />
      </View>
      <PermissionBanner deniedSource={photoDrafts.deniedSource} />
    </>
  );
}

const TILE_SIZE = 76;

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: RADII.card },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  remove: { marginBottom: -12 },
  sources: { flex: 1, minHeight: TILE_SIZE, alignContent: 'center' },
}));
