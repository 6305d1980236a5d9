import { StyleSheet } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { GUTTER } from '../../../constants/theme';

/** Pinned under a list. A `limitMessage` takes its place when the list is full. */
export function AddItemButton({ label, limitMessage, onPress }) {
  if (limitMessage) return <Banner message={limitMessage} style={styles.position} />;
  return (
    <Button
      isCompact
      variant="secondary"
      icon="add"
      label={label}
      onPress={onPress}
      style={styles.position}
    />
  );
}

const styles = StyleSheet.create({
  position: { marginHorizontal: GUTTER, marginVertical: 10 },
});
