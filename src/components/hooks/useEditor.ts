import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { confirm } from '@/state/actions/confirm';
import { useRuntime, useStoreState } from '@/state/hooks';
import { hideToast } from '@/state/store/toast';

import { useAsyncTask } from './useAsyncTask';

const differsAsJson = (a: unknown, b: unknown) => JSON.stringify(a) !== JSON.stringify(b);

/** The draft of a screen with a Save button. Leaving with unsaved changes asks first. */
export function useEditor<Draft>(
  initialDraft: () => Draft,
  differs: (a: Draft, b: Draft) => boolean = differsAsJson,
) {
  const runtime = useRuntime();
  const { t } = useStoreState('t');
  const navigation = useNavigation();
  const task = useAsyncTask();
  const [initial] = useState(initialDraft);
  const [draft, setDraft] = useState(initial);
  const hasSaved = useRef(false);

  usePreventRemove(differs(draft, initial), async ({ data }) => {
    const question = {
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      yes: t('common.discard'),
      no: t('common.keepEditing'),
      isDestructive: true,
    };
    if (hasSaved.current || (await confirm(runtime, question))) navigation.dispatch(data.action);
  });

  /** Saves or deletes, once, and closes the screen if that worked. */
  function saveAndClose(work: () => Promise<boolean>): Promise<void> {
    return task.run(async () => {
      if (hasSaved.current) return;
      // An error from an earlier try no longer applies.
      hideToast(runtime);
      if (!(await work())) return;
      hasSaved.current = true;
      if (navigation.isFocused()) navigation.goBack();
    });
  }

  return { draft, setDraft, saveAndClose };
}
