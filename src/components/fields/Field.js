import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from '../Text';

/** The label above a control, and its error or hint below. The control repeats the label for screen readers. */
export function Field({ label, error, hint, style, children }) {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <Text aria-hidden variant="section">
          {label}
        </Text>
      )}
      {children}
      {Boolean(error) && (
        <Text role="alert" variant="caption" color="error">
          {error}
        </Text>
      )}
      {!error && Boolean(hint) && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
