import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';

/** `isCached` means that only the page saved on the phone was searched. */
export function NoMatchState({ title, isCached = false, onClear }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      title={title}
      message={t(isCached ? 'library.noMatch.cachedMessage' : 'library.noMatch.message')}
      action={{ label: t('library.noMatch.action'), variant: 'secondary', onPress: onClear }}
    />
  );
}
