import { useState } from 'react';

import { useSaveWorkplace } from '@/components/hooks/useSaveWorkplace';
import { initialForm } from '@/components/workplaceForm/initialForm';
import type { WorkplaceForm } from '@/domain/forms/workplaceForm';
import { withoutDeleted } from '@/domain/records';
import { useStoreState } from '@/state/hooks';

export type GuideForm = ReturnType<typeof useGuideForm>;

/** The workplace in the guide's form. It outlives the form's step, so a step back loses nothing. */
export function useGuideForm() {
  const { t, ...records } = useStoreState('t', 'workplaces', 'templates');
  const added = withoutDeleted(records.workplaces);
  const [workplaceId, setWorkplaceId] = useState<string | null>();
  const [typed, setTyped] = useState<WorkplaceForm | null>(null);

  // Null means a new workplace. Until the user has chosen, the form shows the last one added.
  const stored =
    workplaceId === undefined ? added.at(-1) : added.find(({ id }) => id === workplaceId);
  const form = typed ?? initialForm(t, stored, records);
  const saving = useSaveWorkplace(stored, form);

  function open(id: string | null) {
    setWorkplaceId(id);
    setTyped(null);
  }

  /** Returns whether the user may go on. A further workplace that has no name is left out. */
  async function save(): Promise<boolean> {
    if (added.length > 0 && !stored && form.name.trim() === '') return true;
    const saved = await saving.save();
    if (saved) open(saved.id);
    return saved !== null;
  }

  function onChange(changes: Partial<WorkplaceForm>) {
    // What is typed stays with this workplace, even if a restore then adds others.
    setWorkplaceId(stored?.id ?? null);
    setTyped({ ...form, ...changes });
  }

  return { added, stored, form, problems: saving.problems, onChange, open, save };
}
