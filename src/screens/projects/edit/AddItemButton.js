import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { GUTTER } from '../../../constants/theme';
import { useMeasuredSnackbarInset } from '../../../hooks/useSnackbarInset';

/** Pinned under a list. A `limitMessage` takes its place when the list is full. */
export function AddItemButton({ label, limitMessage, onPress }) {
  const measureInset = useMeasuredSnackbarInset();
  return (
    <View onLayout={measureInset} style={styles.container}>
      {limitMessage ? (
        <Banner message={limitMessage} />
      ) : (
        <Button isCompact variant="secondary" icon="add" label={label} onPress={onPress} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: GUTTER, paddingVertical: 10 },
});
