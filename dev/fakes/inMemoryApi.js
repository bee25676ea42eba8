import { AxiosError } from 'axios';
import { MINIMUM_APP_VERSION } from '../../server/src/config/versions.js';
import { ApiError } from '../../server/src/errors.js';
import {
  createAccountRoutes,
  normalizeEmail,
} from './inMemoryApi/accountRoutes';
import { createDatabase } from './inMemoryApi/createDatabase';
import {
  assertDocumentedResponse,
  getOperation,
} from './inMemoryApi/documentedResponses';
import { createPatientRoutes } from './inMemoryApi/patientRoutes';
import { createPhotoRoutes } from './inMemoryApi/photoRoutes';
import { createTeamRoutes } from './inMemoryApi/teamRoutes';

/** Returns the path parameters if `requestLine` matches `route`, such as `GET /patients/:id`. */
function matchRoute(route, requestLine) {
  const names = (route.match(/:\w+/g) ?? []).map(name => name.slice(1));
  const pattern = new RegExp(`^${route.replace(/:\w+/g, '([^/]+)')}$`);
  const match = pattern.exec(requestLine);
  return (
    match &&
    Object.fromEntries(names.map((name, index) => [name, match[index + 1]]))
  );
}

function toErrorResponse(error) {
  if (!(error instanceof ApiError)) {
    throw error;
  }
  const { status, code, message, fields, details } = error;
  return { status, body: { error: { code, message, fields }, ...details } };
}

/**
 * A fake of the API for the app's tests, as an axios adapter. Its errors, record types and merge
 * rules are the server's, and its responses are checked against openapi.json. It checks tokens and
 * membership, but not input or roles: those rules are tested against the real server.
 */
export function createInMemoryApi({ clock }) {
  const database = createDatabase(clock);
  const codes = new Map();
  const serverState = {
    minimumAppVersion: MINIMUM_APP_VERSION,
    resources: [],
  };
  const context = { database, clock, codes, serverState };
  const routes = {
    ...createAccountRoutes(context),
    ...createPatientRoutes(context),
    ...createPhotoRoutes(context),
    ...createTeamRoutes(context),
    'GET /resources': () => ({ resources: serverState.resources }),
  };
  const overrides = new Map();
  const requestLines = [];
  const defects = [];
  let isOnline = true;

  function authorizeRequest(config, { route, params, body }) {
    const token = config.headers.Authorization?.replace('Bearer ', '');
    const user = database.users.get(database.userIdsByToken.get(token));
    if (!user && getOperation(route).security.length > 0) {
      const revocationReason = database.revocationReasonsByToken.get(token);
      throw new ApiError('unauthenticated', { details: { revocationReason } });
    }
    if (body?.appVersion < serverState.minimumAppVersion) {
      throw new ApiError('update_required');
    }
    const databaseEpoch = body?.databaseEpoch ?? config.params?.databaseEpoch;
    if (databaseEpoch && databaseEpoch !== database.getEpoch().id) {
      throw new ApiError('database_restored');
    }
    if (!params.patientId) {
      return { token, user };
    }
    const patient = database
      .listPatients(user.id)
      .find(({ id }) => id === params.patientId);
    if (!patient) {
      throw new ApiError('not_a_member');
    }
    return { token, user, patient };
  }

  function findRoute(requestLine) {
    const route = [...overrides.keys(), ...Object.keys(routes)].find(known =>
      matchRoute(known, requestLine),
    );
    if (!route) {
      throw new Error(`The in-memory API has no route for ${requestLine}.`);
    }
    return route;
  }

  async function callHandler(config, route, requestLine) {
    const params = matchRoute(route, requestLine);
    const body =
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    return (overrides.get(route) ?? routes[route])({
      ...authorizeRequest(config, { route, params, body }),
      params,
      query: config.params,
      body,
    });
  }

  async function handleRequest(config, requestLine) {
    const route = findRoute(requestLine);
    const response = await callHandler(config, route, requestLine).then(
      body => ({ status: body ? 200 : 204, body }),
      toErrorResponse,
    );
    assertDocumentedResponse(route, response);
    return response;
  }

  async function httpAdapter(config) {
    // An absolute URL is another host's, such as PubChem's.
    if (!isOnline || !config.url.startsWith('/')) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const requestLine = `${config.method.toUpperCase()} ${config.url}`;
    requestLines.push(requestLine);
    try {
      const { status, body } = await handleRequest(config, requestLine);
      const data =
        body instanceof Uint8Array ? body.buffer : JSON.stringify(body);
      return { status, data: data ?? '', headers: {}, config };
    } catch (error) {
      defects.push(error.message);
      throw error;
    }
  }

  /** Handles `route` with `handler({user, params, body})`; returns a function that undoes it. */
  function setRoute(route, handler) {
    overrides.set(route, handler);
    return () => overrides.delete(route);
  }

  return {
    httpAdapter,
    addUser: database.addUser,
    createSession: database.createSession,
    addPatient: database.addPatient,
    addMember: database.addMember,
    removeMember: database.removeMember,
    addRecord: database.addRecord,
    updateRecord: database.updateRecord,
    getRecords: database.getRecords,
    deleteRecord: database.deleteRecord,
    addNotification: database.addNotification,
    getLastCode: email => codes.get(normalizeEmail(email)),
    /** Returns the requests received, such as `GET /patients`. */
    getRequests: () => [...requestLines],
    setOnline(value) {
      isOnline = value;
    },
    setRoute,
    /** Returns this fake's own failures, which the app would take for network errors. */
    getDefects: () => [...defects],
    /** Answers `route` with the server's error `code`; returns a function that undoes it. */
    failRoute: (route, { code, ...options }) =>
      setRoute(route, () => {
        throw new ApiError(code, options);
      }),
    setResources(resources) {
      serverState.resources = resources;
    },
    expireSessions: () => database.userIdsByToken.clear(),
    /** Starts an epoch without losing anything, as a failover does. */
    changeDatabaseEpoch: database.startEpoch,
    createBackup: database.createBackup,
    setMinimumAppVersion(version) {
      serverState.minimumAppVersion = version;
    },
  };
}
