import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';

export function StepHeading({ title, subtitle }) {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text variant="secondary">{subtitle}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 4, paddingTop: 6 },
});
