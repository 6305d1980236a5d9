import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/controls/IconButton';
import { MenuSheet } from '../../../components/sheets/MenuSheet';
import { useDuplicateProject, useSetProjectOnShoppingList } from '../../../hooks/useProjects';
import { ROUTES } from '../../../navigation/routes';
import { showSnackbar } from '../../../stores/snackbarStore';
import { DeleteProjectSheet } from './DeleteProjectSheet';

/** The header's More button, with its menu and the sheets that the menu opens. */
export function ProjectMenu({ project }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const duplication = useDuplicateProject();
  const setOnShoppingList = useSetProjectOnShoppingList();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const shoppingListKey = `projects.shoppingList.${project.isOnShoppingList ? 'remove' : 'add'}`;

  function duplicateProject() {
    const title = t('projects.duplicate.title', { title: project.title });
    const onSuccess = (projectId) => {
      navigation.replace(ROUTES.projectDetail, { projectId });
      showSnackbar(t('projects.duplicate.done'));
    };
    duplication.mutate({ project, title }, { onSuccess });
  }

  function toggleShoppingList() {
    setOnShoppingList.mutate(
      { projectId: project.id, isOnShoppingList: !project.isOnShoppingList },
      { onSuccess: () => showSnackbar(t(`${shoppingListKey}.done`)) },
    );
  }

  const items = [
    {
      icon: 'document-text-outline',
      label: t('projects.import.label'),
      description: t('projects.import.description'),
      onPress: () => navigation.navigate(ROUTES.import, { projectId: project.id }),
    },
    { icon: 'cart-outline', label: t(`${shoppingListKey}.label`), onPress: toggleShoppingList },
    { icon: 'copy-outline', label: t('common.duplicate'), onPress: duplicateProject },
    {
      icon: 'trash-outline',
      label: t('common.delete'),
      isDestructive: true,
      onPress: () => setOpenSheet('delete'),
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.more')}
        isLoading={duplication.isPending}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet title={project.title} items={items} onClose={closeSheet} />
      )}
      {openSheet === 'delete' && <DeleteProjectSheet project={project} onClose={closeSheet} />}
    </>
  );
}
