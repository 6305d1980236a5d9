import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';
import { Stepper } from './Stepper';

/** A Stepper with its label and an optional hint beside it. */
export function StepperField({ label, hint, ...props }) {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text aria-hidden variant="rowTitle">
          {label}
        </Text>
        {Boolean(hint) && <Text variant="caption">{hint}</Text>}
      </View>
      <Stepper label={label} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 1 },
});
