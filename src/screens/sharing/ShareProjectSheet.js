import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/feedback/Badge';
import { Photo } from '../../components/photos/Photo';
import { Text } from '../../components/Text';
import { getProjectPhotoPaths } from '../../domain/projects/project';
import { PublishSheet } from './PublishSheet';

export function ShareProjectSheet({ project, onConfirm, onClose }) {
  const { t } = useTranslation();
  const action = project.cloudId ? 'update' : 'share';
  const photoPaths = [...new Set(getProjectPhotoPaths(project))];
  return (
    <PublishSheet
      title={t(`sharing.project.${action}Title`)}
      message={t(`sharing.project.${action}Message`)}
      confirmLabel={t(`sharing.project.${action}`)}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <View style={styles.texts}>
        <Text variant="rowTitle">{project.title}</Text>
        {project.description !== '' && (
          <Text variant="secondary" numberOfLines={3}>
            {project.description}
          </Text>
        )}
      </View>
      {photoPaths.length > 0 && (
        <View style={styles.wrap}>
          {photoPaths.map((path) => (
            <Photo key={path} isThumbnail path={path} style={styles.photo} />
          ))}
        </View>
      )}
      <View style={styles.wrap}>
        <Badge
          icon="image-outline"
          label={t('projects.photoCount', { count: photoPaths.length })}
        />
        <Badge
          icon="list-outline"
          label={t('projects.stepCount', { count: project.steps.length })}
        />
        <Badge
          icon="hardware-chip-outline"
          label={t('common.partCount', { count: project.lines.length })}
        />
      </View>
      <Text variant="caption">{t('sharing.project.contents')}</Text>
    </PublishSheet>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 2 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  photo: { width: 48, height: 48, borderRadius: 10 },
});
