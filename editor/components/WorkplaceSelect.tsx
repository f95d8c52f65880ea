import type { ReactNode } from 'react';

import type { Workplace } from '@/domain/records';
import { nameWorkplace } from '@/lib/i18n/names';

import { t } from '../browser/locale';

interface Props {
  workplaces: Workplace[];
  value: string;
  onChange: (value: string) => void;
  /** Options that come before the workplaces. */
  children?: ReactNode;
}

export function WorkplaceSelect({ workplaces, value, onChange, children }: Props) {
  return (
    <label>
      {t('entries.workplace')}
      <select value={value} onChange={({ target }) => onChange(target.value)}>
        {children}
        {workplaces.map((workplace) => (
          <option key={workplace.id} value={workplace.id}>
            {nameWorkplace(t, workplace)}
          </option>
        ))}
      </select>
    </label>
  );
}
