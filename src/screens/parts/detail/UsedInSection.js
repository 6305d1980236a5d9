import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/controls/Button';
import { RowCard } from '../../../components/layout/Card';
import { ListRow } from '../../../components/layout/ListRow';
import { Section } from '../../../components/layout/Section';
import { ProjectThumbnail } from '../../../components/projects/ProjectThumbnail';
import { ReadinessBadge } from '../../../components/projects/Readiness';
import { useProjectsUsingPart } from '../../../hooks/useProjects';
import { ROUTES } from '../../../navigation/routes';

const INITIAL_ROW_COUNT = 4;
const ADDED_ROW_COUNT = 20;

export function UsedInSection({ partId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: projects = [] } = useProjectsUsingPart(partId);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (projects.length === 0) return null;

  return (
    <Section title={t('projects.usedIn.title')}>
      <RowCard>
        {projects.slice(0, rowCount).map((project) => (
          <ListRow
            key={project.id}
            leading={<ProjectThumbnail project={project} size={42} />}
            title={project.title}
            subtitle={t('projects.usedIn.needs', { count: project.requiredQty })}
            trailing={project.shortfall > 0 && <ReadinessBadge shortfall={project.shortfall} />}
            hasChevron={project.shortfall === 0}
            onPress={() => navigation.navigate(ROUTES.projectDetail, { projectId: project.id })}
          />
        ))}
        {projects.length > rowCount && (
          <Button
            variant="text"
            label={t('common.showMore')}
            onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
          />
        )}
      </RowCard>
    </Section>
  );
}
