import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { parseBarcode } from '../domain/scan/barcode';
import { useFindLabeledBin } from '../hooks/useScan';
import { ROUTES } from './routes';

/** Opens the bin whose label the phone's own camera app has read. */
export function BinLinkHandler() {
  const { system } = useServices();
  const navigation = useNavigation();
  const { mutate: openBin } = useFindLabeledBin({
    // A push keeps whatever form the user had open.
    onSuccess: (bin) =>
      navigation.dispatch(StackActions.push(ROUTES.partCollection, { binId: bin.id })),
  });

  useEffect(
    () =>
      system.subscribeToLinks((url) => {
        const code = parseBarcode(url);
        if (code.kind === 'bin') openBin(code.binId);
      }),
    [system, openBin],
  );

  return null;
}
