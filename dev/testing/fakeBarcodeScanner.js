import { useEffect } from 'react';

/** `ScannerView` draws nothing, so this module loads without React Native. */
export function createFakeBarcodeScanner() {
  const mountedViews = new Set();
  let isPermissionGranted = true;

  function ScannerView({ isTorchOn, onScan }) {
    useEffect(() => {
      const view = { isTorchOn, onScan };
      mountedViews.add(view);
      return () => {
        mountedViews.delete(view);
      };
    }, [isTorchOn, onScan]);
    return null;
  }

  return {
    requestPermission: async () => isPermissionGranted,
    hasPermission: async () => isPermissionGranted,
    ScannerView,

    async scanPayload(payload) {
      if (mountedViews.size === 0) {
        throw new Error('scanPayload was called while no ScannerView is mounted');
      }
      [...mountedViews].forEach((view) => view.onScan?.(payload));
    },
    isScanning: () => mountedViews.size > 0,
    isTorchOn: () => [...mountedViews].some((view) => view.isTorchOn),
    setPermissionGranted(value) {
      isPermissionGranted = value;
    },
  };
}
