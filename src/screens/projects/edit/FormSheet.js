import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/controls/Button';
import { ButtonRow } from '../../../components/controls/ButtonRow';
import { Sheet } from '../../../components/sheets/Sheet';

/**
 * A sheet for a small react-hook-form `form`. Only Cancel discards what was typed: dismissing an
 * edited sheet in any other way submits it. The caller closes it in `onSubmit`.
 */
export function FormSheet({ form, submitLabel, isBusy = false, onSubmit, onClose, ...props }) {
  const { t } = useTranslation();
  const { isDirty } = form.formState;
  const submit = () => form.handleSubmit(onSubmit)();

  function dismiss() {
    if (isBusy) return;
    if (isDirty) submit();
    else onClose();
  }

  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
      <Button label={submitLabel} isLoading={isBusy} onPress={submit} />
    </ButtonRow>
  );
  return <Sheet footer={footer} onClose={dismiss} {...props} />;
}
