import { strToU8 } from 'fflate';
import { SHOP } from '../../dev/samples/shop';
import { createSampleProject } from '../../dev/samples/siteLayout';
import { WAREHOUSE } from '../../dev/samples/warehouse';
import type { ProjectDocument } from '../../src/core/model/projectDocument';
import { parseLength } from '../../src/core/units/parseLength';
import { prepareExport, writeBackup } from '../../src/features/backup/exportBackup';
import { importBackup } from '../../src/features/backup/importBackup';
import { connectAll } from '../../src/features/cabling/connectAll/connectAll';
import { computeCutList } from '../../src/features/cabling/cutList';
import { readCsvTable } from '../../src/features/cameras/list-import/csvTable';
import { computeCone } from '../../src/features/coverage/cone';
import { createCoverageScene } from '../../src/features/coverage/scene';
import { computeFieldOfView } from '../../src/features/optics/fieldOfView';
import { computeMaxDistanceM } from '../../src/features/optics/pixelDensity';
import { suggestCameras } from '../../src/features/placement/suggestCameras';
import { buildReportHtml } from '../../src/features/report/buildReportHtml';
import { createCsv } from '../../src/features/report/csv/csvTables';
import { createCamera, createCameraSpecification, createRoute } from '../support/data/factories';
import { FakeFileStore } from '../support/services/FakeFileStore';
import { createPngBytes } from '../support/data/pngBytes';
import { createReportInput, selectSections } from '../support/data/reportFixtures';

const NON_ASCII_NAME = 'Müller & Söhne 倉庫 📷';

function createShop(): ProjectDocument {
  const shop = createSampleProject(SHOP);
  return { ...shop, project: { ...shop.project, name: NON_ASCII_NAME } };
}

function createGroundFloor() {
  const [floor] = createShop().plans;
  const scene = createCoverageScene({ ...floor, pxPerMetre: 100, targetHeightM: 1.6 });
  return { ...floor, scene };
}

/** Each scenario returns JSON data that depends on neither the time nor random ids. */
export const SCENARIOS = {
  optics: () => [computeFieldOfView(createCamera()), computeMaxDistanceM(createCamera(), 125)],

  cones() {
    const { cameras, scene } = createGroundFloor();
    return cameras.map((camera) => computeCone(camera, scene, 62.5));
  },

  async placement() {
    const { scene, areas } = createGroundFloor();
    const template = createCameraSpecification();
    return suggestCameras({ scene, areas, cameras: [], template, minCoverageFraction: 0.9 });
  },

  cutList() {
    const routeLengths = Array.from({ length: 40 }, (_, index) => ({
      routeId: `route-${index}`,
      lengthM: 20 + ((index * 37) % 70),
    }));
    return computeCutList(routeLengths, 305);
  },

  cableRouting() {
    const [floor] = createShop().plans;
    const document = { plans: [{ ...floor, routes: [] }] };
    return connectAll(document, floor.plan.id, createRoute()).routes.map(({ points }) => points);
  },

  typedLengths: () =>
    ['12,5', '12’ 6”', '1e3'].map((text) =>
      parseLength(text, { decimalSeparator: '.', groupingSeparator: ',' }, 'imperial'),
    ),

  async cameraList() {
    const fileStore = new FakeFileStore();
    const bytes = strToU8('Name;Angle\r\nCaméra;103°');
    fileStore.files.set('temporary/list', bytes);
    return readCsvTable(fileStore, { path: 'temporary/list', sizeBytes: bytes.length });
  },

  async backupRoundTrip() {
    const fileStore = new FakeFileStore();
    const shop = createShop();
    shop.plans[0].plan = { ...shop.plans[0].plan, source: 'image', imageUri: 'images/plan.png' };
    const everyByte = Array.from({ length: 256 }, (_, byte) => byte);
    fileStore.files.set('images/plan.png', createPngBytes({ body: everyByte }));
    const path = await writeBackup(await prepareExport(shop, fileStore), fileStore);
    const documents: ProjectDocument[] = [];
    const projects = {
      listProjects: async () => [],
      createProject: async (document: ProjectDocument) => documents.push(document),
    };
    const file = { path, sizeBytes: await fileStore.getSizeBytes(path) };
    const { repairs } = await importBackup(file, { services: { fileStore }, projects });
    const camerasCsv = createCsv('cameras', await createReportInput(documents[0]));
    const image = await fileStore.readBase64(documents[0].plans[0].plan.imageUri);
    return { name: documents[0].project.name, repairs, camerasCsv, image };
  },

  shopReport: async () => buildReportHtml(await createReportInput(selectSections(createShop()))),

  warehouseReport: async () =>
    buildReportHtml(await createReportInput(createSampleProject(WAREHOUSE))),
};

/** Rounds numbers, because engines may differ in the last bit of a trigonometric function. */
export async function runScenario(name: keyof typeof SCENARIOS): Promise<string> {
  const json = JSON.stringify(await SCENARIOS[name]());
  return json.replace(/-?\d+(\.\d{7,}(e-\d+)?|e-\d+)/g, (text) => String(+Number(text).toFixed(5)));
}
