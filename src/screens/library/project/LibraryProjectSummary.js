import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/feedback/Banner';
import { ProjectDescription } from '../../../components/projects/ProjectDescription';
import { ReadinessBadge, ReadinessBar } from '../../../components/projects/Readiness';
import { Text } from '../../../components/Text';
import { calculateReadiness } from '../../../domain/projects/shortfall';
import { useFormatters } from '../../../hooks/useFormatters';
import { describeCoverage } from '../describeCoverage';

export function LibraryProjectSummary({ project, lines, localProject }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const readiness = calculateReadiness(lines);
  const sharedOnKey = project.isOwner ? 'library.project.sharedByYou' : 'sharing.sharedOn';

  return (
    <View style={styles.summary}>
      <View>
        <Text role="heading" variant="title">
          {project.title}
        </Text>
        <Text variant="caption">{t(sharedOnKey, { date: formatDate(project.createdAt) })}</Text>
      </View>
      <ProjectDescription text={project.description} />
      {localProject?.isOriginal === false && (
        <Banner
          tone="success"
          icon="checkmark-circle-outline"
          title={t('library.project.downloadedOn', { date: formatDate(localProject.createdAt) })}
          style={styles.spaced}
        />
      )}
      {lines.length > 0 && (
        <>
          <View style={[styles.readiness, styles.spaced]}>
            <Text variant="label" style={styles.coverage}>
              {describeCoverage(t, lines).label}
            </Text>
            <ReadinessBadge shortfall={readiness.shortfall} />
          </View>
          <ReadinessBar readiness={readiness} />
          <Text variant="caption">{t('library.project.privateCheck')}</Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6 },
  spaced: { marginTop: 8 },
  readiness: { flexDirection: 'row', alignItems: 'center', gap: 8, marginBottom: 2 },
  coverage: { flex: 1 },
});
