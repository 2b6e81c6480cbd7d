#!/usr/bin/env node
import { buildServer } from '../scripts/lib/build-server.js';

await buildServer();
await import(new URL('../dist/server/cli.js', import.meta.url).href);
