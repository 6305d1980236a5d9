import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { getErrorMessage } from '../i18n/errorMessage';
import { showSnackbar } from '../stores/snackbarStore';

export function useShowError() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  return useCallback(
    (error) => {
      haptics.playError();
      showSnackbar(getErrorMessage(t, error));
    },
    [haptics, t],
  );
}
