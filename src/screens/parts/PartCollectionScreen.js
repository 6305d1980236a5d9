import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/controls/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { describeBin } from '../../components/parts/binTexts';
import { useBin } from '../../hooks/useBins';
import { useCategory } from '../../hooks/useCategories';
import { ROUTES } from '../../navigation/routes';
import { createPartListStore } from '../../stores/partListStore';
import { PartBrowser } from './list/PartBrowser';

/** The parts of one bin or one category. */
export function PartCollectionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { binId = null, categoryId = null } = route.params;
  const [store] = useState(createPartListStore);
  const { data: bin } = useBin(binId);
  const { data: category } = useCategory(categoryId);
  const fixedFilter = useMemo(() => ({ binId, categoryId }), [binId, categoryId]);

  function addPart() {
    const draft = bin
      ? { stock: [{ bin: { id: bin.id, name: bin.name }, quantity: 0 }] }
      : { categoryId, categoryName: category?.name };
    navigation.navigate(ROUTES.partEdit, { draft });
  }

  const binSummary = bin && describeBin(t, bin);

  return (
    <Screen>
      <PartBrowser
        store={store}
        fixedFilter={fixedFilter}
        header={
          <Header title={(bin ?? category)?.name} subtitle={binSummary}>
            <IconButton icon="add" label={t('parts.add')} onPress={addPart} />
          </Header>
        }
        emptyState={
          <EmptyState
            icon={binId ? 'file-tray-outline' : 'pricetags-outline'}
            title={t('parts.emptyCollection.title')}
            message={t('parts.emptyCollection.message')}
          />
        }
      />
    </Screen>
  );
}
