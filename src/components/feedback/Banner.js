import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useScaledWindowSize } from '../../hooks/useScaledWindowSize';
import { useTheme } from '../../hooks/useTheme';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { TONES } from './tones';

/** Below this width, `isActionBeside` would leave the text no room. */
const MIN_WIDTH_FOR_SIDE_ACTION = 300;

/** A notice within a screen. `action` is `{ label, disabled?, onPress }`, by default under the text. */
export function Banner({
  tone = 'warning',
  icon = 'information-circle-outline',
  title,
  message,
  action,
  isActionBeside = false,
  style,
}) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  useAnnouncement(tone === 'error' && (title || message));
  const { width } = useScaledWindowSize();
  const isBeside = isActionBeside && width >= MIN_WIDTH_FOR_SIDE_ACTION;
  const actionLink = action && (
    <Touchable
      disabled={action.disabled}
      onPress={action.onPress}
      style={[styles.action, isBeside && styles.actionBeside]}
    >
      <Text variant="label" color={foreground} style={styles.actionLabel}>
        {action.label}
      </Text>
    </Touchable>
  );
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon} color={foreground} style={styles.icon} />
      <View style={styles.texts}>
        {Boolean(title) && (
          <Text variant="label" color={foreground}>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text variant="secondary" color={foreground}>
            {message}
          </Text>
        )}
        {!isBeside && actionLink}
      </View>
      {isBeside && actionLink}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 10, padding: 12, borderRadius: RADII.field },
  icon: { marginTop: -1 },
  texts: { flex: 1, gap: 1 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginTop: -6,
    paddingVertical: 10,
    marginBottom: -12,
  },
  actionBeside: { marginTop: -13, marginBottom: -13 },
  actionLabel: { textDecorationLine: 'underline' },
});
