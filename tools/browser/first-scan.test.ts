import { createPool } from '@photo-calorie/api/src/database/database.ts';
import { createLogger } from '@photo-calorie/api/src/logger.ts';
import { createTestApi } from '@photo-calorie/api/test/test-api.ts';
import { createMigratedDatabase } from '@photo-calorie/api/test/test-database.ts';
import { buildDoneReply } from '@photo-calorie/api/test/builders.ts';
import { expect, it, onTestFinished } from 'vitest';
import { launchBrowser } from './test/launch-browser.ts';
import { DEV_ORIGIN, exportDevEntry, routeRequests } from './test/serve-dev-entry.ts';

const BUNDLE_TIMEOUT_MS = 300_000;

async function openDevEntry() {
  const testDatabase = await createMigratedDatabase();
  const pool = createPool(testDatabase.url, createLogger('silent'));
  const api = await createTestApi(pool);
  api.setClock(new Date().toISOString());
  const browser = await launchBrowser();
  onTestFinished(async () => {
    await browser.close();
    await api.close();
    await pool.end();
    await testDatabase.drop();
  });

  const page = await browser.newPage({ locale: 'en-GB', viewport: { width: 390, height: 844 } });
  await routeRequests(page, { outputDirectory: await exportDevEntry(), api });
  await page.goto(DEV_ORIGIN);
  return { page, api, pool };
}

it('goes from sign-in to a saved meal in Chromium', { timeout: BUNDLE_TIMEOUT_MS }, async () => {
  const { page, api, pool } = await openDevEntry();
  const clickButton = (name) => page.getByRole('button', { name, exact: true }).click();

  await page.getByLabel('E-mail address').fill('member@example.com');
  await clickButton('Send me a code');
  await page.getByRole('heading', { name: 'Check your inbox' }).waitFor();
  await page.getByRole('textbox', { name: 'Code' }).fill(api.getLastSignInCode());
  await page.getByRole('switch', { name: 'Process my health data' }).click();
  await clickButton('Continue');

  await page.getByRole('radio', { name: 'Female' }).click();
  await clickButton('Choose your date of birth');
  await clickButton('OK');
  await page.getByLabel('Height (cm)').fill('170');
  await page.getByLabel('Weight (kg)').fill('68,4');
  for (let step = 1; step <= 3; step += 1) await clickButton('Next');
  await page.getByRole('checkbox', { name: 'Wheat' }).click();
  for (let step = 4; step <= 5; step += 1) await clickButton('Next');
  await clickButton('Finish');

  api.queueModelReplies(buildDoneReply([{ name: 'soy sauce', kcal: 312 }]));
  await clickButton('Scan a meal');
  // In a browser, expo-camera reports that it is ready before the first frame.
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
  await clickButton('Take the photo');
  await page.getByRole('heading', { name: 'Allergies: Critical' }).waitFor();
  await clickButton('Save to diary');

  await page.getByText('5 full scans left today').waitFor();
  await expect
    .poll(async () => (await pool.query('SELECT FROM diary_entries')).rowCount, { timeout: 10_000 })
    .toBe(1);
  expect(await page.getByText(/^Eaten/).textContent()).toMatch(/^Eaten: 312\skcal/);
});
