import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { LeaveGuard } from '../../components/sheets/LeaveGuard';
import { useServices } from '../../context/ServicesContext';
import { useUnsortedBin } from '../../hooks/useBins';
import { useApplyImport, usePlanImport } from '../../hooks/useImport';
import { useProject } from '../../hooks/useProjects';
import { MappingStep } from './mapping/MappingStep';
import { PickStep } from './PickStep';
import { PreviewStep } from './preview/PreviewStep';
import { ProgressStep } from './ProgressStep';
import { StepIndicator } from './StepIndicator';
import { SummaryStep } from './SummaryStep';

export function ImportScreen({ route }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const projectId = route.params?.projectId;
  const isPartsList = Boolean(projectId);
  const [draft, setDraft] = useState(null);
  const [plan, setPlan] = useState(null);
  const [chosenBin, setChosenBin] = useState(null);
  const unsortedBin = useUnsortedBin();
  const defaultBin = chosenBin ?? unsortedBin;
  const { data: project } = useProject(projectId ?? null);
  const planImport = usePlanImport({ onSuccess: setPlan });
  const applyImport = useApplyImport(projectId);

  // A running transaction cannot be cancelled, and its summary holds the only Undo.
  usePreventRemove(applyImport.isPending, () => {});

  function previewDraft(nextDraft) {
    setDraft(nextDraft);
    planImport.mutate(nextDraft);
  }

  function returnToMapping() {
    applyImport.reset();
    setPlan(null);
  }

  function applyPlan() {
    applyImport.mutate(
      { plan, defaultBin },
      {
        onSuccess: () => haptics.playSuccess(),
        onError: () => haptics.playError(),
      },
    );
  }

  function renderStep() {
    if (!draft) return <PickStep isPartsList={isPartsList} onRead={setDraft} />;
    if (!plan) {
      return (
        <MappingStep
          draft={draft}
          isPartsList={isPartsList}
          defaultBin={defaultBin}
          isPlanning={planImport.isPending}
          onChange={setDraft}
          onDefaultBinChange={setChosenBin}
          onPreview={() => previewDraft(draft)}
          onBack={() => setDraft(null)}
        />
      );
    }
    if (applyImport.isPending) return <ProgressStep plan={plan} progress={applyImport.progress} />;
    if (applyImport.isSuccess) {
      return (
        <SummaryStep
          plan={plan}
          result={applyImport.data}
          isPartsList={isPartsList}
          onRestart={returnToMapping}
        />
      );
    }
    return (
      <PreviewStep
        plan={plan}
        settings={draft.settings}
        defaultBin={defaultBin}
        addsToLines={project?.lines.length > 0}
        error={applyImport.error}
        isPlanning={planImport.isPending}
        onSettingsChange={(settings) => previewDraft({ ...draft, settings })}
        onImport={applyPlan}
        onBack={returnToMapping}
      />
    );
  }

  const isUnconfirmed = !applyImport.isPending && !applyImport.isSuccess;
  return (
    <Screen>
      <Header isModal title={t(isPartsList ? 'projects.import.label' : 'import.title')} />
      {isUnconfirmed && <StepIndicator step={getStepNumber(draft, plan)} />}
      {renderStep()}
      <LeaveGuard
        isActive={Boolean(draft) && isUnconfirmed}
        title={t('import.leave.title')}
        message={t('import.leave.message')}
        confirmLabel={t('common.leave')}
        cancelLabel={t('common.keepGoing')}
      />
    </Screen>
  );
}

function getStepNumber(draft, plan) {
  if (plan) return 3;
  return draft ? 2 : 1;
}
