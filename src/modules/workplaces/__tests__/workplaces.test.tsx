import { screen } from '@testing-library/react-native';

import { accept } from '@/domain/result';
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

    await tap('Add a template');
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

    await tap('Day');
    enter('To', '15:30');
    await tap('Save');

    expect((await phone.stored()).templates).toMatchObject([{ id: WARD_DAY.id, durationMin: 480 }]);
  });

  it('leave a tombstone when deleted', async () => {
    const phone = await editingWard({ templates: [WARD_DAY] });

    await tap('Day');
    await tap('Delete template');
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

describe('the location', () => {
  const CENTRE = { lat: 52.2297, lon: 21.0122 };

  it.each([
    ['the current position', () => tap('Use current position')],
    ['an address', () => tap('Search')],
    ['pasted coordinates', () => enter('Latitude, longitude', '52.2297, 21.0122')],
  ])('is set from %s', async (_, setIt) => {
    const phone = await editingWard();
    phone.position = phone.address = accept(CENTRE);
    enter('Address', 'Marszałkowska 100');

    await setIt();
    await tap('Save');

    expect((await phone.stored()).workplaces[0]).toMatchObject(CENTRE);
  });

  it('says when an address is not found', async () => {
    await editingWard();

    enter('Address', 'Nowhere');
    await tap('Search');

    expect(screen.getByRole('alert')).toHaveTextContent('Address not found');
  });

  it('can be cleared', async () => {
    const phone = await editingWard({ workplaces: [{ ...WARD, ...CENTRE }] });

    await tap('Clear location');
    await tap('Save');

    expect((await phone.stored()).workplaces[0]).toMatchObject({ lat: null, lon: null });
  });
});
