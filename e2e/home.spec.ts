import { expect, test } from '@playwright/test';

const SHORT_NAMES = ['Ward A', 'Emergency dept.', 'Lipowa Clinic'];
const LONG_NAMES = ['A', 'B', 'C'].map(
  (ward) => `Wojewódzki Szpital Specjalistyczny nr 5, Oddział Chirurgii ${ward}`,
);

async function openHomeWith(page, names) {
  await page.clock.install({ time: new Date('2026-10-23T07:50+02:00') });
  await page.goto('/preview.html');
  await page.getByTestId('guide-next').click();
  for (const name of names) {
    await page.getByTestId('workplace-name').fill(name);
    await page.getByRole('button', { name: 'Add another workplace' }).click();
    await expect(page.getByTestId('workplace-name')).toBeEmpty();
  }
  await page.getByTestId('guide-next').click();
  await page.getByRole('button', { name: 'Allow notifications' }).click();
}

for (const { width, height, names, rows } of [
  { width: 360, height: 640, names: SHORT_NAMES, rows: 3 },
  { width: 390, height: 844, names: LONG_NAMES, rows: 3 },
  { width: 320, height: 568, names: LONG_NAMES, rows: 1 },
]) {
  test(`Home at ${width}×${height} shows ${rows} one-tap rows and the total`, async ({ page }) => {
    await page.setViewportSize({ width, height });

    await openHomeWith(page, names);

    await expect(page.getByTestId('start-now')).toHaveCount(rows);
    await expect(page.getByTestId('month-total')).toBeInViewport({ ratio: 1 });
  });
}
