import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePartList } from '../../hooks/usePartList';
import { PartRow } from '../parts/PartRow';
import { PickerSheet } from './PickerSheet';

/**
 * Closes and calls `onSelect` with a part summary. `renderHeader(searchText)` can offer something
 * beside the parts.
 */
export function PartPickerSheet({
  title,
  initialSearchText = '',
  excludedIds = [],
  renderHeader,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState(initialSearchText);
  const query = usePartList({ filter: { searchText } });

  function selectPart(part) {
    onClose();
    onSelect(part);
  }

  return (
    <PickerSheet
      title={title ?? t('common.picker.part')}
      searchProps={{
        value: searchText,
        onChangeText: setSearchText,
        placeholder: t('common.picker.searchParts'),
      }}
      query={query}
      filterItem={(part) => !excludedIds.includes(part.id)}
      header={renderHeader?.(searchText)}
      emptyMessage={t('common.picker.noParts')}
      renderItem={(part) => <PartRow part={part} onPress={selectPart} />}
      onClose={onClose}
    />
  );
}
