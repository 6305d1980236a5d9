import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GUTTER } from '../../constants/theme';
import { EmptyState } from '../feedback/EmptyState';
import { QueryContent } from '../feedback/QueryContent';
import { SearchField } from '../fields/SearchField';
import { List } from './List';

/** A list that fits on one screen needs no search field. */
const MIN_SEARCHABLE_COUNT = 9;

/** The body of the Bins and Categories screens. `searchProps` go to the SearchField. */
export function NamedRecordList({ query, searchProps, emptyState, noMatchMessage, renderRow }) {
  const { t } = useTranslation();
  const isSearching = searchProps.value !== '' || query.isPlaceholderData;
  const noMatchState = (
    <EmptyState icon="search-outline" title={t('common.noMatch')} message={noMatchMessage} />
  );
  return (
    <QueryContent query={query}>
      {(records) => (
        <>
          {(isSearching || records.length >= MIN_SEARCHABLE_COUNT) && (
            <SearchField style={styles.search} {...searchProps} />
          )}
          <List
            data={records}
            renderItem={({ item }) => renderRow(item)}
            ListEmptyComponent={isSearching ? noMatchState : emptyState}
          />
        </>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginBottom: 4 },
});
