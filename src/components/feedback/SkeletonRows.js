import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GUTTER, RADII } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';

const TITLE_WIDTHS = ['55%', '70%', '45%', '62%', '50%'];

export function SkeletonRows() {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {TITLE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <View style={styles.thumbnail} />
          <View style={styles.texts}>
            <View style={[styles.line, { width }]} />
            <View style={[styles.line, styles.subtitle]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  list: { flexShrink: 1, overflow: 'hidden', paddingHorizontal: GUTTER },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 13 },
  thumbnail: {
    width: 52,
    height: 52,
    borderRadius: RADII.tile,
    backgroundColor: colors.surfaceVariant,
  },
  texts: { flex: 1, gap: 9 },
  line: { height: 12, borderRadius: 6, backgroundColor: colors.surfaceVariant },
  subtitle: { width: '35%', height: 10 },
}));
