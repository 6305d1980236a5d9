import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/layout/Card';
import { ProjectThumbnail } from '../../../components/projects/ProjectThumbnail';
import { ReadinessBadge, ReadinessBar } from '../../../components/projects/Readiness';
import { Text } from '../../../components/Text';
import { joinDetails } from '../../../domain/text';
import { ROUTES } from '../../../navigation/routes';
import { ShareBadge } from '../../sharing/ShareBadge';

/** An item of `listProjects`. */
export const ProjectCard = memo(function ProjectCard({ project }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counts = [
    t('projects.stepCount', { count: project.stepCount }),
    t('common.partCount', { count: project.lineCount }),
  ];
  return (
    <Card
      onPress={() => navigation.navigate(ROUTES.projectDetail, { projectId: project.id })}
      style={styles.card}
    >
      <ProjectThumbnail project={project} size={88} />
      <View style={styles.texts}>
        <Text variant="button" numberOfLines={3}>
          {project.title}
        </Text>
        <Text variant="caption">{joinDetails(counts)}</Text>
        <View style={styles.badges}>
          <ReadinessBadge shortfall={project.shortfall} />
          <ShareBadge shareState={project.shareState} />
        </View>
        <ReadinessBar readiness={project} style={styles.progress} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, marginBottom: 12, padding: 12 },
  texts: { flex: 1, gap: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
  progress: { marginTop: 8 },
});
