import type { Session } from '@switchback/api';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { type IssuedSession, SESSION_IDLE_SEC } from './sessions';

const NAME = 'switchback_refresh';
const OPTIONS = { path: '/api/auth', httpOnly: true, sameSite: 'strict', secure: 'auto' } as const;

/** Hands over a session. A browser's refresh token goes into a cookie that the page's scripts cannot read. */
export function deliverSession(session: IssuedSession, reply: FastifyReply, useCookie = false): Session {
  if (!useCookie) return session;
  reply.setCookie(NAME, session.refreshToken, { ...OPTIONS, maxAge: SESSION_IDLE_SEC });
  return { ...session, refreshToken: null };
}

export function refreshCookieOf(request: FastifyRequest): string {
  return request.cookies[NAME] ?? '';
}

export function clearRefreshCookie(reply: FastifyReply): void {
  reply.clearCookie(NAME, OPTIONS);
}
