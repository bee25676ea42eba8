import { AxiosError } from 'axios';
import { v4 as createUuid } from 'uuid';
import { HttpError } from './inMemoryApi/HttpError';
import {
  createAccountRoutes,
  normalizeEmail,
} from './inMemoryApi/accountRoutes';
import { createDatabase } from './inMemoryApi/createDatabase';
import { createPatientRoutes } from './inMemoryApi/patientRoutes';
import { createTeamRoutes } from './inMemoryApi/teamRoutes';

const PUBLIC_ROUTE_PATTERN =
  /^POST \/auth\/(code|verify|passkey\/authentication)/;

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

/**
 * A stand-in for the API in screen tests, as an axios adapter. It checks tokens and membership,
 * but not input, roles or conflicts: those rules are tested against the real server.
 */
export function createInMemoryApi({ clock }) {
  const database = createDatabase(clock);
  const codes = new Map();
  const serverState = {
    databaseEpoch: createUuid(),
    notifications: [],
    resources: [],
  };
  const context = { database, clock, codes, serverState };
  const routes = {
    ...createAccountRoutes(context),
    ...createPatientRoutes(context),
    ...createTeamRoutes(context),
    'GET /resources': () => ({ resources: serverState.resources }),
  };
  const overrides = new Map();
  const requestLines = [];
  let isOnline = true;

  function authorizeRequest(config, route, params) {
    const token = config.headers.Authorization?.replace('Bearer ', '');
    const user = database.users.get(database.userIdsByToken.get(token));
    if (!user && !PUBLIC_ROUTE_PATTERN.test(route)) {
      throw new HttpError(401, 'unauthenticated', 'Please sign in again.');
    }
    if (!params.patientId) {
      return { token, user };
    }
    const patient = database
      .listPatients(user.id)
      .find(({ id }) => id === params.patientId);
    if (!patient) {
      throw new HttpError(
        403,
        'not_a_member',
        'You are not on this child’s team.',
      );
    }
    return { token, user, patient };
  }

  function handleRequest(config, requestLine) {
    const route = [...overrides.keys(), ...Object.keys(routes)].find(known =>
      matchRoute(known, requestLine),
    );
    if (!route) {
      throw new HttpError(404, 'not_found', 'Not found.');
    }
    const params = matchRoute(route, requestLine);
    return (overrides.get(route) ?? routes[route])({
      ...authorizeRequest(config, route, params),
      params,
      query: config.params,
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    });
  }

  async function httpAdapter(config) {
    // An absolute URL is another host's, such as PubChem's.
    if (!isOnline || !config.url.startsWith('/')) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const requestLine = `${config.method.toUpperCase()} ${config.url}`;
    requestLines.push(requestLine);
    try {
      const body = await handleRequest(config, requestLine);
      const data = JSON.stringify(body) ?? '';
      return { status: body ? 200 : 204, data, headers: {}, config };
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      const data = JSON.stringify(error.body);
      return { status: error.status, data, headers: {}, config };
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
    deleteRecord: ({ patientId, entityType, id }) =>
      database.writeMutation({
        operation: 'delete',
        patientId,
        entityType,
        entityId: id,
      }),
    getLastCode: email => codes.get(normalizeEmail(email)),
    /** Returns the requests received, such as `GET /patients`. */
    getRequests: () => [...requestLines],
    setOnline(value) {
      isOnline = value;
    },
    setRoute,
    /** Answers `route` with an API error; returns a function that undoes it. */
    failRoute: (route, { status, code, message, fields }) =>
      setRoute(route, () => {
        throw new HttpError(status, code, message, fields);
      }),
    setResources(resources) {
      serverState.resources = resources;
    },
    /** Lists `{userId, type, patientId, title, body, data}` in that user's polls. */
    addNotification(notification) {
      const defaults = {
        id: createUuid(),
        createdAt: clock.getNow(),
        data: {},
      };
      serverState.notifications.push({ ...defaults, ...notification });
    },
    expireSessions: () => database.userIdsByToken.clear(),
    changeDatabaseEpoch() {
      serverState.databaseEpoch = createUuid();
    },
  };
}
