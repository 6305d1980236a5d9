import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../i18n/errorMessage';
import { EmptyState } from '../feedback/EmptyState';

/** Why a cloud query or list has nothing to show. It must be offline or have an error. */
export function ConnectionState({ query }) {
  const { t } = useTranslation();
  const [isRetrying, setIsRetrying] = useState(false);

  async function retryQuery() {
    setIsRetrying(true);
    await query.refetch();
    setIsRetrying(false);
  }

  if (query.isOffline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('library.needsConnection')}
        message={t('library.connection.offlineMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('common.loadFailed')}
      message={getErrorMessage(t, query.error)}
      action={{
        label: t('common.retry'),
        variant: 'secondary',
        isLoading: isRetrying,
        onPress: retryQuery,
      }}
    />
  );
}
