import fc from 'fast-check';

fc.configureGlobal({ seed: Number(process.env.SWITCHBACK_TEST_SEED ?? 2027) });
