import { useLayoutEffect, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { View } from 'react-native';

const SAMPLE_PAYLOADS = {
  DigiKey: '[)>\x1e06\x1dP296-1411-5-ND\x1d1PNE555P\x1dK\x1d1K81234567\x1dQ25\x1d11ZPICK\x1e\x04',
  Mouser: '>[)>06\x1dK27001234\x1d14K002\x1d1PLM358P\x1dQ10\x1d4LMX\x1d1VTexas Instruments',
  LCSC: '{pbn:PICK1,on:GB1,pc:C900001,pm:NE555DR,qty:20,mc:}',
  TME: 'QTY:10 PN:BC547B-DIO MFR:DIOTEC MPN:BC547B RoHS https://www.tme.eu/details/BC547B-DIO',
};

// A text field cannot hold control characters, so they are typed by name.
function replaceControlNames(text) {
  return text.replaceAll('<GS>', '\x1d').replaceAll('<RS>', '\x1e').replaceAll('<EOT>', '\x04');
}

function ScannerControls({ onScan }) {
  function handleSubmit(event) {
    event.preventDefault();
    onScan?.(replaceControlNames(event.currentTarget.elements.payload.value));
    event.currentTarget.reset();
  }

  return (
    <form className="fake-scanner-controls" onSubmit={handleSubmit}>
      <input
        name="payload"
        aria-label="Barcode payload"
        placeholder="Type a payload and press Enter, or tap a sample label"
        autoComplete="off"
      />
      {Object.entries(SAMPLE_PAYLOADS).map(([supplier, payload]) => (
        <button key={supplier} type="button" onClick={() => onScan?.(payload)}>
          {supplier} label
        </button>
      ))}
    </form>
  );
}

/** False while a navigator hides the element's screen behind another. */
function useIsDisplayed(elementRef) {
  const [isDisplayed, setIsDisplayed] = useState(false);
  useLayoutEffect(() => {
    const observer = new ResizeObserver(([entry]) => setIsDisplayed(entry.contentRect.width > 0));
    observer.observe(elementRef.current);
    return () => observer.disconnect();
  }, [elementRef]);
  return isDisplayed;
}

function ScannerView({ isTorchOn, onScan, style }) {
  const backdropRef = useRef(null);
  const isDisplayed = useIsDisplayed(backdropRef);

  // The portal keeps the controls above whatever the screen draws over the camera.
  return (
    <View style={style}>
      <div ref={backdropRef} className="fake-scanner" data-torch={isTorchOn} />
      {isDisplayed && createPortal(<ScannerControls onScan={onScan} />, document.body)}
    </View>
  );
}

export function createBarcodeScanner({ isCameraDenied }) {
  const hasPermission = async () => !isCameraDenied;
  return { requestPermission: hasPermission, hasPermission, ScannerView };
}
