import { expect, test } from '../support/fixtures';
import { button } from '../support/steps';

test('9. With location denied, Start is disabled, with an explanation and a way to the settings', async ({
  page,
  context,
}) => {
  // Granting nothing denies everything.
  await context.grantPermissions([]);
  await page.goto('/record');

  await expect(page.getByText('Recording needs your location')).toBeVisible();
  await expect(button(page, 'Start')).toBeDisabled();
  await button(page, 'Open location settings').click();
  await expect(page.getByText('set Location to Allow')).toBeVisible();

  await context.grantPermissions(['geolocation']);
  await button(page, 'I have allowed it').click();
  await expect(button(page, 'Start')).toBeEnabled();
});
