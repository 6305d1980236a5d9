import { StyleSheet, View } from 'react-native';

import { Button } from '../controls/Button';
import { Text } from '../Text';

/** An upper-case label over its content. `action` is `{ label, onPress }`, shown as a link. */
export function Section({ title, action, style, children }) {
  return (
    <View style={[styles.section, style]}>
      <View style={[styles.heading, action && styles.headingWithAction]}>
        <Text role="heading" variant="section" style={styles.title}>
          {title}
        </Text>
        {action && <Button variant="text" {...action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, marginTop: 4 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  // Keeps the link's touch target from spacing this heading wider than others.
  headingWithAction: { marginTop: -12, marginBottom: -8 },
  title: { flex: 1 },
});
