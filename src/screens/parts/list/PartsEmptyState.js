import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../components/feedback/EmptyState';
import { TileFan } from '../../../components/feedback/TileFan';
import { Card } from '../../../components/layout/Card';
import { IconTile } from '../../../components/layout/IconTile';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { Text } from '../../../components/Text';
import { useTabBarInset } from '../../../hooks/useTabBarInset';

const TILES = [
  { icon: 'resistor', color: 'orange' },
  { icon: 'chip', color: 'purple' },
  { icon: 'led-on', color: 'red' },
];

export function PartsEmptyState({ sources }) {
  const { t } = useTranslation();
  return (
    <ScrollContent bottomInset={useTabBarInset()}>
      <EmptyState
        illustration={<TileFan tiles={TILES} />}
        title={t('parts.empty.title')}
        message={t('parts.empty.message')}
        style={styles.introduction}
      />
      <View style={styles.grid}>
        {sources.map(({ icon, label, description, onPress }) => (
          <Card key={label} onPress={onPress} style={styles.source}>
            <IconTile icon={icon} />
            <Text variant="rowTitle" style={styles.label}>
              {label}
            </Text>
            <Text variant="caption">{description}</Text>
          </Card>
        ))}
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingBottom: 14 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  source: { flexGrow: 1, flexBasis: '40%' },
  label: { marginTop: 10, fontSize: 14 },
});
