import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { SHOP } from '../../dev/samples/shop';
import { createSampleProject } from '../../dev/samples/siteLayout';
import {
  createCamera,
  createPlanDocument,
  createProjectDocument,
  createRoute,
} from '../support/data/factories';

const LONG_NAME = 'Northern Regional Distribution Centre, Phase Two Extension and Vehicle Yard';

/** The shop with every name far too long, and more load than its recorder supplies. */
export const OVERFULL_PROJECT = createSampleProject({
  ...SHOP,
  name: LONG_NAME,
  client: 'Amalgamated Intercontinental Freight Forwarding and Storage Company Limited',
  site: 'Units 14 to 22, Riverside Industrial Estate, Old Wharf Approach, Upper Northfield',
  floors: SHOP.floors.map((floor) => ({
    ...floor,
    name: `${floor.name} of the eastern building, with the mezzanine and loading docks`,
    cameras: floor.cameras.map((camera) => ({
      ...camera,
      purpose: `${camera.purpose}, the corridor behind it and the emergency exit`,
      specification: { ...camera.specification, poeW: 90, bitrateMbps: 200, retentionDays: 3650 },
    })),
    headEnds: floor.headEnds.map((headEnd) => ({
      ...headEnd,
      label: `${headEnd.label} in the north cabinet`,
      ...(headEnd.portCount && { portCount: 4 }),
    })),
    areas: floor.areas.map((area) => ({ ...area, name: `${area.name} and customer service desk` })),
  })),
});

export const EMPTY_PROJECT = createProjectDocument({ project: { name: 'Bakery' }, plans: [] });

export const BLANK_PLAN_PROJECT = createProjectDocument({
  project: { name: 'Bakery' },
  plans: [createPlanDocument()],
});

/** Its plan has no scale, and its image file does not exist. */
export const BROKEN_PLAN_PROJECT = createProjectDocument({
  project: { name: 'Bakery' },
  plans: [
    createPlanDocument({
      plan: {
        source: 'image',
        imageUri: 'images/missing.png',
        pxPerMetre: undefined,
        gridWidthM: undefined,
        gridHeightM: undefined,
      },
      cameras: [createCamera({ x: 400, y: 400 })],
    }),
  ],
});

/** Crashes every screen that reads its cable. */
export const DAMAGED_PROJECT = createProjectDocument({
  project: { name: 'Depot' },
  plans: [createPlanDocument({ routes: [createRoute({ points: null })] })],
});

const FLOOR_PATHS = SHOP.floors.map(({ walls }) =>
  walls.map((positions) => `M${positions.join('L')}`).join(''),
);

export async function createPlanPdf() {
  const pdf = await PDFDocument.create();
  for (const path of [...FLOOR_PATHS, ...FLOOR_PATHS]) {
    pdf.addPage([567, 737]).drawSvgPath(path, { x: 0, y: 737, scale: 28.35, borderWidth: 0.16 });
  }
  return { name: 'Shop.pdf', mimeType: 'application/pdf', buffer: Buffer.from(await pdf.save()) };
}

export async function createPlanImage() {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="1040" viewBox="0 0 20 26">
    <path d="${FLOOR_PATHS[0]}" fill="none" stroke="#2A3140" stroke-width="0.16"/></svg>`;
  const buffer = await sharp(Buffer.from(svg)).flatten({ background: 'white' }).png().toBuffer();
  return { name: 'Ground floor.png', mimeType: 'image/png', buffer };
}

export async function createCameraList() {
  const rows = [
    'Model,Resolution,Sensor,Focal length,PoE power',
    'XC-2140 turret,2560x1440,"1/3""",2.8,6.5',
    'XC-2840 bullet,3840x2160,"1/1.8""",2.8-12,12',
    'XC-900 keyboard,,,,',
  ];
  return { name: 'supplier.csv', mimeType: 'text/csv', buffer: Buffer.from(rows.join('\n')) };
}

export async function createInvalidFile() {
  return { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Not a backup') };
}
