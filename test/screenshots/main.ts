// Usage: npm run screenshots -- [scenario filter...] [--variant <filter>]... [--jobs <count>]
//        npm run screenshots -- --readme
import { mkdir } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { groupBy } from '../../src/core/collections/groupBy';
import { captureScenario, OUTPUT_DIRECTORY, type Capture } from './captureScenario';
import { writeContactSheet } from './contactSheet';
import { writeReadmeImages } from './readmeImages';
import type { Scenario } from './scenario';
import { CAMERA_SCENARIOS } from './scenarios/cameras';
import { EDITOR_SCENARIOS } from './scenarios/editor';
import { PLAN_SCENARIOS } from './scenarios/plans';
import { PROJECT_SCENARIOS } from './scenarios/projects';
import { REPORT_SCENARIOS } from './scenarios/report';
import { VARIANTS, type Variant } from './variants';

const SCENARIOS = [
  ...PROJECT_SCENARIOS,
  ...PLAN_SCENARIOS,
  ...EDITOR_SCENARIOS,
  ...CAMERA_SCENARIOS,
  ...REPORT_SCENARIOS,
];

/** Keeps the items whose name contains one of `filters`, or all items without a filter. */
function filterByName<Item extends { name: string }>(items: readonly Item[], filters: string[]) {
  if (filters.length === 0) return items;
  const matches = items.filter(({ name }) => filters.some((filter) => name.includes(filter)));
  if (matches.length > 0) return matches;
  throw new Error(`No name contains ${filters}. Names: ${items.map(({ name }) => name).join(' ')}`);
}

async function captureScenarios(
  scenarios: readonly Scenario[],
  variants: readonly Variant[],
  jobCount: number,
): Promise<Capture[]> {
  const captures = scenarios.map((): Capture[] => []);
  const queue = scenarios.entries();
  async function runWorker() {
    for (const [index, scenario] of queue) {
      try {
        await captureScenario(scenario, variants, (capture) => captures[index].push(capture));
        console.log(`${scenario.name}: ${captures[index].length} screenshots`);
      } catch (error) {
        console.error(`${scenario.name} failed. ${error}`);
        process.exitCode = 1;
      }
    }
  }
  await Promise.all(Array.from({ length: jobCount }, runWorker));
  return captures.flat();
}

/** Prints each violation once, with the first state and all the variants that show it. */
function printViolations(captures: readonly Capture[]): void {
  const occurrences = captures.flatMap(({ violations, stateName, variant }) =>
    violations.map(({ rule, description }) => ({
      message: `${rule} ${description}`,
      stateName,
      variantName: variant.name,
    })),
  );
  const groups = groupBy(occurrences, ({ message }) => message);
  for (const [message, group] of groups) {
    const variantNames = new Set(group.map(({ variantName }) => variantName));
    console.log(`${group[0].stateName} [${[...variantNames].join(' ')}]: ${message}`);
  }
  console.log(`${captures.length} screenshots, ${groups.size} violations`);
  if (groups.size > 0) process.exitCode = 1;
}

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: {
    variant: { type: 'string', multiple: true, default: [] },
    readme: { type: 'boolean' },
    jobs: { type: 'string', default: '1' },
  },
});

if (values.readme) {
  await writeReadmeImages();
} else {
  const variants = filterByName(VARIANTS, values.variant);
  const scenarios = filterByName(SCENARIOS, positionals);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const captures = await captureScenarios(scenarios, variants, Number(values.jobs));
  printViolations(captures);
  for (const variant of variants) console.log(await writeContactSheet(variant, captures));
}
