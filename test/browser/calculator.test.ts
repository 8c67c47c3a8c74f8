import { withBrowserApp } from './BrowserApp';

describe('the calculator', () => {
  it('lowers the pixel density as the person is dragged away', () =>
    withBrowserApp({}, async (app) => {
      await app.tap('Camera calculator');
      const sideView = app.getByRole('img', /^Side view/);
      const box = (await sideView.boundingBox())!;
      const y = box.y + box.height / 2;

      await app.touch.drag({ x: box.x + 150, y }, { x: box.x + 200, y }, { x: box.x + 250, y });

      await app.waitForText('See clothing and actions');
      expect(await sideView.getAttribute('aria-label')).toMatch(
        /person at 16\.\d m · 8\d(\.\d)? px\/m/,
      );
    }));

  it('keeps the distances in view while the last inputs are on a small screen', () =>
    withBrowserApp({ device: 'smallPhone' }, async (app) => {
      await app.tap('Camera calculator');

      await app.fill('Retention', '60');

      const box = await app.getByText(/^Horizontal view 69\.7°/).boundingBox();
      expect(box!.y).toBeGreaterThan(0);
      expect(box!.y).toBeLessThan(200);
    }));

  it('repeats the distances as soon as the first has scrolled away', () =>
    withBrowserApp({}, async (app) => {
      await app.tap('Camera calculator');
      await app.getByText('Identification').hover();

      await app.page.mouse.wheel(0, 150);

      await app.waitForText(/^Horizontal view 69\.7°/);
    }));

  it('shows the side view beside the lens in landscape', () =>
    withBrowserApp({ device: 'landscape' }, async (app) => {
      await app.tap('Camera calculator');

      const sideViewBox = (await app.getByRole('img', /^Side view/).boundingBox())!;
      const sliderBox = (await app.getByRole('slider', 'Focal length slider').boundingBox())!;

      expect(sliderBox.x).toBeGreaterThan(sideViewBox.x + sideViewBox.width);
      expect(sliderBox.width).toBeGreaterThan(100);
    }));
});
