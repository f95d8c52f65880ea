import {
  anEntry,
  aShift,
  aTemplate,
  CLINIC,
  FULL_DUTY,
  NIGHT_DUTY,
  WARD,
  WARD_DAY,
  WARSAW,
} from '@test/builders';
import { historyAt } from '@test/history';

import { repick } from '../draft';
import { withStart, withTemplate } from '../draftChanges';
import { newDraft, withWorkplace } from '../newDraft';
import { blockedSpan } from '../overlap';

const AFTERNOON = aTemplate({ workplaceId: CLINIC.id, startTime: '16:00', durationMin: 180 });
const THURSDAY = '2026-11-05';
const FRIDAY_NOON = '2026-11-06T12:00';

function open(request, { now = FRIDAY_NOON, entries = [], templates = [WARD_DAY] } = {}) {
  return newDraft(request, historyAt(now, { entries, templates }), entries.map(blockedSpan));
}

const timesOf = ({ start, end }) => `${start.day} ${start.time}–${end.time}`;

it('opens with the workplace and template that are usual on that weekday', () => {
  const entries = [
    aShift('2026-10-29T16:05', 3, CLINIC),
    aShift('2026-11-02T07:30', 8),
    aShift('2026-11-03T07:30', 8),
  ];

  const draft = open({ day: THURSDAY }, { entries, templates: [WARD_DAY, AFTERNOON] });

  expect([draft.workplaceId, timesOf(draft)]).toEqual([CLINIC.id, '2026-11-05 16:00–19:00']);
});

it('tells templates that start together apart by the lengths that were worked', () => {
  const entries = [aShift('2026-10-29T07:50', 24)];

  const draft = open({ day: THURSDAY }, { entries, templates: [WARD_DAY, FULL_DUTY] });

  expect(timesOf(draft)).toBe('2026-11-05 08:00–08:00');
});

it('opens at the workplace that was used last when no habit decides', () => {
  const entries = [aShift('2026-11-01T10:00', 3, CLINIC)];
  const contents = { now: '2026-11-06T07:30', entries, templates: [WARD_DAY, AFTERNOON] };

  expect(open({ day: THURSDAY }, contents).workplaceId).toBe(CLINIC.id);
});

it('passes over a template that would overlap', () => {
  const entries = [anEntry({ start: '2026-11-05T07:30', end: '2026-11-05T15:05' })];

  const draft = open({ day: THURSDAY }, { entries, templates: [WARD_DAY, FULL_DUTY, NIGHT_DUTY] });

  expect(timesOf(draft)).toBe('2026-11-05 15:05–07:30');
});

it('opens on a free part of the day when every template would overlap', () => {
  const entries = [
    aShift('2026-11-05T07:30', 8),
    aShift('2026-11-05T16:00', 1),
    aShift('2026-11-05T20:00', 4),
  ];

  expect(timesOf(open({ day: THURSDAY }, { entries }))).toBe('2026-11-05 17:00–20:00');
});

it('opens on the likeliest template when the day is full', () => {
  const entries = [aShift('2026-11-04T20:00', 36)];

  expect(timesOf(open({ day: THURSDAY }, { entries }))).toBe('2026-11-05 07:30–15:05');
});

it.each([
  ['has not started', { now: '2026-11-06T07:00' }],
  ['is logged', { entries: [aShift('2026-11-06T07:30', 4)] }],
  ['is running', { entries: [anEntry({ start: '2026-11-06T11:00' })] }],
])('opens on yesterday when today’s work %s', (_, contents) => {
  expect(timesOf(open({}, contents))).toBe('2026-11-05 07:30–15:05');
});

it('takes the last entry’s hours at a workplace with no templates', () => {
  const entries = [aShift('2026-10-29T17:00', 2, CLINIC)];

  expect(timesOf(open({ day: THURSDAY }, { entries }))).toBe('2026-11-05 17:00–19:00');
});

describe('another workplace', () => {
  const history = historyAt(FRIDAY_NOON, { templates: [FULL_DUTY, AFTERNOON] });
  const draft = newDraft({ workplaceId: WARD.id, day: THURSDAY }, history, []);
  const atClinic = (changed) => withWorkplace(changed, CLINIC.id, history, []);
  const starting = (change) => withStart(draft, repick(draft.start, change), WARSAW);

  it('brings its own hours, on the date that was picked', () => {
    expect(timesOf(atClinic(starting({ day: '2026-11-02' })))).toBe('2026-11-02 16:00–19:00');
  });

  it('keeps a picked time', () => {
    expect(timesOf(atClinic(starting({ time: '20:00' })))).toBe('2026-11-05 20:00–08:00');
  });

  it('keeps a tapped template, even the one that the form opened with', () => {
    expect(timesOf(atClinic(withTemplate(draft, FULL_DUTY, WARSAW)))).toBe(
      '2026-11-05 08:00–08:00',
    );
  });

  it('keeps the note', () => {
    expect(atClinic({ ...draft, note: 'Busy' }).note).toBe('Busy');
  });
});
