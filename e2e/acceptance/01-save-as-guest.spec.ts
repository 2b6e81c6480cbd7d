import { expect, test } from '../support/fixtures';
import { button, signUp, tab, trailRows } from '../support/steps';

test('1. Saving a trail while signed out prompts sign-in, and then the trail is in Saved', async ({
  page,
}) => {
  await page.goto('/');
  await trailRows(page).first().click();
  await expect(button(page, 'Save')).toBeVisible();
  const name = await page.getByRole('heading', { level: 1 }).innerText();

  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Sign in to save this trail' })).toBeVisible();
  await signUp(page);
  await expect(button(page, 'Saved')).toBeVisible();

  await button(page, 'Back').click();
  await tab(page, 'Saved').click();
  await expect(page.getByRole('heading', { name: 'Saved' })).toBeVisible();
  await expect(trailRows(page)).toHaveCount(1);
  await expect(trailRows(page)).toContainText(name);
});
