import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';

export function DeletedPartState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="trash-outline"
      title={t('parts.detail.goneTitle')}
      message={t('parts.detail.goneMessage')}
    />
  );
}
