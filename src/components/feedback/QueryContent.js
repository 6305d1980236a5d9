import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../i18n/errorMessage';
import { EmptyState } from './EmptyState';
import { SkeletonRows } from './SkeletonRows';

function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.loadFailed')}
      message={getErrorMessage(t, error)}
      action={{ label: t('common.retry'), variant: 'secondary', onPress: onRetry }}
    />
  );
}

/**
 * Shows the loading or error state of a query, or else calls `children` with its data.
 * `deletedState` is for a query of one record, whose data is null once that record is deleted.
 */
export function QueryContent({ query, deletedState, children }) {
  if (query.isError) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  if (query.data === undefined) return <SkeletonRows />;
  return query.data === null ? deletedState : children(query.data);
}
