import type { WorkplaceDetails } from '@/domain/forms/workplaceForm';
import { isRunning, reviseIfChanged, tombstone, workplaceOf } from '@/domain/records';
import { accept, refuse } from '@/domain/result';
import { templatesAt } from '@/domain/templates';
import { addWorkplace, reviseTemplates } from '@/domain/workplaces';

import { confirmDeletion } from './confirm';
import type { App } from '../store/runtime';
import { showError, withdrawUndo } from '../store/toast';
import { write } from '../store/write';

/** Adds a workplace when `workplaceId` is null. Its templates become exactly those given. */
export function saveWorkplace(
  app: App,
  workplaceId: string | null,
  { fields, templates }: WorkplaceDetails,
) {
  return write(app, async (repository, stamper) => {
    const stored = (await repository.workplaces.all()).find(({ id }) => id === workplaceId);
    const workplace = stored
      ? reviseIfChanged(stored, fields, stamper.now)
      : addWorkplace(fields, stamper);
    const storedTemplates = templatesAt(workplace.id, await repository.templates.all());

    await repository.workplaces.save([workplace]);
    await repository.templates.save(
      reviseTemplates(workplace.id, storedTemplates, templates, stamper),
    );
    return accept(workplace);
  });
}

/** Asks first. The workplace's entries stay, and go on counting under its name. */
export async function deleteWorkplace(app: App, workplaceId: string): Promise<boolean> {
  const { t, running } = app.store.getState();
  if (running?.workplaceId === workplaceId) {
    showError(app, t('workplaces.workRuns'));
    return false;
  }
  // Undoing a Stop would set work running at the deleted workplace.
  withdrawUndo(app);
  if (!(await confirmDeletion(app, 'workplaces'))) return false;

  const result = await write(app, async (repository, { now }) => {
    const latest = await repository.entries.latest();
    if (latest?.workplaceId === workplaceId && isRunning(latest)) {
      return refuse({ kind: 'workRuns' });
    }

    const workplace = workplaceOf({ workplaceId }, await repository.workplaces.all());
    return accept(await repository.workplaces.save([tombstone(workplace, now)]));
  });
  return result.ok;
}
