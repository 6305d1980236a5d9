import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/controls/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Header } from '../../components/layout/Header';
import { ListRow } from '../../components/layout/ListRow';
import { NamedRecordList } from '../../components/layout/NamedRecordList';
import { Screen } from '../../components/layout/Screen';
import { CategoryTile } from '../../components/parts/CategoryTile';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { useCategoryList } from '../../hooks/useCategories';
import { ROUTES } from '../../navigation/routes';
import { CategoryFormSheet } from './CategoryFormSheet';
import { DeleteCategorySheet } from './DeleteCategorySheet';

export function CategoriesScreen({ navigation }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [sheet, setSheet] = useState(null);
  const query = useCategoryList(searchText);
  const closeSheet = () => setSheet(null);
  const addAction = { label: t('categories.add'), onPress: () => setSheet({ name: 'form' }) };

  const createMenuItems = (category) => [
    {
      icon: 'create-outline',
      label: t('categories.edit.action'),
      onPress: () => setSheet({ name: 'form', category }),
    },
    {
      icon: 'trash-outline',
      label: t('common.delete'),
      isDestructive: true,
      onPress: () => setSheet({ name: 'delete', category }),
    },
  ];

  const renderCategory = (category) => (
    <ListRow
      leading={<CategoryTile icon={category.icon} color={category.color} size={42} />}
      title={category.name}
      subtitle={t('common.partCount', { count: category.partCount })}
      onPress={() => navigation.navigate(ROUTES.partCollection, { categoryId: category.id })}
      action={
        <IconButton
          icon="ellipsis-horizontal"
          shape="plain"
          label={t('common.moreFor', { name: category.name })}
          onPress={() => setSheet({ name: 'menu', category })}
        />
      }
    />
  );

  return (
    <Screen>
      <Header title={t('categories.title')}>
        <IconButton icon="add" {...addAction} />
      </Header>
      <NamedRecordList
        query={query}
        searchProps={{
          value: searchText,
          onChangeText: setSearchText,
          placeholder: t('categories.search'),
        }}
        renderRow={renderCategory}
        noMatchMessage={t('categories.noMatch')}
        emptyState={
          <EmptyState
            icon="pricetags-outline"
            title={t('categories.empty.title')}
            message={t('categories.empty.message')}
            action={addAction}
          />
        }
      />
      {sheet?.name === 'menu' && (
        <MenuSheet
          title={sheet.category.name}
          items={createMenuItems(sheet.category)}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'form' && (
        <CategoryFormSheet category={sheet.category} onClose={closeSheet} />
      )}
      {sheet?.name === 'delete' && (
        <DeleteCategorySheet category={sheet.category} onClose={closeSheet} />
      )}
    </Screen>
  );
}
