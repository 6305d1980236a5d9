import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineNote } from '../../../components/cloud/OfflineNote';
import { TransferProgress } from '../../../components/cloud/TransferProgress';
import { Button } from '../../../components/controls/Button';
import { Footer } from '../../../components/layout/Footer';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { OpenLocalProjectButton } from './OpenLocalProjectButton';

/** Download, its progress, or the way to the project that is already on this phone. */
export function DownloadFooter({ download, localProject, onDownload }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (download.isPending) {
    return (
      <Footer>
        <View style={styles.row}>
          <View style={styles.progress}>
            <TransferProgress
              progress={download.progress}
              label={t('library.download.running')}
              photoLabelKey="library.download.progress"
            />
          </View>
          <Button variant="outline" label={t('common.cancel')} onPress={download.cancel} />
        </View>
      </Footer>
    );
  }
  if (localProject) {
    return (
      <Footer>
        <OpenLocalProjectButton localProject={localProject} />
      </Footer>
    );
  }
  return (
    <Footer>
      <OfflineNote />
      <Button
        icon="download-outline"
        label={t('library.download.action')}
        disabled={!isOnline}
        onPress={onDownload}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: 16 },
  progress: { flex: 1 },
});
