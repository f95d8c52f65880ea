import { useEffect, useState } from 'react';

import {
  readWorkplaceForm,
  type WorkplaceForm,
  type WorkplaceProblems,
} from '@/domain/forms/workplaceForm';
import { saveWorkplace } from '@/state/actions/workplaces';
import { useApp, useTranslate } from '@/state/hooks';
import { hideToast, showError } from '@/state/store/toast';

import { defaultLabel } from '../workplaceForm/presets';

/** Problems show from the first try to save, and then follow what is typed. */
export function useWorkplaceSaving(workplaceId: string | null, form: WorkplaceForm) {
  const app = useApp();
  const t = useTranslate();
  const [hasTried, setHasTried] = useState(false);
  const details = readWorkplaceForm(form, (hours) => defaultLabel(t, hours));
  const isRefused = hasTried && !details.ok;
  const problems: WorkplaceProblems = isRefused ? details.refusal : {};

  // The toast about the problems goes when they, or the form, do.
  useEffect(() => (isRefused ? () => hideToast(app) : undefined), [app, isRefused]);

  async function save(): Promise<boolean> {
    setHasTried(true);
    if (!details.ok) {
      // The field at fault may be scrolled out of sight.
      showError(app, t('common.checkFields'));
      return false;
    }
    return (await saveWorkplace(app, workplaceId, details.value)).ok;
  }

  return { problems, save };
}
