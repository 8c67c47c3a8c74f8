import { runTypeScript } from './runTypeScript.mjs';

process.exitCode = await runTypeScript('test/durability/generateFixtures.ts');
