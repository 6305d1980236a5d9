import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Footer } from '../../components/layout/Footer';
import { LeaveGuard } from '../../components/sheets/LeaveGuard';
import { GUTTER } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { planBuild } from '../../domain/projects/build';
import { useRecordBuild } from '../../hooks/useBuild';
import { BuildCountCard } from './BuildCountCard';
import { BuildStep } from './BuildStep';
import { FinishBuildSheet } from './FinishBuildSheet';
import { PickList } from './PickList';

/** The pick list, then the steps one by one, then the question whether to take the parts. */
export function BuildFlow({ project: loadedProject }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  // The stock is reloaded after the build, and must not show as short while the screen closes.
  const [project, setProject] = useState(loadedProject);
  const recordBuild = useRecordBuild(project);
  if (project !== loadedProject && !recordBuild.isSuccess) setProject(loadedProject);

  const leaveGuardRef = useRef(null);
  const [buildCount, setBuildCount] = useState(1);
  const [checkedIds, setCheckedIds] = useState([]);
  const [stage, setStage] = useState('picks');
  const [stepIndex, setStepIndex] = useState(0);
  const [isFinishing, setIsFinishing] = useState(false);

  const { lines, steps } = project;
  const plan = useMemo(() => planBuild(lines, buildCount), [lines, buildCount]);
  const checkedCount = plan.picks.filter((pick) => checkedIds.includes(pick.id)).length;

  function togglePick(pickId) {
    haptics.playSelection();
    setCheckedIds((ids) =>
      ids.includes(pickId) ? ids.filter((id) => id !== pickId) : [...ids, pickId],
    );
  }

  function finishBuild() {
    const onSuccess = () => {
      haptics.playSuccess();
      setIsFinishing(false);
      leaveGuardRef.current.release();
      navigation.goBack();
    };
    recordBuild.mutate({ buildCount, picks: plan.picks }, { onSuccess });
  }

  /** The footer's buttons, the main one last. */
  function getActions() {
    const finish = { label: t('build.finish.action'), onPress: () => setIsFinishing(true) };
    if (steps.length === 0) return [finish];
    if (stage === 'picks') {
      return [finish, { label: t('build.steps.start'), onPress: () => setStage('steps') }];
    }
    const previous = {
      label: t('build.steps.previous'),
      onPress: () => (stepIndex === 0 ? setStage('picks') : setStepIndex(stepIndex - 1)),
    };
    const next = { label: t('build.steps.next'), onPress: () => setStepIndex(stepIndex + 1) };
    return [previous, stepIndex === steps.length - 1 ? finish : next];
  }

  const stageOptions = [
    { value: 'picks', label: t('build.picks.title') },
    { value: 'steps', label: t('build.steps.title', { stepCount: steps.length }) },
  ];

  return (
    <>
      {steps.length > 0 && (
        <SegmentedControl
          options={stageOptions}
          value={stage}
          onChange={setStage}
          style={styles.stages}
        />
      )}
      {stage === 'picks' ? (
        <PickList
          plan={plan}
          checkedIds={checkedIds}
          checkedCount={checkedCount}
          onToggle={togglePick}
          header={<BuildCountCard lines={lines} value={buildCount} onChange={setBuildCount} />}
        />
      ) : (
        <BuildStep steps={steps} stepIndex={stepIndex} />
      )}
      <Footer>
        <ButtonRow>
          {getActions().map((action, index, actions) => (
            <Button
              key={index}
              variant={index === actions.length - 1 ? 'primary' : 'secondary'}
              {...action}
            />
          ))}
        </ButtonRow>
      </Footer>
      <LeaveGuard
        ref={leaveGuardRef}
        isActive={checkedCount > 0 || stepIndex > 0}
        title={t('build.leave.title')}
        message={t('build.leave.message')}
        confirmLabel={t('common.leave')}
        cancelLabel={t('common.keepGoing')}
      />
      {isFinishing && (
        <FinishBuildSheet
          plan={plan}
          uncheckedCount={checkedCount > 0 ? plan.picks.length - checkedCount : 0}
          isLoading={recordBuild.isPending || recordBuild.isSuccess}
          onConfirm={finishBuild}
          onClose={() => setIsFinishing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stages: { marginHorizontal: GUTTER, marginBottom: 8 },
});
