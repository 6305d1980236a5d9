import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Chip } from '../../../components/controls/Chip';
import { GUTTER, MIN_TOUCH_SIZE } from '../../../constants/theme';
import { useCategory } from '../../../hooks/useCategories';
import { useInventoryCounts, usePartFacets } from '../../../hooks/usePartList';

const NO_FACETS = { lowStockCount: 0, categories: [] };

/** All, Low stock and the categories that the search finds parts in. The counts wait for the list. */
export function FilterChips({ searchText, isListLoaded, value, onChange }) {
  const { data: facets = NO_FACETS } = usePartFacets(searchText, { enabled: isListLoaded });
  const { data: selectedCategory } = useCategory(value.categoryId ?? null);
  const { data: counts } = useInventoryCounts();
  const isCategoryDeleted = Boolean(value.categoryId) && selectedCategory === null;

  useEffect(() => {
    if (isCategoryDeleted) onChange({});
  }, [isCategoryDeleted, onChange]);

  // Such as after a first order is imported: the row would stay an empty gap.
  if (counts?.categoryCount === 0 && facets.lowStockCount === 0 && !value.isLowStock) return null;

  return (
    <ChipList
      facets={facets}
      selectedCategory={selectedCategory}
      value={value}
      onChange={onChange}
    />
  );
}

/** Renders when the counts change, and not on each keystroke. */
const ChipList = memo(function ChipList({ facets, selectedCategory, value, onChange }) {
  const { t } = useTranslation();

  // The active chip stays, even at 0, so that the reason for an empty list is in view.
  const isSelectedMissing =
    selectedCategory && !facets.categories.some(({ id }) => id === selectedCategory.id);
  const categories = isSelectedMissing
    ? [{ ...selectedCategory, partCount: 0 }, ...facets.categories]
    : facets.categories;

  const chips = [
    { key: 'all', label: t('parts.filters.all'), filter: {} },
    (facets.lowStockCount > 0 || value.isLowStock) && {
      key: 'lowStock',
      label: t('parts.filters.lowStock', { partCount: facets.lowStockCount }),
      filter: { isLowStock: true },
    },
    ...categories.map(({ id, name, partCount }) => ({
      key: id,
      label: t('parts.filters.category', { name, partCount }),
      filter: { categoryId: id },
    })),
  ].filter(Boolean);
  const selectedKey = value.categoryId ?? (value.isLowStock ? 'lowStock' : 'all');

  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={t('parts.filters.label')}
      // Alone, All filters nothing. The row keeps its height, so the list does not jump.
      data={chips.length > 1 ? chips : []}
      extraData={selectedKey}
      renderItem={({ item }) => (
        <Chip
          label={item.label}
          isSelected={item.key === selectedKey}
          onPress={() => onChange(item.key === selectedKey ? {} : item.filter)}
        />
      )}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  content: { minHeight: MIN_TOUCH_SIZE, gap: 8, paddingHorizontal: GUTTER },
});
