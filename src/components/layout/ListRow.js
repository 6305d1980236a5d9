import { StyleSheet, View } from 'react-native';

import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { IconTile } from './IconTile';

export const ROW_TILE_SIZE = 42;
export const ROW_GAP = 12;

/**
 * A row with a title and subtitle. It starts with `leading` or a tile of `icon`. `trailing` is
 * inside the row's touch target; `action` is a control of its own beside it.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  action,
  hasChevron = false,
  isDense = false,
  color,
  onPress,
  children,
  ...props
}) {
  const Container = onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Container
        style={[styles.main, isDense && styles.dense]}
        {...(onPress && { onPress })}
        {...props}
      >
        {icon ? <IconTile icon={icon} size={ROW_TILE_SIZE} color={color} /> : leading}
        <View style={styles.texts}>
          <Text variant="rowTitle" color={color} numberOfLines={2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" numberOfLines={3}>
              {subtitle}
            </Text>
          )}
          {children}
        </View>
        {trailing}
        {hasChevron && <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />}
      </Container>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  main: {
    flex: 1,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: ROW_GAP,
    paddingVertical: 11,
  },
  dense: { minHeight: 48, paddingVertical: 7 },
  texts: { flex: 1, gap: 1 },
});
