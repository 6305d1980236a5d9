import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CommunityRules } from '../../components/CommunityRules';
import { Banner } from '../../components/feedback/Banner';
import { Card } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useIsOnline } from '../../hooks/useIsOnline';
import { setPreferences, usePreferences } from '../../stores/preferencesStore';

/**
 * Confirms publishing. Children show what becomes public. Until the community rules are accepted,
 * they come first. Other props go to ConfirmSheet.
 */
export function PublishSheet({ children, onClose, ...props }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasAcceptedRules = usePreferences((preferences) => preferences.hasAcceptedRules);

  if (!hasAcceptedRules) {
    return (
      <ConfirmSheet
        key="rules"
        title={t('sharing.rules.title')}
        message={t('sharing.rules.introduction')}
        confirmLabel={t('sharing.rules.accept')}
        onConfirm={() => setPreferences({ hasAcceptedRules: true })}
        onClose={onClose}
      >
        <CommunityRules />
      </ConfirmSheet>
    );
  }

  return (
    <ConfirmSheet isConfirmDisabled={!isOnline} onClose={onClose} {...props}>
      {!isOnline && <Banner icon="cloud-offline-outline" title={t('library.needsConnection')} />}
      <Section title={t('sharing.publicContent')}>
        <Card style={styles.preview}>{children}</Card>
      </Section>
      <Banner tone="neutral" icon="lock-closed-outline" message={t('sharing.privateContent')} />
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  preview: { gap: 10 },
});
