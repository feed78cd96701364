import type { FakeServices } from '../../fakes/services';

/** `failure` rejects one call, `late failure` rejects it after it has taken effect, and `kill` stops all later calls. */
export const FAULTS = ['failure', 'late failure', 'kill'] as const;

export type Fault = (typeof FAULTS)[number];

/** Returns `services` with a step counter on every file and SQL call. */
export function createFaultInjector(services: FakeServices) {
  let plan: { fault: Fault; stepIndex: number } | null = null;
  let stepCount = 0;

  function interceptCall<Parameters extends unknown[], Result>(call: (...parameters: Parameters) => Promise<Result>) {
    return async (...parameters: Parameters) => {
      const stepIndex = stepCount++;
      const isFaulty = plan?.fault === 'kill' ? stepIndex >= plan.stepIndex : stepIndex === plan?.stepIndex;
      if (!isFaulty) return call(...parameters);
      if (plan?.fault === 'late failure') await call(...parameters);
      throw new Error(`injected ${plan?.fault} at stepIndex=${stepIndex}`);
    };
  }

  const interceptDirectory = (directory: FakeServices['files']['photos']) => ({
    ...directory,
    getSize: interceptCall(directory.getSize),
    read: interceptCall(directory.read),
    write: interceptCall(directory.write),
    append: interceptCall(directory.append),
    rename: interceptCall(directory.rename),
    delete: interceptCall(directory.delete),
  });

  async function openConnection() {
    const connection = await services.sqlDriver.open();
    return { ...connection, execute: interceptCall(connection.execute) };
  }

  const { files, sqlDriver } = services;
  return {
    services: {
      ...services,
      files: { ...files, photos: interceptDirectory(files.photos), temporary: interceptDirectory(files.temporary) },
      sqlDriver: { ...sqlDriver, open: openConnection },
    },
    /** Runs `operation` with `fault` at its call number `stepIndex`. */
    async runWithFault(fault: Fault, stepIndex: number, operation: () => Promise<unknown>) {
      plan = { fault, stepIndex };
      stepCount = 0;
      const [{ status }] = await Promise.allSettled([operation()]);
      plan = null;
      return { hasSucceeded: status === 'fulfilled', isFaultReached: stepCount > stepIndex };
    },
  };
}
