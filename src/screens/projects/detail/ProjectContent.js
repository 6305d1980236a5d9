import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/controls/IconButton';
import { PhotoHeaderList } from '../../../components/projects/PhotoHeaderList';
import { ProjectLineRow } from '../../../components/projects/ProjectLineRow';
import { ProjectSegments } from '../../../components/projects/ProjectSegments';
import { StepView } from '../../../components/projects/StepView';
import { AffiliateNotice } from '../../../components/retailer/AffiliateNotice';
import { FindAtRetailerButton } from '../../../components/retailer/FindAtRetailerButton';
import { createLinePurchase } from '../../../domain/buying/shopping';
import { sortShortLinesFirst } from '../../../domain/projects/shortfall';
import { ROUTES } from '../../../navigation/routes';
import { BuiltBanner } from '../../build/BuiltBanner';
import { ShareStatus } from '../../sharing/ShareStatus';
import { EmptySegment } from './EmptySegment';
import { LinkLineSheet } from './LinkLineSheet';
import { MatchingLinesBanner } from './MatchingLinesBanner';
import { ProjectMenu } from './ProjectMenu';
import { ProjectSummary } from './ProjectSummary';
import { useLineLinking } from './useLineLinking';

/** Everything on Project Detail that scrolls, under its header. */
export function ProjectContent({ project }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [segment, setSegment] = useState('lines');
  const [lineToLink, setLineToLink] = useState(null);
  const linkLines = useLineLinking(project.id);
  const lines = useMemo(() => sortShortLinesFirst(project.lines), [project.lines]);
  const photos = useMemo(() => project.photoPaths.map((path) => ({ path })), [project.photoPaths]);
  const isShowingLines = segment === 'lines';

  function openLine(line) {
    if (line.partId) navigation.navigate(ROUTES.partDetail, { partId: line.partId });
    else setLineToLink(line);
  }

  function renderLine({ item: line, index }) {
    const isShort = line.shortfall > 0;
    const isLastShortLine = isShort && !lines[index + 1]?.shortfall;
    const action = isShort && <FindAtRetailerButton purchase={createLinePurchase(line)} />;
    return (
      <>
        <ProjectLineRow line={line} action={action} onPress={openLine} />
        {isLastShortLine && <AffiliateNotice style={styles.notice} />}
      </>
    );
  }

  function renderStep({ item: { text, photoPath }, index }) {
    return <StepView number={index + 1} text={text} photo={photoPath && { path: photoPath }} />;
  }

  const actions = (
    <>
      <IconButton
        icon="create-outline"
        label={t('common.edit')}
        onPress={() =>
          navigation.navigate(ROUTES.projectEdit, {
            projectId: project.id,
            segment: isShowingLines ? 'details' : 'steps',
          })
        }
      />
      <ProjectMenu project={project} />
    </>
  );

  const summary = (
    <View style={styles.summary}>
      <ProjectSummary project={project} />
      <ShareStatus project={project} />
      <BuiltBanner projectId={project.id} />
      <ProjectSegments
        lineCount={lines.length}
        stepCount={project.steps.length}
        value={segment}
        onChange={setSegment}
      />
      {isShowingLines && <MatchingLinesBanner lines={lines} onLink={linkLines} />}
    </View>
  );

  return (
    <>
      <PhotoHeaderList
        photos={photos}
        title={project.title}
        actions={actions}
        summary={summary}
        data={isShowingLines ? lines : project.steps}
        renderItem={isShowingLines ? renderLine : renderStep}
        getItemType={() => segment}
        ListEmptyComponent={<EmptySegment projectId={project.id} segment={segment} />}
      />
      {lineToLink && (
        <LinkLineSheet line={lineToLink} onLink={linkLines} onClose={() => setLineToLink(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 14, paddingBottom: 4 },
  notice: { paddingBottom: 8, textAlign: 'right' },
});
