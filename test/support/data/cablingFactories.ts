import type { CableRoute } from '../../../src/core/model/cableRoute';
import { createFormatter } from '../../../src/core/units/formatter';
import { createPlanDocument, createProjectDocument, createRoute } from './factories';

/** A project with one plan at 40 px/m. */
export function createOnePlanProject(content: Parameters<typeof createPlanDocument>[0] = {}) {
  return createProjectDocument({ plans: [createPlanDocument(content)] });
}

export function createMeasuredRoute(lengthM: number, overrides: Partial<CableRoute> = {}) {
  return createRoute({ measuredLengthM: lengthM, ...overrides });
}

export function createMeasuredRoutes(routeCount: number, lengthM: number) {
  return Array.from({ length: routeCount }, () => createMeasuredRoute(lengthM));
}

const US_LOCALE = {
  languageTag: 'en-US',
  countryCode: 'US',
  decimalSeparator: '.',
  groupingSeparator: ',',
  currencyCode: 'USD',
};

export const metricFormatter = createFormatter(US_LOCALE, 'metric');
export const imperialFormatter = createFormatter(US_LOCALE, 'imperial');
