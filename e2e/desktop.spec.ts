import { expect, test } from './support/fixtures';
import { button, trailRows } from './support/steps';

test.use({ viewport: { width: 1100, height: 700 } });

test('the list follows the mouse wheel, and a reload keeps the view', async ({ page }) => {
  const count = async () =>
    parseInt(await page.getByRole('heading', { name: /trails? here/, level: 1 }).innerText());
  await page.goto('/');
  const all = await count();
  await page.getByRole('region', { name: 'Map' }).hover({ position: { x: 150, y: 350 } });
  await expect(async () => {
    await page.mouse.wheel(0, -900);
    await expect.poll(count, { timeout: 3000 }).toBeLessThan(all);
  }).toPass();
  await page.reload();
  expect(await count()).toBeLessThan(all);
});

test('the keyboard ticks a filter and opens a trail, and going back keeps the filter', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('checkbox', { name: 'Easy' }).press('Space');
  await expect(trailRows(page).first()).toContainText('Easy');
  await trailRows(page).first().press('Enter');
  await expect(button(page, 'Navigate')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('checkbox', { name: 'Easy' })).toBeChecked();
});
