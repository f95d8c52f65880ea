import { screen } from '@testing-library/react-native';

import { tombstone, updateRecord } from '@/domain/records';
import { aBackupText, OCTOBER_TEXT } from '@test/backups';
import { anEntry, at, aWorkplace, CLINIC, WARD, WARD_DAY } from '@test/builders';
import { aHistoryOf } from '@test/history';
import { control, enter, openApp, tap } from '@test/screens';

const NOW = '2026-11-03T12:00';
const LATER = at('2026-10-20T12:00');
const own = anEntry({ start: '2026-10-13T07:30', end: '2026-10-13T15:05' });

const rows = () => screen.getAllByRole('listitem');

async function goToBackup() {
  await tap('Settings');
  await tap('Backup');
}

async function previewing(text, contents = { entries: [own] }) {
  const phone = await openApp(NOW, contents);
  phone.files.offer(text);
  await goToBackup();
  await tap('Restore a backup');
  return phone;
}

describe('the preview', () => {
  it('counts a merge’s new entries before anything changes', async () => {
    const phone = await previewing(OCTOBER_TEXT);

    expect(control('Merge')).toBeChecked();
    expect(screen.getByLabelText('New entries: 7')).toBeOnTheScreen();
    expect(await phone.entries()).toEqual([own]);
  });

  it('names a changed entry, with the hours that it loses', async () => {
    const inFile = updateRecord(own, { note: 'Busy' }, LATER);

    await previewing(aBackupText({ entries: [inFile] }), {
      entries: [{ ...own, start: at('2026-10-13T06:00') }],
    });

    expect(rows()[0]).toHaveTextContent(
      /Ward A, Tue 13 Oct.*−1 h 30 min.*06:00–15:05 → 07:30–15:05.*Note: none → Busy/,
    );
  });

  it('names an entry that differs although the stamps are equal', async () => {
    await previewing(aBackupText({ entries: [{ ...own, end: at('2026-10-13T16:00') }] }));

    expect(rows()[0]).toHaveTextContent(/07:30–15:05 \(in the backup: 07:30–16:00\)/);
  });

  it('gives the old date of an entry that moves to another day', async () => {
    const times = { start: at('2026-10-14T07:30'), end: at('2026-10-14T15:05') };

    await previewing(aBackupText({ entries: [updateRecord(own, times, LATER)] }));

    expect(rows()[0]).toHaveTextContent(/Ward A, Wed 14 Oct.*Tue 13 Oct 07:30–15:05 → 07:30–15:05/);
  });

  it('names a changed rate', async () => {
    await previewing(aBackupText({ workplaces: [updateRecord(WARD, { hourlyRate: 180 }, LATER)] }));

    expect(rows()[0]).toHaveTextContent(/Ward A.*Rate: none → 180.00 PLN/);
  });

  it('names a deleted template', async () => {
    await previewing(aBackupText({ templates: [tombstone(WARD_DAY, LATER)] }));

    expect(rows()[0]).toHaveTextContent(/Ward A.*Template: Day 07:30–15:05/);
  });

  it('names a workplace that is joined with the phone’s', async () => {
    await previewing(aBackupText({ workplaces: [aWorkplace()] }));

    expect(rows()[0]).toHaveTextContent(/Ward A.*Joined/);
  });

  it('names the rate that a join replaces', async () => {
    const phone = await openApp('2026-10-31T23:00', { workplaces: [{ ...WARD, hourlyRate: 250 }] });
    phone.files.offer(aBackupText({ workplaces: [aWorkplace({ hourlyRate: 220 })] }));

    for (const name of ['Settings', 'Backup', 'Restore a backup']) await tap(name);

    expect(rows()[0]).toHaveTextContent(/250.00 PLN.*220.00 PLN/);
  });

  it('warns what Replace would lose', async () => {
    await previewing(aBackupText());

    await tap('Replace');

    expect(screen.getByRole('alert')).toHaveTextContent(
      '1 entry exists only on this phone and will be lost.',
    );
    expect(rows()[0]).toHaveTextContent(/Ward A, Tue 13 Oct.*−7 h 35 min/);
  });
});

describe('the preview of many changes', () => {
  const history = aHistoryOf(500);
  const entries = history.entries.map((entry) => updateRecord(entry, { note: 'Busy' }, at(NOW)));

  it('draws a page of them at a time', async () => {
    await previewing(aBackupText({ ...history, entries }), history);

    await tap('Show more (480)');

    expect(rows()).toHaveLength(40);
  });

  it('starts with those that change hours', async () => {
    const shorter = { ...entries[300], end: entries[300].end - 60_000 };

    await previewing(aBackupText({ ...history, entries: entries.with(300, shorter) }), history);

    expect(rows()[0]).toHaveTextContent(/−1 min/);
  });
});

describe('after a restore', () => {
  const clinic = anEntry({
    workplaceId: CLINIC.id,
    start: '2026-10-13T16:00',
    end: '2026-10-13T18:00',
  });
  const longer = updateRecord(own, { end: at('2026-10-13T16:10') }, LATER);

  async function endAt(time, row) {
    await tap(row);
    enter('End time', time);
    await tap('Save');
  }

  it.each([
    ['a new', [tombstone(own, LATER), { ...longer, id: 'new' }]],
    ['a changed', [longer]],
  ])('%s entry that was skipped can be fitted in', async (_, entries) => {
    const phone = await previewing(aBackupText({ entries }), { entries: [own, clinic] });
    await tap('Merge with this phone');

    await endAt('16:00', /07:30–16:10 overlaps Clinic, 16:00–18:00/);

    expect(await phone.entries()).toMatchObject([{ start: own.start, end: clinic.start }, clinic]);
    expect(control(/Ward A/)).toHaveTextContent(/07:30–16:00.*Corrected/);
  });

  it('work that was running in an old backup can be given its true end', async () => {
    const file = { entries: [{ ...own, end: null }], exportedAt: at('2026-10-13T09:00') };
    const phone = await previewing(aBackupText(file), {});
    await tap('Merge with this phone');

    await endAt('15:05', /07:30–09:00/);

    expect(await phone.entries()).toMatchObject([{ id: own.id, end: own.end }]);
  });

  it('work that had only just started in an old backup opens with its usual end', async () => {
    const file = { entries: [{ ...own, end: null }], exportedAt: own.start };
    const phone = await previewing(aBackupText(file), {});
    await tap('Merge with this phone');

    await tap(/holds none of its hours/);
    await tap('Save');

    expect(await phone.entries()).toMatchObject([{ start: own.start, end: own.end }]);
  });
});

describe('a refusal', () => {
  it.each([
    ['a PDF', Buffer.from('%PDF-1.7\n%âãÏÓ', 'latin1')],
    ['a photo', Buffer.from([0xff, 0xd8, 0xff, 0xe0])],
    ['a CSV report', '\uFEFFDate;Workplace;Start;End\r\n'],
  ])('says first that %s is not a backup', async (_, content) => {
    await previewing(content);

    expect(screen.getByRole('alert')).toHaveTextContent(/^The file is not a Doba backup\./);
  });

  it('names a newer version', async () => {
    await previewing('{"format": "worklog-backup", "version": 2}');

    expect(screen.getByRole('alert')).toHaveTextContent(/newer format \(version 2\)/);
  });

  it('of a file over 32 MB comes without reading it', async () => {
    const phone = await openApp(NOW);
    await goToBackup();
    phone.files.picked = { uri: 'film', name: 'film.mp4', size: 32 * 1024 * 1024 + 1 };
    const read = jest.spyOn(phone.files, 'read');

    await tap('Restore a backup');

    expect(screen.getByRole('alert')).toHaveTextContent(/larger than 32 MB/);
    expect(read).not.toHaveBeenCalled();
  });
});
