import {
  createArea,
  createCamera,
  createPlanDocument,
  createProjectDocument,
  createRectangle,
  createWall,
} from '../support/data/factories';
import { withBrowserApp, type BrowserApp } from './BrowserApp';

/** The default plan is 30 m by 20 m at 40 px/m. */
const PLAN_WIDTH_PX = 1200;
const room = createRectangle({ x: 400, y: 200, widthPx: 400, heightPx: 320 });
const walls = [createWall({ points: [...room, room[0]] })];
const facingRoomFromOutside = createCamera({ x: 300, y: 360, bearingDeg: 90 });

function withEditor(content, run: (app: BrowserApp) => Promise<void>) {
  const plans = [createPlanDocument({ ...content, plan: { name: 'Ground floor' } })];
  const projects = [createProjectDocument({ project: { name: 'Depot' }, plans })];
  return withBrowserApp({ projects }, async (app) => {
    await app.tap(/^Depot/);
    await app.tap(/^Ground floor/);
    await run(app);
  });
}

const locate = (app: BrowserApp, point) => app.convertPlanPoint(point, PLAN_WIDTH_PX);
const tapPlan = async (app: BrowserApp, point) => app.tap(await locate(app, point));
const chooseMode = (app: BrowserApp, name: string) => app.tap(app.getByRole('radio', name));
const readText = (app: BrowserApp, pattern: RegExp) => app.getByText(pattern).textContent();

async function inspectPoint(app: BrowserApp, point) {
  await app.tap('Area');
  await chooseMode(app, 'Inspect');
  await tapPlan(app, point);
}

it('takes an area from a room that was drawn with one drag', () =>
  withEditor({}, async (app) => {
    await app.tap('Wall');
    await chooseMode(app, 'Rectangle');
    await app.touch.drag(await locate(app, room[0]), await locate(app, room[2]));

    await app.tap('Area');
    await tapPlan(app, { x: 600, y: 360 });

    expect(await readText(app, /covered/)).toBe('0% covered · 80 m²');
  }));

it('explains a point behind a wall', () =>
  withEditor({ walls, cameras: [facingRoomFromOutside] }, async (app) => {
    await inspectPoint(app, { x: 600, y: 360 });

    expect(await readText(app, /^Behind/)).toBe('Behind a wall');
  }));

it('sees the same point once a door is cut', () =>
  withEditor({ walls, cameras: [facingRoomFromOutside] }, async (app) => {
    await app.tap('Wall');
    await chooseMode(app, 'Door');
    await tapPlan(app, { x: 400, y: 360 });

    await inspectPoint(app, { x: 600, y: 360 });

    expect(await readText(app, /^Seen by/)).toBe('Seen by 1 camera');
  }));

describe('Fill gaps', () => {
  const areas = [createArea({ points: room })];

  async function findPositions(app: BrowserApp) {
    await app.tap('Area');
    await app.tap('Fill gaps');
    await app.tap('Find positions');
  }

  it('brings the map to the target once the proposal is accepted', () =>
    withEditor({ walls, areas }, async (app) => {
      await findPositions(app);

      await app.tap('Accept');

      expect(
        parseInt(await app.getByRole('heading', /%$/).textContent(), 10),
      ).toBeGreaterThanOrEqual(95);
    }));

  it('is taken back by one undo', () =>
    withEditor({ walls, areas }, async (app) => {
      await findPositions(app);
      await app.tap('Accept');

      await app.tap('Undo');

      expect(await app.getByRole('heading', /%$/).textContent()).toBe('0%');
    }));

  it('says why the target cannot be reached', () =>
    withEditor(
      {
        areas: [
          createArea({
            requiredLevel: 'I',
            points: createRectangle({ widthPx: 800, heightPx: 800 }),
          }),
        ],
      },
      async (app) => {
        await findPositions(app);

        await app.tap(/out of reach/);

        expect(await readText(app, /^Sales floor reaches/)).toMatch(
          /too far from any mounting point/,
        );
      },
    ));
});
