import { buildServer } from './lib/build-server.js';
import { buildWeb } from './lib/build-web.js';
import { install } from './lib/install.js';

await install();
await buildServer();
await buildWeb();
