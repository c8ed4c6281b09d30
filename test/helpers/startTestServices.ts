import { createNodeDependencies } from '../../dev/node/createNodeDependencies';
import { startNodeServices } from '../../dev/node/startNodeServices';
import type { Services } from '../../src/services/createServices';

const startedServices: Services[] = [];

afterEach(async () => {
  for (const services of startedServices.splice(0)) await services.dispose();
});

/** Starts the real services on real SQLite and simulated time, and disposes of them after the test. */
export async function startTestServices(dependencies = createNodeDependencies()) {
  const services = await startNodeServices(dependencies);
  startedServices.push(services);
  return { services, dependencies, advanceTime: dependencies.timeSource.advanceTime };
}
