import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/layout/ListRow';
import { ROUTES } from '../../navigation/routes';
import { useLastBackupText } from './useLastBackupText';

export function BackupSettingsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      hasChevron
      icon="archive-outline"
      title={t('backup.title')}
      subtitle={useLastBackupText()}
      onPress={() => navigation.navigate(ROUTES.backup)}
    />
  );
}
