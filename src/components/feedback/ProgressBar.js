import { View } from 'react-native';

import { RADII } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../hooks/useTheme';

/** `progress` is 0..1. Without a `label` the bar only illustrates the text beside it. */
export function ProgressBar({ progress, label, color = 'primary', style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(progress * 100);
  const accessibilityProps = label
    ? {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': percent,
      }
    : { 'aria-hidden': true };
  return (
    <View {...accessibilityProps} style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { height: 5, borderRadius: RADII.pill, backgroundColor: colors.outlineVariant },
  fill: { height: '100%', borderRadius: RADII.pill },
}));
