import { expect, test } from './support/fixtures';
import {
  button,
  findTrail,
  finishAndSave,
  pointsAlong,
  shown,
  signInToDemo,
  signUp,
  startRecording,
  tab,
  trailRows,
  walk,
} from './support/steps';

test.use({ permissions: ['geolocation'] });

test('with the server away, a guest browses what was seen, and sign-in offers a retry that completes the save', async ({
  page,
  server,
}) => {
  await page.goto('/');
  await trailRows(page).first().click();
  await button(page, 'Back').click();
  await server.stop();

  await page.getByRole('checkbox', { name: 'Easy' }).click();
  await expect(shown(page, "You're offline")).toBeVisible();
  await expect(trailRows(page).first()).toContainText('Easy');
  await page.getByRole('checkbox', { name: 'Easy' }).click();
  await expect(trailRows(page).first()).not.toContainText('Easy');
  await trailRows(page).first().click();

  await button(page, 'Save').click();
  await button(page, 'Sign in').click();
  await expect(page.getByText('Enter your password.')).toBeVisible();
  const signingUp = signUp(page);
  await expect(page.getByText("Can't reach the server")).toBeVisible();
  await server.start();
  await button(page, 'Try again').click();
  await signingUp;
  await expect(button(page, 'Saved')).toBeVisible();
});

test('with the server away and the token expired, a member sees favourites and records, and it syncs later', async ({
  page,
  server,
}) => {
  await server.stop();
  await server.start({ SWITCHBACK_ACCESS_TOKEN_SEC: '1' });
  const trail = await findTrail(page, 'activity=hike');
  await signInToDemo(page, 'Free');
  await page.goto(`/trail/${trail.id}`);
  await button(page, 'Save').click();
  await expect(button(page, 'Saved')).toBeVisible();
  await button(page, 'Back').click();
  await server.stop();

  await tab(page, 'Saved').click();
  await expect(shown(page, 'This is what is on your device')).toBeVisible();
  await trailRows(page).filter({ hasText: trail.name }).click();
  await walk(page, pointsAlong(trail, 0, 0));
  await button(page, 'Navigate').click();
  await startRecording(page);
  await walk(page, pointsAlong(trail, 0, 150));
  await finishAndSave(page, 'No signal');
  await expect(shown(page, 'Local')).toBeVisible();

  await server.start();
  await expect(shown(page, 'Synced')).toBeVisible();
});

test('a recording survives a reload, and a second tab waits for the first', async ({ page, context }) => {
  const trail = await findTrail(page, 'activity=hike');
  await signInToDemo(page, 'Free');
  await walk(page, pointsAlong(trail, 0, 0));
  await tab(page, 'Record').click();
  await startRecording(page);
  await walk(page, pointsAlong(trail, 0, 180));
  const recorded = { name: /^Distance: 0\.1\d km/ };
  await expect(page.getByRole('group', recorded)).toBeVisible();

  const second = await context.newPage();
  await second.goto('/record');
  await expect(second.getByText('open in another tab')).toBeVisible();
  await page.close();
  await expect(second.getByRole('group', recorded)).toBeVisible();
  await expect(button(second, 'Pause')).toBeVisible();
});

test('signing out with the server away ends the session once it is back', async ({
  page,
  context,
  server,
}) => {
  await signInToDemo(page, 'Free');
  await server.stop();
  await button(page, 'Sign out').click();
  await expect(shown(page, "You're offline")).toBeVisible();
  expect(await context.cookies()).toHaveLength(1);
  await server.start();
  await expect.poll(() => context.cookies()).toEqual([]);
});
