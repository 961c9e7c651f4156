import type { Services } from '../../src/services/types';

/** `pattern` matches an SQL statement or a method name such as "keyStore.get". */
export interface ServiceFault {
  mode: 'delay' | 'reject' | 'substitute';
  pattern: string;
  /** What the call resolves with in 'substitute' mode. */
  result?: unknown;
}

/** Runs in the page, before the app. It must not refer to anything outside itself. */
export function installServiceFaults(): void {
  async function runWithFault(
    callName: string,
    runCall: () => unknown,
  ): Promise<unknown> {
    const fault: ServiceFault | null = JSON.parse(
      sessionStorage.getItem('serviceFault') ?? 'null',
    );
    if (!fault || !new RegExp(fault.pattern).test(callName)) {
      return runCall();
    }
    switch (fault.mode) {
      case 'reject':
        throw new Error(`Injected failure of ${callName}`);
      case 'substitute':
        return fault.result;
      case 'delay':
        await new Promise(resolve => setTimeout(resolve, 50));
        return runWithFault(callName, runCall);
    }
  }

  function interceptMethods(serviceName: string, service: object): void {
    for (const [methodName, method] of Object.entries(service)) {
      if (typeof method === 'function') {
        Reflect.set(service, methodName, (...parameters: unknown[]) =>
          runWithFault(
            methodName === 'execute'
              ? String(parameters[0])
              : `${serviceName}.${methodName}`,
            () => method(...parameters),
          ),
        );
      }
    }
  }

  window.interceptServices = ({
    databaseDriver,
    keyStore,
    fileSystem,
    pdfRenderer,
    documentPicker,
    shareSheet,
  }: Services) => {
    Object.entries({
      keyStore,
      fileSystem,
      pdfRenderer,
      documentPicker,
      shareSheet,
    }).forEach(([name, service]) => interceptMethods(name, service));
    const openConnection = databaseDriver.open;
    databaseDriver.open = async options => {
      const connection = await openConnection(options);
      interceptMethods('connection', connection);
      return connection;
    };
  };
}
