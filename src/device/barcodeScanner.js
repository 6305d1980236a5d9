import { Camera, CameraView } from 'expo-camera';

// Supplier bags and bin labels carry DataMatrix and QR codes; retail packs carry linear ones.
const SCANNER_SETTINGS = {
  barcodeTypes: ['qr', 'datamatrix', 'code128', 'code39', 'ean13', 'ean8', 'upc_a', 'upc_e'],
};

/** Calls `onScan` again and again while a code stays in view. */
function ScannerView({ isTorchOn, onScan, style }) {
  function handleBarcode({ raw, data }) {
    // On Android `data` is a display value, which can lose the separators of an ECIA label.
    const payload = raw ?? data;
    if (payload) {
      onScan?.(payload);
    }
  }

  return (
    <CameraView
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={handleBarcode}
    />
  );
}

export const barcodeScanner = {
  async requestPermission() {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    return granted;
  },
  /** Never shows the system's dialog. */
  async hasPermission() {
    const { granted } = await Camera.getCameraPermissionsAsync();
    return granted;
  },
  ScannerView,
};
