import { QueryContent } from '../../components/feedback/QueryContent';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useProject } from '../../hooks/useProjects';
import { DeletedProjectState } from './DeletedProjectState';
import { ProjectContent } from './detail/ProjectContent';

export function ProjectDetailScreen({ route }) {
  const query = useProject(route.params.projectId);
  const project = query.data;

  if (!project) {
    return (
      <Screen>
        <Header />
        <QueryContent query={query}>{() => <DeletedProjectState />}</QueryContent>
      </Screen>
    );
  }

  return (
    <Screen isFullBleed>
      <ProjectContent project={project} />
    </Screen>
  );
}
