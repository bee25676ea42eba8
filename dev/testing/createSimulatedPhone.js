import { createServices } from '../../src/createServices';
import {
  selectNotices,
  selectPendingMutations,
  selectRecord,
  selectRecords,
} from '../../src/store/selectors';
import { createFakeServiceAdapters } from '../fakes/createFakeServiceAdapters';
import { createDeferred } from './promises';

const STORAGE_WRITE_METHODS = [
  'setItem',
  'setMany',
  'removeItem',
  'removeMany',
];
const KEYCHAIN_WRITE_METHODS = ['setToken', 'clearToken'];

/**
 * One run of the app. Each write and request is two steps, its start and its end. A terminated
 * process never passes another step, like an app that the OS has killed.
 */
function createProcess(adapters, sendRequest) {
  const termination = createDeferred();
  let remainingStepCount = Infinity;

  async function passStep() {
    remainingStepCount -= 1;
    if (remainingStepCount < 0) {
      termination.resolve();
      await new Promise(() => {});
    }
  }

  function addSteps(method) {
    return async (...parameters) => {
      await passStep();
      const result = await method(...parameters);
      await passStep();
      return result;
    };
  }

  function addStepsToMethods(adapter, methodNames) {
    const methods = methodNames.map(name => [name, addSteps(adapter[name])]);
    return { ...adapter, ...Object.fromEntries(methods) };
  }

  return {
    ...createServices({
      ...adapters,
      httpAdapter: addSteps(sendRequest),
      keyValueStorage: addStepsToMethods(
        adapters.keyValueStorage,
        STORAGE_WRITE_METHODS,
      ),
      secureStorage: addStepsToMethods(
        adapters.secureStorage,
        KEYCHAIN_WRITE_METHODS,
      ),
    }),
    terminateAfterSteps(stepCount) {
      remainingStepCount = stepCount;
      return termination.promise;
    },
  };
}

/**
 * Runs the app's real services on fake adapters, without the UI, and controls their network and
 * process. The options are those of `createFakeServiceAdapters`, with `httpAdapter` required.
 */
export function createSimulatedPhone(options) {
  const adapters = createFakeServiceAdapters(options);
  const interceptors = new Set();

  function sendRequest(config) {
    if (!adapters.networkMonitor.isOnline()) {
      return Promise.reject(new Error('The simulated phone is offline.'));
    }
    const requestLine = `${config.method.toUpperCase()} ${config.url}`;
    const interceptor = [...interceptors].find(({ pattern }) =>
      pattern.test(requestLine),
    );
    const forward = () => adapters.httpAdapter(config);
    return interceptor ? interceptor.handler({ config, forward }) : forward();
  }

  let app = createProcess(adapters, sendRequest);

  /**
   * Passes requests such as `GET /patients` that match `pattern` to `handler({config, forward})`.
   * Returns the function that ends it.
   */
  function intercept(pattern, handler) {
    const interceptor = { pattern, handler };
    interceptors.add(interceptor);
    return () => interceptors.delete(interceptor);
  }

  /** Lets the next matching request reach the server, and resolves to its response's release. */
  function holdNextResponse(pattern) {
    return new Promise(resolve => {
      const endInterception = intercept(pattern, async ({ forward }) => {
        endInterception();
        const response = await forward();
        const release = createDeferred();
        resolve(release.resolve);
        await release.promise;
        return response;
      });
    });
  }

  /** Lets matching requests reach the server, and fails their responses. */
  function dropResponses(pattern) {
    return intercept(pattern, async ({ forward }) => {
      await forward();
      throw new Error('The simulated response was lost.');
    });
  }

  /** Answers matching requests with `{status, data}`, as a proxy would. */
  function replaceResponses(pattern, response) {
    return intercept(pattern, async ({ config }) => ({
      ...response,
      headers: {},
      config,
    }));
  }

  /** Kills the app, without letting it finish anything. */
  function terminate() {
    app.terminateAfterSteps(0);
    app.services.lifecycle.dispose();
  }

  /** Kills the app and creates its services anew, without launching them. */
  function replaceProcess() {
    terminate();
    app = createProcess(adapters, sendRequest);
  }

  const select = (selector, ...parameters) =>
    selector(app.store.getState(), ...parameters);

  return {
    adapters,
    get store() {
      return app.store;
    },
    get services() {
      return app.services;
    },
    select,
    getRecords: (patientId, entityType) =>
      select(selectRecords, patientId, entityType),
    getRecord: (patientId, entityType, id) =>
      select(selectRecord, patientId, entityType, id),
    getQueue: () => select(selectPendingMutations),
    getNotices: () => select(selectNotices),
    /** Returns all keys and values in storage as one string. */
    dumpStorage: () => JSON.stringify(adapters.keyValueStorage.getEntries()),
    syncNow: () => app.services.sync.syncNow(),
    /** Going online resolves after the sync that it triggers. */
    setOnline: adapters.networkMonitor.setOnline,
    intercept,
    holdNextResponse,
    dropResponses,
    replaceResponses,
    terminate,
    replaceProcess,
    /** Kills the app after `stepCount` more steps, and resolves when it attempts the next one. */
    terminateAfterSteps: stepCount => app.terminateAfterSteps(stepCount),
    async restart() {
      replaceProcess();
      await app.services.lifecycle.launch();
    },
  };
}
