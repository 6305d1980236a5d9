import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/feedback/Banner';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { getProjectPhotoPaths } from '../../../domain/projects/project';
import { joinDetails } from '../../../domain/text';
import { useDeleteProject } from '../../../hooks/useProjects';
import { showSnackbar } from '../../../stores/snackbarStore';
import { UnshareOffer, useUnshareOffer } from '../../sharing/UnshareOffer';

export function DeleteProjectSheet({ project, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletion = useDeleteProject();
  const unshareOffer = useUnshareOffer(project);
  const losses = [
    ['projects.photoCount', getProjectPhotoPaths(project).length],
    ['projects.stepCount', project.steps.length],
    ['projects.deletion.lineCount', project.lines.length],
  ]
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(key, { count }));

  function confirmDeletion() {
    const onSuccess = () => {
      showSnackbar(t('projects.deletion.done'));
      onClose();
      navigation.goBack();
    };
    deletion.mutate(project.id, { onSuccess });
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t('projects.deletion.title', { title: project.title })}
      message={t('projects.deletion.message')}
      confirmLabel={t('common.delete')}
      isLoading={deletion.isPending || unshareOffer.isPending}
      onConfirm={() => unshareOffer.unshareBefore(confirmDeletion)}
      onClose={onClose}
    >
      {losses.length > 0 && (
        <Banner
          tone="error"
          icon="trash-outline"
          title={t('projects.deletion.losses')}
          message={joinDetails(losses)}
        />
      )}
      <UnshareOffer offer={unshareOffer} />
    </ConfirmSheet>
  );
}
