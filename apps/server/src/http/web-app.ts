import { sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from './refusals';

/** Expo names the files in these folders by their content. */
const HASHED_FOLDERS = ['_expo', 'assets'].map((name) => sep + name + sep);

/** Serves the browser build of the app. Its own router decides what every other page shows. */
export async function serveWebApp(app: FastifyInstance, webDir: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: webDir,
    preCompressed: true,
    suppressWarning: true,
    cacheControl: false,
    setHeaders(reply, path) {
      const hashed = HASHED_FOLDERS.some((folder) => path.slice(webDir.length).includes(folder));
      reply.header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  app.setNotFoundHandler((request, reply) => {
    const wantsPage =
      request.method === 'GET' &&
      !request.url.startsWith('/api/') &&
      !/\.\w+(\?|$)/.test(request.url.split('?')[0]!);
    if (!wantsPage) throw notFound('route');
    return reply.sendFile('index.html');
  });
}
