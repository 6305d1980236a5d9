import { useTranslation } from 'react-i18next';

import { useServices } from '../../../context/ServicesContext';
import { getPartTitle } from '../../../domain/inventory/part';
import { useLineUndoSnackbar, useLinkLinesToParts } from '../../../hooks/useProjects';

/** Returns `linkLines(links)`, where each link is `{ line, part }`. */
export function useLineLinking(projectId) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const linkLinesToParts = useLinkLinesToParts();
  const showUndoSnackbar = useLineUndoSnackbar();

  return function linkLines(links) {
    const partIdsByLineId = new Map(links.map(({ line, part }) => [line.id, part.id]));
    const onSuccess = (lineChange) => {
      haptics.playSuccess();
      showUndoSnackbar(
        links.length === 1
          ? t('projects.link.done', { part: getPartTitle(links[0].part) })
          : t('projects.link.allDone', { count: links.length }),
        [lineChange],
      );
    };
    linkLinesToParts.mutate({ projectId, partIdsByLineId }, { onSuccess });
  };
}
