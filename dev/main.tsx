import watermelonLogger from '@nozbe/watermelondb/utils/common/logger';
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { openRepositories } from '../src/core/database/repositories';
import type { Services } from '../src/core/services/services';
import { preventCanvasFling } from './canvasFling';
import { installFontScale } from './fontScale';
import { createSampleProjectWithImages } from './samples/planImages';
import { SAMPLE_SETS } from './samples/sampleSets';
import { seedDatabase } from './seedDatabase';
import { BrowserFileStore } from './services/BrowserFileStore';
import { createBrowserServices } from './services/createBrowserServices';
import { eraseLokiDatabase } from './services/lokiDatabaseSource';
import { getParameter, setParameter } from './switches';
import { installWheelZoom } from './wheelZoom';

const FONT_FAMILIES = ['Inter-Regular', 'Inter-Medium', 'Inter-SemiBold', 'Inter-Bold'];

/** Removes the URL parameter, so that a reload does not apply it again. */
function consumeParameter(name: string): string | null {
  const value = getParameter(name);
  setParameter(name, null);
  return value;
}

async function addSamples(setNames: string, services: Services, fileStore: BrowserFileStore) {
  const repositories = await openRepositories(services);
  const sites = setNames.split(',').flatMap((name) => SAMPLE_SETS[name]?.listSites() ?? []);
  const projects = await Promise.all(
    sites.map((site) => createSampleProjectWithImages(site, fileStore)),
  );
  await seedDatabase(repositories, { projects });
}

watermelonLogger.silence();
installWheelZoom();
preventCanvasFling();
installFontScale();

if (consumeParameter('erase') !== null) {
  localStorage.clear();
  await Promise.all([eraseLokiDatabase(), BrowserFileStore.erase()]);
}

const fileStore = await BrowserFileStore.open();
const [services] = await Promise.all([
  createBrowserServices(fileStore),
  ...FONT_FAMILIES.map((family) => document.fonts.load(`1em ${family}`)),
]);

const sampleSetNames = consumeParameter('samples');
if (sampleSetNames) await addSamples(sampleSetNames, services, fileStore);

// A browser test answers this request with its own data.
if (consumeParameter('seed') !== null) {
  await seedDatabase(await openRepositories(services), await (await fetch('/seed.json')).json());
}

createRoot(document.getElementById('root')!).render(<App services={services} />);
