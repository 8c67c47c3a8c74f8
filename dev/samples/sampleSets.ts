import { generateSite, generateSites, HUGE_SIZE, LARGE_SIZE } from './generatedSites';
import { HOUSE } from './house';
import { SHOP } from './shop';
import type { SiteLayout } from './siteLayout';
import { WAREHOUSE } from './warehouse';

/** The values of the `samples` URL parameter. A set with a `label` has a button in the panel. */
export const SAMPLE_SETS: Record<string, { label?: string; listSites: () => SiteLayout[] }> = {
  all: { label: 'Add a shop, a house and a warehouse', listSites: () => [SHOP, HOUSE, WAREHOUSE] },
  shop: { listSites: () => [SHOP] },
  house: { listSites: () => [HOUSE] },
  warehouse: { listSites: () => [WAREHOUSE] },
  large: { label: 'Add a 200-camera site', listSites: () => [generateSite(LARGE_SIZE)] },
  huge: { label: 'Add a 2,000-camera site', listSites: () => [generateSite(HUGE_SIZE)] },
  many: { label: 'Add 500 small projects', listSites: () => generateSites(500) },
};
