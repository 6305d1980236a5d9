import { useTranslation } from 'react-i18next';

import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Header } from '../../components/layout/Header';
import { List } from '../../components/layout/List';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { useFormatters } from '../../hooks/useFormatters';
import { unhideAuthor } from '../../stores/hiddenAuthors';
import { usePreferences } from '../../stores/preferencesStore';
import { showSnackbar } from '../../stores/snackbarStore';

export function HiddenAuthorsScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const authors = usePreferences((preferences) => preferences.hiddenAuthors);

  function showAuthor(ownerId) {
    unhideAuthor(ownerId);
    showSnackbar(t('library.hidden.shown'));
  }

  function renderAuthor({ item: { ownerId, recordTitle, hiddenAt } }) {
    return (
      <ListRow
        icon="person-outline"
        title={t('library.hidden.author', { title: recordTitle })}
        subtitle={t('library.hidden.since', { date: formatDate(hiddenAt) })}
        action={
          <Button
            variant="outline"
            label={t('library.hidden.unhide')}
            aria-label={t('library.hidden.unhideLabel', { title: recordTitle })}
            onPress={() => showAuthor(ownerId)}
          />
        }
      />
    );
  }

  return (
    <Screen>
      <Header title={t('library.hidden.title')} />
      <List
        data={authors}
        keyExtractor={(author) => author.ownerId}
        renderItem={renderAuthor}
        ListEmptyComponent={
          <EmptyState
            icon="eye-off-outline"
            title={t('library.hidden.emptyTitle')}
            message={t('library.hidden.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
