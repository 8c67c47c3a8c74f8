// The entry point on the Hermes VM. Prints one line of JSON per scenario.
import './polyfills';
import { runScenario, SCENARIOS } from './scenarios';

async function printResults() {
  for (const name of Object.keys(SCENARIOS)) {
    const result = await runScenario(name).catch((error) => error.stack);
    print(JSON.stringify([name, result]));
  }
}

printResults();
