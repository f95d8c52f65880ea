import { useState } from 'react';

import { useBackButton } from '@/components/hooks/useBackButton';
import { PRESETS } from '@/components/workplaceForm/presets';
import {
  emptyWorkplaceForm,
  workplaceFormOf,
  type WorkplaceForm,
} from '@/domain/forms/workplaceForm';
import { withoutDeleted } from '@/domain/records';
import { finishGuide } from '@/state/actions/settings';
import { useRuntime, useStoreState } from '@/state/hooks';
import { workplaceColors } from '@/theme';

import { GuideProgress } from '../components/GuideProgress';
import { NotificationStep } from '../components/NotificationStep';
import { WelcomeStep } from '../components/WelcomeStep';
import { WorkplaceStep } from '../components/WorkplaceStep';

const FIRST_FORM: WorkplaceForm = {
  ...emptyWorkplaceForm(workplaceColors.blue),
  templates: [{ id: null, label: '', hours: PRESETS.day }],
};

export function Guide() {
  const runtime = useRuntime();
  const { t, workplaces, templates } = useStoreState('t', 'workplaces', 'templates');
  const workplace = withoutDeleted(workplaces)[0];
  const [reached, setReached] = useState(workplace ? 3 : 1);
  // Kept here, so that what was typed is still there after a step back.
  const [typed, setTyped] = useState<WorkplaceForm | null>(null);

  const step = workplace ? reached : Math.min(reached, 2);
  const form =
    typed ??
    (workplace ? workplaceFormOf(workplace, templates, t('fields.decimalMark')) : FIRST_FORM);
  const goBack = step > 1 ? () => setReached(step - 1) : null;
  useBackButton(goBack);

  function goToLastStep() {
    setTyped(null);
    setReached(3);
  }

  const header = (
    <GuideProgress
      step={step}
      onBack={goBack}
      onSkip={workplace ? () => finishGuide(runtime) : null}
    />
  );
  if (step === 1) {
    return <WelcomeStep header={header} onNext={() => setReached(2)} onRestored={goToLastStep} />;
  }
  if (step === 3) return <NotificationStep header={header} form={form} />;
  return (
    <WorkplaceStep
      header={header}
      workplaceId={workplace?.id ?? null}
      form={form}
      onChange={(changes) => setTyped({ ...form, ...changes })}
      onSaved={goToLastStep}
    />
  );
}
