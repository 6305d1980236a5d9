import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';

export function DeletedProjectState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="trash-outline"
      title={t('projects.errors.projectDeleted')}
      message={t('projects.detail.goneMessage')}
    />
  );
}
