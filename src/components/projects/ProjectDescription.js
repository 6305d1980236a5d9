import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../controls/Button';
import { Text } from '../Text';

const COLLAPSED_LINE_COUNT = 4;
const LONG_TEXT_LENGTH = 260;

/** A long description starts collapsed, so that the parts stay within reach. */
export function ProjectDescription({ text }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (text === '') return null;
  const isLong = text.length > LONG_TEXT_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;
  return (
    <View>
      <Text
        color="onSurfaceVariant"
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text}
      </Text>
      {isLong && (
        <Button
          variant="text"
          label={t(isExpanded ? 'projects.detail.showLess' : 'projects.detail.readMore')}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', marginTop: -6, marginBottom: -12 },
});
