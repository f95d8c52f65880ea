import { useState } from 'react';

import { useAsyncTask } from '@/components/hooks/useAsyncTask';
import { useBackButton } from '@/components/hooks/useBackButton';
import { finishGuide } from '@/state/actions/guide';
import type { RestoreOutcome } from '@/state/actions/restore';
import { useRuntime } from '@/state/hooks';

import { GuideProgress } from '../components/GuideProgress';
import { NotificationStep } from '../components/NotificationStep';
import { WelcomeStep } from '../components/WelcomeStep';
import { WorkplaceStep } from '../components/WorkplaceStep';
import { useGuideForm } from '../hooks/useGuideForm';

export function Guide() {
  const runtime = useRuntime();
  const guideForm = useGuideForm();
  const hasWorkplace = guideForm.added.length > 0;
  const [wantedStep, setWantedStep] = useState(hasWorkplace ? 3 : 1);
  const [restored, setRestored] = useState<RestoreOutcome>();
  const [formsOpened, setFormsOpened] = useState(0);
  const { run } = useAsyncTask();

  const step = hasWorkplace ? wantedStep : Math.min(wantedStep, 2);
  const goBack = step > 1 ? () => setWantedStep(step - 1) : null;
  useBackButton(goBack);

  function openForm(workplaceId: string | null) {
    guideForm.open(workplaceId);
    setFormsOpened(formsOpened + 1);
  }

  /** Every way out of the form saves it first. If it cannot be saved, the form says why. */
  const saveThen = (next: () => unknown) =>
    run(async () => ((await guideForm.save()) ? next() : setWantedStep(2)));
  const skip = hasWorkplace && step < 3 ? () => saveThen(() => finishGuide(runtime)) : null;

  const header = <GuideProgress step={step} onBack={goBack} onSkip={skip} />;
  if (step === 1) {
    return (
      <WelcomeStep
        header={header}
        onNext={() => setWantedStep(2)}
        onRestored={(outcome) => {
          setRestored(outcome);
          setWantedStep(3);
        }}
      />
    );
  }
  if (step === 3) return <NotificationStep header={header} restored={restored} />;
  return (
    <WorkplaceStep
      // Each workplace gets a fresh screen, scrolled to the top.
      key={formsOpened}
      header={header}
      guideForm={guideForm}
      onOpen={(workplaceId) => saveThen(() => openForm(workplaceId))}
      onNext={() => saveThen(() => setWantedStep(3))}
    />
  );
}
