import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '../../../components/controls/IconButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryContent } from '../../../components/feedback/QueryContent';
import { SearchField } from '../../../components/fields/SearchField';
import { List } from '../../../components/layout/List';
import { GUTTER } from '../../../constants/theme';
import { usePartList } from '../../../hooks/usePartList';
import { useScrollReset } from '../../../hooks/useScrollReset';
import { usePreferences } from '../../../stores/preferencesStore';
import { FilterChips } from './FilterChips';
import { SelectablePartRow } from './SelectablePartRow';
import { SelectionFooter } from './SelectionFooter';
import { SelectionHeader } from './SelectionHeader';
import { SortSheet } from './SortSheet';

/**
 * A searchable, sortable parts list with multi-select. A `fixedFilter` replaces the filter chips,
 * and `emptyState` shows when it holds no parts.
 */
export function PartBrowser({ store, header, fixedFilter, emptyState, bottomInset }) {
  const { t } = useTranslation();
  const [isSortOpen, setIsSortOpen] = useState(false);
  const sort = usePreferences((preferences) => preferences.partSort);
  const searchText = useStore(store, (state) => state.searchText);
  const chipFilter = useStore(store, (state) => state.chipFilter);
  const isSelecting = useStore(store, (state) => state.selectedIds !== null);
  const { setSearchText, setChipFilter, clearFilters } = store.getState();

  const filter = useMemo(
    () => ({ searchText, ...chipFilter, ...fixedFilter }),
    [searchText, chipFilter, fixedFilter],
  );
  const listRef = useScrollReset(JSON.stringify([filter, sort]));
  const query = usePartList({ filter, sort });
  const renderItem = useCallback(
    ({ item }) => <SelectablePartRow part={item} store={store} />,
    [store],
  );

  const noMatchState = (
    <EmptyState
      icon="search-outline"
      title={t('parts.noMatch.title')}
      message={t('parts.noMatch.message')}
      action={{ label: t('parts.noMatch.action'), variant: 'secondary', onPress: clearFilters }}
    />
  );

  return (
    <>
      {isSelecting ? (
        <SelectionHeader store={store} filter={filter} isOnTabRoot={!fixedFilter} />
      ) : (
        header
      )}
      <View style={styles.searchRow}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('parts.search')}
          style={styles.search}
        />
        <IconButton
          icon="swap-vertical"
          shape="square"
          label={t('parts.sort.title')}
          onPress={() => setIsSortOpen(true)}
        />
      </View>
      {!fixedFilter && (
        <FilterChips
          searchText={searchText}
          isListLoaded={query.isSuccess && !query.isPlaceholderData}
          value={chipFilter}
          onChange={setChipFilter}
        />
      )}
      <View style={styles.list}>
        <QueryContent query={query}>
          {(parts) => (
            <List
              ref={listRef}
              data={parts}
              pagedQuery={query}
              bottomInset={isSelecting ? 0 : bottomInset}
              renderItem={renderItem}
              ListEmptyComponent={searchText === '' && emptyState ? emptyState : noMatchState}
            />
          )}
        </QueryContent>
      </View>
      {isSelecting && <SelectionFooter store={store} sourceBinId={fixedFilter?.binId} />}
      {isSortOpen && <SortSheet onClose={() => setIsSortOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', gap: 8, paddingHorizontal: GUTTER, paddingBottom: 6 },
  search: { flex: 1 },
  list: { flex: 1 },
});
