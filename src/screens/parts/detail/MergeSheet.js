import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../../components/layout/Card';
import { ListRow } from '../../../components/layout/ListRow';
import { PartThumbnail } from '../../../components/parts/PartThumbnail';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { getPartName } from '../../../domain/inventory/part';
import { useMergeParts } from '../../../hooks/useParts';
import { showSnackbar } from '../../../stores/snackbarStore';

/** Confirms that `duplicate` is merged into `part`. */
export function MergeSheet({ part, duplicate, onClose }) {
  const { t } = useTranslation();
  const mergeParts = useMergeParts();
  const [totalQuantity] = useState(part.totalQuantity + duplicate.totalQuantity);

  function confirmMerge() {
    const onSuccess = () => {
      showSnackbar(t('parts.merge.done'));
      onClose();
    };
    mergeParts.mutate({ sourcePartId: duplicate.id, targetPartId: part.id }, { onSuccess });
  }

  const renderPart = (item, subtitle) => (
    <ListRow
      leading={<PartThumbnail part={item} size={42} />}
      title={getPartName(item)}
      subtitle={subtitle}
    />
  );

  return (
    <ConfirmSheet
      title={t('parts.merge.title')}
      message={t('parts.merge.message')}
      confirmLabel={t('parts.merge.confirm')}
      isLoading={mergeParts.isPending}
      onConfirm={confirmMerge}
      onClose={onClose}
    >
      <RowCard>
        {renderPart(part, t('parts.merge.kept', { quantity: totalQuantity }))}
        {renderPart(duplicate, t('parts.merge.removed'))}
      </RowCard>
    </ConfirmSheet>
  );
}
