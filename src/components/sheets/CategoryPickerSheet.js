import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCategoryList, useSaveCategory } from '../../hooks/useCategories';
import { CheckMark } from '../controls/CheckMark';
import { ListRow } from '../layout/ListRow';
import { CategoryTile } from '../parts/CategoryTile';
import { NamedRecordPickerSheet } from './NamedRecordPickerSheet';

/** Calls `onSelect({ id, name })`, or `onSelect(null)` for no category. */
export function CategoryPickerSheet({ selectedId, onSelect, onClose }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');

  const uncategorisedRow = (
    <ListRow
      leading={<CategoryTile size={42} />}
      title={t('common.picker.uncategorised')}
      trailing={selectedId === null && <CheckMark isChecked />}
      onPress={() => {
        onClose();
        onSelect(null);
      }}
    />
  );

  return (
    <NamedRecordPickerSheet
      texts={{
        title: t('common.picker.category'),
        placeholder: t('common.picker.searchCategories'),
        empty: t('common.picker.noCategories'),
        create: t('common.picker.newCategory', { name: searchText.trim() }),
      }}
      searchText={searchText}
      onSearchTextChange={setSearchText}
      query={useCategoryList(searchText)}
      createMutation={useSaveCategory()}
      renderLeading={({ icon, color }) => <CategoryTile icon={icon} color={color} size={42} />}
      firstRow={uncategorisedRow}
      selectedId={selectedId}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
