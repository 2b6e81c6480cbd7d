export { readCursor, toPage } from './paging';
export { notFound, Refusal, requireFeature } from './refusals';
export { type Authenticate, createRouter, type Router } from './router';
export { createHttpServer } from './server';
export { serveWebApp } from './web-app';
