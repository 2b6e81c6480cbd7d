export { type PagePosition, readCursor, toPage } from './paging';
export { notFound, Refusal, requireFeature, signInNeeded } from './refusals';
export { type Authenticate, type Call, createRouter, type Router } from './router';
export { createHttpServer } from './server';
export { serveWebApp } from './web-app';
