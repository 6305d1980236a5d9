import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/controls/IconButton';
import { PhotoHeaderList } from '../../../components/projects/PhotoHeaderList';
import { ProjectLineRow } from '../../../components/projects/ProjectLineRow';
import { ProjectSegments } from '../../../components/projects/ProjectSegments';
import { StepView } from '../../../components/projects/StepView';
import { Text } from '../../../components/Text';
import { useServices } from '../../../context/ServicesContext';
import { sortShortLinesFirst } from '../../../domain/projects/shortfall';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useDownloadProject, usePhotoUrlResolver } from '../../../hooks/useLibrary';
import { ROUTES } from '../../../navigation/routes';
import { showSnackbar } from '../../../stores/snackbarStore';
import { RecordMenu } from '../RecordMenu';
import { DownloadFooter } from './DownloadFooter';
import { LibraryProjectSummary } from './LibraryProjectSummary';

/** A CloudProject with its matched `lines`. `localProject` is its original or copy on this phone. */
export function LibraryProjectContent({ project, lines, localProject }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const resolvePhotoUrl = usePhotoUrlResolver();
  const download = useDownloadProject(project.cloudId);
  const [segment, setSegment] = useState('lines');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const sortedLines = useMemo(() => sortShortLinesFirst(lines), [lines]);
  const photos = useMemo(
    () => project.photoUrls.map((url) => ({ uri: resolvePhotoUrl(url) })).filter(({ uri }) => uri),
    [project.photoUrls, resolvePhotoUrl],
  );
  const isShowingLines = segment === 'lines';

  function openDownloadedProject(projectId) {
    haptics.playSuccess();
    navigation.replace(ROUTES.projectDetail, { projectId });
    showSnackbar(t('library.download.done'));
  }

  const startDownload = () => download.mutate(undefined, { onSuccess: openDownloadedProject });
  const openPart = ({ partId }) => navigation.navigate(ROUTES.partDetail, { partId });

  function renderLine({ item: line }) {
    return <ProjectLineRow line={line} onPress={line.partId ? openPart : undefined} />;
  }

  function renderStep({ item: { text, photoUrl }, index }) {
    const uri = resolvePhotoUrl(photoUrl);
    return <StepView number={index + 1} text={text} photo={uri && { uri }} />;
  }

  const downloadAgainItem = localProject && {
    icon: 'download-outline',
    label: t('library.download.again'),
    description: t(isOnline ? 'library.download.againDescription' : 'library.needsConnection'),
    disabled: !isOnline || download.isPending,
    onPress: startDownload,
  };

  const menuButton = (localProject || !project.isOwner) && (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('common.more')}
      onPress={() => setIsMenuOpen(true)}
    />
  );

  const summary = (
    <View style={styles.summary}>
      <LibraryProjectSummary project={project} lines={lines} localProject={localProject} />
      <ProjectSegments
        lineCount={lines.length}
        stepCount={project.steps.length}
        value={segment}
        onChange={setSegment}
      />
    </View>
  );

  return (
    <>
      <PhotoHeaderList
        photos={photos}
        title={project.title}
        actions={menuButton}
        summary={summary}
        data={isShowingLines ? sortedLines : project.steps}
        keyExtractor={(_, index) => `${segment}:${index}`}
        renderItem={isShowingLines ? renderLine : renderStep}
        getItemType={() => segment}
        bottomInset={0}
        ListEmptyComponent={
          <Text color="onSurfaceVariant" style={styles.empty}>
            {t(isShowingLines ? 'library.project.noParts' : 'library.project.noSteps')}
          </Text>
        }
      />
      <DownloadFooter download={download} localProject={localProject} onDownload={startDownload} />
      <RecordMenu
        targetType="project"
        record={isMenuOpen ? project : null}
        title={project.title}
        leadingItems={[downloadAgainItem]}
        onHidden={() => navigation.goBack()}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 14, paddingBottom: 4 },
  empty: { paddingVertical: 28, textAlign: 'center' },
});
