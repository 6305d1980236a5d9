import { StyleSheet, View } from 'react-native';

import { EmptyState } from './EmptyState';
import { ProgressBar } from './ProgressBar';

/** A long task that takes over a screen. `progress` is 0..1. Other props go to EmptyState. */
export function ProgressState({ title, progress, ...props }) {
  return (
    <View style={styles.container}>
      <EmptyState title={title} style={styles.description} {...props} />
      <ProgressBar progress={progress} label={title} style={styles.bar} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 28 },
  description: { paddingTop: 0, paddingBottom: 0 },
  bar: { height: 8, marginHorizontal: 24 },
});
