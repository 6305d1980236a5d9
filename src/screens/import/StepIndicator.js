import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GUTTER } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';

const STEPS = [1, 2, 3];

export function StepIndicator({ step }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('import.step', { step, stepCount: STEPS.length })}
      style={styles.row}
    >
      {STEPS.map((number) => (
        <View key={number} style={[styles.segment, number <= step && styles.reached]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom: 8 },
  segment: { flex: 1, height: 5, borderRadius: 3, backgroundColor: colors.outlineVariant },
  reached: { backgroundColor: colors.primary },
}));
