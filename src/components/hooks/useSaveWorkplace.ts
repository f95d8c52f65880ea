import { useEffect, useState } from 'react';

import {
  readWorkplaceForm,
  type WorkplaceForm,
  type WorkplaceProblems,
} from '@/domain/forms/workplaceForm';
import type { Workplace } from '@/domain/records';
import { takenNames } from '@/domain/workplaces';
import { saveWorkplace } from '@/state/actions/workplaces';
import { useRuntime, useStoreState } from '@/state/hooks';
import { hideToast, showError } from '@/state/store/toast';

import { defaultLabel } from '../workplaceForm/presets';

/** Problems show from the first try to save, and then follow what is typed. */
export function useSaveWorkplace(stored: Workplace | undefined, form: WorkplaceForm) {
  const runtime = useRuntime();
  const { t, workplaces } = useStoreState('t', 'workplaces');
  const [hasTried, setHasTried] = useState(false);
  const details = readWorkplaceForm(form, takenNames(workplaces, stored), (hours) =>
    defaultLabel(t, hours),
  );
  const isRefused = hasTried && !details.ok;
  const problems: WorkplaceProblems = isRefused ? details.refusal : {};

  // Hides the toast once the problems are fixed or the form closes.
  useEffect(() => (isRefused ? () => hideToast(runtime) : undefined), [runtime, isRefused]);

  /** Returns the saved workplace, or null after saying why it was not saved. */
  async function save(): Promise<Workplace | null> {
    setHasTried(!details.ok);
    if (!details.ok) {
      // The screen scrolls to the first invalid field when this toast appears.
      showError(runtime, t('common.checkFields'));
      return null;
    }
    const saved = await saveWorkplace(runtime, stored?.id ?? null, details.value);
    return saved.ok ? saved.value : null;
  }

  return { problems, save };
}
