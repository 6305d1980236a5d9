import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { Footer } from '../../../components/layout/Footer';
import { LeaveGuard } from '../../../components/sheets/LeaveGuard';
import { GUTTER } from '../../../constants/theme';
import { useServices } from '../../../context/ServicesContext';
import { getProjectPhotoPaths, projectSchema } from '../../../domain/projects/project';
import { usePhotoDrafts } from '../../../hooks/usePhotoDrafts';
import { useSaveProject } from '../../../hooks/useProjects';
import { ROUTES } from '../../../navigation/routes';
import { hideSnackbar } from '../../../stores/snackbarStore';
import { DetailsFields } from './DetailsFields';
import { LineFields } from './LineFields';
import { StepFields } from './StepFields';

/** One form in three segments, so that the parts and the steps each get a virtualized list. */
export function ProjectForm({ project, initialSegment = 'details' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const saveProject = useSaveProject();
  const photoDrafts = usePhotoDrafts(getProjectPhotoPaths(project));
  const leaveGuardRef = useRef(null);
  const [segment, setSegment] = useState(initialSegment);
  const form = useForm({
    defaultValues: project,
    mode: 'onTouched',
    resolver: zodResolver(projectSchema),
  });
  const [lines, steps] = useWatch({ control: form.control, name: ['lines', 'steps'] });
  const isBusy =
    saveProject.isPending || saveProject.isSuccess || photoDrafts.pendingSource !== null;

  // An earlier Undo would change the stored lines, and Save would then overwrite that.
  useEffect(() => hideSnackbar(), []);

  function showSegment(nextSegment) {
    Keyboard.dismiss();
    setSegment(nextSegment);
  }

  function leaveForm(projectId, nextRoute) {
    haptics.playSuccess();
    leaveGuardRef.current.release();
    if (project.id) navigation.goBack();
    else navigation.replace(ROUTES.projectDetail, { projectId });
    if (nextRoute) navigation.navigate(nextRoute, { projectId });
  }

  function submitForm(nextRoute) {
    const saveValues = (values) =>
      saveProject.mutate(
        { ...values, id: project.id },
        { onSuccess: (projectId) => leaveForm(projectId, nextRoute) },
      );
    // A line or step is validated by its sheet, so only the details can hold an error here.
    const showErrors = () => {
      haptics.playError();
      setSegment('details');
    };
    return form.handleSubmit(saveValues, showErrors)();
  }

  return (
    <>
      <SegmentedControl
        options={[
          { value: 'details', label: t('projects.segments.details') },
          { value: 'lines', label: t('projects.segments.lines', { count: lines.length }) },
          { value: 'steps', label: t('projects.segments.steps', { count: steps.length }) },
        ]}
        value={segment}
        onChange={showSegment}
        style={styles.segments}
      />
      <View style={styles.fields}>
        {segment === 'details' && <DetailsFields form={form} photoDrafts={photoDrafts} />}
        {segment === 'lines' && (
          <LineFields form={form} isBusy={isBusy} onImport={() => submitForm(ROUTES.import)} />
        )}
        {segment === 'steps' && <StepFields form={form} photoDrafts={photoDrafts} />}
      </View>
      <Footer>
        <Button label={t('common.save')} isLoading={isBusy} onPress={() => submitForm()} />
      </Footer>
      <LeaveGuard ref={leaveGuardRef} isActive={form.formState.isDirty} />
    </>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: GUTTER, marginBottom: 12 },
  fields: { flex: 1 },
});
