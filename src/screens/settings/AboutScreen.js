import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CommunityRules } from '../../components/CommunityRules';
import { Card, RowCard } from '../../components/layout/Card';
import { Header } from '../../components/layout/Header';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { Text } from '../../components/Text';
import { useServices } from '../../context/ServicesContext';
import { useTask } from '../../hooks/useLocalData';
import { ROUTES } from '../../navigation/routes';

const APP_ICON = require('../../../assets/icon.png');
const PRIVACY_TOPICS = ['local', 'shared', 'server'];

export function AboutScreen({ navigation }) {
  const { t } = useTranslation();
  const { config } = useServices();
  const openMail = useTask(({ system }) => system.openMail(config.supportContact));

  return (
    <Screen>
      <Header title={t('settings.about.title')} />
      <ScrollContent>
        <View style={styles.identity}>
          <Image source={APP_ICON} accessibilityLabel="" style={styles.icon} />
          <Text variant="title">{t('settings.about.appName')}</Text>
          <Text variant="caption">
            {t('settings.about.version', { version: config.appVersion })}
          </Text>
        </View>
        <Section title={t('settings.about.affiliateTitle')}>
          <Card>
            <Text color="onSurfaceVariant">{t('settings.about.affiliate')}</Text>
          </Card>
        </Section>
        <Section title={t('settings.about.privacyTitle')}>
          <Card style={styles.paragraphs}>
            {PRIVACY_TOPICS.map((topic) => (
              <Text key={topic} color="onSurfaceVariant">
                {t(`settings.about.privacy.${topic}`)}
              </Text>
            ))}
          </Card>
        </Section>
        <Section title={t('sharing.rules.title')}>
          <Card>
            <CommunityRules />
          </Card>
        </Section>
        <Section title={t('settings.about.helpTitle')}>
          <RowCard>
            <ListRow
              hasChevron
              icon="mail-outline"
              title={t('settings.about.support')}
              subtitle={config.supportContact}
              onPress={() => openMail.mutate()}
            />
            <ListRow
              hasChevron
              icon="code-slash-outline"
              title={t('settings.about.licenses')}
              onPress={() => navigation.navigate(ROUTES.licenses)}
            />
          </RowCard>
        </Section>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: 8 },
  icon: { width: 76, height: 76, marginBottom: 10, borderRadius: 18 },
  paragraphs: { gap: 10 },
});
