import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/feedback/Badge';

const APPEARANCES = {
  publishing: { icon: 'cloud-upload-outline' },
  shared: { icon: 'cloud-done-outline' },
  failed: { icon: 'cloud-offline-outline', tone: 'error' },
};

/** Null for a local project. */
export function describeShareState(t, shareState) {
  return shareState === 'local' ? null : t(`sharing.badge.${shareState}`);
}

export function ShareBadge({ shareState }) {
  const { t } = useTranslation();
  const label = describeShareState(t, shareState);
  return label && <Badge {...APPEARANCES[shareState]} label={label} />;
}
