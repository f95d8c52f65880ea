import { useEffect, useState } from 'react';

import {
  readWorkplaceForm,
  type WorkplaceForm,
  type WorkplaceProblems,
} from '@/domain/forms/workplaceForm';
import { saveWorkplace } from '@/state/actions/workplaces';
import { useRuntime, useStoreState } from '@/state/hooks';
import { hideToast, showError } from '@/state/store/toast';

import { defaultLabel } from '../workplaceForm/presets';

/** Problems show from the first try to save, and then follow what is typed. */
export function useSaveWorkplace(workplaceId: string | null, form: WorkplaceForm) {
  const runtime = useRuntime();
  const { t } = useStoreState('t');
  const [hasTried, setHasTried] = useState(false);
  const details = readWorkplaceForm(form, (hours) => defaultLabel(t, hours));
  const isRefused = hasTried && !details.ok;
  const problems: WorkplaceProblems = isRefused ? details.refusal : {};

  // The toast about the problems goes when they, or the form, do.
  useEffect(() => (isRefused ? () => hideToast(runtime) : undefined), [runtime, isRefused]);

  async function save(): Promise<boolean> {
    setHasTried(true);
    if (!details.ok) {
      // The field at fault may be scrolled out of sight.
      showError(runtime, t('common.checkFields'));
      return false;
    }
    return (await saveWorkplace(runtime, workplaceId, details.value)).ok;
  }

  return { problems, save };
}
