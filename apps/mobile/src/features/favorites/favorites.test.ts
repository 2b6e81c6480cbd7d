import { device, wipeDevice } from '@/testing/device';
import { bestLoop, launch, signUp } from '@/testing/launch';

beforeEach(wipeDevice);

const onPhone = () => device.sqlite.prepare('select trailId, pending from favorites').all();

test('a favourite saved offline reaches the server later, and one removed elsewhere leaves the phone', async () => {
  const app = launch();
  const [trail, { user }] = [await bestLoop(app), await signUp(app)];
  device.network = 'down';
  await app.setFavorite(user.id, trail, true);
  await app.syncFavorites();
  expect(onPhone()).toEqual([{ trailId: trail.id, pending: 'add' }]);

  device.network = 'up';
  await app.syncFavorites();
  expect((await app.api.listFavorites()).items).toMatchObject([{ trailId: trail.id }]);

  await app.api.removeFavorite({ params: { id: trail.id } });
  await app.syncFavorites();
  expect(onPhone()).toEqual([]);

  await app.api.addFavorite({ params: { id: trail.id } });
  await app.syncFavorites();
  expect(onPhone()).toEqual([{ trailId: trail.id, pending: null }]);
});
