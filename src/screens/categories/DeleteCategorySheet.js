import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useDeleteCategory } from '../../hooks/useCategories';
import { showSnackbar } from '../../stores/snackbarStore';

export function DeleteCategorySheet({ category: { id, name, partCount }, onClose }) {
  const { t } = useTranslation();
  const deleteCategory = useDeleteCategory();

  function handleDeleted() {
    showSnackbar(t('categories.deletion.done', { name }));
    onClose();
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t('categories.deletion.title', { name })}
      message={t('categories.deletion.message', { count: partCount })}
      confirmLabel={t('common.delete')}
      isLoading={deleteCategory.isPending}
      onConfirm={() => deleteCategory.mutate(id, { onSuccess: handleDeleted })}
      onClose={onClose}
    />
  );
}
