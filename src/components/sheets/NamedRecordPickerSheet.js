import { useTranslation } from 'react-i18next';

import { createNameKey } from '../../domain/text';
import { CheckMark } from '../controls/CheckMark';
import { ListRow } from '../layout/ListRow';
import { describeBin } from '../parts/binTexts';
import { PickerSheet } from './PickerSheet';

/**
 * Picks a bin or category, or creates one with the searched name through `createMutation`.
 * `texts` is `{ title, placeholder, empty, create }`. Choosing closes the sheet.
 */
export function NamedRecordPickerSheet({
  texts,
  searchText,
  onSearchTextChange,
  query,
  createMutation,
  selectedId,
  excludedIds = [],
  renderLeading,
  firstRow,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation();
  const name = searchText.trim();
  const isNewName =
    name !== '' &&
    !query.isPlaceholderData &&
    !query.data?.some((record) => createNameKey(record.name) === createNameKey(name));

  function selectRecord(record) {
    onClose();
    onSelect({ id: record.id, name: record.name });
  }

  const createRow = isNewName && (
    <ListRow
      icon="add"
      color="link"
      title={texts.create}
      disabled={createMutation.isPending}
      onPress={() => createMutation.mutate({ name }, { onSuccess: selectRecord })}
    />
  );

  return (
    <PickerSheet
      title={texts.title}
      searchProps={{
        value: searchText,
        onChangeText: onSearchTextChange,
        placeholder: texts.placeholder,
        autoCapitalize: 'sentences',
      }}
      query={query}
      filterItem={(record) => !excludedIds.includes(record.id)}
      header={name ? createRow : firstRow}
      emptyMessage={name ? null : texts.empty}
      renderItem={(record) => (
        <ListRow
          leading={renderLeading(record)}
          title={record.name}
          subtitle={describeBin(t, record)}
          trailing={record.id === selectedId && <CheckMark isChecked />}
          onPress={() => selectRecord(record)}
        />
      )}
      onClose={onClose}
    />
  );
}
