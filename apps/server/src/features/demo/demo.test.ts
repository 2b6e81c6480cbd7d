import { expect, test } from 'vitest';
import { testServer } from '../../testing/test-server';

test('the demo has an account for each plan and a moderator, and plain serving refuses its data', async () => {
  const { guest, store, member } = await testServer({ demo: true });
  const sessions = await Promise.all(
    (await guest.getMeta()).demoAccounts.map((account) => guest.signInToDemo({ body: { account } })),
  );
  expect(sessions.map(({ user }) => `${user.tier} ${user.role}`)).toEqual([
    'free member',
    'plus member',
    'peak member',
    'free moderator',
  ]);
  await member();
  expect((await (await testServer({ store, demo: true })).guest.getMeta()).demo).toBe(true);
  await expect(testServer({ store })).rejects.toThrow('has demo accounts');
});

test('a real server has no demo accounts, and the demo refuses its data', async () => {
  const { guest, store, member } = await testServer();
  await expect(guest.signInToDemo({ body: { account: 'moderator' } })).rejects.toMatchObject({ status: 404 });
  await member();
  await expect(testServer({ store, demo: true })).rejects.toThrow('has real accounts');
});
