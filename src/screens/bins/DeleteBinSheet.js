import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OptionCard } from '../../components/controls/OptionCard';
import { InlineSelect } from '../../components/fields/SelectField';
import { BinPickerSheet } from '../../components/sheets/BinPickerSheet';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useBin, useDeleteBin } from '../../hooks/useBins';
import { showSnackbar } from '../../stores/snackbarStore';

export function DeleteBinSheet({ binId, onClose }) {
  const { t } = useTranslation();
  const { data: bin } = useBin(binId);
  const deleteBin = useDeleteBin();
  const [isMoving, setIsMoving] = useState(true);
  const [targetBin, setTargetBin] = useState(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (!bin) return null;
  const hasStock = bin.totalQuantity > 0;

  function chooseMove() {
    setIsMoving(true);
    setIsPickerOpen(true);
  }

  function confirmDeletion() {
    const needsTarget = hasStock && isMoving;
    if (needsTarget && !targetBin) return setIsPickerOpen(true);
    const onSuccess = () => {
      showSnackbar(t('bins.deletion.done', { name: bin.name }));
      onClose();
    };
    return deleteBin.mutate(
      { binId, targetBinId: needsTarget ? targetBin.id : null },
      { onSuccess },
    );
  }

  const parts = t('common.partCount', { count: bin.partCount });
  return (
    <ConfirmSheet
      isDestructive
      title={t('bins.deletion.title', { name: bin.name })}
      message={
        hasStock
          ? t('bins.deletion.holds', { count: bin.totalQuantity, parts })
          : t('bins.deletion.noStock')
      }
      confirmLabel={t('bins.deletion.confirm')}
      isLoading={deleteBin.isPending}
      onConfirm={confirmDeletion}
      onClose={onClose}
    >
      {hasStock && (
        <View style={styles.options}>
          <OptionCard
            label={t('bins.deletion.move')}
            isSelected={isMoving}
            onPress={targetBin ? () => setIsMoving(true) : chooseMove}
            trailing={
              <InlineSelect
                label={t('parts.fields.bin')}
                value={targetBin?.name ?? t('bins.deletion.choose')}
                onPress={chooseMove}
                style={styles.target}
              />
            }
          />
          <OptionCard
            label={t('bins.deletion.discard')}
            isSelected={!isMoving}
            onPress={() => setIsMoving(false)}
          />
        </View>
      )}
      {isPickerOpen && (
        <BinPickerSheet
          selectedId={targetBin?.id}
          excludedIds={[binId]}
          onSelect={setTargetBin}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: 8 },
  target: { maxWidth: '40%', justifyContent: 'flex-end' },
});
