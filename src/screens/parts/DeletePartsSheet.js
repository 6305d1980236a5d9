import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useDeleteParts, useDeletionImpact } from '../../hooks/useParts';
import { showSnackbar } from '../../stores/snackbarStore';

export function DeletePartsSheet({ partIds, partTitle, onDeleted, onClose }) {
  const { t } = useTranslation();
  const { data: impact, isPending } = useDeletionImpact(partIds);
  const deleteParts = useDeleteParts();
  const count = partIds.length;

  function confirmDeletion() {
    const onSuccess = () => {
      showSnackbar(t('parts.deletion.done', { count }));
      onClose();
      onDeleted();
    };
    deleteParts.mutate(partIds, { onSuccess });
  }

  if (isPending) return null;
  return (
    <ConfirmSheet
      isDestructive
      title={
        partTitle
          ? t('parts.deletion.titleNamed', { part: partTitle })
          : t('parts.deletion.title', { count })
      }
      message={t('parts.deletion.message', { count: impact?.totalQuantity ?? 0 })}
      confirmLabel={t('common.delete')}
      isLoading={deleteParts.isPending}
      onConfirm={confirmDeletion}
      onClose={onClose}
    >
      {impact?.projectTitles.length > 0 && (
        <Banner
          icon="construct-outline"
          title={t('parts.deletion.projects', { count: impact.projectTitles.length })}
          message={impact.projectTitles.join(', ')}
        />
      )}
    </ConfirmSheet>
  );
}
