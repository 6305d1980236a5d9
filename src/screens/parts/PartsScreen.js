import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ADD_BUTTON_INSET, AddButton } from '../../components/controls/AddButton';
import { IconButton } from '../../components/controls/IconButton';
import { TabHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { useExportParts } from '../../hooks/useExport';
import { useInventoryCounts } from '../../hooks/usePartList';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { ROUTES } from '../../navigation/routes';
import { createPartListStore } from '../../stores/partListStore';
import { PartBrowser } from './list/PartBrowser';
import { PartsEmptyState } from './list/PartsEmptyState';
import { PART_SOURCES } from './partSources';

export function PartsScreen({ navigation }) {
  const { t } = useTranslation();
  const [store] = useState(createPartListStore);
  const [openSheet, setOpenSheet] = useState(null);
  const isSelecting = useStore(store, (state) => state.selectedIds !== null);
  const { data: counts } = useInventoryCounts();
  const exportParts = useExportParts();
  const tabBarInset = useTabBarInset();
  const hasParts = counts?.partCount > 0;
  const closeSheet = () => setOpenSheet(null);

  useLayoutEffect(() => {
    navigation.setOptions({ isTabBarHidden: isSelecting });
  }, [navigation, isSelecting]);

  const header = (
    <TabHeader title={t('parts.title')} subtitle={hasParts && describeInventory(t, counts)}>
      <IconButton
        icon="barcode-outline"
        label={t('scan.title')}
        onPress={() => navigation.navigate(ROUTES.scan)}
      />
      {hasParts && (
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common.more')}
          isLoading={exportParts.isPending}
          onPress={() => setOpenSheet('menu')}
        />
      )}
    </TabHeader>
  );

  const menuItems = [
    {
      icon: 'checkmark-circle-outline',
      label: t('parts.menu.select'),
      onPress: () => store.getState().addToSelection([]),
    },
    {
      icon: 'grid-outline',
      label: t('parts.menu.exportAll'),
      onPress: () => exportParts.mutate({}),
    },
    {
      icon: 'file-tray-stacked-outline',
      label: t('bins.title'),
      onPress: () => navigation.navigate(ROUTES.bins),
    },
    {
      icon: 'pricetags-outline',
      label: t('categories.title'),
      onPress: () => navigation.navigate(ROUTES.categories),
    },
  ];

  const sourceItems = PART_SOURCES.map(({ name, icon, route }) => ({
    icon,
    label: t(`parts.sources.${name}.label`),
    description: t(`parts.sources.${name}.description`),
    onPress: () => navigation.navigate(route),
  }));

  // A selection hides the tab bar, and only the list can end it.
  if (counts?.partCount === 0 && !isSelecting) {
    return (
      <Screen>
        {header}
        <PartsEmptyState sources={sourceItems} />
      </Screen>
    );
  }

  return (
    <Screen>
      <PartBrowser store={store} header={header} bottomInset={tabBarInset + ADD_BUTTON_INSET} />
      {hasParts && !isSelecting && (
        <AddButton label={t('parts.add')} onPress={() => setOpenSheet('add')} />
      )}
      {openSheet === 'add' && (
        <MenuSheet title={t('parts.add')} items={sourceItems} onClose={closeSheet} />
      )}
      {openSheet === 'menu' && (
        <MenuSheet title={t('parts.title')} items={menuItems} onClose={closeSheet} />
      )}
    </Screen>
  );
}

function describeInventory(t, { partCount, binCount }) {
  const parts = t('common.partCount', { count: partCount });
  return binCount > 0 ? t('parts.summary', { parts, count: binCount }) : parts;
}
