import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../../../components/controls/Button';
import { ButtonRow } from '../../../components/controls/ButtonRow';
import { Footer } from '../../../components/layout/Footer';
import { BinPickerSheet } from '../../../components/sheets/BinPickerSheet';
import { CategoryPickerSheet } from '../../../components/sheets/CategoryPickerSheet';
import { useExportParts } from '../../../hooks/useExport';
import { useSetPartsCategory } from '../../../hooks/useParts';
import { useMovePartsToBin, useUndoSnackbar } from '../../../hooks/useStock';
import { showSnackbar } from '../../../stores/snackbarStore';
import { DeletePartsSheet } from '../DeletePartsSheet';

/** The actions on the selected parts. In a bin's list, Move to bin moves only that bin's stock. */
export function SelectionFooter({ store, sourceBinId }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState(null);
  const selectedIds = useStore(store, (state) => state.selectedIds);
  const exportParts = useExportParts();
  const setCategory = useSetPartsCategory();
  const moveToBin = useMovePartsToBin();
  const showUndoSnackbar = useUndoSnackbar();
  const { endSelection } = store.getState();
  const partIds = [...(selectedIds ?? [])];
  const count = partIds.length;
  const isEmpty = count === 0;
  const closeSheet = () => setOpenSheet(null);

  function applyCategory(category) {
    const name = category?.name ?? t('common.picker.uncategorised');
    const onSuccess = () => {
      showSnackbar(t('parts.selection.categorySet', { count, category: name }));
      endSelection();
    };
    setCategory.mutate({ partIds, categoryId: category?.id ?? null }, { onSuccess });
  }

  function applyBin(bin) {
    const onSuccess = (operationId) => {
      showUndoSnackbar(t('parts.selection.moved', { count, bin: bin.name }), operationId);
      endSelection();
    };
    moveToBin.mutate({ partIds, targetBinId: bin.id, sourceBinId }, { onSuccess });
  }

  return (
    <Footer>
      <ButtonRow>
        <Button
          variant="text"
          icon="pricetags-outline"
          label={t('parts.selection.setCategory')}
          disabled={isEmpty}
          isLoading={setCategory.isPending}
          onPress={() => setOpenSheet('category')}
        />
        <Button
          variant="text"
          icon="file-tray-outline"
          label={t('parts.selection.moveToBin')}
          disabled={isEmpty}
          isLoading={moveToBin.isPending}
          onPress={() => setOpenSheet('bin')}
        />
      </ButtonRow>
      <ButtonRow>
        <Button
          variant="dangerSecondary"
          icon="trash-outline"
          label={t('common.delete')}
          disabled={isEmpty}
          onPress={() => setOpenSheet('delete')}
        />
        <Button
          icon="share-outline"
          label={t('parts.selection.export')}
          disabled={isEmpty}
          isLoading={exportParts.isPending}
          onPress={() => exportParts.mutate({ partIds })}
        />
      </ButtonRow>
      {openSheet === 'category' && (
        <CategoryPickerSheet onSelect={applyCategory} onClose={closeSheet} />
      )}
      {openSheet === 'bin' && (
        <BinPickerSheet
          title={t('parts.selection.moveToBin')}
          excludedIds={[sourceBinId]}
          onSelect={applyBin}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <DeletePartsSheet partIds={partIds} onDeleted={endSelection} onClose={closeSheet} />
      )}
    </Footer>
  );
}
