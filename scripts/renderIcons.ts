// Renders assets/icon.svg to the PNG files of both native projects: npm run icons
import { readFileSync } from 'node:fs';
import { launchChromium } from '../dev/server/launchChromium';

const INK = '#0F1728';
const IOS_ASSETS = 'ios/Sightcone/Images.xcassets';
const ANDROID_SIDES_PX = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

const icons = [
  // iOS rounds the corners itself, and refuses an icon with transparency.
  { path: `${IOS_ASSETS}/AppIcon.appiconset/icon.png`, sidePx: 1024, background: INK },
  { path: `${IOS_ASSETS}/LaunchIcon.imageset/icon@2x.png`, sidePx: 240, background: 'none' },
  { path: `${IOS_ASSETS}/LaunchIcon.imageset/icon@3x.png`, sidePx: 360, background: 'none' },
  ...Object.entries(ANDROID_SIDES_PX).map(([density, sidePx]) => ({
    path: `android/app/src/main/res/mipmap-${density}/ic_launcher.png`,
    sidePx,
    background: 'none',
  })),
];

const svg = readFileSync('assets/icon.svg', 'utf8');
const browser = await launchChromium();
const page = await browser.newPage();
for (const { path, sidePx, background } of icons) {
  await page.setViewportSize({ width: sidePx, height: sidePx });
  await page.setContent(`<body style="margin: 0; display: grid; background: ${background}">${svg}`);
  await page.screenshot({ path, omitBackground: background === 'none' });
}
await browser.close();
