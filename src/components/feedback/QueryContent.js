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

/** Shows the loading or error state of a query, or else calls `children` with its data. */
export function QueryContent({ query, children }) {
  if (query.isError) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return query.data === undefined ? <SkeletonRows /> : children(query.data);
}
