import type { WorkplaceDetails } from '@/domain/forms/workplaceForm';
import { changeRate } from '@/domain/rates';
import { isRunning, updateIfChanged, workplaceOf } from '@/domain/records';
import { accept, refuse } from '@/domain/result';
import { templatesAt } from '@/domain/templates';
import { monthAt } from '@/domain/time/zone';
import { addWorkplace, tombstoneWorkplace, updateTemplates } from '@/domain/workplaces';

import { confirmDeletion } from './confirm';
import type { AppRuntime } from '../store/runtime';
import { showError } from '../store/toast';
import { write } from '../store/write';

/** Adds a workplace when `workplaceId` is null. Its templates become exactly those given. */
export function saveWorkplace(
  runtime: AppRuntime,
  workplaceId: string | null,
  { fields, rateFrom, templates }: WorkplaceDetails,
) {
  return write(runtime, async (repository, context) => {
    const stored = (await repository.workplaces.all()).find(({ id }) => id === workplaceId);
    const thisMonth = monthAt(context.now, runtime.store.getState().zone);
    const workplace = stored
      ? updateIfChanged(
          stored,
          { ...fields, ...changeRate(stored, fields.hourlyRate, rateFrom, thisMonth) },
          context.now,
        )
      : addWorkplace(fields, context);
    const storedTemplates = templatesAt(workplace.id, await repository.templates.all());

    await repository.workplaces.save([workplace]);
    await repository.templates.save(
      updateTemplates(workplace.id, storedTemplates, templates, context),
    );
    return accept(workplace);
  });
}

/** Asks first. The workplace's entries stay, and go on counting under its name. */
export async function deleteWorkplace(runtime: AppRuntime, workplaceId: string): Promise<boolean> {
  const { t, running } = runtime.store.getState();
  if (running?.workplaceId === workplaceId) {
    showError(runtime, t('workplaces.workRuns'));
    return false;
  }
  if (!(await confirmDeletion(runtime, 'workplaces'))) return false;

  const result = await write(runtime, async (repository, { now }) => {
    const latest = await repository.entries.latest();
    if (latest?.workplaceId === workplaceId && isRunning(latest)) {
      return refuse({ kind: 'workRuns' });
    }

    const workplace = workplaceOf({ workplaceId }, await repository.workplaces.all());
    return accept(await repository.workplaces.save([tombstoneWorkplace(workplace, now)]));
  });
  return result.ok;
}
