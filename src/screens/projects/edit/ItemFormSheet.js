import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';

/**
 * The sheet for one line or step, with its react-hook-form `form`. Only Cancel discards what was
 * typed: dismissing an edited sheet in any other way submits it. `onSubmit` closes it.
 */
export function ItemFormSheet({ form, isBusy = false, onSubmit, onClose, ...props }) {
  const { isDirty } = form.formState;
  const submitForm = () => form.handleSubmit(onSubmit)();

  function dismissSheet() {
    if (isBusy) return;
    if (isDirty) submitForm();
    else onClose();
  }

  return (
    <ConfirmSheet
      isLoading={isBusy}
      onConfirm={submitForm}
      onCancel={onClose}
      onClose={dismissSheet}
      {...props}
    />
  );
}
