import { screen } from '@testing-library/react-native';

import { anEntry, CLINIC, NIGHT_DUTY, WARD, WARD_DAY } from '@test/builders';
import { control, enter, field, openApp, tap } from '@test/screens';

const running = anEntry({ start: '2026-10-05T07:30' });

async function editingWard(contents) {
  const phone = await openApp('2026-10-05T12:00', contents);
  await tap('Settings');
  await tap('Workplaces');
  await tap('Ward A');
  return phone;
}

it('adds a workplace in a colour that is not yet used', async () => {
  const phone = await editingWard();

  await tap('Back');
  await tap('Add a workplace');
  enter('Name', ' Hospice ');
  await tap('Save');

  expect((await phone.stored()).workplaces[2]).toMatchObject({
    name: 'Hospice',
    color: '#0F766E',
    radiusM: 300,
  });
});

it('refuses the name of another workplace, whatever its letter case', async () => {
  await editingWard();

  enter('Name', ' cLINIC');
  await tap('Save');

  expect(screen.getByText('Another workplace already has this name.')).toBeOnTheScreen();
});

it.each([
  ['a deleted workplace has', { ...CLINIC, deletedAt: 1 }],
  ['it already shares', { ...CLINIC, name: 'WARD A' }],
])('takes a name that %s', async (_, other) => {
  const phone = await editingWard({ workplaces: [WARD, other] });

  enter('Name', other.name);
  await tap('Save');

  expect((await phone.stored()).workplaces[0].name).toBe(other.name);
});

it('reads a rate typed as 150,50', async () => {
  const phone = await editingWard();

  enter('Hourly rate in PLN', '150,50');
  await tap('Save');

  expect((await phone.stored()).workplaces[0].hourlyRate).toBe(150.5);
});

it('keeps a bad rate in its field, with a message', async () => {
  await editingWard();

  enter('Hourly rate in PLN', '1,200');
  await tap('Save');

  expect(field('Hourly rate in PLN')).toHaveDisplayValue('1,200');
  expect(screen.getByText(/could mean thousands or a fraction/)).toBeOnTheScreen();
});

it('stamps nothing when nothing was changed', async () => {
  const phone = await editingWard();

  await tap('Save');

  expect(await phone.stored()).toMatchObject({
    workplaces: [WARD, CLINIC],
    templates: [WARD_DAY, NIGHT_DUTY],
  });
});

it('renames the workplace in the running notification', async () => {
  const phone = await editingWard({ entries: [running] });

  enter('Name', 'Ward B');
  await tap('Save');

  expect(phone.notifier.ongoing.title).toBe('Ward B');
});

describe('templates', () => {
  it('can be added', async () => {
    const phone = await editingWard({ templates: [] });

    await tap('Add other hours');
    enter('Template name', 'Evening');
    enter('From', '16:00');
    enter('To', '19:00');
    await tap('Save');

    expect((await phone.stored()).templates).toMatchObject([
      { label: 'Evening', startTime: '16:00', durationMin: 180 },
    ]);
  });

  it('can be changed', async () => {
    const phone = await editingWard({ templates: [WARD_DAY] });

    await tap(/^Change the hours of Day/);
    enter('To', '15:30');
    await tap('Save');

    expect((await phone.stored()).templates).toMatchObject([{ id: WARD_DAY.id, durationMin: 480 }]);
  });

  it('leave a tombstone when unticked', async () => {
    const phone = await editingWard({ templates: [WARD_DAY] });

    await tap('Day');
    await tap('Save');

    expect((await phone.stored()).templates).toMatchObject([{ deletedAt: expect.any(Number) }]);
  });
});

describe('deleting', () => {
  it('is blocked while work runs there', async () => {
    const phone = await editingWard({ entries: [running] });

    await tap('Delete workplace');

    expect(screen.getByRole('alert')).toHaveTextContent(/Work is running here/);
    expect((await phone.stored()).workplaces[0].deletedAt).toBeNull();
  });

  it('clears the location', async () => {
    const phone = await editingWard({ workplaces: [{ ...WARD, lat: 52, lon: 21 }] });

    await tap('Delete workplace');

    expect((await phone.stored()).workplaces[0]).toMatchObject({ lat: null, lon: null });
  });

  it('keeps the workplace’s hours in the total', async () => {
    await editingWard({
      entries: [anEntry({ start: '2026-10-02T08:00', end: '2026-10-02T16:00' })],
    });

    await tap('Delete workplace');
    await tap('Back');
    await tap('Back');

    expect(screen.getByTestId('month-total')).toHaveTextContent('8 h / 320 h');
  });

  it('the last one makes Home say "Add a workplace"', async () => {
    await editingWard({ workplaces: [WARD] });

    await tap('Delete workplace');
    await tap('Back');
    await tap('Back');

    expect(control('Add a workplace')).toBeOnTheScreen();
  });
});
