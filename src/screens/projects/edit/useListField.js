import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../context/ServicesContext';
import { moveItem } from '../../../domain/collections';
import { getFieldErrorMessage } from '../../../i18n/errorMessage';
import { hideSnackbar, showSnackbar } from '../../../stores/snackbarStore';

/** The items of the form's array field `name`, and the ways to change them. */
export function useListField(form, name) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { field, fieldState } = useController({ control: form.control, name });

  // An offer to undo must not outlive the list that it would change.
  useEffect(() => hideSnackbar, []);

  /** `update` gets the current items, also when it runs after a photo was stored or on Undo. */
  function updateItems(update) {
    field.onChange(update(form.getValues(name)));
  }

  function changePosition(fromIndex, toIndex) {
    haptics.playSelection();
    updateItems((items) => moveItem(items, fromIndex, toIndex));
  }

  function removeItem(index, message) {
    const removedItem = field.value[index];
    const restoreItem = () => updateItems((items) => moveItem([removedItem, ...items], 0, index));
    updateItems((items) => items.filter((_, itemIndex) => itemIndex !== index));
    showSnackbar(message, { label: t('common.undo'), onPress: restoreItem });
  }

  const error = getFieldErrorMessage(t, fieldState.error);
  return { items: field.value, error, updateItems, changePosition, removeItem };
}
