import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GUTTER, RADII } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { CARD_MARGIN, COVER_HEIGHT } from './LibraryCard';

const ROW_COUNT = 3;

export function LibrarySkeleton({ columnCount }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.grid}>
      {Array.from({ length: ROW_COUNT * columnCount }, (_, index) => (
        <View key={index} style={{ width: `${100 / columnCount}%` }}>
          <View style={styles.card}>
            <View style={styles.cover} />
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  grid: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
    paddingHorizontal: GUTTER - CARD_MARGIN,
  },
  card: {
    gap: 14,
    margin: CARD_MARGIN,
    paddingBottom: 40,
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
  },
  cover: { height: COVER_HEIGHT, backgroundColor: colors.surfaceVariant },
  line: {
    height: 12,
    marginHorizontal: 12,
    borderRadius: 6,
    backgroundColor: colors.surfaceVariant,
  },
  shortLine: { width: '45%' },
}));
