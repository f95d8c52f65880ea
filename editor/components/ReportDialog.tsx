import { use, useState } from 'react';

import {
  isComplete,
  profileOf,
  readProfileForm,
  type ProfileProblems,
} from '@/domain/forms/profileForm';
import { differs } from '@/domain/records';
import { buildReport } from '@/domain/report';
import type { Month } from '@/domain/time/calendar';
import { formatMonth } from '@/lib/i18n/dates';
import { explainProblem } from '@/lib/i18n/fieldProblems';
import { reportAsHtml } from '@/lib/report/html';

import { t, ZoneContext } from '../browser/locale';
import { printHtml } from '../browser/output';
import { saveProfile, type WorkingCopyProps } from '../workingCopy';
import { FormDialog } from './FormDialog';
import { WorkplaceSelect } from './WorkplaceSelect';
import { writeContext } from '../browser/writeContext';

const ALL = '';
const PROFILE_FIELDS = ['fullName', 'licenseNo'] as const;

export function ReportDialog({
  month,
  copy,
  onChange,
  onClose,
}: WorkingCopyProps & { month: Month; onClose: () => void }) {
  const zone = use(ZoneContext);
  const { backup } = copy;
  const [scope, setScope] = useState(ALL);
  const [form, setForm] = useState(() => profileOf(backup.settings));
  const [problems, setProblems] = useState<ProfileProblems>({});
  const needsProfile = !isComplete(profileOf(backup.settings));

  function print() {
    const profile = readProfileForm(form, { required: true });
    if (!profile.ok) return setProblems(profile.refusal);
    if (differs(profileOf(backup.settings), profile.value)) {
      onChange(saveProfile(copy, profile.value));
    }

    const request = { month, workplaceId: scope === ALL ? null : scope, profile: profile.value };
    const report = buildReport(request, backup, { now: backup.exportedAt, zone });
    printHtml(reportAsHtml(t, { ...report, madeAt: writeContext().now }));
    onClose();
  }

  return (
    <FormDialog
      title={`${t('editor.report')}: ${formatMonth(t, month)}`}
      submitLabel={t('editor.print')}
      onSubmit={print}
      onCancel={onClose}
    >
      <WorkplaceSelect workplaces={backup.workplaces} value={scope} onChange={setScope}>
        <option value={ALL}>{t('common.allWorkplaces')}</option>
      </WorkplaceSelect>
      {needsProfile && <p className="muted">{t('profile.hint')}</p>}
      {PROFILE_FIELDS.map((field) => (
        <div key={field}>
          <label>
            {t(`profile.${field}`)}
            <input
              value={form[field]}
              aria-invalid={problems[field] !== undefined}
              onChange={({ target }) => setForm({ ...form, [field]: target.value })}
            />
          </label>
          {problems[field] && (
            <p role="alert" className="problem">
              {explainProblem(t, problems[field])}
            </p>
          )}
        </div>
      ))}
    </FormDialog>
  );
}
