import { createTestServices } from '../support/services/createTestServices';
import { interceptCalls } from './interceptCalls';
import { OPERATIONS, readStateAfterRestart, seedProject } from './operations';

async function runOperation(name: string, shouldFail: (callIndex: number) => boolean) {
  const services = createTestServices();
  const repositories = await seedProject(services);
  const stopIntercepting = interceptCalls(services.fileStore, (callIndex) => {
    if (shouldFail(callIndex)) throw new Error(`Injected failure at callIndex ${callIndex}`);
  });
  const [{ status }] = await Promise.allSettled([OPERATIONS[name](services, repositories)]);
  const callCount = stopIntercepting();
  repositories.sessions.closeAll();
  const state = await readStateAfterRestart(services);
  return { status, callCount, state, fileCount: services.fileStore.files.size };
}

describe.each([
  ['call n', (failingIndex: number) => (callIndex: number) => callIndex === failingIndex],
  ['every call from n', (failingIndex: number) => (callIndex: number) => callIndex >= failingIndex],
])('when %s fails, for every n', (_, createPredicate) => {
  it.each(Object.keys(OPERATIONS))(
    '%s leaves the new state if it resolves, the old one if it rejects, and no orphan file',
    async (name) => {
      const { state: oldState } = await runOperation(name, () => true);
      const { state: newState, callCount } = await runOperation(name, () => false);
      expect(oldState.documents).toMatchObject([{ name: 'Shop' }]);
      expect(callCount).toBeGreaterThan(2);

      for (let failingIndex = 0; failingIndex < callCount; failingIndex += 1) {
        const { status, state, fileCount } = await runOperation(
          name,
          createPredicate(failingIndex),
        );

        expect(state).toEqual(status === 'fulfilled' ? newState : oldState);
        expect(fileCount).toBe(state.documents.flatMap(({ images }) => images).length);
      }
    },
  );
});
