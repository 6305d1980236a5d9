import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/controls/Button';
import { ROUTES } from '../../../navigation/routes';

export function OpenLocalProjectButton({ localProject }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="construct-outline"
      label={t(`library.project.${localProject.isOriginal ? 'openOriginal' : 'openCopy'}`)}
      onPress={() => navigation.navigate(ROUTES.projectDetail, { projectId: localProject.id })}
    />
  );
}
