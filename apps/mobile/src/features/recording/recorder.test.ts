import { recordingTotals } from '@switchback/core';
import { device, wipeDevice } from '@/testing/device';
import { type App, bestLoop, launch, signUp, walk } from '@/testing/launch';

beforeEach(wipeDevice);

async function navigating(account?: 'plus') {
  const app = launch();
  const trail = await bestLoop(app);
  const session = account ? await app.openApi.signInToDemo({ body: { account } }) : await signUp(app);
  await app.beginSession(session);
  device.network = 'down';
  await app.startRecording(session.user.id, { type: 'hike', trail, simulated: false });
  return { app, trail, id: app.useRecorder.getState().outing!.draft.id };
}

const totals = (app: App) => recordingTotals(app.useRecorder.getState().outing!.recording);

test('the location task stores fixes at sea level and speaks turns, with no screen and no signal', async () => {
  const { app, trail, id } = await navigating();
  expect(device.tracking).toMatchObject({
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { killServiceOnDestroy: false },
  });
  await walk(trail, 0, 4000);

  const fixes = await app.readFixes(id);
  expect(fixes).toHaveLength(801);
  expect(fixes[0]!.ele).toBeCloseTo(trail.geometry.coordinates[0]![2]!, 1);
  expect(totals(app).distanceM).toBeGreaterThan(3950);
  expect(totals(app).distanceM).toBeLessThanOrEqual(4000);
  expect(device.spoken.join(' ')).toMatch(/In \d0 metres, .*(left|right)/);
});

test('a killed app carries on from its stored fixes without repeating itself', async () => {
  const { app, trail } = await navigating();
  await walk(trail, 0, 2000);
  const before = totals(app);
  device.spoken.length = 0;

  const relaunched = launch();
  await walk(trail, 2000, 2000);
  expect(totals(relaunched)).toEqual(before);
  expect(device.spoken).toEqual([]);
});

test('what is travelled during a pause does not count', async () => {
  const { app, trail } = await navigating();
  await walk(trail, 0, 200);
  await app.setRecordingState('paused');
  expect(device.tracking).toBeNull();
  await walk(trail, 205, 500);
  await app.setRecordingState('recording');
  await walk(trail, 800, 900);
  expect(totals(app).distanceM).toBeCloseTo(300, -1);
  expect(app.useRecorder.getState().outing!.runs).toHaveLength(2);
});

test.each([
  ['plus', 1],
  [undefined, 0],
] as const)('a wrong turn on the %s plan gives %i alerts', async (account, alerts) => {
  const { app, trail } = await navigating(account);
  await walk(trail, 0, 50);
  await walk(trail, 55, 150, { northM: 20_000 });
  expect(device.spoken.filter((text) => text.startsWith('You have left the trail'))).toHaveLength(alerts);
  expect(app.vibrate).toHaveBeenCalledTimes(alerts);
});

test('fixes that a full disk refuses are kept, and stored once there is room', async () => {
  const { app, trail, id } = await navigating();
  device.diskFull = true;
  await walk(trail, 0, 45);
  expect(app.useRecorder.getState().unstored).toHaveLength(10);
  device.diskFull = false;
  await walk(trail, 50, 50);
  expect(app.useRecorder.getState().unstored).toEqual([]);
  expect(await app.readFixes(id)).toHaveLength(11);
});

test('a fix that the phone cached before Start is left out', async () => {
  const { app, trail } = await navigating();
  await walk(trail, 0, 0, { northM: 2000, startMs: Date.now() - 20 * 60_000 });
  await walk(trail, 0, 100);
  expect(totals(app).distanceM).toBeCloseTo(100, -1);
});
