import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CloudProjectCover } from '../../components/cloud/CloudProjectCover';
import { Badge } from '../../components/feedback/Badge';
import { Card } from '../../components/layout/Card';
import { Text } from '../../components/Text';
import { RADII } from '../../constants/theme';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';
import { describeCoverage } from './describeCoverage';

export const CARD_MARGIN = 6;
export const COVER_HEIGHT = 112;

/** `lines` are the project's matched lines, once known. `isRow` puts the cover beside the texts. */
export const LibraryCard = memo(function LibraryCard({
  project,
  lines,
  listUpdatedAt,
  isRow,
  onPress,
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const facts = [
    t('projects.stepCount', { count: project.stepCount }),
    formatDate(project.createdAt),
  ];
  const coverage = lines && describeCoverage(t, lines);
  const ownership = project.isOwner && t('library.yours');

  return (
    <Card
      aria-label={[project.title, ...facts, coverage?.label, ownership].filter(Boolean).join(', ')}
      onPress={() => onPress(project)}
      style={[styles.card, isRow && styles.row]}
    >
      <CloudProjectCover
        project={project}
        listUpdatedAt={listUpdatedAt}
        size={88}
        style={isRow ? styles.rowCover : styles.cover}
      />
      {ownership && <Badge label={ownership} style={styles.ownership} />}
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={2} style={styles.title}>
          {project.title}
        </Text>
        <Text variant="caption">{joinDetails(facts)}</Text>
        <View style={styles.coverage}>{coverage && <Badge {...coverage} />}</View>
      </View>
    </Card>
  );
});

const INNER_RADIUS = RADII.card - 1;

const styles = StyleSheet.create({
  card: { flexGrow: 1, margin: CARD_MARGIN, padding: 0 },
  row: { flexDirection: 'row' },
  cover: {
    width: '100%',
    height: COVER_HEIGHT,
    borderRadius: 0,
    borderTopLeftRadius: INNER_RADIUS,
    borderTopRightRadius: INNER_RADIUS,
  },
  rowCover: {
    width: 96,
    height: 'auto',
    borderRadius: 0,
    borderTopLeftRadius: INNER_RADIUS,
    borderBottomLeftRadius: INNER_RADIUS,
  },
  ownership: { position: 'absolute', top: 8, left: 8 },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2, padding: 11 },
  title: { flexGrow: 1, fontSize: 14 },
  coverage: { minHeight: 21, marginTop: 6, alignItems: 'flex-start' },
});
