import { screen } from '@testing-library/react-native';

import { OCTOBER } from '@test/backups';
import { SimulatedFailure } from '@test/failures';
import { PROFILE } from '@test/reports';
import { control, openApp, openTab, tap } from '@test/screens';

async function openOctober(settings = PROFILE) {
  const phone = await openApp('2026-11-03T12:00', { ...OCTOBER, settings });
  await openTab('reports');
  await tap('Previous month');
  return phone;
}

it('shows the totals that it will export', async () => {
  await openOctober();

  expect(screen.getByTestId('report-total')).toHaveTextContent(/107 h 35 min.*19,353.29 PLN/);
});

it('shares one workplace as CSV', async () => {
  const phone = await openOctober();

  await tap('Ward A');
  await tap('CSV');
  await tap('Share');

  expect(phone.files.shared).toEqual([
    { name: 'doba-2026-10-ward-a.csv', text: expect.stringContaining('Total;1895;31,58;;4753,29') },
  ]);
});

it('reports on a deleted workplace', async () => {
  await openOctober();

  await tap('=Clinic <b> (deleted)');

  expect(screen.getByTestId('report-total')).toHaveTextContent('Total3 h');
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
