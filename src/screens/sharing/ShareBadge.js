import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/feedback/Badge';

const APPEARANCES = {
  publishing: { icon: 'cloud-upload-outline' },
  shared: { icon: 'cloud-done-outline' },
  failed: { icon: 'cloud-offline-outline', tone: 'error' },
};

export function ShareBadge({ shareState }) {
  const { t } = useTranslation();
  if (shareState === 'local') return null;
  return <Badge {...APPEARANCES[shareState]} label={t(`sharing.badge.${shareState}`)} />;
}
