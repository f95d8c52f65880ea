import { readFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import { expect, test } from '@playwright/test';

const EDITOR = pathToFileURL('editor/dist/index.html').href;
const OCTOBER_TEXT = readFileSync('test/fixtures/backup-v1.json', 'utf8');
const OCTOBER = JSON.parse(OCTOBER_TEXT);

const click = (scope, name) => scope.getByRole('button', { name, exact: true }).click();
const entry = (page, name) => page.getByRole('article', { name });

function open(page, text = OCTOBER_TEXT) {
  return page.locator('input[type=file]').setInputFiles({
    name: 'october.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

async function changeTime(page, name, label, time) {
  await click(entry(page, name), 'Edit');
  await page.getByLabel(label).fill(time);
  await page.keyboard.press('Enter');
}

async function deleteMonday(page) {
  await click(page, /Monday 5 October/);
  page.once('dialog', (dialog) => dialog.accept());
  await click(entry(page, /Ward A/), 'Delete');
}

async function printAs(page, fullName) {
  await click(page, 'PDF report');
  await page.getByLabel('Full name').fill(fullName);
  await page.getByLabel('Licence number').fill('1234567');
  await click(page, 'Print or save as PDF');
}

test.beforeEach(({ page }) => page.goto(EDITOR));

test('saves a moved boundary, a deletion and a new entry', async ({ page }) => {
  await open(page);

  await click(page, /Wednesday 7 October/);
  await changeTime(page, /15:05 – Thu/, 'Start time', '15:30');
  await changeTime(page, /07:30–15:05/, 'End time', '15:30');
  await deleteMonday(page);
  await click(page, /Monday 12 October/);
  await click(page, 'Add entry');
  await click(page, 'Save');
  const download = page.waitForEvent('download');
  await click(page, 'Save backup');

  const { entries } = JSON.parse(readFileSync(await (await download).path(), 'utf8'));
  expect(entries.filter((each) => !OCTOBER_TEXT.includes(each.updatedAt))).toMatchObject([
    { id: OCTOBER.entries[1].id, deletedAt: expect.any(String) },
    { id: OCTOBER.entries[3].id, endUtc: '2026-10-07T13:30:00.000Z', origin: 'edited' },
    { id: OCTOBER.entries[4].id, startUtc: '2026-10-07T13:30:00.000Z' },
    { startUtc: '2026-10-12T05:30:00.000Z', endUtc: '2026-10-12T13:05:00.000Z', origin: 'manual' },
  ]);
});

test('makes no network request', async ({ page }) => {
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));

  await page.reload();
  await open(page);
  await deleteMonday(page);
  await click(page, 'Save backup');

  expect(requests).toEqual([EDITOR]);
});

test('is kept off the network by its own policy', async ({ page, baseURL }) => {
  const tryToFetch = page.evaluate(
    (url) => fetch(url, { mode: 'no-cors' }).then(() => 'sent'),
    `${baseURL}/preview.html`,
  );

  await expect(tryToFetch).rejects.toThrow('Failed to fetch');
});

test('opens a dropped file', async ({ page }) => {
  const dataTransfer = await page.evaluateHandle((text) => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([text], 'october.json'));
    return transfer;
  }, OCTOBER_TEXT);

  await page.getByRole('main').dispatchEvent('drop', { dataTransfer });

  await expect(page.getByTestId('month-total')).toHaveText('107 h 35 min');
});

test('refuses a file in the phone’s words', async ({ page }) => {
  await open(page, '{}');

  await expect(page.getByRole('alert')).toHaveText('The file is not a Doba backup.');
});

test('asks which 02:30 is meant', async ({ page }) => {
  await open(page);
  await click(page, /Sunday 25 October/);
  await click(page, 'Add entry');

  await page.getByLabel('Start time').fill('2.30');
  await page.getByLabel('End time').fill('6');
  await page.getByLabel('02:30 summer time').check();

  await expect(page.getByTestId('duration')).toHaveText('4 h 30 min');
});

test('keeps unsaved changes when the user declines to open another file', async ({ page }) => {
  await open(page);
  await deleteMonday(page);

  const question = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
  await open(page);
  await question;

  await expect(page.getByTestId('month-total')).toHaveText('100 h');
});

test('asks before the page closes on unsaved changes', async ({ page }) => {
  await open(page);
  await deleteMonday(page);

  const question = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });

  const dialog = await question;
  expect(dialog.type()).toBe('beforeunload');
  // Closing the browser with the dialog still open fails now and then.
  await dialog.dismiss();
});

test('shows running work as read-only', async ({ page }) => {
  await open(
    page,
    JSON.stringify({ ...OCTOBER, entries: [{ ...OCTOBER.entries[6], endUtc: null }] }),
  );

  await expect(entry(page, /running/)).toContainText('Change it on your phone.');
  await expect(entry(page, /running/).getByRole('button')).toHaveCount(0);
});

test('moves into the next month with the keyboard', async ({ page }) => {
  await open(page);
  await click(page, /Saturday 31 October/);

  await page.keyboard.press('ArrowRight');

  await expect(page.getByRole('button', { name: /Sunday 1 November/ })).toBeFocused();
});

test('prints the phone’s report, with its style, after asking for the profile', async ({
  page,
}) => {
  await open(page);

  await printAs(page, 'Test Doctor');

  const report = page.frameLocator('iframe');
  await expect(report.locator('body')).toContainText(/Test Doctor.*19,353.29 PLN/s);
  await expect(report.locator('.totals')).toHaveCSS('border-collapse', 'collapse');
});

test('lets a mistyped name be corrected after the first print', async ({ page }) => {
  await open(page);
  await printAs(page, 'Tset Doctor');

  await printAs(page, 'Test Doctor');

  await expect(page.frameLocator('iframe').locator('body')).toContainText('Test Doctor');
});

test('adds an entry on a day after a backup that was made on duty', async ({ page }) => {
  const entries = [{ ...OCTOBER.entries[1], endUtc: null }];
  await open(page, JSON.stringify({ ...OCTOBER, entries, exportedAt: '2026-10-05T07:00:00Z' }));

  await click(page, /Monday 12 October/);
  await click(page, 'Add entry');
  await click(page, 'Save');

  await expect(entry(page, 'Mon 12 Oct')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test.describe('on a computer set to UTC', () => {
  test.use({ timezoneId: 'UTC' });
  test.beforeEach(({ page }) =>
    open(page, readFileSync('test/fixtures/backup-v1-with-rates.json')),
  );

  test('splits a night at Warsaw’s midnight', async ({ page }) => {
    await expect(entry(page, 'Sat 31 Oct 20:00 – Sun 1 Nov 08:00')).toBeVisible();
    await expect(page.getByTestId('month-total')).toHaveText('11 h 35 min');
  });

  test('prints October at the rate that it had then', async ({ page }) => {
    await printAs(page, 'Test Doctor');

    await expect(page.frameLocator('iframe').locator('body')).toContainText(
      /150.50.*1,743.29 PLN/s,
    );
  });
});
