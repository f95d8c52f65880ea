import { ChoiceField, TextField } from '@/components/ui';
import type { FormPartProps } from '@/components/workplaceForm/NameAndColorFields';
import { readRate } from '@/domain/forms/workplaceForm';
import { hasEverHadRate, RATE_FROM_CHOICES, type Rates } from '@/domain/rates';
import { addMonths } from '@/domain/time/calendar';
import { monthAt } from '@/domain/time/zone';
import { formatMonth } from '@/lib/i18n/dates';
import { explainProblem } from '@/lib/i18n/fieldProblems';
import { describeEarlierRates } from '@/lib/i18n/money';
import { useStoreState } from '@/state/hooks';

interface Props extends FormPartProps {
  /** The stored rates. Undefined for a new workplace. */
  rates: Rates | undefined;
}

export function RateFields({ form, problems, onChange, rates }: Props) {
  const { t, now, zone } = useStoreState('t', 'now', 'zone');
  const thisMonth = monthAt(now, zone);
  const labels = {
    thisMonth: formatMonth(t, thisMonth),
    lastMonth: formatMonth(t, addMonths(thisMonth, -1)),
    allMonths: t('workplaces.allMonths'),
  };
  const earlierRates = rates ? describeEarlierRates(t, rates) : [];
  const typed = readRate(form.rate);
  const isChanged =
    rates && hasEverHadRate(rates) && (!typed.ok || typed.value !== rates.hourlyRate);

  return (
    <>
      <TextField
        label={t('workplaces.rate')}
        placeholder={t('common.optional')}
        value={form.rate}
        hint={earlierRates.join('\n') || undefined}
        error={explainProblem(t, problems.rate)}
        onChangeText={(rate) => onChange({ rate })}
        inputMode="decimal"
      />
      {/* With earlier rates it shows anyway, so that a raise can be moved back a month. */}
      {(isChanged || earlierRates.length > 0) && (
        <ChoiceField
          label={t('workplaces.rateFrom')}
          hint={form.rateFrom === 'allMonths' ? undefined : t('workplaces.rateFromHint')}
          options={RATE_FROM_CHOICES.map((value) => ({ value, label: labels[value] }))}
          // An unchanged rate does not start this month, so the default is not shown as chosen.
          value={isChanged || form.rateFrom !== 'thisMonth' ? form.rateFrom : undefined}
          onChange={(rateFrom) => onChange({ rateFrom })}
        />
      )}
    </>
  );
}
