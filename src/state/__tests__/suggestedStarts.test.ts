import { suggestedStarts } from '@/domain/habits/usualStarts';
import { addDays } from '@/domain/time/calendar';
import { MINUTE } from '@/domain/time/instant';
import { anEntry, at, WARD } from '@test/builders';
import { launchAt } from '@test/story';

/** One short entry a week, going back from `lastDay`. */
function weekly(count, lastDay, time) {
  return Array.from({ length: count }, (_, week) => {
    const start = at(`${addDays(lastDay, -7 * week)}T${time}`);
    return anEntry({ start, end: start + 10 * MINUTE });
  });
}

async function suggestionsAt(now, entries) {
  const { state } = await launchAt(now, { entries });
  return suggestedStarts(WARD.id, state());
}

it('draws on the last 20 starts of that weekday, and no more', async () => {
  const entries = [
    ...weekly(9, '2026-09-28', '07:00'),
    ...weekly(11, '2026-06-01', '07:15'),
    ...weekly(30, '2026-01-05', '07:00'),
  ];

  expect(await suggestionsAt('2026-10-05T08:00', entries)).toEqual([at('2026-10-05T07:15')]);
});

it('finds that weekday’s only start behind years of other days', async () => {
  const entries = [...weekly(150, '2026-10-03', '23:30'), ...weekly(1, '2022-01-02', '09:00')];

  expect(await suggestionsAt('2026-10-04T10:00', entries)).toContain(at('2026-10-04T09:00'));
});

it.each(['00:10', '23:50'])(
  'counts a summer start at %s for the same weekday in winter',
  async (time) => {
    expect(await suggestionsAt('2026-12-07T12:00', weekly(1, '2026-07-06', time))).toEqual([
      at(`2026-12-07T${time}`),
    ]);
  },
);

it('suggests yesterday’s usual start after midnight', async () => {
  expect(await suggestionsAt('2026-10-06T00:20', weekly(1, '2026-09-28', '20:00'))).toEqual([
    at('2026-10-05T20:00'),
  ]);
});
