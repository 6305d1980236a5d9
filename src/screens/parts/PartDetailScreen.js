import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/controls/IconButton';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { PartPickerSheet } from '../../components/sheets/PartPickerSheet';
import { createDuplicateDraft, getPartTitle } from '../../domain/inventory/part';
import { usePart } from '../../hooks/useParts';
import { ROUTES } from '../../navigation/routes';
import { DeletedPartState } from './DeletedPartState';
import { DeletePartsSheet } from './DeletePartsSheet';
import { HistorySection } from './detail/HistorySection';
import { MergeSheet } from './detail/MergeSheet';
import { PartActions } from './detail/PartActions';
import { PartSummary } from './detail/PartSummary';
import { StockCard } from './detail/StockCard';
import { UsedInSection } from './detail/UsedInSection';

export function PartDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { partId } = route.params;
  const query = usePart(partId);
  const part = query.data;
  const [openSheet, setOpenSheet] = useState(null);
  const [partToMerge, setPartToMerge] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  function duplicatePart() {
    navigation.navigate(ROUTES.partEdit, { draft: createDuplicateDraft(part) });
  }

  const menuItems = [
    { icon: 'copy-outline', label: t('common.duplicate'), onPress: duplicatePart },
    {
      icon: 'git-merge-outline',
      label: t('parts.merge.action'),
      description: t('parts.merge.description'),
      onPress: () => setOpenSheet('merge'),
    },
    {
      icon: 'trash-outline',
      label: t('common.delete'),
      isDestructive: true,
      onPress: () => setOpenSheet('delete'),
    },
  ];

  function renderPart() {
    return (
      <ScrollContent>
        <PartSummary part={part} />
        <StockCard part={part} />
        <PartActions part={part} />
        <UsedInSection partId={partId} />
        <HistorySection partId={partId} />
      </ScrollContent>
    );
  }

  return (
    <Screen>
      <Header>
        {part && (
          <>
            <IconButton
              icon="create-outline"
              label={t('common.edit')}
              onPress={() => navigation.navigate(ROUTES.partEdit, { partId })}
            />
            <IconButton
              icon="ellipsis-horizontal"
              label={t('common.more')}
              onPress={() => setOpenSheet('menu')}
            />
          </>
        )}
      </Header>
      <QueryContent query={query} deletedState={<DeletedPartState />}>
        {renderPart}
      </QueryContent>
      {openSheet === 'menu' && (
        <MenuSheet title={getPartTitle(part)} items={menuItems} onClose={closeSheet} />
      )}
      {openSheet === 'merge' && (
        <PartPickerSheet
          title={t('parts.merge.pick')}
          excludedIds={[partId]}
          onSelect={setPartToMerge}
          onClose={closeSheet}
        />
      )}
      {partToMerge && (
        <MergeSheet part={part} duplicate={partToMerge} onClose={() => setPartToMerge(null)} />
      )}
      {openSheet === 'delete' && (
        <DeletePartsSheet
          partIds={[partId]}
          partTitle={part && getPartTitle(part)}
          onDeleted={() => navigation.goBack()}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
