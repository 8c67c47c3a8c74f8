// Usage: <directory> <operationName> <killIndex>. Prints the call count if it is not killed.
import { createDiskServices } from './diskServices';
import { interceptCalls } from './interceptCalls';
import { OPERATIONS, seedProject } from './operations';

async function runWriter([directory, operationName, killIndex]: string[]) {
  const services = createDiskServices(directory);
  const repositories = await seedProject(services);
  const stopIntercepting = interceptCalls(services.fileStore, (callIndex) => {
    if (callIndex === Number(killIndex)) process.kill(process.pid, 'SIGKILL');
  });
  await OPERATIONS[operationName](services, repositories);
  console.log(stopIntercepting());
}

void runWriter(process.argv.slice(2));
