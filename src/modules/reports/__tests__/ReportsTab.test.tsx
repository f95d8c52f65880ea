import { screen } from '@testing-library/react-native';

import { OCTOBER } from '@test/backups';
import { SimulatedFailure } from '@test/failures';
import { PROFILE } from '@test/reports';
import { control, openApp, openTab, tap } from '@test/screens';

async function openOctober(settings = PROFILE) {
  const phone = await openApp('2026-11-03T12:00', { ...OCTOBER, settings });
  await openTab('reports');
  return phone;
}

it('opens on last month’s total early in a month', async () => {
  await openOctober();

  expect(control(/^All workplaces/)).toBeChecked();
  expect(control(/^All workplaces/)).toHaveTextContent(/107 h 35 min.*19,353.29 PLN/);
});

it('shares one workplace as CSV', async () => {
  const phone = await openOctober();

  await tap(/^Ward A/);
  await tap('CSV');
  await tap('Share');

  expect(phone.files.shared).toEqual([
    {
      name: 'doba-2026-10-ward-a.csv',
      text: expect.stringContaining('Total;;;1895;31,5833;;;150,50;4753,29'),
    },
  ]);
});

it('reports on a deleted workplace', async () => {
  const phone = await openOctober();

  await tap('=Clinic <b> (deleted), 3 hours');
  await tap('Share');

  expect(phone.files.shared).toEqual([
    { name: 'doba-2026-10-clinic-b.pdf', text: expect.stringContaining('(deleted)') },
  ]);
});

it('reports on a workplace with no work in the month', async () => {
  const phone = await openOctober();

  await tap('Next month');
  await tap('Next month');
  await tap('Ward A, 0 hours');
  await tap('Share');

  expect(phone.files.shared).toMatchObject([{ name: 'doba-2026-12-ward-a.pdf' }]);
});

it('saves to a folder', async () => {
  const phone = await openOctober();

  await tap('Save to a folder');

  expect(phone.files.saved).toMatchObject([{ name: 'doba-2026-10.pdf' }]);
});

it('exports nothing while the licence number is missing', async () => {
  const phone = await openOctober({ fullName: 'Test Doctor' });

  await tap('Share');
  await tap('Save and export');

  expect(screen.getByRole('alert')).toHaveTextContent('Fill in this field.');
  expect(phone.files.shared).toEqual([]);
});

it('shows progress while the file is made', async () => {
  const phone = await openOctober();
  jest.spyOn(phone.files, 'writePdf').mockReturnValue(new Promise(() => {}));

  await tap('Share');

  expect(control('Share')).toBeBusy();
});

it('says when the file cannot be made', async () => {
  const phone = await openOctober();
  jest.spyOn(phone.files, 'writePdf').mockRejectedValue(new SimulatedFailure('No space'));

  await tap('Share');

  expect(screen.getByRole('alert')).toHaveTextContent(/Could not export the file/);
});

it('starts no second export while one is being made', async () => {
  const phone = await openOctober();
  const writePdf = jest.spyOn(phone.files, 'writePdf').mockReturnValue(new Promise(() => {}));

  for (const name of ['Share', 'Share', 'Save to a folder']) await tap(name);

  expect(writePdf).toHaveBeenCalledTimes(1);
});
