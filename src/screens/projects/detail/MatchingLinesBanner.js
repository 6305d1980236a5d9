import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/feedback/Banner';

/** Offers to link every exact match at once. A possible match is confirmed on its own line. */
export function MatchingLinesBanner({ lines, onLink }) {
  const { t } = useTranslation();
  const links = lines
    .filter((line) => line.match?.kind === 'exact')
    .map((line) => ({ line, part: line.match.part }));
  const count = links.length;
  if (count === 0) return null;
  return (
    <Banner
      icon="link"
      title={t('projects.link.matches', { count })}
      action={{ label: t('projects.link.linkMatches', { count }), onPress: () => onLink(links) }}
    />
  );
}
