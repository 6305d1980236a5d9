import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/controls/Button';
import { ROUTES } from '../../navigation/routes';

export function BuildButton({ projectId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="hammer-outline"
      label={t('build.action')}
      onPress={() => navigation.navigate(ROUTES.build, { projectId })}
    />
  );
}
