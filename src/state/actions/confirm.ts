import type { Question } from '@/lib/device/dialogs';

import { waitForUser, type AppRuntime } from '../store/runtime';

/** The system draws its dialogs above the lock, so none opens there, and no yes counts from there. */
export async function confirm(runtime: AppRuntime, question: Question): Promise<boolean> {
  await waitForUser(runtime);
  const isYes = await runtime.services.dialogs.confirm(question);
  return isYes && !runtime.store.getState().isLocked;
}

export function confirmDeletion(
  runtime: AppRuntime,
  topic: 'entries' | 'workplaces',
): Promise<boolean> {
  const { t } = runtime.store.getState();
  return confirm(runtime, {
    title: t(`${topic}.deleteTitle`),
    message: t(`${topic}.deleteMessage`),
    yes: t('common.delete'),
    no: t('common.cancel'),
    isDestructive: true,
  });
}
