import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CheckMark } from '../../components/controls/CheckMark';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { SearchField } from '../../components/fields/SearchField';
import { List } from '../../components/layout/List';
import { ListRow } from '../../components/layout/ListRow';
import { FieldScrollView } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { describeBin } from '../../components/parts/binTexts';
import { GUTTER } from '../../constants/theme';
import { PAPERS } from '../../domain/labels/labelLayout';
import { useBinList } from '../../hooks/useBins';
import { usePaperName } from '../../hooks/useLabels';
import { PrintFooter } from './PrintFooter';
import { SheetOptions } from './SheetOptions';

/** `bins` is every bin, and at least one. The selection outlives a search. */
export function LabelForm({ bins, initialBinId }) {
  const { t } = useTranslation();
  const paperName = usePaperName();
  const [searchText, setSearchText] = useState('');
  const [selectedIds, setSelectedIds] = useState(
    () => new Set(initialBinId ? [initialBinId] : bins.map((bin) => bin.id)),
  );
  const [skippedCount, setSkippedCount] = useState(0);
  const searchQuery = useBinList(searchText);
  const isSelected = (bin) => selectedIds.has(bin.id);
  const selectedBins = bins.filter(isSelected);

  function toggleBins(toggledBins) {
    const isAdding = !toggledBins.every(isSelected);
    const nextIds = new Set(selectedIds);
    toggledBins.forEach(({ id }) => (isAdding ? nextIds.add(id) : nextIds.delete(id)));
    setSelectedIds(nextIds);
  }

  const renderHeader = (matchingBins) => (
    <>
      {searchText === '' && (
        <SheetOptions
          previewBin={selectedBins[0] ?? bins[0]}
          paperName={paperName}
          skippedCount={skippedCount}
          onSkippedCountChange={setSkippedCount}
        />
      )}
      {matchingBins.length > 0 && (
        <Section
          title={t('labels.selected', { count: selectedBins.length, total: bins.length })}
          action={{
            label: t(matchingBins.every(isSelected) ? 'labels.selectNone' : 'common.selectAll'),
            onPress: () => toggleBins(matchingBins),
          }}
          style={styles.section}
        />
      )}
    </>
  );

  const renderBin = ({ item: bin }) => (
    <ListRow
      role="checkbox"
      aria-checked={isSelected(bin)}
      leading={<CheckMark isChecked={isSelected(bin)} />}
      title={bin.name}
      subtitle={describeBin(t, bin)}
      onPress={() => toggleBins([bin])}
    />
  );

  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('bins.search')}
        style={styles.search}
      />
      <View style={styles.list}>
        <QueryContent query={searchQuery}>
          {(matchingBins) => (
            <List
              data={matchingBins}
              bottomInset={0}
              renderScrollComponent={FieldScrollView}
              renderItem={renderBin}
              ListHeaderComponent={renderHeader(matchingBins)}
              ListEmptyComponent={
                <EmptyState
                  icon="search-outline"
                  title={t('common.noMatch')}
                  message={t('bins.noMatch')}
                />
              }
            />
          )}
        </QueryContent>
      </View>
      <PrintFooter bins={selectedBins} paper={PAPERS[paperName]} skippedCount={skippedCount} />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginBottom: 6 },
  list: { flex: 1 },
  section: { marginTop: 12 },
});
