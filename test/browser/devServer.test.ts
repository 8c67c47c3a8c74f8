import { spawn } from 'node:child_process';
import { stripVTControlCharacters } from 'node:util';
import { launchChromium } from '../../dev/server/launchChromium';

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

it('opens on the empty project list, at phone size in a desktop window', async () => {
  const browser = await launchChromium();
  const { server, address } = startDevServer();
  try {
    const page = await browser.newPage({ viewport: { width: 1280, height: 900 } });
    page.setDefaultTimeout(100_000);

    await page.goto(await address);
    const heading = page.frameLocator('iframe').getByText('No projects yet');

    expect(await heading.evaluate(() => [innerWidth, innerHeight])).toEqual([390, 844]);
  } finally {
    server.kill();
    await browser.close();
  }
});
