import './build.js';

// npm runs scripts in the project's folder, but paths in the flags are relative to where it was called.
process.chdir(process.env.INIT_CWD ?? '.');
process.argv.splice(2, 0, 'serve', '--demo');
await import('../bin/switchback.js');
