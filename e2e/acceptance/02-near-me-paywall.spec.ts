import { expect, test } from '../support/fixtures';
import { button, signInToDemo, tab, trailRows } from '../support/steps';

test.use({ permissions: ['geolocation'], geolocation: { longitude: -35.5, latitude: 44.5 } });

test('2. "Near me" opens the paywall for a free member and leaves the list unchanged', async ({ page }) => {
  await signInToDemo(page, 'Free');
  await tab(page, 'Explore').click();
  const first = await trailRows(page).first().innerText();

  await page.getByRole('radio', { name: 'Near me' }).click();
  await expect(page.getByRole('heading', { name: 'Near me: part of Plus' })).toBeVisible();
  await button(page, 'Close').click();

  await expect(page.getByRole('radio', { name: 'Best' })).toBeChecked();
  expect(await trailRows(page).first().innerText()).toBe(first);
});
