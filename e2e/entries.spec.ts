import { readFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import { expect, test } from '@playwright/test';

const OCTOBER = 'test/fixtures/backup-v1.json';

const button = (page, name) => page.getByRole('button', { name, exact: true });

/** October's backup with four more workplaces, and three templates at each one. */
function crowdedBackup() {
  const backup = JSON.parse(readFileSync(OCTOBER, 'utf8'));
  const [ward] = backup.workplaces;
  const [template] = backup.templates;
  for (const name of ['Hospice', 'Lipowa Clinic', 'Ambulance', 'Night care']) {
    backup.workplaces.push({ ...ward, id: crypto.randomUUID(), name });
  }
  backup.templates = backup.workplaces.flatMap(({ id: workplaceId }) =>
    [455, 1440, 2880].map((durationMin) => ({
      ...template,
      id: crypto.randomUUID(),
      workplaceId,
      durationMin,
    })),
  );
  return {
    name: 'crowded.json',
    mimeType: 'application/json',
    buffer: Buffer.from(JSON.stringify(backup)),
  };
}

test.describe('on a 360 by 640 phone', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test.beforeEach(async ({ page }) => {
    await page.clock.install({ time: new Date('2026-11-10T12:00+01:00') });
    await page.goto('/preview.html');
    page.once('filechooser', (chooser) => chooser.setFiles(crowdedBackup()));
    await page.getByTestId('guide-restore').click();
    await button(page, 'Not now').click();
  });

  test('both times, the duration and an overlap show without scrolling', async ({ page }) => {
    await page.getByTestId('tab-log').click();
    await button(page, 'Add entry').click();

    await page.getByLabel('Start date').fill('2026-10-05');

    await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
    await expect(button(page, 'Workplace')).toBeInViewport({ ratio: 1 });
    await expect(page.getByLabel('End time')).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId('duration')).toBeInViewport({ ratio: 1 });
  });

  test('a refused Save scrolls to the field’s error, clear of the toast', async ({ page }) => {
    await page.getByTestId('settings').click();
    await button(page, /^Workplaces/).click();
    await button(page, /^Hospice/).click();
    await page.getByLabel(/^Hourly rate/).fill('a lot');
    await page.getByTestId('workplace-name').click();

    await page.getByTestId('save').click();

    const error = page.getByText(/It must be a number/);
    await expect(error).toBeInViewport({ ratio: 1 });
    const { y, height } = await error.boundingBox();
    expect((await page.getByText(/Not saved yet/).boundingBox()).y).toBeGreaterThan(y + height);
  });
});

test.describe('on the desktop', () => {
  test.beforeEach(async ({ page }) => {
    await page.clock.install({ time: new Date('2026-11-10T12:00+01:00') });
    await page.goto(pathToFileURL('editor/dist/index.html').href);
    await page.locator('input[type=file]').setInputFiles(OCTOBER);
    await button(page, /Monday 12 October/).click();
    await button(page, 'Add entry').click();
  });

  test('an end typed as 24:00 is that day’s midnight', async ({ page }) => {
    await page.getByLabel('Start time').fill('18:00');
    await page.getByLabel('End time').clear();
    await page.getByLabel('End time').pressSequentially('24:00');
    await page.keyboard.press('Enter');

    await expect(page.getByRole('article')).toContainText(/6 h.*18:00 – Tue 13 Oct 00:00/);
  });

  test('a template fills a time that was cleared', async ({ page }) => {
    await page.getByLabel('End time').clear();

    await button(page, /07:30–15:05/).click();

    await expect(page.getByLabel('End time')).toHaveValue('15:05');
  });

  test('an overlap shows before Save', async ({ page }) => {
    await page.getByLabel('Start date').fill('2026-10-05');

    await expect(page.getByRole('alert')).toHaveText('Overlaps Ward A, Mon 5 Oct 07:30–15:05.');
  });

  test('the next new entry starts where the saved one ends', async ({ page }) => {
    await button(page, 'Save').click();

    await button(page, 'Add entry').click();

    await expect(page.getByLabel('Start time')).toHaveValue('15:05');
  });
});
