import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { confirm } from '@/state/actions/confirm';
import { useRuntime, useStoreState } from '@/state/hooks';
import { hideToast } from '@/state/store/toast';

import { useAsyncTask } from './useAsyncTask';

/** The draft of a screen with a Save button. Leaving with unsaved changes asks first. */
export function useEditor<Draft>(firstDraft: () => Draft) {
  const runtime = useRuntime();
  const { t } = useStoreState('t');
  const navigation = useNavigation();
  const task = useAsyncTask();
  const [initial] = useState(firstDraft);
  const [draft, setDraft] = useState(initial);
  const isFinished = useRef(false);

  usePreventRemove(JSON.stringify(draft) !== JSON.stringify(initial), async ({ data }) => {
    const question = {
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      yes: t('common.discard'),
      no: t('common.keepEditing'),
      isDestructive: true,
    };
    if (isFinished.current || (await confirm(runtime, question))) navigation.dispatch(data.action);
  });

  /** Saves or deletes, once, and closes the screen if that worked. */
  function finish(work: () => Promise<boolean>): Promise<void> {
    return task.run(async () => {
      if (isFinished.current) return;
      // An earlier "saved" must not stand beside this try's refusal.
      hideToast(runtime);
      if (!(await work())) return;
      isFinished.current = true;
      if (navigation.isFocused()) navigation.goBack();
    });
  }

  return { draft, setDraft, finish };
}
