import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../../components/controls/Touchable';
import { Badge } from '../../../components/feedback/Badge';
import { Field } from '../../../components/fields/Field';
import { PermissionBanner } from '../../../components/photos/PermissionBanner';
import { Photo } from '../../../components/photos/Photo';
import { PhotoSourceButtons } from '../../../components/photos/PhotoSourceButtons';
import { PhotoViewer } from '../../../components/photos/PhotoViewer';
import { MenuSheet } from '../../../components/sheets/MenuSheet';
import { MAX_PROJECT_PHOTO_COUNT } from '../../../constants/limits';
import { RADII } from '../../../constants/theme';
import { useListField } from './useListField';

export function PhotosField({ form, photoDrafts }) {
  const { t } = useTranslation();
  const {
    items: paths,
    error,
    updateItems,
    changePosition,
    removeItem,
  } = useListField(form, 'photoPaths');
  const [menuIndex, setMenuIndex] = useState(null);
  const [viewerIndex, setViewerIndex] = useState(null);
  const remainingCount = MAX_PROJECT_PHOTO_COUNT - paths.length;
  const getName = (index) =>
    t('projects.photos.name', { position: index + 1, total: paths.length });

  const menuItems = [
    menuIndex > 0 && {
      icon: 'star-outline',
      label: t('projects.photos.makeCover'),
      onPress: () => changePosition(menuIndex, 0),
    },
    { icon: 'expand-outline', label: t('photos.view'), onPress: () => setViewerIndex(menuIndex) },
    {
      icon: 'trash-outline',
      label: t('common.remove'),
      isDestructive: true,
      onPress: () => removeItem(menuIndex, t('projects.photos.removed')),
    },
  ];

  return (
    <>
      <Field
        label={t('projects.photos.label')}
        error={error}
        hint={t(getHintKey(paths.length), { limit: MAX_PROJECT_PHOTO_COUNT })}
      >
        {paths.length > 0 && (
          <View style={styles.grid}>
            {paths.map((path, index) => (
              <Touchable
                key={path}
                aria-label={getName(index)}
                onPress={() => setMenuIndex(index)}
                style={styles.cell}
              >
                <Photo isThumbnail path={path} style={styles.photo} />
                {index === 0 && (
                  <Badge tone="warning" label={t('projects.photos.cover')} style={styles.cover} />
                )}
              </Touchable>
            ))}
          </View>
        )}
        {remainingCount > 0 && (
          <PhotoSourceButtons
            photoDrafts={photoDrafts}
            limit={remainingCount}
            onAdd={(path) => updateItems((items) => [...items, path])}
          />
        )}
      </Field>
      <PermissionBanner deniedSource={photoDrafts.deniedSource} />
      {menuIndex !== null && (
        <MenuSheet
          title={getName(menuIndex)}
          items={menuItems}
          onClose={() => setMenuIndex(null)}
        />
      )}
      {viewerIndex !== null && (
        <PhotoViewer
          photos={paths.map((path) => ({ path }))}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </>
  );
}

function getHintKey(photoCount) {
  if (photoCount >= MAX_PROJECT_PHOTO_COUNT) return 'projects.photos.fullHint';
  return photoCount > 0 ? 'projects.photos.coverHint' : 'projects.photos.emptyHint';
}

const CELL_PADDING = 4;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CELL_PADDING },
  cell: { width: '25%', padding: CELL_PADDING },
  photo: { width: '100%', aspectRatio: 1, borderRadius: RADII.field },
  cover: { position: 'absolute', left: 8, bottom: 8 },
});
