import type { Question } from '@/lib/device/dialogs';

import { waitForUser, type App } from '../store/runtime';

/** The system draws its dialogs above the lock, so none opens there, and no yes counts from there. */
export async function confirm(app: App, question: Question): Promise<boolean> {
  await waitForUser(app);
  const isYes = await app.services.dialogs.confirm(question);
  return isYes && !app.store.getState().isLocked;
}

export function confirmDeletion(app: App, topic: 'entries' | 'workplaces'): Promise<boolean> {
  const { t } = app.store.getState();
  return confirm(app, {
    title: t(`${topic}.deleteTitle`),
    message: t(`${topic}.deleteMessage`),
    yes: t('common.delete'),
    no: t('common.cancel'),
    isDestructive: true,
  });
}
