import { planCourse } from '@switchback/core';
import { hasRealData, realData } from '../testing/real-data';
import { expect, listenIn, test } from './support/fixtures';
import {
  button,
  finishAndSave,
  heard,
  pointsAlong,
  shown,
  signUp,
  startRecording,
  tab,
  trailRows,
  walk,
} from './support/steps';

test.skip(!hasRealData, 'SWITCHBACK_TEST_DATA is not set');
test.use({
  serverArgs: [
    ['--region', realData('osm/liechtenstein.osm.pbf'), '--dem', realData('dem')],
    { scope: 'test' },
  ],
});

test('a guest finds a trail at Malbun, follows and records it, and has it after everything restarts', async ({
  playwright,
  server,
  launchOptions,
  viewport,
}, { outputDir }) => {
  test.slow();
  const openBrowser = async (profile: string) => {
    const context = await playwright.chromium.launchPersistentContext(`${outputDir}/${profile}`, {
      ...launchOptions,
      viewport,
      baseURL: server.url,
      permissions: ['geolocation'],
    });
    await listenIn(context);
    const page = await context.newPage();
    await page.goto('/');
    return page;
  };
  let page = await openBrowser('phone');
  const opening = await page.getByRole('heading', { name: /\d+ trails here/ }).innerText();
  expect(parseInt(opening)).toBeGreaterThan(100);

  await page.getByLabel('Search places and trails').fill('malbun');
  await button(page, /^Malbun (Village|Hamlet)/).click();
  await expect(page.getByRole('heading', { level: 1 })).not.toHaveText(opening);
  await button(page, 'Filters').click();
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Moderate' }).click();
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Hike' }).click();
  await page.getByLabel('Length up to (km)').fill('12');
  await button(page, /^Show \d+ trails$/).click();
  await expect(trailRows(page).first()).toContainText('Moderate hike');
  await trailRows(page).first().click();

  await button(page, 'Save').click();
  await signUp(page);
  await expect(button(page, 'Saved')).toBeVisible();
  const trail = await (await page.request.get(`/api/trails/${page.url().split('/').at(-1)}`)).json();
  expect(trail).toMatchObject({ sample: false, difficulty: 'moderate' });
  expect(trail.lengthM).toBeLessThanOrEqual(12_000);

  const turn = planCourse(trail.geometry.coordinates, trail.junctions).cues.forward.find(
    ({ atM, turn }) => atM > 260 && /left|right/i.test(turn),
  )!;
  const points = pointsAlong(trail, turn.atM - 260, turn.atM + 20);
  await walk(page, points.slice(0, 1));
  await button(page, 'Navigate').click();
  await startRecording(page);
  await walk(page, points.slice(0, -4));
  const side = /left/i.test(turn.turn) ? 'left' : 'right';
  await expect(page.getByRole('group', { name: 'Next turn' })).toContainText(side);
  await walk(page, points.slice(-4));
  expect((await heard(page)).spoken.join(' ')).toContain(side);

  await finishAndSave(page, 'Above Malbun');
  await expect(shown(page, 'Synced')).toBeVisible();
  await expect(page.getByRole('group', { name: /^Distance: 0\.2\d km/ })).toBeVisible();

  await page.context().close();
  await server.stop();
  await server.start();

  page = await openBrowser('phone');
  await tab(page, 'Saved').click();
  await expect(trailRows(page)).toHaveText([new RegExp(trail.name.replace(/\W/g, '.'))]);
  await page.getByRole('radio', { name: 'Activities' }).click();
  await expect(trailRows(page)).toHaveText([/Above Malbun.*0\.2\d km/]);
  await page.context().close();

  // A browser that has never seen it can only have it from the server.
  page = await openBrowser('laptop');
  await page.goto('/saved?list=activities');
  await button(page, 'Sign in').click();
  await page.getByLabel('Email').fill('Hiker@Example.org');
  await page.getByLabel('Password').fill('over the pass');
  await page.getByLabel('Password').press('Enter');
  await expect(trailRows(page)).toHaveText([/Above Malbun.*0\.2\d km/]);
  await page.context().close();
});
