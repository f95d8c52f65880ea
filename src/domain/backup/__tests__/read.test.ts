import { OCTOBER, OCTOBER_TEXT, WITH_RATES_TEXT } from '@test/backups';

import { readBackup } from '../read';
import { writeBackup } from '../write';

const read = (text) => readBackup(Buffer.from(text));

function changed(change) {
  const json = JSON.parse(OCTOBER_TEXT);
  change(json);
  return JSON.stringify(json);
}

const withFirstEntry = (fields) => changed((json) => Object.assign(json.entries[0], fields));
const FIRST_ENTRY = { list: 'entries', position: 1, id: OCTOBER.entries[0].id };

it.each([
  ['without', OCTOBER_TEXT],
  ['with', WITH_RATES_TEXT],
])('writes a version 1 file %s the optional keys back exactly as it read it', (_, text) => {
  const backup = read(text).value;

  expect(JSON.stringify(JSON.parse(writeBackup(backup, backup.exportedAt)))).toBe(text);
});

it.each([
  ['a BOM', `\uFEFF${OCTOBER_TEXT}`],
  ['CRLF', JSON.stringify(JSON.parse(OCTOBER_TEXT), null, 2).replaceAll('\n', '\r\n')],
  [
    'another key order',
    JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(OCTOBER_TEXT)).reverse())),
  ],
  ['an unknown key', withFirstEntry({ mood: 'tired' })],
  ['an offset', withFirstEntry({ startUtc: '2026-09-30T20:00:00+02:00' })],
  ['a negative offset', withFirstEntry({ startUtc: '2026-09-30T14:30-0330' })],
  ['no milliseconds', OCTOBER_TEXT.replaceAll('.000Z', 'Z')],
  ['seconds in a start', withFirstEntry({ startUtc: '2026-09-30T18:00:59.999999Z' })],
])('reads a file with %s like a clean one', (_, text) => {
  expect(read(text)).toEqual(read(OCTOBER_TEXT));
});

it.each([
  ['notJson', Buffer.from(OCTOBER_TEXT.slice(0, -20))],
  ['notJson', Buffer.alloc(0)],
  ['notUtf8', Buffer.from(`\uFEFF${OCTOBER_TEXT}`, 'utf16le')],
  ['notUtf8', Buffer.from(OCTOBER_TEXT, 'latin1')],
  ['notBackup', Buffer.from('[1, 2]')],
  ['notBackup', Buffer.from('null')],
  ['tooLarge', Buffer.alloc(32 * 1024 * 1024 + 1)],
])('refuses a file as %s', (kind, bytes) => {
  expect(readBackup(bytes).refusal).toEqual({ kind });
});

it('refuses a newer version before it looks at the records', () => {
  expect(read('{"format": "worklog-backup", "version": 2}').refusal).toEqual({
    kind: 'newerVersion',
    version: 2,
  });
});

it.each([
  ['startUtc', '2026-13-01T08:00:00Z'],
  ['startUtc', '2026-02-30T08:00:00Z'],
  ['startUtc', '2026-09-30T25:00:00Z'],
  ['startUtc', '2026-09-30T18:00:00'],
  ['endUtc', '2026-09-30T18:00:00Z'],
  ['endUtc', '2026-10-03T18:01:00Z'],
  ['endUtc', undefined],
  ['startUtc', '3026-09-30T18:00:00Z'],
  ['updatedAt', '9999-12-31T23:59:59-05:00'],
  ['updatedAt', '0000-01-01T00:00:00+05:00'],
  ['origin', 'guessed'],
  ['note', 'x'.repeat(501)],
])('names the entry whose %s is bad, case %#', (field, value) => {
  expect(read(withFirstEntry({ [field]: value })).refusal).toEqual({
    kind: 'badField',
    field,
    place: FIRST_ENTRY,
  });
});

it('names the entry that repeats an id', () => {
  expect(read(changed((json) => json.entries.push(json.entries[0]))).refusal).toEqual({
    kind: 'repeatedId',
    place: { ...FIRST_ENTRY, position: 9 },
  });
});

it('names the entry whose workplace is unknown', () => {
  expect(read(withFirstEntry({ workplaceId: 'elsewhere' })).refusal).toEqual({
    kind: 'unknownWorkplace',
    place: FIRST_ENTRY,
  });
});

it('accepts a running entry that is older than 72 hours', () => {
  expect(read(withFirstEntry({ endUtc: null })).ok).toBe(true);
});

it('applies no rule about times to a tombstone', () => {
  expect(
    read(withFirstEntry({ endUtc: '2020-01-01T00:00:00Z', deletedAt: '2026-10-01T06:00:00Z' })).ok,
  ).toBe(true);
});
