import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { addSnackbarInset } from '../stores/snackbarStore';

/** Raises the snackbar by `height` points while this screen is focused. Insets add up. */
export function useSnackbarInset(height) {
  useFocusEffect(
    useCallback(() => {
      addSnackbarInset(height);
      return () => addSnackbarInset(-height);
    }, [height]),
  );
}

/** Returns the `onLayout` of a view at the bottom of the screen that the snackbar must not cover. */
export function useMeasuredSnackbarInset() {
  const [height, setHeight] = useState(0);
  useSnackbarInset(height);
  return ({ nativeEvent }) => setHeight(Math.round(nativeEvent.layout.height));
}
