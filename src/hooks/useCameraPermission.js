import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../context/ServicesContext';

/** Asks for the camera once. Returns 'pending', 'granted' or 'denied'. */
export function useCameraPermission() {
  const { barcodeScanner } = useServices();
  const [status, setStatus] = useState('pending');

  useEffect(() => {
    function updateStatus(permission) {
      permission.then(
        (isGranted) => setStatus(isGranted ? 'granted' : 'denied'),
        () => setStatus('denied'),
      );
    }

    updateStatus(barcodeScanner.requestPermission());
    // Android's permission dialog also changes the app state, so asking again here would loop.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') updateStatus(barcodeScanner.hasPermission());
    });
    return () => subscription.remove();
  }, [barcodeScanner]);

  return status;
}
