import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../components/feedback/QueryContent';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useKeepScreenAwake, useProjectToBuild } from '../../hooks/useBuild';
import { DeletedProjectState } from '../projects/DeletedProjectState';
import { BuildFlow } from './BuildFlow';

export function BuildScreen({ route }) {
  const { t } = useTranslation();
  const query = useProjectToBuild(route.params.projectId);
  useKeepScreenAwake();

  return (
    <Screen>
      <Header isModal title={t('build.action')} subtitle={query.data?.title} />
      <QueryContent query={query} deletedState={<DeletedProjectState />}>
        {(project) => <BuildFlow project={project} />}
      </QueryContent>
    </Screen>
  );
}
