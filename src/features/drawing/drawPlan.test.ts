import fc from 'fast-check';
import {
  createArea,
  createCamera,
  createHeadEnd,
  createLabel,
  createPlanDocument,
  createRoute,
  createWall,
} from '../../../test/support/data/factories';
import { hasBoundsOverlap } from '../../core/geometry/bounds';
import { drawPlan } from './drawPlan';
import { createCentredBox, measureLabel } from './markerSizes';
import { LIGHT_PALETTE } from './palette';
import { renderShapes } from './svgMarkup';

function drawContent(content, options = {}) {
  return drawPlan(createPlanDocument(content), {
    scale: 1,
    visibleBounds: { minX: 0, minY: 0, maxX: 1200, maxY: 800 },
    targetHeightM: 1.6,
    palette: LIGHT_PALETTE,
    ...options,
  });
}

const listShapes = (drawing) => [...drawing.planShapes, ...drawing.screenShapes];
const listKeys = (drawing) => listShapes(drawing).map(({ key }) => key);
const listTexts = (drawing) => listShapes(drawing).flatMap(({ text }) => text ?? []);
const findShape = (drawing, key) => listShapes(drawing).find((shape) => shape.key === key);
const createEastCamera = (overrides = {}) =>
  createCamera({ x: 100, y: 400, bearingDeg: 90, ...overrides });

describe('cones', () => {
  it('fades from the plan level to Detection in one step per level', () => {
    const drawing = drawContent({ cameras: [createEastCamera()] });

    expect(listKeys(drawing).slice(0, 3)).toEqual(['cones-D', 'cones-O', 'cones']);
  });

  it('draws no cone on an uncalibrated plan', () => {
    const drawing = drawContent({ plan: { pxPerMetre: undefined }, cameras: [createEastCamera()] });

    expect(drawing.planShapes).toEqual([]);
  });

  it('names the four bands of the one selected camera', () => {
    const camera = createEastCamera();

    const drawing = drawContent(
      { plan: { pxPerMetre: 30 }, cameras: [camera] },
      { selectedIds: new Set([camera.id]) },
    );

    expect(listTexts(drawing)).toEqual([
      'C01',
      'Identification',
      'Recognition',
      'Observation',
      'Detection',
    ]);
  });

  it('draws the night range of the selected camera', () => {
    const camera = createEastCamera({ nightRangeM: 20 });

    const drawing = drawContent({ cameras: [camera] }, { selectedIds: new Set([camera.id]) });

    expect(listTexts(drawing)).toContain('Night range');
  });

  it('draws the reach of a PTZ camera as a dashed ring', () => {
    const drawing = drawContent({ cameras: [createEastCamera({ cameraType: 'ptz' })] });

    expect(findShape(drawing, 'cones-ptz').dashLengths).toBeDefined();
  });

  it('keeps the cone of a camera that is itself outside the visible bounds', () => {
    const drawing = drawContent({ cameras: [createEastCamera({ x: -200 })] });

    expect(listKeys(drawing)).toEqual(['cones-D', 'cones-O', 'cones']);
  });

  it('clips cones by walls whose layer is hidden', () => {
    const wall = createWall({
      points: [
        { x: 300, y: 0 },
        { x: 300, y: 800 },
      ],
    });
    const content = { cameras: [createEastCamera()], walls: [wall] };

    const withHiddenWalls = drawContent(content, { hiddenLayers: ['walls'] });

    expect(findShape(withHiddenWalls, 'cones')).toEqual(findShape(drawContent(content), 'cones'));
  });

  it('replaces the cones with the coverage map and hatches its blind spots', () => {
    const { points } = createArea();
    const coverageMap = {
      levelCones: { I: [], R: [], O: [], D: [[points]] },
      blindOutlines: [points],
    };

    const { planShapes } = drawContent({ cameras: [createEastCamera()] }, { coverageMap });

    expect(planShapes.map(({ key }) => key)).toEqual(['map-D', 'map-blind', 'map-hatching']);
  });
});

describe('layers', () => {
  it('uses as many paths for 50 cameras as for one', () => {
    const cameras = Array.from({ length: 50 }, (_, index) =>
      createEastCamera({ x: 100 + (index % 10) * 100, y: 100 + Math.floor(index / 10) * 100 }),
    );
    const countPaths = (drawing) =>
      listShapes(drawing).filter(({ kind }) => kind === 'path').length;

    expect(countPaths(drawContent({ cameras }))).toBe(
      countPaths(drawContent({ cameras: [cameras[0]] })),
    );
  });

  it('omits a route outside the visible bounds', () => {
    const route = createRoute({
      points: [
        { x: 5000, y: 0 },
        { x: 6000, y: 0 },
      ],
    });

    expect(listShapes(drawContent({ routes: [route] }))).toEqual([]);
  });

  it('hides head-ends with the cables layer', () => {
    const content = { routes: [createRoute()], headEnds: [createHeadEnd()] };

    expect(listShapes(drawContent(content, { hiddenLayers: ['cables'] }))).toEqual([]);
  });

  it.each([
    ['excludedIds', ['C02']],
    ['includedIds', ['C01']],
  ])('filters entities by %s', (optionName, expectedTexts) => {
    const cameras = [createEastCamera(), createEastCamera({ label: 'C02', x: 600 })];

    const drawing = drawContent({ cameras }, { [optionName]: new Set([cameras[0].id]) });

    expect(listTexts(drawing)).toEqual(expectedTexts);
  });

  it('draws a thumbnail without text or cables', () => {
    const content = {
      cameras: [createEastCamera()],
      routes: [createRoute()],
      labels: [createLabel()],
    };

    expect(listKeys(drawContent(content, { detail: 'thumbnail' }))).toEqual(['cones', 'cameras']);
  });
});

describe('markers and captions', () => {
  it('keeps the size of a marker at any scale', () => {
    const getDisc = (scale) =>
      findShape(
        drawContent({ cameras: [createEastCamera()] }, { scale }),
        'cameras',
      ).pathData.split('m')[1];

    expect(getDisc(0.25)).toBe(getDisc(4));
  });

  it('shrinks a camera that would hide another one to a dot', () => {
    const drawing = drawContent({ cameras: [createEastCamera(), createEastCamera({ x: 104 })] });

    expect(listKeys(drawing)).toContain('cameras-dots');
  });

  it('never overlaps two captions', () => {
    const position = fc.record({
      x: fc.integer({ min: 0, max: 300 }),
      y: fc.integer({ min: 0, max: 300 }),
    });
    fc.assert(
      fc.property(fc.array(position, { maxLength: 40 }), (positions) => {
        const cameras = positions.map((point, index) =>
          createCamera({ ...point, label: `C${index}` }),
        );

        const { screenShapes } = drawContent({ plan: { pxPerMetre: undefined }, cameras });

        const boxes = screenShapes
          .filter(({ kind }) => kind === 'text')
          .map((shape) => createCentredBox(shape, measureLabel(shape.text).width - 0.1, 17.9));
        const overlaps = boxes.filter((box, index) =>
          boxes.slice(0, index).some((other) => hasBoundsOverlap(box, other)),
        );
        expect(overlaps).toEqual([]);
      }),
    );
  });

  it('captions no camera when most of them overlap', () => {
    const cameras = Array.from({ length: 60 }, (_, index) =>
      createEastCamera({ x: 100 + 8 * index }),
    );

    expect(listTexts(drawContent({ cameras }))).toEqual([]);
  });

  it('counts the captions that it omits', () => {
    const cameras = Array.from({ length: 20 }, () => createEastCamera());

    const drawing = drawContent({ cameras });

    expect(listTexts(drawing).length + drawing.omittedCaptionCount).toBe(20);
  });

  it('renders markup in a label as literal SVG text', () => {
    const label = createLabel({ x: 300, y: 300, text: '<b>A&B</b>' });

    const markup = renderShapes(drawContent({ labels: [label] }).screenShapes, 'plan');

    expect(markup).toContain('&#60;b&#62;A&#38;B&#60;/b&#62;');
  });
});

it('draws lines of sight with the plan, under every caption', () => {
  const sightLines = [{ start: { x: 0, y: 0 }, end: { x: 100, y: 100 } }];
  const coverageMap = { levelCones: { I: [], R: [], O: [], D: [] }, blindOutlines: [], sightLines };

  const { planShapes } = drawContent({}, { coverageMap });

  expect(planShapes.at(-1).key).toBe('sight-lines');
});

it('draws captions over the dots of a crowded plan', () => {
  const cameras = Array.from({ length: 30 }, (_, index) =>
    createCamera({ x: 100 + index, y: 100 }),
  );

  const drawing = drawContent({ cameras, headEnds: [createHeadEnd({ x: 120, y: 130 })] });

  expect(drawing.screenShapes.at(-1).kind).toBe('text');
});
