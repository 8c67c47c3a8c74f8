import { spawn } from 'node:child_process';
import { stripVTControlCharacters } from 'node:util';
import { launchChromium } from '../../dev/server/launchChromium';

/** With a cold cache, Vite first bundles every dependency. */
const LAUNCH_TIMEOUT_MS = 240_000;

/** Starts what `npm run dev` starts, on a free port, and resolves to the address it prints. */
function startDevServer() {
  const server = spawn(process.execPath, ['node_modules/vite/bin/vite.js'], {
    env: { ...process.env, NODE_ENV: 'development', PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const address = new Promise<string>((resolve, reject) => {
    server.on('exit', (exitCode) => reject(new Error(`Vite exited with code ${exitCode}`)));
    server.stdout.on('data', (output) => {
      const match = stripVTControlCharacters(String(output)).match(/http:\/\/127\.0\.0\.1:\d+/);
      if (match) resolve(match[0]);
    });
  });
  return { server, address };
}

describe('the first launch in a desktop window', () => {
  const consoleProblems: string[] = [];
  let browser, server, heading;

  beforeAll(async () => {
    browser = await launchChromium();
    const page = await browser.newPage({ viewport: { width: 1280, height: 900 } });
    page.setDefaultTimeout(LAUNCH_TIMEOUT_MS);
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) consoleProblems.push(message.text());
    });
    const devServer = startDevServer();
    server = devServer.server;
    await page.goto(await devServer.address);
    heading = page.frameLocator('iframe').getByText('No projects yet');
    await heading.waitFor();
  });

  afterAll(async () => {
    server?.kill();
    await browser?.close();
  });

  it('shows the empty project list at phone size', async () => {
    expect(await heading.evaluate(() => [innerWidth, innerHeight])).toEqual([390, 844]);
  });

  it('logs no error or warning', () => {
    expect(consoleProblems).toEqual([]);
  });
});
