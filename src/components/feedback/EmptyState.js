import { StyleSheet, View } from 'react-native';

import { Button } from '../controls/Button';
import { IconTile } from '../layout/IconTile';
import { Text } from '../Text';

/** Says why there is nothing here, and what to do next. `action` is the props of a Button. */
export function EmptyState({ icon, illustration, title, message, action, style }) {
  return (
    <View style={[styles.container, style]}>
      {illustration ?? (
        <IconTile icon={icon} size={76} color="link" background="primaryContainer" />
      )}
      <Text role="heading" variant="title" style={[styles.text, styles.title]}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="onSurfaceVariant" style={styles.text}>
          {message}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 8, paddingHorizontal: 24, paddingVertical: 36 },
  text: { maxWidth: 320, textAlign: 'center' },
  title: { marginTop: 12 },
  action: { minWidth: 200, marginTop: 14 },
});
