import { StyleSheet, View } from 'react-native';

import { useScaledWindowSize } from '../../hooks/useScaledWindowSize';
import { Button } from '../controls/Button';
import { IconTile } from '../layout/IconTile';
import { Text } from '../Text';

/** Below this height, the action would lie under the add button or the tab bar. */
const MIN_SPACIOUS_HEIGHT = 640;

/** Says why there is nothing here, and what to do next. `action` is the props of a Button. */
export function EmptyState({ icon, illustration, title, message, action, style }) {
  const isCompact = useScaledWindowSize().height < MIN_SPACIOUS_HEIGHT;
  return (
    <View style={[styles.container, isCompact && styles.compact, style]}>
      {illustration ?? (
        <IconTile
          icon={icon}
          size={isCompact ? 52 : 76}
          color="link"
          background="primaryContainer"
        />
      )}
      <Text role="heading" variant="title" style={[styles.text, !isCompact && styles.title]}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="onSurfaceVariant" style={styles.text}>
          {message}
        </Text>
      )}
      {action && <Button isWide style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 8, paddingHorizontal: 24, paddingVertical: 36 },
  compact: { paddingHorizontal: 12, paddingTop: 20, paddingBottom: 12 },
  text: { maxWidth: 320, textAlign: 'center' },
  title: { marginTop: 12 },
  action: { minWidth: 200, marginTop: 14 },
});
