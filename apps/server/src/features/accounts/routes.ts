import { endpoints } from '@switchback/api';
import type { Database } from '../../database';
import { Refusal, type Router } from '../../http';
import { hashPassword, passwordMatches } from './passwords';
import { clearRefreshCookie, deliverSession, refreshCookieOf } from './refresh-cookie';
import type { Sessions } from './sessions';
import { createUser, findUserRow, toUser, updateUser } from './users';

/** For each client address. It leaves room for a club that signs up together on one hut's Wi-Fi. */
const PASSWORD_LIMITS = { config: { rateLimit: { max: 60, timeWindow: '1 minute' } } };

export function accountRoutes(router: Router, db: Database, sessions: Sessions, demo: boolean): void {
  router.json(
    endpoints.signUp,
    async ({ body: { email, displayName, password, units, useCookie }, reply }) => {
      const passwordHash = await hashPassword(password);
      const user = await createUser(db, { email, displayName, passwordHash, units, demo: demo ? 1 : 0 });
      if (user) return deliverSession(await sessions.start(user), reply, useCookie);
      const taken = 'This email already has an account. Sign in instead.';
      throw new Refusal(409, taken, { fields: { email: taken } });
    },
    PASSWORD_LIMITS,
  );

  router.json(
    endpoints.signIn,
    async ({ body, reply }) => {
      const row = await findUserRow(db, 'email', body.email);
      const matches = await passwordMatches(row?.passwordHash, body.password);
      if (!row || !matches) throw new Refusal(401, 'The email or the password is wrong.');
      return deliverSession(await sessions.start(toUser(row)), reply, body.useCookie);
    },
    PASSWORD_LIMITS,
  );

  router.json(endpoints.refresh, async ({ body: { refreshToken }, request, reply }) => {
    const session = await sessions.refresh(refreshToken ?? refreshCookieOf(request));
    if (!session) throw new Refusal(401, 'Your session has ended. Sign in again.');
    return deliverSession(session, reply, refreshToken == null);
  });

  router.json(endpoints.signOut, async ({ body, request, reply }) => {
    await sessions.end(body.refreshToken ?? refreshCookieOf(request));
    clearRefreshCookie(reply);
  });

  router.json(endpoints.getMe, ({ user }) => user);
  router.json(endpoints.updateMe, ({ user, body }) => updateUser(db, user, body));
}
