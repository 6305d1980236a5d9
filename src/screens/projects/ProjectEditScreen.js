import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../components/feedback/QueryContent';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useProjectToEdit } from '../../hooks/useProjects';
import { DeletedProjectState } from './DeletedProjectState';
import { ProjectForm } from './edit/ProjectForm';

const NEW_PROJECT = { id: null, title: '', description: '', photoPaths: [], steps: [], lines: [] };

export function ProjectEditScreen({ route }) {
  const { t } = useTranslation();
  const { projectId, segment } = route.params ?? {};
  return (
    <Screen>
      <Header isModal title={t(projectId ? 'projects.edit.title' : 'projects.new')} />
      {projectId ? (
        <ExistingProjectForm projectId={projectId} initialSegment={segment} />
      ) : (
        <ProjectForm project={NEW_PROJECT} />
      )}
    </Screen>
  );
}

function ExistingProjectForm({ projectId, initialSegment }) {
  return (
    <QueryContent query={useProjectToEdit(projectId)} deletedState={<DeletedProjectState />}>
      {(project) => <ProjectForm project={project} initialSegment={initialSegment} />}
    </QueryContent>
  );
}
