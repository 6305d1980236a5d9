import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProjectDescription } from '../../../components/projects/ProjectDescription';
import { ReadinessBadge, ReadinessBar } from '../../../components/projects/Readiness';
import { Text } from '../../../components/Text';
import { calculateReadiness } from '../../../domain/projects/shortfall';

export function ProjectSummary({ project }) {
  const { t } = useTranslation();
  const readiness = calculateReadiness(project.lines);
  const { lineCount, stockedLineCount, shortfall } = readiness;
  return (
    <View style={styles.summary}>
      <Text role="heading" variant="title">
        {project.title}
      </Text>
      <ProjectDescription text={project.description} />
      <View style={styles.readiness}>
        <Text variant="label" style={styles.stockText}>
          {lineCount === 0
            ? t('projects.detail.noParts')
            : t('projects.detail.inStock', { stocked: stockedLineCount, count: lineCount })}
        </Text>
        <ReadinessBadge shortfall={shortfall} />
      </View>
      <ReadinessBar readiness={readiness} />
      {shortfall > 0 && !project.isOnShoppingList && (
        <Text variant="caption">{t('projects.shoppingList.isOff')}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6 },
  readiness: { flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: 8, marginBottom: 2 },
  stockText: { flex: 1 },
});
