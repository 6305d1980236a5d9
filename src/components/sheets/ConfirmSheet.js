import { useTranslation } from 'react-i18next';

import { Button } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { Sheet } from './Sheet';

/**
 * A sheet with Cancel and one action, for a question or a short form. The caller closes it. It
 * stays open while `isLoading`: closing would look like cancelling, but the action would go on.
 */
export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  isConfirmDisabled = false,
  onConfirm,
  onClose,
  onCancel = onClose,
  ...props
}) {
  const { t } = useTranslation();
  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        disabled={isLoading}
        onPress={onCancel}
      />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isLoading={isLoading}
        disabled={isConfirmDisabled}
        onPress={onConfirm}
      />
    </ButtonRow>
  );
  return <Sheet footer={footer} onClose={() => !isLoading && onClose()} {...props} />;
}
