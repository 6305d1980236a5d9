import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

const RULE_ICONS = {
  ownWork: 'ribbon-outline',
  respect: 'heart-outline',
  safety: 'shield-checkmark-outline',
  privacy: 'eye-outline',
};

/** What a maker accepts before publishing for the first time. It has no heading of its own. */
export function CommunityRules() {
  const { t } = useTranslation();
  return (
    <View style={styles.rules}>
      {Object.entries(RULE_ICONS).map(([rule, icon]) => (
        <View key={rule} style={styles.rule}>
          <Icon name={icon} color="link" />
          <View style={styles.texts}>
            <Text variant="label">{t(`sharing.rules.${rule}.title`)}</Text>
            <Text variant="secondary">{t(`sharing.rules.${rule}.text`)}</Text>
          </View>
        </View>
      ))}
      <Text variant="caption">{t('sharing.rules.enforcement')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  rules: { gap: 12 },
  rule: { flexDirection: 'row', gap: 12 },
  texts: { flex: 1, gap: 1 },
});
