import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/controls/Button';
import { CheckMark } from '../../components/controls/CheckMark';
import { ListRow } from '../../components/layout/ListRow';
import { PickerSheet } from '../../components/sheets/PickerSheet';
import { useSetProjectOnShoppingList } from '../../hooks/useProjects';
import { useShoppingProjects } from '../../hooks/useShopping';

export function ShoppingProjectsSheet({ onClose }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useShoppingProjects(searchText);
  const { mutate: setOnShoppingList } = useSetProjectOnShoppingList();

  const renderProject = ({ id, title, lineCount, isOnShoppingList }) => (
    <ListRow
      role="checkbox"
      aria-checked={isOnShoppingList}
      leading={<CheckMark isChecked={isOnShoppingList} />}
      title={title}
      subtitle={t('common.partCount', { count: lineCount })}
      onPress={() => setOnShoppingList({ projectId: id, isOnShoppingList: !isOnShoppingList })}
    />
  );

  return (
    <PickerSheet
      title={t('shopping.projects.title')}
      searchProps={{
        placeholder: t('projects.search'),
        value: searchText,
        onChangeText: setSearchText,
      }}
      query={query}
      renderItem={renderProject}
      emptyMessage={t('common.noMatch')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    />
  );
}
