import { useTranslation } from 'react-i18next';

import { Button } from '../../components/controls/Button';
import { IconTile } from '../../components/layout/IconTile';
import { useBagLookup } from '../../hooks/useScan';
import { getErrorMessage } from '../../i18n/errorMessage';
import { BagPanel } from './BagPanel';
import { PartChoicePanel } from './PartChoicePanel';
import { ScanPanel } from './ScanPanel';
import { UnknownCodePanel } from './UnknownCodePanel';

/** Picks the panel for the session's current scan. */
export function ScanResult({ session }) {
  const { t } = useTranslation();
  const { code, edits } = session.scan;
  // Any other code may be the number of a known part, as on a retail pack or a reel.
  const label = code.kind === 'bag' ? code : { partNumber: code.text, brand: '', quantity: null };
  const { data: lookup, error, refetch } = useBagLookup(label);

  if (error) {
    return (
      <ScanPanel
        leading={<IconTile icon="alert-circle-outline" size={52} color="error" />}
        title={t('common.loadFailed')}
        subtitle={getErrorMessage(t, error)}
        footer={<Button variant="secondary" label={t('common.retry')} onPress={refetch} />}
        onClose={session.closeScan}
      />
    );
  }
  if (!lookup) return null;

  if (code.kind === 'unknown' && lookup.parts.length === 0) {
    return <UnknownCodePanel text={code.text} onClose={session.closeScan} />;
  }
  if (edits.isChoosingPart ?? lookup.isAmbiguous) {
    return (
      <PartChoicePanel
        label={label}
        parts={lookup.parts}
        onSelect={(partId) => session.editScan({ partId, isChoosingPart: false })}
        onClose={session.closeScan}
      />
    );
  }
  return <BagPanel session={session} label={label} lookup={lookup} />;
}
