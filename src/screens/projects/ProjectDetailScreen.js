import { OfflineNote } from '../../components/cloud/OfflineNote';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Footer } from '../../components/layout/Footer';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useProject } from '../../hooks/useProjects';
import { BuildButton } from '../build/BuildButton';
import { ShareButton } from '../sharing/ShareButton';
import { DeletedProjectState } from './DeletedProjectState';
import { ProjectContent } from './detail/ProjectContent';

export function ProjectDetailScreen({ route }) {
  const query = useProject(route.params.projectId);
  const project = query.data;

  if (!project) {
    return (
      <Screen>
        <Header />
        <QueryContent query={query} deletedState={<DeletedProjectState />} />
      </Screen>
    );
  }

  return (
    <Screen isFullBleed>
      <ProjectContent project={project} />
      <Footer>
        <OfflineNote />
        <ButtonRow>
          <ShareButton project={project} />
          <BuildButton projectId={project.id} />
        </ButtonRow>
      </Footer>
    </Screen>
  );
}
