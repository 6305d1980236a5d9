import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/controls/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Header } from '../../components/layout/Header';
import { ListRow } from '../../components/layout/ListRow';
import { NamedRecordList } from '../../components/layout/NamedRecordList';
import { Screen } from '../../components/layout/Screen';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { joinDetails } from '../../domain/text';
import { useBinList } from '../../hooks/useBins';
import { ROUTES } from '../../navigation/routes';
import { BinFormSheet } from './BinFormSheet';
import { CabinetSheet } from './CabinetSheet';
import { DeleteBinSheet } from './DeleteBinSheet';

export function BinsScreen({ navigation }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [sheet, setSheet] = useState(null);
  const query = useBinList(searchText);
  const closeSheet = () => setSheet(null);
  const openAddMenu = () => setSheet({ name: 'add' });

  const addItems = [
    {
      icon: 'file-tray-outline',
      label: t('bins.single.label'),
      description: t('bins.single.description'),
      onPress: () => setSheet({ name: 'form' }),
    },
    {
      icon: 'apps-outline',
      label: t('bins.cabinet.label'),
      description: t('bins.cabinet.description'),
      onPress: () => setSheet({ name: 'cabinet' }),
    },
  ];

  const createBinItems = (bin) => [
    {
      icon: 'create-outline',
      label: t('bins.edit.action'),
      onPress: () => setSheet({ name: 'form', bin }),
    },
    {
      icon: 'qr-code-outline',
      label: t('labels.printOne'),
      onPress: () => navigation.navigate(ROUTES.binLabels, { binId: bin.id }),
    },
    {
      icon: 'trash-outline',
      label: t('common.delete'),
      isDestructive: true,
      onPress: () => setSheet({ name: 'delete', bin }),
    },
  ];

  function renderBin(bin) {
    const usage =
      bin.partCount > 0 ? t('common.partCount', { count: bin.partCount }) : t('bins.emptyBin');
    return (
      <ListRow
        icon="file-tray-outline"
        title={bin.name}
        subtitle={joinDetails([usage, bin.note])}
        onPress={() => navigation.navigate(ROUTES.partCollection, { binId: bin.id })}
        action={
          <IconButton
            icon="ellipsis-horizontal"
            shape="plain"
            label={t('common.moreFor', { name: bin.name })}
            onPress={() => setSheet({ name: 'menu', bin })}
          />
        }
      />
    );
  }

  return (
    <Screen>
      <Header title={t('bins.title')}>
        <IconButton
          icon="qr-code-outline"
          label={t('labels.printMany')}
          onPress={() => navigation.navigate(ROUTES.binLabels)}
        />
        <IconButton icon="add" label={t('bins.add')} onPress={openAddMenu} />
      </Header>
      <NamedRecordList
        query={query}
        searchProps={{
          value: searchText,
          onChangeText: setSearchText,
          placeholder: t('bins.search'),
        }}
        renderRow={renderBin}
        noMatchMessage={t('bins.noMatch')}
        emptyState={
          <EmptyState
            icon="file-tray-stacked-outline"
            title={t('bins.empty.title')}
            message={t('bins.empty.message')}
            action={{ label: t('bins.add'), onPress: openAddMenu }}
          />
        }
      />
      {sheet?.name === 'add' && (
        <MenuSheet title={t('bins.add')} items={addItems} onClose={closeSheet} />
      )}
      {sheet?.name === 'menu' && (
        <MenuSheet title={sheet.bin.name} items={createBinItems(sheet.bin)} onClose={closeSheet} />
      )}
      {sheet?.name === 'form' && <BinFormSheet bin={sheet.bin} onClose={closeSheet} />}
      {sheet?.name === 'cabinet' && <CabinetSheet onClose={closeSheet} />}
      {sheet?.name === 'delete' && <DeleteBinSheet binId={sheet.bin.id} onClose={closeSheet} />}
    </Screen>
  );
}
