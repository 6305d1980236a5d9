import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/feedback/EmptyState';
import { TileFan } from '../../../components/feedback/TileFan';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { useTabBarInset } from '../../../hooks/useTabBarInset';

const TILES = [
  { icon: 'developer-board', color: 'teal' },
  { icon: 'tools', color: 'orange' },
  { icon: 'content-cut', color: 'magenta' },
];

export function ProjectsEmptyState({ onCreate }) {
  const { t } = useTranslation();
  return (
    <ScrollContent bottomInset={useTabBarInset()}>
      <EmptyState
        illustration={<TileFan tiles={TILES} />}
        title={t('projects.empty.title')}
        message={t('projects.empty.message')}
        action={{ icon: 'add', label: t('projects.new'), onPress: onCreate }}
      />
    </ScrollContent>
  );
}
