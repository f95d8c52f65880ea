import { use, useRef, type KeyboardEvent, type Ref } from 'react';
import { flushSync } from 'react-dom';

import { totalsByWorkplace, type DayCount, type MonthCount } from '@/domain/counting';
import { workplaceOf, type Workplace } from '@/domain/records';
import {
  addDays,
  addMonths,
  dayOfMonth,
  firstDayOf,
  weekdayOf,
  type Day,
} from '@/domain/time/calendar';
import { formatDay, formatMonth, weekdayNames } from '@/lib/i18n/dates';
import { formatShortDuration, speakDuration } from '@/lib/i18n/durations';

import { Dot } from './controls';
import { DayInput } from './TypedInput';
import { t, ZoneContext } from '../browser/locale';

interface Props {
  count: MonthCount;
  workplaces: Workplace[];
  day: Day;
  onChoose: (day: Day) => void;
}

export function Calendar({ count: { month, days }, workplaces, day, onChoose }: Props) {
  const zone = use(ZoneContext);
  const chosenButton = useRef<HTMLButtonElement>(null);
  const previousMonth = firstDayOf(addMonths(month, -1));
  const nextMonth = firstDayOf(addMonths(month, 1));

  function moveByKey(event: KeyboardEvent) {
    const targets: Record<string, Day> = {
      ArrowLeft: addDays(day, -1),
      ArrowRight: addDays(day, 1),
      ArrowUp: addDays(day, -7),
      ArrowDown: addDays(day, 7),
      PageUp: previousMonth,
      PageDown: nextMonth,
    };
    const target = targets[event.key];
    if (!target) return;
    event.preventDefault();
    flushSync(() => onChoose(target));
    chosenButton.current?.focus();
  }

  return (
    <section className="card">
      <div className="row">
        <h2 className="fill">{formatMonth(t, month)}</h2>
        <DayInput label={t('editor.goToDay')} value={day} onChange={onChoose} />
        <button
          aria-label={t('common.previousMonth')}
          data-testid="previous-month"
          onClick={() => onChoose(previousMonth)}
        >
          ←
        </button>
        <button aria-label={t('common.nextMonth')} onClick={() => onChoose(nextMonth)}>
          →
        </button>
      </div>
      <div className="month" onKeyDown={moveByKey}>
        {weekdayNames(t).map((name) => (
          <span key={name} aria-hidden className="muted">
            {name}
          </span>
        ))}
        {days.map((count) => (
          <DayButton
            key={count.day}
            ref={count.day === day ? chosenButton : undefined}
            count={count}
            workplaces={workplaces}
            isChosen={count.day === day}
            onClick={() => onChoose(count.day)}
          />
        ))}
      </div>
      <p className="muted">
        {t('editor.zone', { zone })}. {t('editor.keys')}
      </p>
    </section>
  );
}

interface DayButtonProps {
  ref: Ref<HTMLButtonElement> | undefined;
  count: DayCount;
  workplaces: Workplace[];
  isChosen: boolean;
  onClick: () => void;
}

function DayButton({
  count: { day, minutes, segments },
  workplaces,
  isChosen,
  ...button
}: DayButtonProps) {
  return (
    <button
      {...button}
      className="day"
      style={{ gridColumn: weekdayOf(day) + 1 }}
      aria-label={`${formatDay(t, day, 'long')}, ${speakDuration(t, minutes)}`}
      aria-pressed={isChosen}
      tabIndex={isChosen ? 0 : -1}
    >
      <span className="muted">{dayOfMonth(day)}</span>
      {minutes > 0 && <span data-testid={`hours-${day}`}>{formatShortDuration(minutes)}</span>}
      <span className="dots">
        {totalsByWorkplace(segments).map((workplaceTotal) => (
          <Dot
            key={workplaceTotal.workplaceId}
            color={workplaceOf(workplaceTotal, workplaces).color}
          />
        ))}
      </span>
    </button>
  );
}
