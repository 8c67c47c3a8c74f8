import { withBrowserApp } from './BrowserApp';

/** Longer than the entrance animation of a sheet. */
const ANIMATION_DELAY_MS = 400;

async function dragSheetDown(app, title) {
  await app.page.waitForTimeout(ANIMATION_DELAY_MS);
  const { x, y } = await app.getByRole('heading', title).boundingBox();
  await app.touch.drag({ x, y }, { x, y: y + 60 }, { x, y: y + 200 });
}

it('sets the typed field beside a slider that is dragged to its end', async () => {
  await withBrowserApp({}, async (app) => {
    await app.tap('Camera calculator');
    const slider = app.getByRole('slider', 'Tilt slider');
    await slider.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    const { x, y, width, height } = await slider.boundingBox();
    const centreY = y + height / 2;

    await app.touch.drag(
      { x: x + 20, y: centreY },
      { x: x + 60, y: centreY },
      { x: x + width, y: centreY },
    );

    expect(await app.getByRole('textbox', 'Tilt').inputValue()).toBe('90');
  });
});

it('keeps typed text when a sheet is dragged down and the discard is declined', async () => {
  await withBrowserApp({}, async (app) => {
    await app.tap('Create project');
    await app.fill('Name', 'Shop');

    await dragSheetDown(app, 'New project');
    await app.tap('Keep editing');

    expect(await app.getByRole('textbox', 'Name').inputValue()).toBe('Shop');
  });
});
