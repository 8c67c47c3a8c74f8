const { configureGlobal } = require('fast-check');

configureGlobal({ seed: Number(process.env.PROPERTY_TEST_SEED ?? 62676) });
