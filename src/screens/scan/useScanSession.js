import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { parseBarcode } from '../../domain/scan/barcode';
import { createCodeTracker } from '../../domain/scan/codeTracker';
import { useAddBag, useFindLabeledBin, useUndoBag } from '../../hooks/useScan';
import { ROUTES } from '../../navigation/routes';
import { useOverlayStore } from '../../stores/overlayStore';
import { showSnackbar } from '../../stores/snackbarStore';

/**
 * @typedef {object} Scan The code that waits for the user's tap.
 * @property {string} payload
 * @property {object} code The result of `parseBarcode`.
 * @property {{ partId?, bin?, quantity?, isMove?, isChoosingPart? }} edits The user's changes.
 */

/** Turns the camera's stream of codes into one scan at a time, and keeps the bags added so far. */
export function useScanSession() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const navigation = useNavigation();
  const [tracker] = useState(createCodeTracker);
  const latestPayloadRef = useRef(null);
  const [scan, setScan] = useState(null);
  const [addedBags, setAddedBags] = useState([]);
  const lastBag = addedBags.at(-1);

  // The label that opened another screen may still be in view on return.
  useFocusEffect(
    useCallback(() => {
      tracker.markSeen(latestPayloadRef.current, Date.now());
    }, [tracker]),
  );

  const undoBag = useUndoBag({
    onSuccess(_result, bag) {
      setAddedBags((bags) => bags.filter((addedBag) => addedBag !== bag));
      tracker.clearCode(bag.payload);
      showSnackbar(t('stock.undone'));
    },
  });

  const addBag = useAddBag({
    onSuccess(result, { payload, label, bin, quantity, movedQuantity }) {
      const bag = { ...result, payload, partNumber: label.partNumber };
      setAddedBags((bags) => [...bags, bag]);
      setScan(null);
      haptics.playSuccess();
      const messageKey = movedQuantity === quantity ? 'scan.moved' : 'scan.added';
      showSnackbar(t(messageKey, { quantity, part: label.partNumber, bin: bin.name }), {
        label: t('common.undo'),
        onPress: () => undoBag.mutate(bag),
      });
    },
  });

  const findBin = useFindLabeledBin({
    onSuccess({ id, name }) {
      haptics.playImpact();
      if (scan?.code.kind === 'bag') {
        editScan({ bin: { id, name } });
      } else {
        setScan(null);
        navigation.navigate(ROUTES.partCollection, { binId: id });
      }
    },
  });

  function editScan(edits) {
    setScan((current) => current && { ...current, edits: { ...current.edits, ...edits } });
  }

  function openScan(payload, code = parseBarcode(payload)) {
    haptics.playImpact();
    setScan({ payload, code, edits: {} });
  }

  function handlePayload(payload) {
    const now = Date.now();
    if (tracker.isInView(payload, now)) {
      tracker.markSeen(payload, now);
      return;
    }

    const code = parseBarcode(payload);
    if (code.text === '') return;
    const isEdited = scan !== null && Object.keys(scan.edits).length > 0;
    const isSheetOpen = useOverlayStore.getState().overlayIds.length > 0;
    // Not marked as seen, so that the code is read as soon as the user has finished.
    if (addBag.isPending || isSheetOpen || (code.kind === 'bag' && isEdited)) return;

    tracker.markSeen(payload, now);
    latestPayloadRef.current = payload;
    // A camera can lose a code for seconds, so the last bag is added again only by `repeatLastBag`.
    const isRepeat = payload === scan?.payload || payload === lastBag?.payload;
    // A bag also carries linear codes, such as its order number.
    const isSecondaryCode = code.kind === 'unknown' && (scan?.code.kind === 'bag' || isEdited);
    if (code.kind === 'bin') findBin.mutate(code.binId);
    else if (!isRepeat && !isSecondaryCode) openScan(payload, code);
  }

  return {
    scan,
    addedBags,
    isAdding: addBag.isPending,
    handlePayload,
    editScan,
    closeScan: () => setScan(null),
    repeatLastBag: () => openScan(lastBag.payload),
    addBag: (bag) => addBag.mutate({ ...bag, payload: scan.payload }),
  };
}
