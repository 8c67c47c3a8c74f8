// Usage: node scripts/runWithPreview.mjs <script.ts> [arguments]
import { runTypeScript } from './runTypeScript.mjs';
import { startPreview } from './startPreview.mjs';

const [entryPath, ...scriptArguments] = process.argv.slice(2);
const stopPreview = await startPreview();
try {
  const nodeFlags = ['--enable-source-maps'];
  process.exitCode = await runTypeScript(entryPath, { nodeFlags, scriptArguments });
} finally {
  await stopPreview();
}
