import { AppError } from '../../src/domain/appError';
import type { DatabaseConnection, Services } from '../../src/services/types';
import type { FakeServices } from '../fakes/createFakeServices';

/**
 * - `error`: one step rejects and has no effect.
 * - `lateError`: one step takes effect, then rejects.
 * - `fullDisk`: one step stops partway, and every later step that writes rejects.
 * - `kill`: one step stops partway, and no later step runs, cleanup included.
 */
export const FAULTS = ['error', 'lateError', 'fullDisk', 'kill'] as const;
type Fault = (typeof FAULTS)[number];

interface Step<Result> {
  name: string;
  run(): Promise<Result>;
  /** Present when the step needs disk space. */
  runPartially?(): Promise<void>;
}
type StepRunner = <Result>(step: Step<Result>) => Promise<Result>;

const WRITING_SQL = /^\s*(CREATE|INSERT|UPDATE|COMMIT|VACUUM)/;

const getFirstHalf = (bytes: Uint8Array): Uint8Array =>
  bytes.subarray(0, Math.floor(bytes.length / 2));

function interceptMethods<Service extends object>(
  service: Service,
  methodNames: (keyof Service & string)[],
  runStep: StepRunner,
): Service {
  const entries = methodNames.map(name => {
    const method = service[name] as (...values: unknown[]) => Promise<unknown>;
    return [
      name,
      (...values: unknown[]) => runStep({ name, run: () => method(...values) }),
    ];
  });
  return { ...service, ...Object.fromEntries(entries) };
}

function interceptConnection(
  { fileSystem }: FakeServices,
  connection: DatabaseConnection,
  runStep: StepRunner,
): DatabaseConnection {
  return {
    ...interceptMethods(connection, ['close'], runStep),
    execute(sql, parameters) {
      async function runPartially(): Promise<void> {
        if (sql.startsWith('VACUUM INTO')) {
          const path = String(parameters?.[0]);
          await connection.execute(sql, parameters);
          const bytes = fileSystem.readFile(path);
          await fileSystem.writeBytes(path, getFirstHalf(bytes));
        }
      }
      return runStep({
        name: sql,
        run: () => connection.execute(sql, parameters),
        runPartially: WRITING_SQL.test(sql) ? runPartially : undefined,
      });
    },
  };
}

/** Passes every asynchronous service call and SQL statement through `runStep`. */
function interceptServices(
  device: FakeServices,
  runStep: StepRunner,
): Services {
  const { fileSystem, keyStore, cryptography, databaseDriver } = device;
  const interceptWrite =
    (name: 'writeBytes' | 'appendBytes') => (path: string, bytes: Uint8Array) =>
      runStep({
        name,
        run: () => fileSystem[name](path, bytes),
        runPartially: () => fileSystem[name](path, getFirstHalf(bytes)),
      });
  return {
    ...device,
    fileSystem: {
      ...interceptMethods(
        fileSystem,
        [
          'prepareDirectories',
          'listFileNames',
          'exists',
          'getSize',
          'readBytes',
          'moveFile',
          'deleteFile',
        ],
        runStep,
      ),
      writeBytes: interceptWrite('writeBytes'),
      appendBytes: interceptWrite('appendBytes'),
    },
    keyStore: {
      ...interceptMethods(keyStore, ['get', 'reset'], runStep),
      set: (entryName, key) =>
        runStep({
          name: 'set',
          run: () => keyStore.set(entryName, key),
          runPartially: () => keyStore.reset(entryName),
        }),
    },
    cryptography: interceptMethods(
      cryptography,
      ['deriveKey', 'encrypt', 'decrypt'],
      runStep,
    ),
    databaseDriver: {
      async open(options) {
        const connection = await runStep({
          name: 'open',
          run: () => databaseDriver.open(options),
        });
        return interceptConnection(device, connection, runStep);
      },
    },
  };
}

interface FaultyRun {
  /** The device itself, without faults. */
  device: FakeServices;
  /** The same device, with the fault injected during `runWithFault`. */
  services: Services;
  /** Returns "resolved", an AppError's code, or "unexpectedError". */
  runWithFault(operation: () => Promise<unknown>): Promise<string>;
}

function createFaultyRun(
  device: FakeServices,
  fault: Fault,
  faultIndex: number,
): FaultyRun & { hasReachedFault(): boolean } {
  let isArmed = false;
  let stepCount = 0;

  async function runStep<Result>(step: Step<Result>): Promise<Result> {
    const stepIndex = isArmed ? stepCount++ : -1;
    const isPersistent =
      fault === 'kill' || (fault === 'fullDisk' && !!step.runPartially);
    if (stepIndex < faultIndex || (stepIndex > faultIndex && !isPersistent)) {
      return step.run();
    }
    if (fault === 'lateError') {
      await step.run();
    } else if (stepIndex === faultIndex && isPersistent) {
      await step.runPartially?.();
    }
    throw new Error(`Injected ${fault} in step ${stepIndex}: ${step.name}`);
  }

  return {
    device,
    services: interceptServices(device, runStep),
    hasReachedFault: () => stepCount > faultIndex,
    async runWithFault(operation) {
      isArmed = true;
      try {
        await operation();
        return 'resolved';
      } catch (error) {
        return error instanceof AppError ? error.code : 'unexpectedError';
      } finally {
        isArmed = false;
      }
    },
  };
}

/**
 * Runs `scenario` on a new device with the fault in step 0, then in step 1, and
 * so on through the last step. Returns the distinct outcomes, sorted.
 */
export async function collectOutcomes(
  fault: Fault,
  createDevice: () => FakeServices | Promise<FakeServices>,
  scenario: (run: FaultyRun) => Promise<string>,
): Promise<string[]> {
  const outcomes = new Set<string>();
  for (let faultIndex = 0; ; faultIndex++) {
    const run = createFaultyRun(await createDevice(), fault, faultIndex);
    outcomes.add(await scenario(run));
    run.device.databaseDriver.closeAllConnections();
    if (!run.hasReachedFault()) {
      return [...outcomes].sort();
    }
  }
}
