import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '../../components/layout/Card';
import { IconTile } from '../../components/layout/IconTile';
import { Section } from '../../components/layout/Section';
import { Text } from '../../components/Text';

const HELP_STEPS = [
  { name: 'open', icon: 'globe-outline' },
  { name: 'copy', icon: 'copy-outline' },
  { name: 'paste', icon: 'clipboard-outline' },
];

export function LinkHelp() {
  const { t } = useTranslation();
  return (
    <Section title={t('retailer.link.helpTitle')} style={styles.section}>
      <RowCard>
        {HELP_STEPS.map(({ name, icon }) => (
          <View key={name} style={styles.step}>
            <IconTile icon={icon} />
            <Text variant="secondary" style={styles.text}>
              {t(`retailer.link.help.${name}`)}
            </Text>
          </View>
        ))}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 12 },
  step: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 11 },
  text: { flex: 1 },
});
