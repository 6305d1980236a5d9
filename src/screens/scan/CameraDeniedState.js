import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/feedback/EmptyState';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useServices } from '../../context/ServicesContext';

export function CameraDeniedState() {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <ScrollContent contentStyle={styles.content}>
      <EmptyState
        icon="camera-outline"
        title={t('photos.denied.camera')}
        message={t('scan.cameraDenied')}
        action={{ label: t('photos.denied.openSettings'), onPress: () => system.openSettings() }}
        style={styles.state}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  state: { paddingBottom: 80 },
});
